- id: geo-european-union-card-01
  lessonId: geo-european-union
  front: Câte state are Uniunea Europeană la începutul anului 2027?
  back: 27 de state.
- id: geo-european-union-card-02
  lessonId: geo-european-union
  front: Care sunt cele șase state fondatoare ale Comunităților Europene?
  back: Franța, Germania de Vest, Italia, Belgia, Țările de Jos și Luxemburg.
- id: geo-european-union-card-03
  lessonId: geo-european-union
  front: Ce organizații au creat Tratatele de la Roma, din 1957?
  back: Comunitatea Economică Europeană (Piața Comună) și Euratom.
- id: geo-european-union-card-04
  lessonId: geo-european-union
  front: Ce state au aderat la Comunitățile Europene în 1986?
  back: Spania și Portugalia.
- id: geo-european-union-card-05
  lessonId: geo-european-union
  front: Ce zece state au aderat la UE în 2004?
  back: Estonia, Letonia, Lituania, Polonia, Cehia, Slovacia, Ungaria, Slovenia, Cipru și Malta.
- id: geo-european-union-card-06
  lessonId: geo-european-union
  front: Ce circulă liber între statele din piața unică a UE?
  back: Mărfurile, serviciile, capitalurile și persoanele.
- id: geo-european-union-card-07
  lessonId: geo-european-union
  front: Ce șase state ale UE nu folosesc euro la începutul anului 2027?
  back: România, Polonia, Cehia, Ungaria, Suedia și Danemarca.
- id: geo-european-union-card-08
  lessonId: geo-european-union
  front: Ce instituție europeană cu sediul la Strasbourg este aleasă direct de cetățeni?
  back: Parlamentul European.
- id: geo-european-union-card-09
  lessonId: geo-european-union
  front: Care este cel mai întins stat al Uniunii Europene?
  back: Franța.
- id: geo-romania-eu-energy-card-01
  lessonId: geo-romania-eu-energy
  front: La ce mare a căpătat ieșire UE prin extinderea din 2007?
  back: La Marea Neagră, prin România și Bulgaria.
- id: geo-romania-eu-energy-card-02
  lessonId: geo-romania-eu-energy
  front: De când este România în spațiul Schengen și cu frontierele terestre?
  back: De la 1 ianuarie 2025.
- id: geo-romania-eu-energy-card-03
  lessonId: geo-romania-eu-energy
  front: Ce mărfuri exportă în principal România?
  back: Automobile, piese auto, echipamente electrice și cereale.
- id: geo-romania-eu-energy-card-04
  lessonId: geo-romania-eu-energy
  front: Ce este mixul energetic?
  back: Ansamblul surselor de energie ale unei țări, cu ponderea fiecăreia.
- id: geo-romania-eu-energy-card-05
  lessonId: geo-romania-eu-energy
  front: Ce parte din energia necesară importă Uniunea Europeană?
  back: Peste jumătate, mai ales petrol și gaze.
- id: geo-romania-eu-energy-card-06
  lessonId: geo-romania-eu-energy
  front: Prin ce patru căi își mărește UE siguranța energetică?
  back: Diversificarea furnizorilor, surse regenerabile, eficiență energetică și interconectarea rețelelor.
- id: geo-romania-eu-energy-card-07
  lessonId: geo-romania-eu-energy
  front: De ce sunt numite intermitente energia eoliană și cea solară?
  back: Producția lor depinde de vreme și de momentul zilei.
- id: geo-romania-eu-energy-card-08
  lessonId: geo-romania-eu-energy
  front: Care este cea mai mare hidrocentrală a României?
  back: Porțile de Fier I, de pe Dunăre.
- id: geo-romania-eu-energy-card-09
  lessonId: geo-romania-eu-energy
  front: Ce înseamnă neutralitatea climatică, ținta UE pentru 2050?
  back: Emisiile de gaze cu efect de seră nu depășesc cantitatea absorbită.
- id: geo-europe-world-card-01
  lessonId: geo-europe-world
  front: Care sunt cele trei mari centre ale economiei mondiale?
  back: America de Nord, Uniunea Europeană și Asia de Est.
- id: geo-europe-world-card-02
  lessonId: geo-europe-world
  front: Ce parte din suprafața uscatului ocupă Europa?
  back: Circa 7%.
- id: geo-europe-world-card-03
  lessonId: geo-europe-world
  front: În ce oraș se află sediul NATO?
  back: La Bruxelles.
- id: geo-europe-world-card-04
  lessonId: geo-europe-world
  front: Ce state nordice au aderat la NATO în 2023 și în 2024?
  back: Finlanda (2023) și Suedia (2024).
- id: geo-europe-world-card-05
  lessonId: geo-europe-world
  front: Ce fel de state reunește OPEC?
  back: State exportatoare de petrol.
- id: geo-europe-world-card-06
  lessonId: geo-europe-world
  front: Ce mări leagă Canalul Suez?
  back: Marea Mediterană și Marea Roșie.
- id: geo-europe-world-card-07
  lessonId: geo-europe-world
  front: Când are un stat deficit comercial?
  back: Când valoarea importurilor depășește valoarea exporturilor.
- id: geo-europe-world-card-08
  lessonId: geo-europe-world
  front: După ce trei criterii compară statele indicele dezvoltării umane?
  back: Venitul pe locuitor, educația și speranța de viață.
- id: geo-europe-world-card-09
  lessonId: geo-europe-world
  front: Ce este delocalizarea industriei?
  back: Mutarea producției în țări cu costuri mai mici.
- id: geo-europe-world-card-10
  lessonId: geo-europe-world
  front: Prin ce diferă internaționalizarea de mondializare?
  back: Internaționalizarea extinde o activitate dincolo de granițele unei țări. Mondializarea o răspândește la scara întregii lumi.
- id: geo-europe-world-card-11
  lessonId: geo-europe-world
  front: Ce este o companie transnațională?
  back: O firmă care își împarte activitatea între filiale din mai multe state.
