- id: phys-momentum-01
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce unitate se poate exprima impulsul mecanic?
  answer: N·s
  distractors:
    - { text: N·m, feedback: Aceasta este unitatea lucrului mecanic. }
    - { text: N/s, feedback: Forța se înmulțește cu durata. }
    - { text: N/m, feedback: Aceasta este unitatea constantei elastice. }
  explanation: Din $\Delta p=F\,\Delta t$, impulsul are unitatea unei forțe înmulțite cu un timp.
- id: phys-momentum-02
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce condiție asigură conservarea impulsului total al unui sistem?
  answer: Rezultanta forțelor externe este nulă.
  distractors:
    - { text: Rezultanta forțelor interne este nulă., feedback: 'Ea este mereu nulă, chiar și când impulsul variază.' }
    - { text: Toate forțele externe sunt constante., feedback: O rezultantă constantă nenulă schimbă impulsul. }
    - { text: Toate forțele externe sunt conservative., feedback: Greutatea este conservativă și totuși schimbă impulsul unui corp în cădere. }
  explanation: Variația impulsului total este produsă numai de rezultanta forțelor externe.
- id: phys-momentum-03
  lessonId: phys-momentum
  type: trueFalse
  difficulty: 1
  points: 3
  prompt: Într-o ciocnire plastică, energia cinetică totală a corpurilor scade.
  answer: true
  explanation: Impulsul se conservă, dar o parte din energia cinetică duce la deformarea și încălzirea corpurilor.
- id: phys-momentum-04
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce o saltea micșorează forța medie suportată de un sportiv la aterizare?
  answer: Mărește durata în care sportivul se oprește.
  distractors:
    - { text: Micșorează variația impulsului său., feedback: Impulsul scade până la zero cu saltea sau fără ea. }
    - { text: Micșorează durata contactului cu solul., feedback: O oprire mai scurtă cere o forță mai mare. }
    - { text: Mărește modulul accelerației sale., feedback: O accelerație mai mare înseamnă o forță mai mare. }
  explanation: În $F_m=\Delta p/\Delta t$, variația impulsului este aceeași, iar durata crește.
- id: phys-momentum-05
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un corp are impulsul de 12 N·s și energia cinetică de 36 J. Ce masă are?
  answer: 2 kg
  distractors:
    - { text: 4 kg, feedback: Ai omis factorul 2 de la numitor. }
    - { text: 6 kg, feedback: Ai aflat valoarea vitezei. }
    - { text: 3 kg, feedback: Raportul dintre energie și impuls nu este o masă. }
  explanation: Din $E_c=p^2/(2m)$ rezultă $m=144/72=2$ kg.
- id: phys-momentum-06
  lessonId: phys-momentum
  type: matching
  difficulty: 2
  points: 3
  prompt: Un corp are inițial impulsul de modul $p$. Asociază fiecare situație cu modulul variației impulsului.
  pairs:
    - { left: se oprește, right: $p$ }
    - { left: se întoarce la fel de repede, right: $2p$ }
    - { left: 'cotește la 90°, la fel de repede', right: $p\sqrt2$ }
    - { left: merge rectiliniu uniform, right: $0$ }
  explanation: Variația este diferența vectorială $\vec p_2-\vec p_1$. Pentru vectori perpendiculari aplici teorema lui Pitagora.
- id: phys-momentum-07
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un vagon de 20 t, cu viteza de 5 m/s, se cuplează cu un vagon de 30 t aflat în repaus. Cât este viteza lor comună?
  answer: 2 m/s
  distractors:
    - { text: '2,5 m/s', feedback: Media vitezelor este corectă doar pentru mase egale. }
    - { text: 3 m/s, feedback: Ai atribuit viteza inițială vagonului mai greu. }
    - { text: '3,3 m/s', feedback: Ai împărțit impulsul doar la masa celui de-al doilea vagon. }
  explanation: Impulsul se conservă, deci $v=20\cdot5/50=2$ m/s.
- id: phys-momentum-08
  lessonId: phys-momentum
  type: fillInBlank
  difficulty: 2
  points: 3
  prompt: Un patinator de 60 kg, în repaus pe gheață, aruncă orizontal o minge de 3 kg cu 8 m/s față de gheață. Ce modul are viteza lui de recul, în m/s?
  blanks:
    - { kind: number, value: '0.4', unit: m/s }
  explanation: Impulsul total rămâne nul, deci $60v=3\cdot8$ și $v=0{,}4$ m/s.
