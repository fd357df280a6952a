- id: phys-ohm-01
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum se leagă și ce rezistență are un voltmetru ideal care măsoară tensiunea pe un bec?
  answer: în paralel, cu rezistență infinită
  distractors:
    - { text: 'în paralel, cu rezistență nulă', feedback: Un asemenea aparat ar scurtcircuita becul. }
    - { text: 'în serie, cu rezistență infinită', feedback: Legat astfel ar întrerupe curentul prin bec. }
    - { text: 'în serie, cu rezistență nulă', feedback: Așa se folosește ampermetrul ideal. }
  explanation: Voltmetrul se leagă între bornele becului și nu trebuie să preia curent din circuit.
- id: phys-ohm-02
  lessonId: phys-ohm
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază mărimile electrice cu unitățile lor.
  pairs:
    - { left: intensitatea, right: C/s }
    - { left: tensiunea, right: J/C }
    - { left: rezistența, right: V/A }
    - { left: rezistivitatea, right: V·m/A }
  explanation: Unitățile rezultă din $I=q/\Delta t$, $U=L/q$, $R=U/I$ și $\rho=RS/\ell$.
- id: phys-ohm-03
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce se întâmplă dacă dublezi tensiunea pe un rezistor ohmic ținut la temperatură constantă?
  answer: Intensitatea curentului se dublează.
  distractors:
    - { text: Rezistența electrică se dublează., feedback: Rezistența nu depinde de tensiunea aplicată. }
    - { text: Intensitatea scade la jumătate., feedback: Intensitatea este direct proporțională cu tensiunea. }
    - { text: Rezistivitatea scade la jumătate., feedback: Rezistivitatea depinde de material și de temperatură. }
  explanation: În $I=U/R$, rezistența rămâne constantă, deci intensitatea crește în același raport cu tensiunea.
- id: phys-ohm-04
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți electroni traversează într-un minut secțiunea unui fir parcurs de 0,8 A? Se dă $e=1{,}6\cdot10^{-19}$ C.
  answer: $3\cdot10^{20}$
  distractors:
    - { text: '$5\cdot10^{18}$', feedback: Atâția trec într-o secundă. }
    - { text: '$1{,}8\cdot10^{22}$', feedback: Ai folosit 3600 s în loc de 60 s. }
    - { text: $48$, feedback: Aceasta este sarcina în coulombi. }
  explanation: Sarcina este $q=I\Delta t=48$ C, iar numărul electronilor este $q/e$.
- id: phys-ohm-05
  lessonId: phys-ohm
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Într-un conductor metalic, electronii se deplasează ordonat în sensul convențional al curentului.
  answer: false
  explanation: Sensul convențional este cel în care s-ar mișca sarcini pozitive. Electronii, fiind negativi, merg invers.
- id: phys-ohm-06
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O sursă cu $E=12$ V și $r=2\ \Omega$ alimentează un rezistor de $6\ \Omega$. Cât este tensiunea la borne?
  answer: 9 V
  distractors:
    - { text: 12 V, feedback: Aceasta este tensiunea în gol. }
    - { text: 3 V, feedback: Aceasta este căderea de tensiune interioară. }
    - { text: 15 V, feedback: Căderea interioară se scade din t.e.m. }
  explanation: Intensitatea este $12/8=1{,}5$ A, deci $U=RI=9$ V.
- id: phys-ohm-07
  lessonId: phys-ohm
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Ce rezistență, în ohmi, are un fir lung de 100 m, cu secțiunea de 0,5 mm² și $\rho=1{,}7\cdot10^{-8}\ \Omega\cdot\mathrm m$?
  blanks:
    - { kind: number, value: '3.4', unit: Ω }
  explanation: Cu $S=5\cdot10^{-7}\ \mathrm{m^2}$ obții $R=\rho\ell/S=3{,}4\ \Omega$.
- id: phys-ohm-08
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un filament are $20\ \Omega$ la 0 °C și $220\ \Omega$ în funcționare. Ce temperatură atinge, dacă $\alpha=5\cdot10^{-3}\ \mathrm{K^{-1}}$ și dilatarea se neglijează?
  answer: 2000 °C
  distractors:
    - { text: 2200 °C, feedback: Ai omis termenul 1 din paranteză. }
    - { text: 1727 °C, feedback: Formula dă temperatura direct în grade Celsius. }
    - { text: 2400 °C, feedback: Ai adunat 1 la raportul rezistențelor în loc să îl scazi. }
  explanation: Din $1+\alpha t=220/20=11$ rezultă $t=10/\alpha$, adică 2000 °C.
