- id: geo-space-01
  lessonId: geo-space
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce munți formează limita estică a Europei?
  answer: Munții Ural
  distractors:
    - text: Munții Balcani
      feedback: Balcanii se află în interiorul Europei, mai ales în Bulgaria.
    - text: Munții Pirinei
      feedback: Pirineii despart Franța de Spania.
    - text: Munții Alpi
      feedback: Alpii se află în centrul continentului.
  explanation: Limita convențională față de Asia urmează Munții Ural, apoi fluviul Ural până la Marea Caspică.
- id: geo-space-02
  lessonId: geo-space
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare extremitate a României cu localitatea ei.
  pairs:
    - { left: nord, right: Horodiștea }
    - { left: sud, right: Zimnicea }
    - { left: vest, right: Beba Veche }
    - { left: est, right: Sulina }
  explanation: Horodiștea este pe Prut, Zimnicea pe Dunăre, Beba Veche în județul Timiș, iar Sulina la Marea Neagră.
- id: geo-space-03
  lessonId: geo-space
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce paralelă și ce meridian se întâlnesc pe teritoriul României?
  answer: 45° N și 25° E
  distractors:
    - text: 25° N și 45° E
      feedback: Ai inversat latitudinea cu longitudinea.
    - text: 45° N și 25° V
      feedback: România se află la est de Greenwich.
    - text: 55° N și 25° E
      feedback: Acest punct se află mult mai la nord, în Lituania.
  explanation: România se află la jumătatea distanței dintre Ecuator și Polul Nord (45° N), în emisfera estică (25° E).
- id: geo-space-04
  lessonId: geo-space
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: În ce stat se află Capul Roca, extremitatea vestică a Europei continentale?
  answer: Portugalia
  distractors:
    - text: Spania
      feedback: În Spania se află extremitatea sudică, Capul Marroqui.
    - text: Norvegia
      feedback: În Norvegia se află extremitatea nordică.
    - text: Franța
      feedback: Bretagne înaintează spre vest mai puțin decât Peninsula Iberică.
  explanation: Capul Roca se află pe țărmul atlantic al Portugaliei, aproape de Lisabona.
- id: geo-space-05
  lessonId: geo-space
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Insula Corsica aparține Italiei.
  answer: false
  explanation: Corsica aparține Franței. Italiei îi aparțin Sardinia, aflată imediat la sud, și Sicilia.
- id: geo-space-06
  lessonId: geo-space
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: O navă pleacă din Constanța spre Oceanul Atlantic. În ce ordine trece prin strâmtori?
  answer: Bosfor, Dardanele, Gibraltar
  distractors:
    - text: Dardanele, Bosfor, Gibraltar
      feedback: Din Marea Neagră se iese prin Bosfor.
    - text: Bosfor, Gibraltar, Dardanele
      feedback: Gibraltar este ultima, la ieșirea în ocean.
    - text: Gibraltar, Dardanele, Bosfor
      feedback: Aceasta este ordinea de la întoarcere.
  explanation: Bosforul duce în Marea Marmara, Dardanelele în Marea Egee, iar Gibraltarul din Mediterană în Atlantic.
- id: geo-space-07
  lessonId: geo-space
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce este România numită țară pontică?
  answer: Are ieșire la Marea Neagră.
  distractors:
    - text: Deține cursul inferior al Dunării.
      feedback: Acest fapt o face țară dunăreană.
    - text: Este străbătută de Carpați.
      feedback: Acest fapt o face țară carpatică.
    - text: Se află în zona temperată.
      feedback: Termenul „pontic” nu numește o zonă de căldură.
  explanation: Termenul vine de la Pontul Euxin, numele antic al Mării Negre.
- id: geo-space-08
  lessonId: geo-space
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce peninsulă se află partea continentală a Danemarcei?
  answer: Iutlanda
  distractors:
    - text: Scandinavă
      feedback: Danemarca este stat nordic, dar se află la sud de această peninsulă.
    - text: Kola
      feedback: Kola se află în nord-vestul Rusiei.
    - text: Bretagne
      feedback: Bretagne se află în vestul Franței.
  explanation: Peninsula Iutlanda înaintează spre nord, între Marea Nordului și Marea Baltică.