- id: phys-momentum-09
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Impulsul unui corp aflat în mișcare rectilinie crește liniar de la 6 N·s la 30 N·s în 3 s. Cât este rezultanta forțelor?
  answer: 8 N
  distractors:
    - { text: 10 N, feedback: Ai folosit impulsul final în locul variației. }
    - { text: 72 N, feedback: Ai înmulțit variația impulsului cu durata. }
    - { text: 6 N, feedback: Ai împărțit impulsul mediu la durată. }
  explanation: Rezultanta este panta graficului $p(t)$, adică $(30-6)/3=8$ N.
- id: phys-momentum-10
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două pucuri de mase egale alunecă pe direcții perpendiculare, cu 6 m/s și 8 m/s, și se lipesc. Ce viteză are ansamblul?
  answer: 5 m/s
  distractors:
    - { text: 7 m/s, feedback: Ai adunat modulele impulsurilor. }
    - { text: 10 m/s, feedback: Ai uitat că masa ansamblului este dublă. }
    - { text: 1 m/s, feedback: Ai tratat vitezele ca fiind opuse. }
  explanation: Impulsul total are modulul $m\sqrt{v_1^2+v_2^2}$. Îl împarți la masa $2m$ și obții 5 m/s.
- id: phys-momentum-11
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un corp de masă $m$ ciocnește plastic un corp liber de masă $3m$, aflat în repaus. Ce parte din energia cinetică inițială se pierde?
  answer: 75%
  distractors:
    - { text: 25%, feedback: Aceasta este partea care rămâne. }
    - { text: 50%, feedback: Jumătate se pierde când masele sunt egale. }
    - { text: 0%, feedback: 'Se conservă impulsul, nu energia cinetică.' }
  explanation: În $E_c=p^2/(2m)$, impulsul rămâne același, iar masa crește de patru ori. Rămâne un sfert din energie.
- id: phys-momentum-12
  lessonId: phys-momentum
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un resort desparte două cărucioare de 1 kg și 4 kg, inițial în repaus, și le dă în total 50 J. Fără frecare, ce energie cinetică primește căruciorul ușor?
  answer: 40 J
  distractors:
    - { text: 10 J, feedback: Atât primește căruciorul greu. }
    - { text: 25 J, feedback: 'Sunt egale modulele impulsurilor, nu energiile.' }
    - { text: 50 J, feedback: Și căruciorul greu se pune în mișcare. }
  explanation: La impulsuri egale în modul, energiile sunt invers proporționale cu masele. Căruciorul ușor primește patru cincimi din total.
- id: phys-momentum-13
  lessonId: phys-momentum
  type: structured
  difficulty: 2
  points: 4
  prompt: |-
    O minge de 400 g, aflată în repaus, este lovită. Rezultanta forțelor are orientare constantă, iar modulul ei variază ca în grafic. Calculați viteza mingii la sfârșitul loviturii, în m/s.

    ![Forța crește liniar până la 800 N în 10 ms, apoi scade liniar și se anulează la 20 ms](figures/force-time-pulse.svg)
  finalAnswer: { kind: number, value: '20', unit: m/s }
  rubric:
    - { requirement: Află variația impulsului din aria triunghiului și scrie $\Delta p=mv$., maxPoints: 3 }
    - { requirement: Obține $v=20$ m/s., maxPoints: 1 }
  modelAnswer: |-
    Variația impulsului este aria de sub grafic:
    $$\Delta p=\frac{800\cdot0{,}02}{2}=8\ \mathrm{N\cdot s}$$
    Mingea pleacă din repaus, deci $v=8/0{,}4=20$ m/s.
  explanation: Forța medie este jumătate din cea maximă. Transformă milisecundele în secunde înainte de a calcula aria.
- id: phys-momentum-14
  lessonId: phys-momentum
  type: structured
  difficulty: 3
  points: 4
  prompt: Un proiectil de 20 g, cu viteza orizontală de 300 m/s, rămâne înfipt într-un bloc de 1,98 kg, aflat în repaus la capătul unui fir ideal vertical, lung de 2 m. Determinați, în metri, înălțimea maximă la care urcă ansamblul față de poziția inițială. Neglijați rezistența aerului și considerați $g=10$ m/s².
  finalAnswer: { kind: number, value: '0.45', unit: m }
  rubric:
    - { requirement: Scrie conservarea impulsului la ciocnire și conservarea energiei mecanice la urcare., maxPoints: 3 }
    - { requirement: 'Obține $h=0{,}45$ m.', maxPoints: 1 }
  modelAnswer: |-
    La ciocnire, $mv_0=(m+M)v$, deci $v=6/2=3$ m/s.
    La urcare, energia cinetică a ansamblului devine energie potențială:
    $$h=\frac{v^2}{2g}=0{,}45\ \mathrm m$$
  explanation: Nu poți egala energia inițială a proiectilului cu energia potențială finală, deoarece aproape toată se pierde în ciocnire.
