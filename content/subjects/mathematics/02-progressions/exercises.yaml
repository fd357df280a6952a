- id: math-progressions-01
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: O progresie aritmetică are $a_1=4$ și rația $r=3$. Cât este $a_8$?
  answer: $25$
  distractors:
    - { text: '$28$', feedback: 'Ai adunat rația de opt ori, nu de șapte.' }
    - { text: '$21$', feedback: 'Ai calculat $7r$, fără să aduni primul termen.' }
    - { text: '$31$', feedback: 'Ai inversat primul termen cu rația.' }
  explanation: Din $a_n=a_1+(n-1)r$ rezultă $a_8=4+7\cdot3=25$.
- id: math-progressions-02
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este rația progresiei geometrice $16,-8,4,\dots$?
  answer: $-\frac12$
  distractors:
    - { text: '$-2$', feedback: 'Ai împărțit primul termen la al doilea.' }
    - { text: '$\frac{1}{2}$', feedback: 'Semnele alternează, deci rația trebuie să fie negativă.' }
    - { text: '$-24$', feedback: 'Ai scăzut termenii, ca la o progresie aritmetică.' }
  explanation: Rația este raportul dintre un termen și precedentul lui, deci $q=\frac{-8}{16}=-\frac12$.
- id: math-progressions-03
  lessonId: math-progressions
  type: matching
  difficulty: 1
  points: 5
  prompt: Asociază primii trei termeni ai fiecărui șir cu termenul său general, pentru $n\ge1$.
  pairs:
    - { left: '$2,\ 4,\ 6$', right: '$2n$' }
    - { left: '$2,\ 4,\ 8$', right: '$2^n$' }
    - { left: '$2,\ 5,\ 8$', right: '$3n-1$' }
    - { left: '$2,\ 6,\ 18$', right: '$2\cdot3^{n-1}$' }
  explanation: Înlocuiește $n$ cu $1$, $2$ și $3$. Primii doi termeni nu ajung ca să deosebești o progresie aritmetică de una geometrică.
- id: math-progressions-04
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Un șir este definit prin $a_1=2$ și $a_{n+1}=3a_n-1$, pentru $n\ge1$. Cât este $a_4$?
  answer: $41$
  distractors:
    - { text: '$14$', feedback: 'Te-ai oprit la $a_3$.' }
    - { text: '$11$', feedback: 'Ai înmulțit cu $3$ rangul, nu termenul precedent.' }
    - { text: '$53$', feedback: 'Ai scăzut $1$ doar la sfârșit, nu la fiecare pas.' }
  explanation: Aplici recurența pas cu pas și obții $a_2=5$, $a_3=14$, $a_4=41$.
- id: math-progressions-05
  lessonId: math-progressions
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Șirul cu termenul general $a_n=7-4n$ este o progresie aritmetică strict descrescătoare.
  answer: true
  explanation: Diferența $a_{n+1}-a_n=-4$ nu depinde de $n$, deci șirul este o progresie aritmetică. Rația fiind negativă, termenii scad.
- id: math-progressions-06
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce rang are termenul $83$ în progresia aritmetică $3,7,11,\dots$, al cărei prim termen este $a_1=3$?
  answer: $21$
  distractors:
    - { text: '$20$', feedback: 'Acesta este numărul de pași, adică $n-1$.' }
    - { text: '$19$', feedback: 'Din $n-1=20$ ai scăzut $1$, în loc să aduni.' }
    - { text: '$81$', feedback: 'Ai numărat din unu în unu, fără să împarți la rație.' }
  explanation: Din $83=3+(n-1)\cdot4$ obții $n-1=20$, deci $n=21$.
- id: math-progressions-07
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Numerele pozitive $4$, $x$ și $36$ sunt, în această ordine, termeni consecutivi ai unei progresii geometrice. Cât este $x$?
  answer: $12$
  distractors:
    - { text: '$20$', feedback: 'Ai calculat media aritmetică a vecinilor.' }
    - { text: '$144$', feedback: 'Acesta este $x^2$, din care mai trebuie extras radicalul.' }
    - { text: '$3$', feedback: 'Aceasta este rația progresiei.' }
  explanation: Termenul din mijloc verifică $x^2=4\cdot36=144$. Cum $x>0$, rezultă $x=12$.
- id: math-progressions-08
  lessonId: math-progressions
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: O progresie aritmetică are $a_1=2$ și $a_2=7$. Scrie termenul general $a_n$, ca expresie în $n$.
  blanks:
    - { kind: expression, value: '5*n-3' }
  explanation: Rația este $7-2=5$, deci $a_n=2+5(n-1)=5n-3$.
- id: math-progressions-09
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este suma $1+2+2^2+\dots+2^7$?
  answer: $255$
  distractors:
    - { text: '$127$', feedback: 'Ai numărat șapte termeni, dar exponenții încep de la $0$.' }
    - { text: '$256$', feedback: 'Ai uitat să scazi $1$ din $q^n$.' }
    - { text: '$516$', feedback: 'Ai folosit formula sumei unei progresii aritmetice.' }
  explanation: Sunt opt termeni în progresie geometrică, cu $b_1=1$ și $q=2$. Suma este $\frac{2^8-1}{2-1}=255$.
- id: math-progressions-10
  lessonId: math-progressions
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați primul termen și rația progresiei aritmetice $(a_n)_{n\ge1}$, știind că $a_4=10$ și $a_9=30$. Scrieți rezultatul în ordinea $a_1$; $r$.
  finalAnswer: { kind: tuple, value: '-2; 4' }
  rubric:
    - { requirement: 'Scrie $a_9-a_4=5r$ și obține $r=4$.', maxPoints: 3 }
    - { requirement: 'Obține $a_1=a_4-3r=-2$.', maxPoints: 2 }
  modelAnswer: |-
    Avem $a_1+3r=10$ și $a_1+8r=30$. Scăzând relațiile, $5r=20$, deci $r=4$.

    Atunci $a_1=10-3\cdot4=-2$.
  explanation: Scrie ambii termeni cu ajutorul lui $a_1$ și $r$. Prin scădere dispare primul termen și rămâne rația.
