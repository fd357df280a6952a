- id: phys-lenses-01
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce convergență are o lentilă divergentă ale cărei focare sunt la 25 cm de centrul optic?
  answer: $-4$ dioptrii
  distractors:
    - { text: $+4$ dioptrii, feedback: Lentila divergentă are distanța focală negativă. }
    - { text: '$-0{,}04$ dioptrii', feedback: Ai lăsat distanța focală în centimetri. }
    - { text: '$-0{,}25$ dioptrii', feedback: Nu ai inversat distanța focală. }
  explanation: Cu $f=-0{,}25$ m obții $C=1/f=-4\ \mathrm{m^{-1}}$.
- id: phys-lenses-02
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum iese dintr-o lentilă convergentă o rază înclinată care a trecut prin focarul obiect?
  answer: paralelă cu axa optică principală
  distractors:
    - { text: îndreptată spre focarul imagine, feedback: Așa iese raza care vine paralel cu axa. }
    - { text: pe aceeași direcție ca la intrare, feedback: Nedeviată trece raza prin centrul optic. }
    - { text: perpendiculară pe axa optică, feedback: 'Raza iese perpendiculară pe planul lentilei, nu pe axă.' }
  explanation: Un punct aflat în focarul obiect are imaginea la infinit, deci razele lui ies paralele cu axa.
- id: phys-lenses-03
  lessonId: phys-lenses
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: O singură lentilă divergentă poate forma pe un ecran imaginea clară a unei lumânări.
  answer: false
  explanation: Pentru un obiect real, lentila divergentă dă numai imagini virtuale, care nu se prind pe ecran.
- id: phys-lenses-04
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un obiect real se află la 60 cm de o lentilă cu $f=20$ cm. Cât este coordonata $x_2$ a imaginii?
  answer: $+30$ cm
  distractors:
    - { text: $+15$ cm, feedback: Ai luat coordonata obiectului pozitivă. }
    - { text: $-30$ cm, feedback: 'Obiectul este dincolo de focar, deci imaginea este reală.' }
    - { text: $+40$ cm, feedback: Ai scăzut distanțele în locul inverselor lor. }
  explanation: Cu $x_1=-60$ cm, $\frac1{x_2}=\frac1{20}-\frac1{60}=\frac1{30}$.
- id: phys-lenses-05
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O lentilă dă pentru un obiect real mărirea $\beta=-0{,}5$. Cum este imaginea?
  answer: reală, răsturnată și micșorată
  distractors:
    - { text: 'virtuală, dreaptă și micșorată', feedback: O imagine dreaptă are mărirea pozitivă. }
    - { text: 'reală, răsturnată și mărită', feedback: Modulul măririi este subunitar. }
    - { text: 'virtuală, răsturnată și micșorată', feedback: 'Coordonata imaginii iese pozitivă, deci imaginea este reală.' }
  explanation: Semnul minus arată răsturnarea, iar modulul subunitar arată micșorarea. Din $x_2=\beta x_1>0$, imaginea este reală.
- id: phys-lenses-06
  lessonId: phys-lenses
  type: matching
  difficulty: 2
  points: 3
  prompt: O lentilă are $f=10$ cm. Asociază distanța de la obiectul real la lentilă cu imaginea obținută.
  pairs:
    - { left: 5 cm, right: virtuală și mărită }
    - { left: 15 cm, right: reală și mărită }
    - { left: 20 cm, right: reală și egală cu obiectul }
    - { left: 40 cm, right: reală și micșorată }
  explanation: Compari distanța cu $f$ și cu $2f$. Dincolo de focar imaginea este reală și scade pe măsură ce obiectul se depărtează.
- id: phys-lenses-07
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Două lentile subțiri, cu $f_1=20$ cm și $f_2=-30$ cm, sunt alipite. Ce distanță focală are sistemul?
  answer: $+60$ cm
  distractors:
    - { text: $-10$ cm, feedback: 'Se adună convergențele, nu distanțele focale.' }
    - { text: $+12$ cm, feedback: Ai ignorat semnul lentilei divergente. }
    - { text: $-60$ cm, feedback: Domină lentila cu distanța focală mai mică în modul. }
  explanation: Aduni convergențele, $\frac1f=\frac1{20}-\frac1{30}=\frac1{60}$.
- id: phys-lenses-08
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O lentilă plan-convexă din sticlă cu $n=1{,}5$ are raza feței curbe de 15 cm. Ce distanță focală are în aer?
  answer: 30 cm
  distractors:
    - { text: 15 cm, feedback: Ai considerat ambele fețe curbe. }
    - { text: 10 cm, feedback: Ai folosit $n$ în loc de $n-1$. }
    - { text: '7,5 cm', feedback: Ai înmulțit raza cu $n-1$ în loc să o împarți. }
  explanation: Fața plană nu contribuie, deci $f=R/(n-1)=30$ cm.
- id: phys-lenses-09
  lessonId: phys-lenses
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un obiect înalt de 6 cm stă perpendicular pe axă, la 30 cm în fața unei lentile cu $f=-15$ cm. Ce înălțime are imaginea, în centimetri?
  blanks:
    - { kind: number, value: '2', unit: cm }
  explanation: Din formula lentilelor, $x_2=-10$ cm. Mărirea este $1/3$, deci imaginea are 2 cm.
- id: phys-lenses-10
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: La ce distanță de o lupă cu $f=12$ cm trebuie așezat un timbru pentru ca imaginea lui să fie dreaptă și de trei ori mai înaltă?
  answer: 8 cm
  distractors:
    - { text: 16 cm, feedback: De aici obții o imagine triplă răsturnată. }
    - { text: 4 cm, feedback: Ai împărțit distanța focală la mărire. }
    - { text: 24 cm, feedback: Aceasta este distanța de la lupă la imagine. }
  explanation: Înlocuiești $x_2=3x_1$ în formula lentilelor și obții $x_1=-2f/3=-8$ cm.
