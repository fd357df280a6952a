- id: philo-freedom-card-01
  lessonId: philo-freedom
  front: Ce este liberul arbitru?
  back: Capacitatea voinței de a alege între mai multe posibilități.
- id: philo-freedom-card-02
  lessonId: philo-freedom
  front: Ce legătură există între libertate și responsabilitate?
  back: Libertatea este condiția responsabilității. Răspunzi pentru ceea ce ai ales în cunoștință de cauză.
- id: philo-freedom-card-03
  lessonId: philo-freedom
  front: Ce susține fatalismul?
  back: Ceea ce este sortit se va întâmpla, orice am face.
- id: philo-freedom-card-04
  lessonId: philo-freedom
  front: Cum devine omul liber, după Spinoza?
  back: Înțelegând necesitatea și lăsându-se condus de rațiune, nu de pasiuni.
- id: philo-freedom-card-05
  lessonId: philo-freedom
  front: De ce este omul „condamnat” la libertate, după Sartre?
  back: Nu a ales să existe, dar nu poate evita să aleagă și răspunde pentru tot ce face.
- id: philo-freedom-card-06
  lessonId: philo-freedom
  front: Ce este angoasa la Sartre?
  back: Neliniștea celui care își dă seama de întreaga sa libertate și răspundere.
- id: philo-freedom-card-07
  lessonId: philo-freedom
  front: Ce spune principiul vătămării al lui Mill?
  back: Un adult poate fi constrâns legitim numai pentru a fi împiedicat să le facă rău altora.
- id: philo-freedom-card-08
  lessonId: philo-freedom
  front: Ce este tirania majorității, la Mill?
  back: Impunerea opiniilor și a felului de viață al celor mulți, prin lege sau prin presiune socială.
- id: philo-freedom-card-09
  lessonId: philo-freedom
  front: Ce este libertatea pozitivă la Isaiah Berlin?
  back: Faptul de a fi propriul stăpân, de a te conduce singur.
- id: philo-justice-card-01
  lessonId: philo-justice
  front: Ce cere egalitatea de șanse, ca principiu al dreptății?
  back: Ca originea socială să nu hotărască la ce poziții poate ajunge un om.
- id: philo-justice-card-02
  lessonId: philo-justice
  front: Care sunt cele trei categorii din cetatea lui Platon?
  back: Conducătorii filosofi, paznicii și producătorii.
- id: philo-justice-card-03
  lessonId: philo-justice
  front: Ce este dreptatea distributivă la Aristotel?
  back: Împărțirea onorurilor și a bunurilor proporțional cu meritul.
- id: philo-justice-card-04
  lessonId: philo-justice
  front: Ce este dreptatea corectivă la Aristotel?
  back: Repararea unei pagube între persoane, fără a ține seama de meritele lor.
- id: philo-justice-card-05
  lessonId: philo-justice
  front: Ce este poziția originară la Rawls?
  back: Situația ipotetică în care oamenii aleg principiile dreptății fără să își cunoască locul în societate.
- id: philo-justice-card-06
  lessonId: philo-justice
  front: Ce cere primul principiu al dreptății formulat de Rawls?
  back: Libertăți de bază egale pentru toți. El are prioritate față de avantajele economice.
- id: philo-justice-card-07
  lessonId: philo-justice
  front: În ce două condiții admite Rawls inegalitățile economice?
  back: Dacă există șanse echitabile pentru toți și dacă aduc cel mai mare folos celor mai dezavantajați.
- id: philo-justice-card-08
  lessonId: philo-justice
  front: Care sunt principiile teoriei îndreptățirii a lui Nozick?
  back: Achiziția dreaptă, transferul liber consimțit și rectificarea nedreptăților.
- id: philo-justice-card-09
  lessonId: philo-justice
  front: De ce respinge Nozick redistribuirea forțată a averilor?
  back: Pentru că încalcă dreptul oamenilor asupra bunurilor dobândite legitim.
- id: philo-freedom-card-10
  lessonId: philo-freedom
  front: Ce înseamnă libertatea pozitivă, în sens larg?
  back: Să ai capacitatea și mijloacele de a-ți atinge scopurile, nu doar să nu fii împiedicat.
