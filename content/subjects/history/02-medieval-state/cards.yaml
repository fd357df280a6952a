- id: hist-autonomies-card-01
  lessonId: hist-autonomies
  front: Ce forme aveau autonomiile locale românești?
  back: Cnezate, voievodate, țări și jupanate.

- id: hist-autonomies-card-02
  lessonId: hist-autonomies
  front: Ce trei conducători din secolele IX–X plasează Anonymus în Crișana, Banat și Transilvania?
  back: Menumorut, Glad și Gelu.

- id: hist-autonomies-card-03
  lessonId: hist-autonomies
  front: Ce voievod al Transilvaniei este menționat în 1176?
  back: Leustachiu.

- id: hist-autonomies-card-04
  lessonId: hist-autonomies
  front: Ce document din 1247 atestă autonomiile sud-carpatice?
  back: Diploma cavalerilor ioaniți, dată de Béla al IV-lea.

- id: hist-autonomies-card-05
  lessonId: hist-autonomies
  front: Ce urmare a avut lupta de la Posada (1330)?
  back: Independența Țării Românești față de Ungaria.

- id: hist-autonomies-card-06
  lessonId: hist-autonomies
  front: Ce înseamnă „descălecat” în tradiția istorică?
  back: Întemeierea unei țări de către un conducător venit din alt ținut.

- id: hist-autonomies-card-07
  lessonId: hist-autonomies
  front: Cine a obținut independența Moldovei față de Ungaria?
  back: Bogdan I, venit din Maramureș, în secolul al XIV-lea.

- id: hist-autonomies-card-08
  lessonId: hist-autonomies
  front: Care a fost nucleul statului dobrogean?
  back: Țara Cavarnei, condusă de Balica, apoi de Dobrotici.

- id: hist-autonomies-card-09
  lessonId: hist-autonomies
  front: De ce i-au colonizat regii Ungariei pe sași în Transilvania?
  back: Pentru a-și întări stăpânirea, a apăra granițele și a dezvolta economia.

- id: hist-institutions-card-01
  lessonId: hist-institutions
  front: Ce arată titlul „mare voievod și domn”?
  back: Conducătorul este comandantul oștii și stăpânul țării.

- id: hist-institutions-card-02
  lessonId: hist-institutions
  front: Care erau dinastiile Țării Românești și Moldovei?
  back: Basarabii, respectiv Mușatinii.

- id: hist-institutions-card-03
  lessonId: hist-institutions
  front: Ce rol avea Sfatul domnesc?
  back: Îl ajuta pe domn să guverneze, să judece și să încheie tratate.

- id: hist-institutions-card-04
  lessonId: hist-institutions
  front: Ce era un dregător?
  back: Un boier numit de domn într-o funcție la curte, în administrație sau în armată.

- id: hist-institutions-card-05
  lessonId: hist-institutions
  front: Când a fost întemeiată Mitropolia Țării Românești?
  back: În 1359, la Curtea de Argeș.

- id: hist-institutions-card-06
  lessonId: hist-institutions
  front: Când a recunoscut Constantinopolul Mitropolia Moldovei?
  back: În 1401, sub Alexandru cel Bun.

- id: hist-institutions-card-07
  lessonId: hist-institutions
  front: Ce statut capătă Transilvania în 1541?
  back: Principat autonom sub suzeranitate otomană.

- id: hist-institutions-card-08
  lessonId: hist-institutions
  front: Care erau cele trei națiuni privilegiate din Transilvania?
  back: Nobilimea maghiară, sașii și secuii.

- id: hist-institutions-card-09
  lessonId: hist-institutions
  front: Ce act a organizat Transilvania sub Habsburgi?
  back: Diploma leopoldină, din 1691.
