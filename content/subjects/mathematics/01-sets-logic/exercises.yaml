- id: math-sets-logic-01
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care dintre următoarele numere este irațional?
  answer: $\sqrt{12}$
  distractors:
    - text: $\sqrt{49}$
      feedback: Nu orice radical este irațional, iar acesta este egal cu $7$.
    - text: $0{,}(6)$
      feedback: O fracție zecimală periodică este rațională, aici $\frac23$.
    - text: $3{,}14$
      feedback: Aceasta este o fracție zecimală finită, care doar îl aproximează pe $\pi$.
  explanation: Numărul natural $12$ nu este pătrat perfect, deci $\sqrt{12}=2\sqrt3$ este irațional.
- id: math-sets-logic-02
  lessonId: math-sets-logic
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Egalitatea $\sqrt{x^2}=x$ are loc pentru orice număr real $x$.
  answer: false
  explanation: Corect este $\sqrt{x^2}=|x|$. Pentru $x=-3$, radicalul este $3$, nu $-3$.
- id: math-sets-logic-03
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Se consideră intervalele $A=(-3,2]$ și $B=[0,6)$. Care este mulțimea $A\cap B$?
  answer: $[0,2]$
  distractors:
    - text: $(-3,6)$
      feedback: Aceasta este reuniunea intervalelor.
    - text: $(0,2)$
      feedback: Ai exclus numerele $0$ și $2$, deși aparțin ambelor intervale.
    - text: $(-3,0)$
      feedback: Aceasta este diferența $A\setminus B$.
  explanation: Numerele comune verifică simultan $x\ge0$ și $x\le2$, deci formează intervalul $[0,2]$.
- id: math-sets-logic-04
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Propoziția $p$ este „$2<3$”, iar propoziția $q$ este „$\sqrt2\in\mathbb{Q}$”. Care propoziție este adevărată?
  answer: $p\lor q$
  distractors:
    - text: $p\land q$
      feedback: Conjuncția cere ca ambele propoziții să fie adevărate.
    - text: $p\to q$
      feedback: O implicație cu ipoteza adevărată și concluzia falsă este falsă.
    - text: $p\leftrightarrow q$
      feedback: Echivalența cere aceeași valoare de adevăr.
  explanation: Propoziția $p$ este adevărată, iar $q$ este falsă. Disjuncția este adevărată când cel puțin una dintre propoziții este adevărată.
- id: math-sets-logic-05
  lessonId: math-sets-logic
  type: matching
  difficulty: 2
  points: 5
  prompt: Asociază fiecare condiție cu mulțimea numerelor reale care o verifică. Prin $[x]$ se notează partea întreagă.
  pairs:
    - { left: '$|x|<2$', right: '$(-2,2)$' }
    - { left: '$|x|=2$', right: '$\{-2,2\}$' }
    - { left: '$[x]=2$', right: '$[2,3)$' }
    - { left: '$|x-2|\le1$', right: '$[1,3]$' }
  explanation: Modulul $|x-a|$ este distanța de la $x$ la $a$ pe axă. Condiția $[x]=2$ înseamnă $2\le x<3$.
- id: math-sets-logic-06
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este partea fracționară a numărului $-4{,}2$?
  answer: $0{,}8$
  distractors:
    - text: $0{,}2$
      feedback: Ai copiat zecimalele, ca la un număr pozitiv.
    - text: $-0{,}2$
      feedback: Ai luat partea întreagă $-4$, dar partea fracționară nu poate fi negativă.
    - text: $-5$
      feedback: Aceasta este partea întreagă a numărului.
  explanation: Partea întreagă este $-5$, deci partea fracționară este $-4{,}2-(-5)=0{,}8$.
- id: math-sets-logic-07
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\sqrt{(2-\sqrt5)^2}-\sqrt5$?
  answer: $-2$
  distractors:
    - text: $2-2\sqrt5$
      feedback: Ai renunțat la radical fără modul, deși $2-\sqrt5<0$.
    - text: $2$
      feedback: Modulul schimbă semnul ambilor termeni, nu doar al celui negativ.
    - text: $9-5\sqrt5$
      feedback: Ai ridicat la pătrat, dar nu ai mai extras radicalul.
  explanation: Cum $2<\sqrt5$, avem $|2-\sqrt5|=\sqrt5-2$. Scăzând $\sqrt5$, rămâne $-2$.
