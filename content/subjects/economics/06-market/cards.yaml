- id: econ-equilibrium-card-01
  lessonId: econ-equilibrium
  front: Ce este piața, în sens economic?
  back: Spațiul în care se întâlnesc cererea și oferta, se formează prețurile și se încheie schimburile.
- id: econ-equilibrium-card-02
  lessonId: econ-equilibrium
  front: Cum afli prețul de echilibru din funcțiile cererii și ofertei?
  back: Rezolvi ecuația $Q_C=Q_O$.
- id: econ-equilibrium-card-03
  lessonId: econ-equilibrium
  front: La ce prețuri apare excesul de cerere?
  back: La prețuri mai mici decât cel de echilibru.
- id: econ-equilibrium-card-04
  lessonId: econ-equilibrium
  front: Cum calculezi excesul de ofertă?
  back: Scazi cantitatea cerută din cantitatea oferită, la același preț.
- id: econ-equilibrium-card-05
  lessonId: econ-equilibrium
  front: Cum se schimbă echilibrul când crește numai cererea?
  back: Cresc și prețul, și cantitatea de echilibru.
- id: econ-equilibrium-card-06
  lessonId: econ-equilibrium
  front: Cum se schimbă echilibrul când crește numai oferta?
  back: Prețul de echilibru scade, iar cantitatea de echilibru crește.
- id: econ-equilibrium-card-07
  lessonId: econ-equilibrium
  front: Ce efect are un preț maxim fixat sub cel de echilibru?
  back: Produce exces de cerere, adică penurie.
- id: econ-equilibrium-card-08
  lessonId: econ-equilibrium
  front: Ce efect are un preț minim fixat peste cel de echilibru?
  back: Produce exces de ofertă, adică stocuri nevândute.
- id: econ-equilibrium-card-09
  lessonId: econ-equilibrium
  front: Ce efect sigur are creșterea cererii însoțită de scăderea ofertei?
  back: Prețul de echilibru crește. Cantitatea depinde de mărimea celor două deplasări.
- id: econ-competition-card-01
  lessonId: econ-competition
  front: Ce este concurența economică?
  back: Rivalitatea dintre agenții economici care vor să vândă sau să cumpere cât mai avantajos.
- id: econ-competition-card-02
  lessonId: econ-competition
  front: Care sunt condițiile concurenței perfecte?
  back: Atomicitatea, omogenitatea produselor, intrarea și ieșirea libere, transparența și mobilitatea factorilor.
- id: econ-competition-card-03
  lessonId: econ-competition
  front: Ce influență are o firmă asupra prețului în concurența perfectă?
  back: Niciuna. Preia prețul pieței și alege doar cantitatea.
- id: econ-competition-card-04
  lessonId: econ-competition
  front: Ce definește concurența monopolistică?
  back: Mulți vânzători, care oferă produse diferențiate unui număr mare de cumpărători.
- id: econ-competition-card-05
  lessonId: econ-competition
  front: Ce este oligopolul?
  back: Piața pe care câteva firme mari, interdependente, vând unui număr mare de cumpărători.
- id: econ-competition-card-06
  lessonId: econ-competition
  front: Ce este monopolul?
  back: Piața pe care o singură firmă oferă un bun fără înlocuitori apropiați.
- id: econ-competition-card-07
  lessonId: econ-competition
  front: Ce este monopsonul?
  back: Piața cu un singur cumpărător și mulți vânzători.
- id: econ-competition-card-08
  lessonId: econ-competition
  front: Ce este un cartel?
  back: O înțelegere între firme independente pentru fixarea prețurilor sau împărțirea pieței.
- id: econ-competition-card-09
  lessonId: econ-competition
  front: Ce instituție sancționează în România cartelurile și abuzul de poziție dominantă?
  back: Consiliul Concurenței.
