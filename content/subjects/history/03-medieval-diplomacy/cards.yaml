- id: hist-late-crusade-card-01
  lessonId: hist-late-crusade
  front: Ce a fost cruciada târzie?
  back: Efortul statelor creștine de a opri expansiunea otomană în Europa.

- id: hist-late-crusade-card-02
  lessonId: hist-late-crusade
  front: Cine a încheiat tratatul de la Brașov din 1395?
  back: Mircea cel Bătrân și Sigismund de Luxemburg, regele Ungariei.

- id: hist-late-crusade-card-03
  lessonId: hist-late-crusade
  front: La ce cruciadă a participat Mircea cel Bătrân în 1396?
  back: La cea de la Nicopole, pierdută de creștini.

- id: hist-late-crusade-card-04
  lessonId: hist-late-crusade
  front: Ce a fost „campania cea lungă”?
  back: Ofensiva antiotomană a lui Iancu de Hunedoara în Balcani, din 1443–1444.

- id: hist-late-crusade-card-05
  lessonId: hist-late-crusade
  front: În ce an a dat Vlad Țepeș atacul de noapte?
  back: În 1462, asupra taberei lui Mahomed al II-lea.

- id: hist-late-crusade-card-06
  lessonId: hist-late-crusade
  front: Între ce ani a domnit Ștefan cel Mare?
  back: Între 1457 și 1504.

- id: hist-late-crusade-card-07
  lessonId: hist-late-crusade
  front: Care a fost marea victorie antiotomană a lui Ștefan cel Mare?
  back: Cea de la Vaslui, din ianuarie 1475.

- id: hist-late-crusade-card-08
  lessonId: hist-late-crusade
  front: Ce a stabilit tratatul de la Hârlău (1499)?
  back: Pacea și alianța dintre Moldova și Polonia, pe picior de egalitate.

- id: hist-late-crusade-card-09
  lessonId: hist-late-crusade
  front: Ce tactici foloseau domnii într-un conflict asimetric?
  back: Pustiirea pământului, hărțuirea dușmanului și lupta în locuri înguste sau mlăștinoase.

- id: hist-early-modern-card-01
  lessonId: hist-early-modern
  front: Între ce ani a domnit Mihai Viteazul?
  back: Între 1593 și 1601.

- id: hist-early-modern-card-02
  lessonId: hist-early-modern
  front: Ce era haraciul?
  back: Tributul anual plătit sultanului.

- id: hist-early-modern-card-03
  lessonId: hist-early-modern
  front: Cu cine s-a aliat Mihai Viteazul prin tratatul de la Alba Iulia (1595)?
  back: Cu Sigismund Báthory, principele Transilvaniei.

- id: hist-early-modern-card-04
  lessonId: hist-early-modern
  front: Ce tratat a încheiat Mihai Viteazul cu Habsburgii?
  back: Tratatul de la Mănăstirea Dealu, în 1598.

- id: hist-early-modern-card-05
  lessonId: hist-early-modern
  front: În ce an a condus Mihai Viteazul toate cele trei țări?
  back: În 1600.

- id: hist-early-modern-card-06
  lessonId: hist-early-modern
  front: Ce este problema orientală?
  back: Disputa marilor puteri pentru moștenirea Imperiului Otoman aflat în declin.

- id: hist-early-modern-card-07
  lessonId: hist-early-modern
  front: Ce politică externă a dus Constantin Brâncoveanu?
  back: O politică de echilibru între Poartă, Austria și Rusia.

- id: hist-early-modern-card-08
  lessonId: hist-early-modern
  front: Unde au fost înfrânți Dimitrie Cantemir și Petru I în 1711?
  back: La Stănilești, pe Prut.

- id: hist-early-modern-card-09
  lessonId: hist-early-modern
  front: Ce teritorii a pierdut Moldova în 1775 și în 1812?
  back: Bucovina, anexată de Austria, și Basarabia, anexată de Rusia.