- id: geo-space-09
  lessonId: geo-space
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste state este traversat de Cercul Polar de Nord?
  answer: Finlanda
  distractors:
    - text: Estonia
      feedback: Estonia se află la sud de paralela de 60°.
    - text: Irlanda
      feedback: Irlanda se află în întregime în zona temperată.
    - text: Regatul Unit
      feedback: Nici insulele din nordul Scoției nu ajung la cercul polar.
  explanation: Cercul polar, aflat la circa 66,5° N, traversează nordul Norvegiei, al Suediei, al Finlandei și al Rusiei.
- id: geo-space-10
  lessonId: geo-space
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: La București este ora 15. Care este ora oficială la Lisabona?
  answer: ora 13
  distractors:
    - text: ora 17
      feedback: Spre vest orele se scad, nu se adună.
    - text: ora 14
      feedback: Aceasta este ora Europei Centrale, folosită la Madrid.
    - text: ora 15
      feedback: Cele două capitale nu sunt în același fus orar.
  explanation: Lisabona folosește ora Europei de Vest, cu două ore în urma orei României.
- id: geo-space-11
  lessonId: geo-space
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce trăsătură a României se explică prin depărtarea de Oceanul Atlantic?
  answer: contrastul termic mare dintre vară și iarnă
  distractors:
    - text: succesiunea celor patru anotimpuri
      feedback: Cele patru anotimpuri apar la latitudini medii și lângă ocean.
    - text: dispunerea vegetației în etaje pe versanți
      feedback: Etajarea este urmarea altitudinii.
    - text: durata mai mare a zilei vara decât iarna
      feedback: Durata zilei depinde de latitudine și de înclinarea axei terestre.
  explanation: Departe de ocean, uscatul se încălzește mult vara și se răcește mult iarna, deci clima devine continentală.
- id: geo-space-12
  lessonId: geo-space
  type: fillInBlank
  difficulty: 3
  points: 2
  prompt: Două localități se află la 21° E și la 29° E. Câte minute are diferența dintre orele lor locale, date de Soare?
  blanks:
    - { kind: number, value: '32', unit: min }
  explanation: Diferența de longitudine este de 8°, iar fiecare grad înseamnă 4 minute, deci $8\cdot4=32$ de minute.
- id: geo-political-map-01
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce oraș este capitala Sloveniei?
  answer: Ljubljana
  distractors:
    - text: Bratislava
      feedback: Ai confundat Slovenia cu Slovacia.
    - text: Zagreb
      feedback: Zagreb este capitala Croației.
    - text: Podgorica
      feedback: Podgorica este capitala Muntenegrului.
  explanation: Slovenia, aflată între Austria, Italia, Croația și Ungaria, are capitala la Ljubljana.
- id: geo-political-map-02
  lessonId: geo-political-map
  type: fillInBlank
  difficulty: 1
  points: 2
  prompt: Câte județe are România, fără a socoti municipiul București?
  blanks:
    - { kind: number, value: '41' }
  explanation: România are 41 de județe. Municipiul București este organizat separat, în șase sectoare.
- id: geo-political-map-03
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce stat european s-a împărțit pașnic în două în 1993?
  answer: Cehoslovacia
  distractors:
    - text: Iugoslavia
      feedback: Din Iugoslavia au rezultat mai multe state, în urma unor războaie.
    - text: Austro-Ungaria
      feedback: Austro-Ungaria s-a destrămat în 1918.
    - text: Germania
      feedback: Germania s-a reunificat în 1990.
  explanation: La 1 ianuarie 1993, din Cehoslovacia au rezultat Cehia și Slovacia.
- id: geo-political-map-04
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce pereche ambele state sunt monarhii?
  answer: Spania și Suedia
  distractors:
    - text: Norvegia și Finlanda
      feedback: Finlanda este republică.
    - text: Belgia și Austria
      feedback: Austria este republică federală.
    - text: Italia și Monaco
      feedback: Italia este republică.
  explanation: Spania și Suedia sunt regate, ca și Norvegia, Danemarca, Belgia, Țările de Jos și Regatul Unit.
- id: geo-political-map-05
  lessonId: geo-political-map
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare stat riveran Mării Baltice cu capitala lui.
  pairs:
    - { left: Estonia, right: Tallinn }
    - { left: Letonia, right: Riga }
    - { left: Lituania, right: Vilnius }
    - { left: Finlanda, right: Helsinki }
  explanation: De la nord la sud urmează Helsinki (Finlanda), Tallinn (Estonia), Riga (Letonia) și Vilnius (Lituania).
