- id: phys-gas-state-card-01
  lessonId: phys-gas-state
  front: Ce este un sistem termodinamic izolat?
  back: Un sistem care nu schimbă cu exteriorul nici substanță, nici energie.
- id: phys-gas-state-card-02
  lessonId: phys-gas-state
  front: Presiunea și temperatura sunt parametri intensivi sau extensivi?
  back: Intensivi. Nu se adună când reunești două sisteme identice.
- id: phys-gas-state-card-03
  lessonId: phys-gas-state
  front: Cum afli cantitatea de substanță $\nu$ din masă sau din numărul de molecule?
  back: $\nu=m/\mu=N/N_A$
- id: phys-gas-state-card-04
  lessonId: phys-gas-state
  front: Cum afli masa unei molecule din masa molară $\mu$?
  back: $m_0=\mu/N_A$
- id: phys-gas-state-card-05
  lessonId: phys-gas-state
  front: Cum obții temperatura absolută din cea în grade Celsius?
  back: Aduni 273 (mai exact, 273,15).
- id: phys-gas-state-card-06
  lessonId: phys-gas-state
  front: Cum se scrie ecuația termică de stare a gazului ideal?
  back: $pV=\nu RT$
- id: phys-gas-state-card-07
  lessonId: phys-gas-state
  front: Cum depinde densitatea gazului ideal de presiune și de temperatură?
  back: $\rho=p\mu/(RT)$
- id: phys-gas-state-card-08
  lessonId: phys-gas-state
  front: Cum calculezi masa molară medie $\mu$ a unui amestec de gaze?
  back: Împarți masa totală la numărul total de moli.
- id: phys-gas-state-card-09
  lessonId: phys-gas-state
  front: Ce este un proces cvasistatic?
  back: Un proces atât de lent încât toate stările intermediare sunt stări de echilibru.
- id: phys-gas-state-card-10
  lessonId: phys-gas-state
  front: Cum se definește unitatea atomică de masă?
  back: Este a douăsprezecea parte din masa unui atom de carbon-12.
- id: phys-gas-state-card-11
  lessonId: phys-gas-state
  front: Ce este masa moleculară relativă?
  back: Raportul dintre masa moleculei și unitatea atomică de masă. Nu are unitate de măsură.
