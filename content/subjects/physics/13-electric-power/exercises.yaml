- id: phys-electric-power-01
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce mărime fizică se exprimă în kWh?
  answer: energia electrică
  distractors:
    - { text: puterea electrică, feedback: Puterea se exprimă în wați sau în kilowați. }
    - { text: sarcina electrică, feedback: Sarcina se poate exprima în amperi-oră. }
    - { text: tensiunea electrică, feedback: Tensiunea se exprimă în volți. }
  explanation: Produsul dintre o putere și un timp este o energie; 1 kWh înseamnă 3,6 MJ.
- id: phys-electric-power-02
  lessonId: phys-electric-power
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare expresie cu semnificația ei într-un circuit simplu.
  pairs:
    - { left: $EI$, right: puterea totală a sursei }
    - { left: $RI^2$, right: puterea din circuitul exterior }
    - { left: $rI^2$, right: puterea pierdută în sursă }
    - { left: $U/E$, right: randamentul circuitului }
  explanation: Bilanțul este $EI=RI^2+rI^2$, iar randamentul este partea din puterea totală care ajunge în exterior.
- id: phys-electric-power-03
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce căldură degajă în 2 minute un rezistor de $10\ \Omega$ parcurs de 3 A?
  answer: 10 800 J
  distractors:
    - { text: 3600 J, feedback: Nu ai ridicat intensitatea la pătrat. }
    - { text: 180 J, feedback: Ai lăsat timpul în minute. }
    - { text: 90 J, feedback: Atât se degajă într-o singură secundă. }
  explanation: Puterea este $RI^2=90$ W, iar durata este de 120 s. Produsul lor este 10 800 J.
- id: phys-electric-power-04
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Pe un bec scrie „12 V, 24 W”. Ce rezistență are în funcționare normală?
  answer: $6\ \Omega$
  distractors:
    - { text: $2\ \Omega$, feedback: Ai calculat valoarea intensității nominale. }
    - { text: '$0{,}5\ \Omega$', feedback: Nu ai ridicat tensiunea la pătrat. }
    - { text: $48\ \Omega$, feedback: Ai schimbat între ele puterea și tensiunea. }
  explanation: Din $P=U^2/R$ rezultă $R=144/24=6\ \Omega$.
- id: phys-electric-power-05
  lessonId: phys-electric-power
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: Când o sursă transferă circuitului exterior puterea maximă, jumătate din puterea ei totală se pierde în interior.
  answer: true
  explanation: La transfer maxim, $R=r$. Cele două rezistențe sunt parcurse de același curent și primesc puteri egale.
- id: phys-electric-power-06
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un reșou de 1000 W este alimentat la jumătate din tensiunea nominală. Ce putere are, dacă rezistența lui nu se schimbă?
  answer: 250 W
  distractors:
    - { text: 500 W, feedback: Odată cu tensiunea se înjumătățește și intensitatea. }
    - { text: 1000 W, feedback: Puterea nominală se obține doar la tensiunea nominală. }
    - { text: 2000 W, feedback: Puterea scade când scade tensiunea. }
  explanation: Puterea $U^2/R$ este proporțională cu pătratul tensiunii, deci scade de patru ori.
- id: phys-electric-power-07
  lessonId: phys-electric-power
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un aparat de 1500 W funcționează câte 20 de minute pe zi. Ce energie consumă în 30 de zile, în kWh?
  blanks:
    - { kind: number, value: '15', unit: kWh }
  explanation: Aparatul merge în total 10 ore, deci consumă $1{,}5\cdot10=15$ kWh.
- id: phys-electric-power-08
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un circuit simplu are rezistența exterioară de $12\ \Omega$ și randamentul de 80%. Cât este rezistența interioară a sursei?
  answer: $3{,}0\ \Omega$
  distractors:
    - { text: '$2{,}4\ \Omega$', feedback: 'Ai luat 20% din rezistența exterioară, nu din cea totală.' }
    - { text: '$9{,}6\ \Omega$', feedback: Ai considerat randamentul egal cu $r/R$. }
    - { text: $15\ \Omega$, feedback: Aceasta este rezistența totală. }
  explanation: Din $R/(R+r)=0{,}8$ rezultă $R+r=15\ \Omega$, deci $r=3\ \Omega$.
- id: phys-electric-power-09
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce putere maximă poate transfera circuitului exterior o sursă cu $E=12$ V și $r=2\ \Omega$?
  answer: 18 W
  distractors:
    - { text: 36 W, feedback: Aceasta este puterea totală a sursei în acel regim. }
    - { text: 72 W, feedback: Atât se disipă în sursă la scurtcircuit. }
    - { text: 9 W, feedback: Ai ridicat la pătrat și rezistența de la numitor. }
  explanation: Maximul se obține pentru $R=r$ și este $E^2/(4r)=18$ W.