- id: geo-political-map-06
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce stat este o enclavă pe teritoriul Italiei?
  answer: San Marino
  distractors:
    - text: Monaco
      feedback: Monaco se află între Franța și Mediterană.
    - text: Liechtenstein
      feedback: Liechtenstein se află între Elveția și Austria.
    - text: Andorra
      feedback: Andorra se află în Pirinei.
  explanation: O enclavă este înconjurată de un singur stat. În Italia sunt două, San Marino și Vatican.
- id: geo-political-map-07
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste state a făcut parte din Iugoslavia?
  answer: Macedonia de Nord
  distractors:
    - text: Republica Moldova
      feedback: Republica Moldova a făcut parte din URSS.
    - text: Albania
      feedback: Albania a fost vecina Iugoslaviei, nu o parte a ei.
    - text: Slovacia
      feedback: Slovacia a făcut parte din Cehoslovacia.
  explanation: Macedonia de Nord, cu capitala la Skopje, s-a desprins din Iugoslavia în 1991.
- id: geo-political-map-08
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care dintre aceste state europene are structură federală?
  answer: Belgia
  distractors:
    - text: Franța
      feedback: Franța are regiuni, dar este stat unitar.
    - text: Polonia
      feedback: Voievodatele Poloniei sunt unități ale unui stat unitar.
    - text: Grecia
      feedback: Grecia este stat unitar, deși are multe insule.
  explanation: Belgia este stat federal, ca Germania, Austria și Elveția. Regiunile ei au parlamente și guverne proprii.
- id: geo-political-map-09
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rol au cele opt regiuni de dezvoltare ale României?
  answer: Servesc statisticii și gestionării fondurilor europene.
  distractors:
    - text: Înlocuiesc județele ca unități administrative.
      feedback: Județele au rămas unități administrative; regiunile doar le grupează.
    - text: Adoptă legi proprii, prin parlamente regionale.
      feedback: România este stat unitar, cu un singur parlament.
    - text: Refac întocmai vechile provincii istorice.
      feedback: Limitele lor nu coincid cu ale provinciilor istorice.
  explanation: Regiunile de dezvoltare grupează județe pentru statistică și pentru politica regională, fără a fi unități administrative.
- id: geo-political-map-10
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce oraș este capitala unui stat fără ieșire la mare?
  answer: Minsk
  distractors:
    - text: Sofia
      feedback: Sofia este departe de țărm, dar Bulgaria are ieșire la Marea Neagră.
    - text: Varșovia
      feedback: Polonia are ieșire la Marea Baltică.
    - text: Zagreb
      feedback: Croația are un țărm lung la Marea Adriatică.
  explanation: Minsk este capitala Belarusului, înconjurat de Rusia, Ucraina, Polonia, Lituania și Letonia.
- id: geo-political-map-11
  lessonId: geo-political-map
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un stat se învecinează numai cu Germania, Polonia, Slovacia și Austria. Care îi este capitala?
  answer: Praga
  distractors:
    - text: Budapesta
      feedback: Ungaria nu atinge Germania și Polonia.
    - text: Berna
      feedback: Elveția nu atinge Polonia și Slovacia.
    - text: Kiev
      feedback: Ucraina nu atinge Germania și Austria.
  explanation: Statul cu acești patru vecini este Cehia, cu capitala la Praga.
- id: geo-political-map-12
  lessonId: geo-political-map
  type: structured
  difficulty: 3
  points: 4
  prompt: Prezintă două schimbări care au mărit numărul statelor europene după 1989. Pentru fiecare, numește statul dispărut și două state rezultate.
  rubric:
    - requirement: Prezintă o destrămare (URSS, Iugoslavia sau Cehoslovacia), cu două state rezultate.
      maxPoints: 2
      levels:
        - { points: 2, description: Numește statul dispărut și două state rezultate. }
        - { points: 1, description: Numește doar statul dispărut. }
    - requirement: Prezintă o a doua destrămare, cu două state rezultate.
      maxPoints: 2
      levels:
        - { points: 2, description: Numește statul dispărut și două state rezultate. }
        - { points: 1, description: Numește doar statul dispărut. }
  modelAnswer: În 1991 s-a destrămat URSS, din care au rezultat, între altele, Ucraina și Republica Moldova. În 1993, Cehoslovacia s-a împărțit în Cehia și Slovacia.
  explanation: Numărul statelor a crescut prin destrămarea celor trei federații. Reunificarea Germaniei nu se potrivește, fiindcă l-a micșorat.