- id: phys-lenses-11
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două lentile convergente aflate la 40 cm una de alta formează un sistem afocal. Un fascicul paralel cu axa, cu diametrul de 3 mm, intră prin lentila cu $f_1=10$ cm. Ce diametru are la ieșire?
  answer: 9 mm
  distractors:
    - { text: 12 mm, feedback: Ai luat distanța dintre lentile drept distanță focală. }
    - { text: 1 mm, feedback: Ai inversat raportul distanțelor focale. }
    - { text: 3 mm, feedback: Diametrul se păstrează doar pentru distanțe focale egale. }
  explanation: Din $d=f_1+f_2$ rezultă $f_2=30$ cm. Diametrul crește de $f_2/f_1=3$ ori.
- id: phys-lenses-12
  lessonId: phys-lenses
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O lentilă din sticlă cu $n=3/2$ are în aer $f=12$ cm. Ce distanță focală are în apă ($n_0=4/3$)?
  answer: 48 cm
  distractors:
    - { text: 16 cm, feedback: Distanța focală nu se înmulțește pur și simplu cu indicele apei. }
    - { text: 3 cm, feedback: 'De patru ori scade convergența, nu distanța focală.' }
    - { text: 12 cm, feedback: Distanța focală depinde și de mediul exterior. }
  explanation: Factorul $n/n_0-1$ scade de la $1/2$ la $1/8$, deci distanța focală crește de patru ori.
- id: phys-lenses-13
  lessonId: phys-lenses
  type: structured
  difficulty: 2
  points: 4
  prompt: Un obiect luminos este așezat perpendicular pe axa optică a unei lentile subțiri. Pe un ecran aflat la 100 cm de obiect se obține o imagine clară, de patru ori mai înaltă decât obiectul. Calculați distanța focală a lentilei, în centimetri.
  finalAnswer: { kind: number, value: '16', unit: cm }
  rubric:
    - { requirement: 'Scrie $x_2=-4x_1$, $x_2-x_1=D$ și formula lentilelor.', maxPoints: 3 }
    - { requirement: Obține $f=16$ cm., maxPoints: 1 }
  modelAnswer: |-
    Imaginea este reală, deci $\beta=-4$ și $x_2=-4x_1$.
    Din $x_2-x_1=100$ cm rezultă $x_1=-20$ cm și $x_2=80$ cm.
    $$\frac1f=\frac1{80}+\frac1{20}=\frac1{16}$$
    Așadar, $f=16$ cm.
  explanation: O imagine prinsă pe ecran este reală și răsturnată, deci mărirea se ia cu semnul minus.
- id: phys-lenses-14
  lessonId: phys-lenses
  type: structured
  difficulty: 3
  points: 4
  prompt: Două lentile subțiri, cu $f_1=10$ cm și $f_2=15$ cm, au aceeași axă optică și sunt la 50 cm una de alta. Un obiect înalt de 5 mm este așezat perpendicular pe axă, la 15 cm în fața primei lentile. Determinați înălțimea imaginii finale, în milimetri.
  finalAnswer: { kind: number, value: '30', unit: mm }
  rubric:
    - { requirement: Aplică formula lentilelor pentru fiecare lentilă și scrie $\beta=\beta_1\beta_2$., maxPoints: 3 }
    - { requirement: Obține înălțimea de 30 mm., maxPoints: 1 }
  modelAnswer: |-
    Prima lentilă: din $x_1=-15$ cm rezultă $x_2=30$ cm și $\beta_1=-2$.
    Pentru a doua, obiectul are coordonata $x_1'=30-50=-20$ cm. Rezultă $x_2'=60$ cm și $\beta_2=-3$.
    Mărirea totală este $\beta=6$, deci imaginea este dreaptă și are 30 mm.
  explanation: Imaginea dată de prima lentilă este obiect pentru a doua. Mută originea în centrul fiecărei lentile.
- id: phys-lenses-15
  lessonId: phys-lenses
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare noțiune de optică geometrică cu descrierea ei.
  pairs:
    - { left: fascicul paraxial, right: raze apropiate de axă și puțin înclinate }
    - { left: puncte conjugate, right: un punct al obiectului și imaginea lui }
    - { left: obiect virtual, right: intersecția prelungirilor razelor incidente }
    - { left: imagine virtuală, right: intersecția prelungirilor razelor emergente }
  explanation: Obiectul este definit de razele care intră în sistem, iar imaginea, de cele care ies. Sunt virtuale când se întâlnesc numai prelungirile razelor.
- id: phys-lenses-16
  lessonId: phys-lenses
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: O lentilă divergentă poate forma o imagine reală dacă obiectul este virtual.
  answer: true
  explanation: Pentru $0<x_1<|f|$, formula lentilelor dă $x_2>0$. Lentila face fasciculul mai puțin convergent, dar razele tot se întâlnesc.
- id: phys-lenses-17
  lessonId: phys-lenses
  type: fillInBlank
  difficulty: 3
  points: 3
  prompt: O lentilă formează o imagine reală la 50 cm după ea. La 20 cm după lentilă se așază, pe aceeași axă, o a doua lentilă, convergentă, cu distanța focală de 60 cm. La ce distanță de a doua lentilă, în centimetri, se formează imaginea finală?
  blanks:
    - { kind: number, value: '20', unit: cm }
  explanation: Prima imagine este obiect virtual pentru a doua lentilă, cu $x_1=+30$ cm. Din $\frac1{x_2}=\frac1{60}+\frac1{30}$ rezultă $x_2=20$ cm.
