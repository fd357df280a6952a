- id: phys-first-law-card-01
  lessonId: phys-first-law
  front: Cum se scrie principiul I al termodinamicii?
  back: $Q=\Delta U+L$
- id: phys-first-law-card-02
  lessonId: phys-first-law
  front: Ce semn are lucrul mecanic al unui gaz comprimat?
  back: Minus, deoarece gazul primește lucru mecanic.
- id: phys-first-law-card-03
  lessonId: phys-first-law
  front: Cum calculezi variația energiei interne a gazului ideal?
  back: $\Delta U=\nu C_V\Delta T$, în orice transformare.
- id: phys-first-law-card-04
  lessonId: phys-first-law
  front: Ce reprezintă aria de sub graficul presiune–volum?
  back: Modulul lucrului mecanic schimbat de gaz.
- id: phys-first-law-card-05
  lessonId: phys-first-law
  front: Cum se definește căldura specifică?
  back: $c=Q/(m\Delta T)$, în J/(kg·K).
- id: phys-first-law-card-06
  lessonId: phys-first-law
  front: Cum se definește capacitatea calorică a unui corp?
  back: $C=Q/\Delta T$, în J/K.
- id: phys-first-law-card-07
  lessonId: phys-first-law
  front: Care este relația lui Robert Mayer?
  back: $C_p=C_V+R$
- id: phys-first-law-card-08
  lessonId: phys-first-law
  front: Ce este exponentul adiabatic?
  back: Raportul $\gamma=C_p/C_V$, mai mare decât 1.
- id: phys-first-law-card-09
  lessonId: phys-first-law
  front: Ce este un înveliș adiabatic?
  back: Un înveliș care nu permite schimbul de căldură.
- id: phys-first-law-card-10
  lessonId: phys-first-law
  front: Ce călduri molare folosești pentru un gaz ideal poliatomic?
  back: $C_V=3R$ și $C_p=4R$.
- id: phys-first-law-card-11
  lessonId: phys-first-law
  front: Cât este energia internă a $\nu$ moli de gaz ideal poliatomic, la temperatura $T$?
  back: $U=3\nu RT$