- id: phys-ohm-09
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Intensitatea printr-un conductor scade liniar de la 5 A la 1 A în 10 s. Ce sarcină trece în acest timp?
  answer: 30 C
  distractors:
    - { text: 50 C, feedback: Ai folosit intensitatea inițială tot timpul. }
    - { text: 40 C, feedback: Ai folosit variația intensității în locul mediei. }
    - { text: 20 C, feedback: Ai calculat doar aria triunghiului de deasupra valorii de 1 A. }
  explanation: Sarcina este aria trapezului de sub grafic, $(5+1)\cdot10/2=30$ C.
- id: phys-ohm-10
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Mărești rezistența legată la o baterie cu rezistență interioară nenulă. Cum variază intensitatea și tensiunea la borne?
  answer: $I$ scade, iar $U$ crește.
  distractors:
    - { text: '$I$ scade, iar $U$ scade.', feedback: Un curent mai mic înseamnă o cădere interioară mai mică. }
    - { text: '$I$ crește, iar $U$ crește.', feedback: O rezistență mai mare micșorează curentul. }
    - { text: '$I$ scade, iar $U$ nu variază.', feedback: Tensiunea ar fi constantă doar la o sursă ideală. }
  explanation: Intensitatea $E/(R+r)$ scade, deci tensiunea $E-rI$ crește.
- id: phys-ohm-11
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un fir de $2\ \Omega$ este tras uniform până când lungimea i se triplează, fără ca volumul și rezistivitatea să se schimbe. Ce rezistență are acum?
  answer: $18\ \Omega$
  distractors:
    - { text: $6\ \Omega$, feedback: Ai uitat că firul se și subțiază. }
    - { text: $2\ \Omega$, feedback: Alungirea și subțierea nu se compensează; ambele măresc rezistența. }
    - { text: $54\ \Omega$, feedback: 'De trei ori scade aria, nu diametrul.' }
  explanation: Lungimea crește de trei ori și aria scade de trei ori, deci rezistența crește de nouă ori.
- id: phys-ohm-12
  lessonId: phys-ohm
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O baterie are 6 V în gol și 5 V când debitează 2 A. Cât este curentul ei de scurtcircuit?
  answer: 12 A
  distractors:
    - { text: 10 A, feedback: Ai folosit tensiunea în sarcină în locul t.e.m. }
    - { text: '2,4 A', feedback: Ai împărțit t.e.m. la rezistența exterioară. }
    - { text: 6 A, feedback: Ai luat căderea de 1 V drept rezistență interioară. }
  explanation: Rezistența interioară este $(6-5)/2=0{,}5\ \Omega$, deci $I_{sc}=E/r=12$ A.
- id: phys-ohm-13
  lessonId: phys-ohm
  type: structured
  difficulty: 2
  points: 4
  prompt: La bornele unei surse cu $E=24$ V și $r=1\ \Omega$ se leagă un fir cu secțiunea de 0,2 mm² și $\rho=1{,}1\cdot10^{-6}\ \Omega\cdot\mathrm m$. Un voltmetru ideal indică 22 V la bornele sursei. Calculați lungimea firului, în metri.
  finalAnswer: { kind: number, value: '2', unit: m }
  rubric:
    - { requirement: 'Scrie $U=E-rI$, $R=U/I$ și $R=\rho\ell/S$.', maxPoints: 3 }
    - { requirement: Obține $\ell=2$ m., maxPoints: 1 }
  modelAnswer: |-
    Intensitatea este $I=(E-U)/r=2$ A, deci $R=U/I=11\ \Omega$.
    $$\ell=\frac{RS}\rho=\frac{11\cdot2\cdot10^{-7}}{1{,}1\cdot10^{-6}}=2\ \mathrm m$$
  explanation: Diferența dintre t.e.m. și tensiunea la borne îți dă curentul, iar de aici afli rezistența firului.
- id: phys-ohm-14
  lessonId: phys-ohm
  type: structured
  difficulty: 3
  points: 4
  prompt: |-
    Graficul arată tensiunea la bornele unei surse în funcție de intensitatea curentului. Determinați intensitatea, în amperi, când sursa alimentează un rezistor cu $R=3{,}5\ \Omega$.

    ![Dreaptă care trece prin punctele 1 A, 8 V și 3 A, 5 V](figures/source-characteristic.svg)
  finalAnswer: { kind: number, value: '1.9', unit: A }
  rubric:
    - { requirement: 'Scrie $U=E-rI$ pentru ambele puncte, află $E$ și $r$ și aplică legea lui Ohm.', maxPoints: 3 }
    - { requirement: 'Obține $I=1{,}9$ A.', maxPoints: 1 }
  modelAnswer: |-
    Din $8=E-r$ și $5=E-3r$ rezultă $r=1{,}5\ \Omega$ și $E=9{,}5$ V.
    $$I=\frac E{R+r}=\frac{9{,}5}5=1{,}9\ \mathrm A$$
  explanation: Două puncte de funcționare dau două ecuații, suficiente pentru cei doi parametri ai sursei.