- id: math-sets-logic-08
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Câte numere întregi $x$ verifică inegalitatea $|x+1|<4$?
  answer: $7$
  distractors:
    - text: $9$
      feedback: Ai numărat și capetele, deși inegalitatea este strictă.
    - text: $3$
      feedback: Ai numărat doar soluțiile naturale.
    - text: $8$
      feedback: Aceasta este lungimea intervalului, nu numărul soluțiilor întregi.
  explanation: Din $-4<x+1<4$ rezultă $-5<x<3$. De la $-4$ până la $2$ sunt $7$ numere întregi.
- id: math-sets-logic-09
  lessonId: math-sets-logic
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Partea întreagă a numărului $\sqrt{30}$ este {{1}}, iar partea întreagă a numărului $-\sqrt{30}$ este {{2}}.
  blanks:
    - { kind: number, value: '5' }
    - { kind: number, value: '-6' }
  explanation: Din $25<30<36$ obții $5<\sqrt{30}<6$ și $-6<-\sqrt{30}<-5$. Partea întreagă este, de fiecare dată, întregul din stânga.
- id: math-sets-logic-10
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este negația propoziției „Pentru orice $x$ real, $x^2\ge x$”?
  answer: Există $x$ real cu $x^2<x$.
  distractors:
    - text: Pentru orice $x$ real, $x^2<x$.
      feedback: Ai negat inegalitatea, dar nu ai schimbat cuantificatorul.
    - text: Există $x$ real cu $x^2\le x$.
      feedback: Negația relației $\ge$ este inegalitatea strictă $<$.
    - text: Există $x$ real cu $x^2\ge x$.
      feedback: Ai schimbat cuantificatorul, dar nu ai negat inegalitatea.
  explanation: Prin negare, „pentru orice” devine „există”, iar $x^2\ge x$ devine $x^2<x$.
- id: math-sets-logic-11
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: |-
    Într-o demonstrație prin inducție apare suma:

    $$S_n=1\cdot2+2\cdot3+\dots+n(n+1)$$

    Cât este $S_{k+1}-S_k$?
  answer: $(k+1)(k+2)$
  distractors:
    - text: $k(k+1)$
      feedback: Acesta este ultimul termen din $S_k$, care se reduce.
    - text: $k(k+1)+1$
      feedback: Ai mărit termenul cu $1$, în loc să mărești indicele.
    - text: $(k+2)(k+3)$
      feedback: Acesta este termenul de rang $k+2$.
  explanation: Suma $S_{k+1}$ are un singur termen în plus, obținut din $n(n+1)$ pentru $n=k+1$.
- id: math-sets-logic-12
  lessonId: math-sets-logic
  type: structured
  difficulty: 2
  points: 5
  prompt: Calculați $(\sqrt3+2)^2-\sqrt{48}$.
  finalAnswer: { kind: number, value: '7', form: simplified }
  rubric:
    - { requirement: 'Obține $(\sqrt3+2)^2=7+4\sqrt3$.', maxPoints: 3 }
    - { requirement: 'Scrie $\sqrt{48}=4\sqrt3$ și obține rezultatul $7$.', maxPoints: 2 }
  modelAnswer: |-
    Pătratul este $3+4\sqrt3+4=7+4\sqrt3$.

    Cum $\sqrt{48}=4\sqrt3$, rezultatul este $7+4\sqrt3-4\sqrt3=7$.
  explanation: Dezvoltă pătratul fără să uiți dublul produs, apoi scoate factorii de sub radical ca să vezi termenii care se reduc.
- id: math-sets-logic-13
  lessonId: math-sets-logic
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați numerele reale $x$ pentru care $|2x-3|=|x+6|$.
  finalAnswer: { kind: solutionSet, value: '-1; 9' }
  rubric:
    - { requirement: 'Scrie $2x-3=x+6$ sau $2x-3=-x-6$.', maxPoints: 2 }
    - { requirement: 'Obține $x=9$ sau $x=-1$.', maxPoints: 3 }
  modelAnswer: |-
    Numerele $2x-3$ și $x+6$ sunt egale sau opuse.

    Din $2x-3=x+6$ obținem $x=9$.
    Din $2x-3=-x-6$ obținem $3x=-3$, deci $x=-1$.
  explanation: Egalitatea $|a|=|b|$ este echivalentă cu $a=b$ sau $a=-b$. Al doilea caz este cel uitat de obicei.
