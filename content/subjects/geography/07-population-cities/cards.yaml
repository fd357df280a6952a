- id: geo-population-card-01
  lessonId: geo-population
  front: Cum calculezi densitatea populației?
  back: Împarți numărul locuitorilor la suprafață. Rezultatul se exprimă în loc./km².
- id: geo-population-card-02
  lessonId: geo-population
  front: Cum calculezi bilanțul natural?
  back: Scazi mortalitatea din natalitate.
- id: geo-population-card-03
  lessonId: geo-population
  front: Cum calculezi bilanțul migratoriu?
  back: Scazi numărul emigranților (plecați) din numărul imigranților (sosiți).
- id: geo-population-card-04
  lessonId: geo-population
  front: Din ce se compune bilanțul total al populației?
  back: Din bilanțul natural adunat cu bilanțul migratoriu.
- id: geo-population-card-05
  lessonId: geo-population
  front: Ce înseamnă o natalitate de 10‰?
  back: Zece născuți vii la 1.000 de locuitori, într-un an.
- id: geo-population-card-06
  lessonId: geo-population
  front: Ce arată baza îngustă a unei piramide a vârstelor?
  back: O natalitate scăzută, care duce la îmbătrânirea populației.
- id: geo-population-card-07
  lessonId: geo-population
  front: Câți locuitori avea România la recensământul din 2021?
  back: Circa 19 milioane.
- id: geo-population-card-08
  lessonId: geo-population
  front: În ce trei state europene predomină limbi fino-ugrice?
  back: În Ungaria, Finlanda și Estonia.
- id: geo-population-card-09
  lessonId: geo-population
  front: Care este densitatea medie a populației României?
  back: Circa 80 loc./km².
- id: geo-cities-card-01
  lessonId: geo-cities
  front: Ce este gradul de urbanizare?
  back: Ponderea populației urbane în populația totală, exprimată în procente.
- id: geo-cities-card-02
  lessonId: geo-cities
  front: Ce este o conurbație?
  back: Un grup de orașe apropiate, de mărimi comparabile, strâns legate între ele, ca Ruhr sau Randstad.
- id: geo-cities-card-03
  lessonId: geo-cities
  front: Ce este o aglomerație urbană?
  back: Un oraș mare împreună cu localitățile din jur, care depind de el.
- id: geo-cities-card-04
  lessonId: geo-cities
  front: Ce trei colonii grecești sunt cele mai vechi orașe de pe teritoriul României?
  back: Histria, Tomis și Callatis.
- id: geo-cities-card-05
  lessonId: geo-cities
  front: Ce mare oraș se întinde pe ambele maluri ale Bosforului?
  back: Istanbul.
- id: geo-cities-card-06
  lessonId: geo-cities
  front: În ce subunitate a Câmpiei Române se află Bucureștiul?
  back: În Câmpia Vlăsiei.
- id: geo-cities-card-07
  lessonId: geo-cities
  front: Pe ce râu se află Cluj-Napoca?
  back: Pe Someșul Mic.
- id: geo-cities-card-08
  lessonId: geo-cities
  front: Ce este un megalopolis?
  back: Un șir de aglomerații și conurbații, întins pe sute de kilometri.
- id: geo-cities-card-09
  lessonId: geo-cities
  front: Ce funcție urbană definește orașele Oxford și Cambridge?
  back: Funcția universitară.
