- id: philo-political-theories-card-01
  lessonId: philo-political-theories
  front: Ce este autoritatea, în filosofia politică?
  back: Puterea legitimă, adică dreptul recunoscut de a conduce.
- id: philo-political-theories-card-02
  lessonId: philo-political-theories
  front: Pe ce se poate întemeia legitimitatea puterii, după Weber?
  back: Pe tradiție, pe charisma conducătorului sau pe legi și proceduri raționale.
- id: philo-political-theories-card-03
  lessonId: philo-political-theories
  front: Ce este starea naturală pentru contractualiști?
  back: Situația în care s-ar afla oamenii în lipsa oricărei puteri politice.
- id: philo-political-theories-card-04
  lessonId: philo-political-theories
  front: De ce acceptă oamenii un suveran absolut, după Hobbes?
  back: Ca să scape de războiul tuturor împotriva tuturor și să trăiască în siguranță.
- id: philo-political-theories-card-05
  lessonId: philo-political-theories
  front: Când poate poporul să înlăture guvernarea, după Locke?
  back: Când ea încalcă drepturile naturale pe care trebuia să le apere.
- id: philo-political-theories-card-06
  lessonId: philo-political-theories
  front: Cui îi aparține suveranitatea, după Rousseau?
  back: Poporului, care exprimă prin legi voința generală.
- id: philo-political-theories-card-07
  lessonId: philo-political-theories
  front: De ce cere Montesquieu separația puterilor?
  back: Pentru ca puterile legislativă, executivă și judecătorească să se limiteze reciproc și să prevină abuzul.
- id: philo-political-theories-card-08
  lessonId: philo-political-theories
  front: Cum deosebește Popper democrația de tiranie?
  back: În democrație, guvernul poate fi înlăturat fără vărsare de sânge. În tiranie, nu.
- id: philo-political-theories-card-09
  lessonId: philo-political-theories
  front: După ce criteriu judecă Machiavelli acțiunea politică?
  back: După eficiența în păstrarea puterii și a statului, nu după morala obișnuită.
- id: philo-human-rights-card-01
  lessonId: philo-human-rights
  front: Ce sunt drepturile omului?
  back: Drepturile fundamentale pe care le are orice persoană prin simplul fapt că este om.
- id: philo-human-rights-card-02
  lessonId: philo-human-rights
  front: Ce înseamnă că un drept este inalienabil?
  back: Nu poate fi vândut sau cedat, nici măcar de bunăvoie.
- id: philo-human-rights-card-03
  lessonId: philo-human-rights
  front: Prin ce diferă dreptul natural de dreptul pozitiv?
  back: Dreptul natural decurge din natura omului. Dreptul pozitiv cuprinde normele în vigoare într-un stat.
- id: philo-human-rights-card-04
  lessonId: philo-human-rights
  front: Ce le cere celorlalți un drept negativ?
  back: Să se abțină de la amestec, de exemplu să nu te cenzureze.
- id: philo-human-rights-card-05
  lessonId: philo-human-rights
  front: Ce cuprinde prima generație de drepturi ale omului?
  back: Drepturile civile și politice, precum viața, libera exprimare și votul.
- id: philo-human-rights-card-06
  lessonId: philo-human-rights
  front: Ce cuprinde a doua generație de drepturi ale omului?
  back: Drepturile economice, sociale și culturale, precum munca, sănătatea și educația.
- id: philo-human-rights-card-07
  lessonId: philo-human-rights
  front: Ce cuprinde a treia generație de drepturi ale omului?
  back: Drepturile de solidaritate, precum dreptul la pace și la un mediu sănătos.
- id: philo-human-rights-card-08
  lessonId: philo-human-rights
  front: Ce document a adoptat ONU la 10 decembrie 1948?
  back: Declarația Universală a Drepturilor Omului.
- id: philo-human-rights-card-09
  lessonId: philo-human-rights
  front: În ce condiții poate fi restrânsă exercitarea unui drept?
  back: Numai prin lege, pentru un scop legitim și în mod proporțional.
- id: philo-political-theories-card-10
  lessonId: philo-political-theories
  front: Ce susține etatismul?
  back: Statul are întâietate față de individ, iar intervenția lui largă în viața socială este necesară.
- id: philo-political-theories-card-11
  lessonId: philo-political-theories
  front: Ce înseamnă, etimologic, „democrație”?
  back: Puterea poporului, din grecescul _demos_, popor, și _kratos_, putere.