- id: phys-electric-power-10
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două becuri de 25 W și 100 W, cu aceeași tensiune nominală, sunt legate în serie. Considerând rezistențele constante, care primește puterea mai mare?
  answer: cel de 25 W, fiindcă are rezistența mai mare
  distractors:
    - { text: 'cel de 100 W, având rezistența mai mică', feedback: Rezistența mai mică primește mai multă putere în paralel. }
    - { text: 'cel de 100 W, având curentul mai mare', feedback: În serie curentul este același. }
    - { text: 'niciunul, deoarece au același curent', feedback: La același curent puterea depinde de rezistență. }
  explanation: Din $R=U_n^2/P_n$, becul de 25 W are rezistența de patru ori mai mare. În serie compari puterile cu $P=RI^2$.
- id: phys-electric-power-11
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Legate pe rând la aceeași sursă, două rezistoare de $2\ \Omega$ și $8\ \Omega$ primesc aceeași putere. Ce rezistență interioară are sursa?
  answer: $4\ \Omega$
  distractors:
    - { text: $5\ \Omega$, feedback: Ai făcut media aritmetică în locul celei geometrice. }
    - { text: $16\ \Omega$, feedback: Nu ai extras radicalul. }
    - { text: '$1{,}6\ \Omega$', feedback: Ai calculat rezistența grupării paralel. }
  explanation: Egalitatea puterilor duce la $r^2=R_1R_2$, deci $r=4\ \Omega$.
- id: phys-electric-power-12
  lessonId: phys-electric-power
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La aceeași tensiune, un rezistor încălzește apa dintr-un vas în 10 min, iar altul în 15 min. În cât timp produc aceeași încălzire legate în paralel, fără pierderi?
  answer: 6 min
  distractors:
    - { text: 25 min, feedback: Atât ar dura cu rezistoarele în serie. }
    - { text: '12,5 min', feedback: Împreună încălzesc mai repede decât fiecare singur. }
    - { text: 5 min, feedback: Duratele nu se scad; puterile se adună. }
  explanation: Puterile se adună, deci $\frac1t=\frac1{10}+\frac1{15}=\frac16$.
- id: phys-electric-power-13
  lessonId: phys-electric-power
  type: structured
  difficulty: 2
  points: 4
  prompt: |-
    Becul din figură are valorile nominale 12 V și 18 W și funcționează normal. Sursa are $E=24$ V și $r=2\ \Omega$. Calculați energia consumată de rezistorul $R$ în 10 minute, în jouli.

    ![Un bec și un rezistor legate în serie la o sursă](figures/bulb-series-resistor.svg)
  finalAnswer: { kind: number, value: '8100', unit: J }
  rubric:
    - { requirement: Află intensitatea nominală și tensiunea pe rezistor și scrie $W=U_RI\Delta t$., maxPoints: 3 }
    - { requirement: Obține $W=8100$ J., maxPoints: 1 }
  modelAnswer: |-
    Becul funcționează normal, deci $I=18/12=1{,}5$ A.
    $$\begin{aligned}U_R&=E-rI-U_n=9\ \mathrm V\\W&=9\cdot1{,}5\cdot600=8100\ \mathrm J\end{aligned}$$
  explanation: Valorile nominale ale becului dau curentul din întregul circuit serie. Nu uita căderea de tensiune din sursă.
- id: phys-electric-power-14
  lessonId: phys-electric-power
  type: structured
  difficulty: 3
  points: 4
  prompt: O sursă cu $E=24$ V și $r=4\ \Omega$ alimentează un rezistor cu $R_1=12\ \Omega$. În paralel cu el se leagă un rezistor $R_2$, ales astfel încât puterea întregului circuit exterior să fie maximă. Determinați puterea disipată de $R_2$, în wați.
  finalAnswer: { kind: number, value: '24', unit: W }
  rubric:
    - { requirement: 'Pune condiția $R_p=r$, află $R_2$ și tensiunea la borne și exprimă puterea.', maxPoints: 3 }
    - { requirement: Obține $P_2=24$ W., maxPoints: 1 }
  modelAnswer: |-
    Puterea exterioară este maximă când $R_p=r$:
    $$\frac1{R_2}=\frac14-\frac1{12}=\frac16$$
    Așadar, $R_2=6\ \Omega$, iar $U=E/2=12$ V.
    Rezultă $P_2=U^2/R_2=24$ W.
  explanation: Condiția de transfer maxim se pune rezistenței echivalente. Din cei 36 W transferați, 12 W revin primului rezistor.
