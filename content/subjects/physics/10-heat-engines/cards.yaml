- id: phys-engines-card-01
  lessonId: phys-engines
  front: Cum se definește randamentul unui motor termic?
  back: $\eta=L/Q_p$, lucrul total împărțit la căldura primită.
- id: phys-engines-card-02
  lessonId: phys-engines
  front: Cum afli lucrul pe un ciclu din căldurile schimbate?
  back: $L=Q_p-\lvert Q_c\rvert$
- id: phys-engines-card-03
  lessonId: phys-engines
  front: Ce reprezintă aria închisă de un ciclu motor în coordonate presiune–volum?
  back: Lucrul mecanic total efectuat într-un ciclu.
- id: phys-engines-card-04
  lessonId: phys-engines
  front: În ce sens este parcurs ciclul unui motor pe graficul $p(V)$?
  back: În sensul acelor de ceasornic.
- id: phys-engines-card-05
  lessonId: phys-engines
  front: Care este timpul motor al unui motor în patru timpi?
  back: Al treilea, arderea și detenta.
- id: phys-engines-card-06
  lessonId: phys-engines
  front: Prin ce transformare este modelată arderea în motorul Otto?
  back: Printr-o încălzire izocoră.
- id: phys-engines-card-07
  lessonId: phys-engines
  front: Din ce transformări este format ciclul Diesel?
  back: Din două adiabate, o izobară și o izocoră.
- id: phys-engines-card-08
  lessonId: phys-engines
  front: Ce este raportul de compresie al unui motor?
  back: Raportul dintre volumul maxim și volumul minim al gazului din cilindru.
- id: phys-engines-card-09
  lessonId: phys-engines
  front: Ce căldură degajă masa $m$ de combustibil cu puterea calorică $q$?
  back: $Q=mq$, la ardere completă.
- id: phys-second-law-card-01
  lessonId: phys-second-law
  front: Care este formularea Clausius a principiului al II-lea?
  back: Căldura nu poate trece de la sine de la un corp mai rece la unul mai cald.
- id: phys-second-law-card-02
  lessonId: phys-second-law
  front: Care este formularea Thomson (Kelvin) a principiului al II-lea?
  back: Într-un ciclu, un sistem care schimbă căldură cu un singur termostat nu poate efectua lucru asupra exteriorului.
- id: phys-second-law-card-03
  lessonId: phys-second-law
  front: Ce este un termostat, în termodinamică?
  back: Un sistem a cărui temperatură nu se schimbă când primește sau cedează căldură.
- id: phys-second-law-card-04
  lessonId: phys-second-law
  front: Din ce transformări este format ciclul Carnot?
  back: Din două izoterme și două adiabate, toate reversibile.
- id: phys-second-law-card-05
  lessonId: phys-second-law
  front: Care este formula randamentului Carnot?
  back: $\eta_C=1-T_{\text{rece}}/T_{\text{cald}}$, cu temperaturile în kelvini.
- id: phys-second-law-card-06
  lessonId: phys-second-law
  front: Cum se leagă căldurile de temperaturi într-un ciclu Carnot?
  back: $\lvert Q_c\rvert/Q_p=T_{\text{rece}}/T_{\text{cald}}$
- id: phys-second-law-card-07
  lessonId: phys-second-law
  front: Cum este randamentul unui motor real față de cel Carnot între aceleași temperaturi?
  back: Mai mic, deoarece procesele reale sunt ireversibile.
- id: phys-second-law-card-08
  lessonId: phys-second-law
  front: Când este reversibil un proces termodinamic?
  back: Când poate fi parcurs invers, prin aceleași stări, readucând și sistemul, și mediul în starea inițială.
- id: phys-second-law-card-09
  lessonId: phys-second-law
  front: Ce este o transformare ciclică monotermă?
  back: Un ciclu în care sistemul schimbă căldură cu un singur termostat.