- id: math-progressions-11
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Suma primilor $n$ termeni ai șirului $(a_n)_{n\ge1}$ este $S_n=n^2+2n$, pentru orice $n\ge1$. Cât este $a_5$?
  answer: $11$
  distractors:
    - { text: '$35$', feedback: 'Aceasta este suma $S_5$, nu al cincilea termen.' }
    - { text: '$13$', feedback: 'Ai calculat $S_6-S_5$, adică $a_6$.' }
    - { text: '$7$', feedback: 'Ai calculat media primilor cinci termeni.' }
  explanation: Termenul este diferența a două sume consecutive, $a_5=S_5-S_4=35-24=11$.
- id: math-progressions-12
  lessonId: math-progressions
  type: structured
  difficulty: 2
  points: 5
  prompt: Determinați numerele reale $x$ pentru care $x-1$, $x+1$ și $2x+5$ sunt, în această ordine, termeni consecutivi ai unei progresii geometrice.
  finalAnswer: { kind: solutionSet, value: '-3; 2' }
  rubric:
    - { requirement: 'Scrie $(x+1)^2=(x-1)(2x+5)$ și ajunge la $x^2+x-6=0$.', maxPoints: 3 }
    - { requirement: 'Obține $x=-3$ sau $x=2$, care convin.', maxPoints: 2 }
  modelAnswer: |-
    Condiția este $(x+1)^2=(x-1)(2x+5)$, adică $x^2+x-6=0$, de unde $x=-3$ sau $x=2$.

    Pentru $x=-3$, termenii sunt $-4$, $-2$, $-1$, iar pentru $x=2$ sunt $1$, $3$, $9$. Ambele valori convin.
  explanation: Pătratul termenului din mijloc este produsul vecinilor. Termenii trebuie să fie nenuli, dar pot fi negativi.
- id: math-progressions-13
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În progresia aritmetică $(a_n)_{n\ge1}$, $a_3+a_{10}=14$. Cât este suma primilor $12$ termeni?
  answer: $84$
  distractors:
    - { text: '$168$', feedback: 'Ai uitat împărțirea la $2$ din formula sumei.' }
    - { text: '$77$', feedback: 'În formula sumei ai pus $n-1$ în loc de $n$.' }
    - { text: '$91$', feedback: 'Ai folosit suma rangurilor, $13$, ca număr de termeni.' }
  explanation: Atât $a_3+a_{10}$, cât și $a_1+a_{12}$ sunt egale cu $2a_1+11r$. Deci $S_{12}=\frac{14\cdot12}{2}=84$.
- id: math-progressions-14
  lessonId: math-progressions
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Produsul primilor trei termeni ai unei progresii geometrice de numere reale este $216$. Cât este al doilea termen?
  answer: $6$
  distractors:
    - { text: '$72$', feedback: 'Ai împărțit la $3$, ca la suma unei progresii aritmetice.' }
    - { text: '$36$', feedback: 'Acesta este produsul dintre primul și al treilea termen.' }
    - { text: '$6\sqrt6$', feedback: 'Ai extras rădăcina pătrată, deși produsul are trei factori.' }
  explanation: Cum $b_1b_3=b_2^2$, produsul este $b_2^3=216$, deci $b_2=6$.
- id: math-progressions-15
  lessonId: math-progressions
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați numărul natural $x$ pentru care $1+5+9+\dots+x=190$, știind că termenii sumei sunt în progresie aritmetică.
  finalAnswer: { kind: number, value: '37' }
  rubric:
    - { requirement: 'Notează cu $n$ numărul termenilor, scrie $x=4n-3$ și obține $n(2n-1)=190$.', maxPoints: 3 }
    - { requirement: 'Obține $n=10$ și $x=37$.', maxPoints: 2 }
  modelAnswer: |-
    Progresia are $a_1=1$ și $r=4$. Dacă suma are $n$ termeni, atunci $x=4n-3$ și:

    $$\frac{(1+4n-3)\cdot n}{2}=190$$

    Ecuația $2n^2-n-190=0$ are soluțiile $10$ și $-\frac{19}{2}$. Cum $n$ este natural, $n=10$, deci $x=37$.
  explanation: Ia ca necunoscută numărul termenilor. La sfârșit, întoarce-te la cerință, care privește ultimul termen, nu rangul lui.
- id: math-progressions-16
  lessonId: math-progressions
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați suma primilor șase termeni ai progresiei geometrice $(b_n)_{n\ge1}$, cu termeni pozitivi, știind că $b_1+b_2=8$ și $b_3+b_4=72$.
  finalAnswer: { kind: number, value: '728' }
  rubric:
    - { requirement: 'Scrie $b_3+b_4=q^2(b_1+b_2)$ și obține $q=3$.', maxPoints: 2 }
    - { requirement: 'Obține $b_1=2$ și $S_6=728$.', maxPoints: 3 }
  modelAnswer: |-
    Din $b_3+b_4=q^2(b_1+b_2)$ rezultă $q^2=9$. Termenii sunt pozitivi, deci $q=3$.

    Din $b_1(1+3)=8$ obținem $b_1=2$.

    $$S_6=2\cdot\frac{3^6-1}{3-1}=728$$
  explanation: La progresiile geometrice, dă factor comun și împarte relațiile. Primul termen se simplifică și rămâne o ecuație în $q$.
