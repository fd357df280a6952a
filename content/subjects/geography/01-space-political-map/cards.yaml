- id: geo-space-card-01
  lessonId: geo-space
  front: Ce suprafață are Europa?
  back: Circa 10 milioane km².
- id: geo-space-card-02
  lessonId: geo-space
  front: Ce strâmtoare desparte Europa de Africa?
  back: Gibraltar, care leagă Mediterana de Atlantic.
- id: geo-space-card-03
  lessonId: geo-space
  front: Care sunt marile peninsule din sudul Europei, de la vest la est?
  back: Iberică, Italică și Balcanică.
- id: geo-space-card-04
  lessonId: geo-space
  front: Care este cea mai întinsă insulă a Europei?
  back: Marea Britanie.
- id: geo-space-card-05
  lessonId: geo-space
  front: Ce mări leagă strâmtoarea Bosfor?
  back: Marea Neagră și Marea Marmara.
- id: geo-space-card-06
  lessonId: geo-space
  front: Ce suprafață are România?
  back: Aproximativ 238.400 km².
- id: geo-space-card-07
  lessonId: geo-space
  front: Ce trei elemente naturale definesc poziția României în Europa?
  back: Carpații, Dunărea și Marea Neagră.
- id: geo-space-card-08
  lessonId: geo-space
  front: Care sunt cele cinci state vecine cu România?
  back: Ucraina, Republica Moldova, Bulgaria, Serbia și Ungaria.
- id: geo-space-card-09
  lessonId: geo-space
  front: Ce diferență de oră locală corespunde unui grad de longitudine?
  back: Patru minute.
- id: geo-political-map-card-01
  lessonId: geo-political-map
  front: Care sunt statele baltice, de la nord la sud?
  back: Estonia, Letonia și Lituania.
- id: geo-political-map-card-02
  lessonId: geo-political-map
  front: Ce stat din centrul Europei s-a reunificat în 1990?
  back: Germania.
- id: geo-political-map-card-03
  lessonId: geo-political-map
  front: Care este capitala Elveției?
  back: Berna.
- id: geo-political-map-card-04
  lessonId: geo-political-map
  front: Ce stat are capitala la Podgorica?
  back: Muntenegru.
- id: geo-political-map-card-05
  lessonId: geo-political-map
  front: Ce este un stat-enclavă?
  back: Un stat înconjurat în întregime de teritoriul altuia, ca Vatican sau San Marino.
- id: geo-political-map-card-06
  lessonId: geo-political-map
  front: Care sunt cele trei regate din Europa Nordică?
  back: Norvegia, Suedia și Danemarca.
- id: geo-political-map-card-07
  lessonId: geo-political-map
  front: Ce stat are capitala la Sarajevo?
  back: Bosnia și Herțegovina.
- id: geo-political-map-card-08
  lessonId: geo-political-map
  front: Care este cel mai întins județ al României?
  back: Timiș.
- id: geo-political-map-card-09
  lessonId: geo-political-map
  front: Care sunt unitățile administrativ-teritoriale ale României?
  back: Județele, orașele (unele cu rang de municipiu) și comunele.