- id: math-sets-logic-14
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cu ce este egală expresia $|x-1|+|x-4|$ pentru orice $x\in(1,4)$?
  answer: $3$
  distractors:
    - text: $2x-5$
      feedback: Nu ai schimbat semnul lui $x-4$, care este negativ.
    - text: $5-2x$
      feedback: Ai schimbat și semnul lui $x-1$, care este pozitiv.
    - text: $-3$
      feedback: Ai explicitat invers ambele module și ai obținut o sumă negativă.
  explanation: Pe acest interval, $x-1>0$ și $x-4<0$. Suma este $(x-1)+(4-x)=3$.
- id: math-sets-logic-15
  lessonId: math-sets-logic
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați mulțimea numerelor reale $x$ pentru care $\left[\frac{2x+1}{3}\right]=3$, unde $[a]$ este partea întreagă a numărului real $a$.
  finalAnswer: { kind: interval, value: '[4; 11/2)' }
  rubric:
    - { requirement: 'Scrie $3\le\frac{2x+1}{3}<4$.', maxPoints: 2 }
    - { requirement: 'Obține $x\in\left[4,\frac{11}{2}\right)$.', maxPoints: 3 }
  modelAnswer: |-
    Din definiția părții întregi, $3\le\frac{2x+1}{3}<4$.

    Rezultă $9\le2x+1<12$, adică $8\le2x<11$, deci $x\in\left[4,\frac{11}{2}\right)$.
  explanation: O ecuație cu parte întreagă devine o dublă inegalitate, nestrictă în stânga și strictă în dreapta.
- id: math-sets-logic-16
  lessonId: math-sets-logic
  type: structured
  difficulty: 3
  points: 5
  prompt: |-
    Pentru orice număr natural nenul $n$ se consideră suma:

    $$S_n=\sum_{i=1}^{n}\frac{1}{i(i+1)}$$

    Demonstrați că $S_n=\frac{n}{n+1}$ și determinați cel mai mic $n$ pentru care $S_n>0{,}98$.
  finalAnswer: { kind: number, value: '50' }
  rubric:
    - { requirement: 'Demonstrează formula, prin inducție sau prin altă metodă corectă.', maxPoints: 3 }
    - { requirement: 'Obține $n>49$, deci cel mai mic număr este $50$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $S_1=\frac12$, deci formula este adevărată pentru $n=1$. Presupunem că $S_k=\frac{k}{k+1}$. Atunci:

    $$\begin{aligned}S_{k+1}&=S_k+\frac{1}{(k+1)(k+2)}\\&=\frac{k(k+2)+1}{(k+1)(k+2)}\\&=\frac{k+1}{k+2}\end{aligned}$$

    Formula este deci adevărată pentru orice $n\ge1$.

    Din $\frac{n}{n+1}>\frac{49}{50}$ rezultă $50n>49n+49$, adică $n>49$. Cel mai mic număr este $50$.
  explanation: În pasul de inducție aduni termenul următor la suma presupusă cunoscută. Pentru $n=49$ suma este exact $0{,}98$, deci nu verifică inegalitatea strictă.
- id: math-sets-logic-17
  lessonId: math-sets-logic
  type: fillInBlank
  difficulty: 1
  points: 5
  prompt: Știind că $\sqrt3=1{,}7320\dots$, scrie aproximarea prin adaos la sutimi a numărului $\sqrt3$.
  blanks:
    - { kind: number, value: '1.74' }
  explanation: Numărul se află între $1{,}73$ și $1{,}74$. Aproximarea prin adaos este capătul mai mare, chiar dacă celălalt este mai apropiat.
- id: math-sets-logic-18
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este aproximarea prin lipsă la zecimi a numărului $-4{,}237$?
  answer: $-4{,}3$
  distractors:
    - { text: '$-4{,}2$', feedback: 'Acest număr este mai mare decât cel dat, deci îl aproximează prin adaos.' }
    - { text: '$-4{,}24$', feedback: 'Ai aproximat prin lipsă la sutimi, nu la zecimi.' }
    - { text: '$-5$', feedback: 'Aceasta este partea întreagă, adică aproximarea prin lipsă la unități.' }
  explanation: Încadrezi numărul între două zecimi consecutive, $-4{,}3$ și $-4{,}2$, și o alegi pe cea mai mică.
- id: math-sets-logic-19
  lessonId: math-sets-logic
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Rotunjirea la zecimi a numărului $\sqrt{10}$ coincide cu aproximarea lui prin adaos la zecimi.
  answer: true
  explanation: Din $3{,}15^2<10<3{,}2^2$ rezultă că numărul se află între $3{,}15$ și $3{,}2$. Cea mai apropiată zecime este deci $3{,}2$, aproximarea prin adaos.
- id: math-sets-logic-20
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care dintre următoarele propoziții cu cuantificatori este adevărată?
  answer: $\exists x\in\mathbb{R},\ x^2<x$
  distractors:
    - { text: '$\forall x\in\mathbb{R},\ x^2\ge x$', feedback: 'Numărul $\frac12$ este un contraexemplu.' }
    - { text: '$\exists x\in\mathbb{Z},\ 2x=5$', feedback: 'Soluția ecuației nu este număr întreg.' }
    - { text: '$\forall x\in\mathbb{R},\ |x|>0$', feedback: 'Inegalitatea strictă este falsă pentru zero.' }
  explanation: Pentru „există” ajunge un exemplu, iar $x=\frac12$ dă $\frac14<\frac12$. O propoziție cu „oricare” este falsă dacă are măcar un contraexemplu.
- id: math-sets-logic-21
  lessonId: math-sets-logic
  type: matching
  difficulty: 2
  points: 5
  prompt: Pe $\mathbb{R}$, predicatul $p$ este „$x>1$”, iar predicatul $q$ este „$x\le4$”. Asociază fiecare predicat cu mulțimea lui de adevăr.
  pairs:
    - { left: '$p\land q$', right: '$(1,4]$' }
    - { left: '$p\lor q$', right: '$\mathbb{R}$' }
    - { left: 'negația lui $p$', right: '$(-\infty,1]$' }
    - { left: 'negația lui $q$', right: '$(4,+\infty)$' }
  explanation: Conjuncția dă intersecția mulțimilor de adevăr, disjuncția dă reuniunea, iar negația dă complementara.
- id: math-sets-logic-22
  lessonId: math-sets-logic
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Scrie, ca reuniune de intervale, complementara față de $\mathbb{R}$ a intervalului $[2,7)$.
  blanks:
    - { kind: interval, value: '(-inf; 2) U [7; inf)' }
  explanation: Complementara conține numerele din afara intervalului. Numărul $2$ îi aparține intervalului, deci îl excluzi, iar $7$ nu îi aparține, deci îl păstrezi.
- id: math-sets-logic-23
  lessonId: math-sets-logic
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Vrei să demonstrezi prin reducere la absurd că, dacă $n$ este întreg și $n^2$ este par, atunci $n$ este par. De la ce pornești?
  answer: $n^2$ este par și $n$ este impar.
  distractors:
    - { text: '$n^2$ este impar și $n$ este par.', feedback: 'Ai negat ipoteza în locul concluziei.' }
    - { text: '$n^2$ este impar și $n$ este impar.', feedback: 'Ipoteza se păstrează; negi numai concluzia.' }
    - { text: '$n^2$ este par și $n$ este par.', feedback: 'Ai presupus chiar ceea ce trebuie demonstrat.' }
  explanation: Păstrezi ipoteza și negi concluzia. Pătratul unui număr impar este impar, ceea ce contrazice ipoteza.
- id: math-sets-logic-24
  lessonId: math-sets-logic
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Într-o demonstrație prin reducere la absurd, contradicția obținută arată că afirmația de demonstrat este falsă.
  answer: false
  explanation: Contradicția respinge presupunerea de la care ai pornit, adică negația concluziei. Afirmația de demonstrat este deci adevărată.
- id: math-sets-logic-25
  lessonId: math-sets-logic
  type: structured
  difficulty: 3
  points: 5
  prompt: Numerele reale $a$, $b$ și $c$ au suma $10$. Demonstrați, prin reducere la absurd, că cel puțin unul dintre ele este strict mai mare decât $3$.
  rubric:
    - { requirement: 'Neagă concluzia, presupunând că toate cele trei numere sunt cel mult egale cu $3$.', maxPoints: 2 }
    - { requirement: 'Obține $a+b+c\le9$, constată contradicția și formulează concluzia.', maxPoints: 3 }
  modelAnswer: Presupunem că $a\le3$, $b\le3$ și $c\le3$. Adunând, obținem $a+b+c\le9$, adică $10\le9$, ceea ce este fals. Așadar, cel puțin unul dintre numere este strict mai mare decât $3$.
  explanation: Negația lui „cel puțin unul are proprietatea” este „niciunul nu o are”. Ea îți dă trei inegalități pe care le poți aduna.
