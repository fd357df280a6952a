- id: math-polynomials-01
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este restul împărțirii polinomului $f=X^3+2X^2-X+5$ la $X+2$?
  answer: $7$
  distractors:
    - text: $19$
      feedback: Ai calculat $f(2)$, dar $X+2$ se anulează în $-2$.
    - text: $3$
      feedback: În $-2$, termenul $-X$ are valoarea $+2$.
    - text: $5$
      feedback: Termenul liber este restul împărțirii la $X$.
  explanation: Din teorema restului, restul este $f(-2)=-8+8+2+5=7$.

- id: math-polynomials-02
  lessonId: math-polynomials
  type: fillInBlank
  difficulty: 1
  points: 5
  prompt: Polinomul $f=(X^2+1)^3(3X-2)^4$ are gradul {{1}}, iar suma coeficienților lui este {{2}}.
  blanks:
    - { kind: number, value: '10' }
    - { kind: number, value: '8' }
  explanation: 'Gradele factorilor se adună: $6+4=10$. Suma coeficienților este $f(1)=2^3\cdot1^4=8$.'

- id: math-polynomials-03
  lessonId: math-polynomials
  type: matching
  difficulty: 2
  points: 5
  prompt: Polinomul $2X^3-6X^2+8X+10$ are rădăcinile complexe $x_1,x_2,x_3$. Asociază fiecare expresie cu valoarea ei.
  pairs:
    - { left: '$x_1+x_2+x_3$', right: '$3$' }
    - { left: '$x_1x_2+x_1x_3+x_2x_3$', right: '$4$' }
    - { left: '$x_1x_2x_3$', right: '$-5$' }
    - { left: '$x_1^2+x_2^2+x_3^2$', right: '$1$' }
  explanation: Împarți coeficienții la $2$ și alternezi semnele, începând cu minus. Obții $3$, $4$ și $-5$, iar suma pătratelor este $3^2-2\cdot4=1$.

- id: math-polynomials-04
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este câtul împărțirii polinomului $X^3-5X+1$ la $X-3$?
  answer: $X^2+3X+4$
  distractors:
    - text: $X^2-3X+4$
      feedback: În schema lui Horner se lucrează cu $3$, nu cu $-3$.
    - text: $X^2-2X-5$
      feedback: Ai omis coeficientul nul al lui $X^2$.
    - text: $X^2+3X+14$
      feedback: La produsul $3\cdot3$ se adună $-5$, nu $5$.
  explanation: Din coeficienții $1,0,-5,1$, schema lui Horner dă $1,3,4,13$. Primele trei numere sunt coeficienții câtului, iar $13$ este restul.

- id: math-polynomials-05
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Polinomul $X^3-5X^2+9X-5$ are rădăcina $2+i$. Care sunt celelalte două rădăcini?
  answer: $2-i$ și $1$
  distractors:
    - text: $-2-i$ și $5$
      feedback: Este rădăcină conjugata, nu opusa rădăcinii date.
    - text: $2-i$ și $-9$
      feedback: Suma rădăcinilor este $5$, nu $-5$.
    - text: $2-i$ și $-1$
      feedback: Produsul rădăcinilor este $5$, nu $-5$.
  explanation: Coeficienții sunt reali, deci și $2-i$ este rădăcină. Suma tuturor rădăcinilor este $5$, așadar a treia este $1$.

- id: math-polynomials-06
  lessonId: math-polynomials
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Polinomul $X^4+5X^2+4$ este ireductibil peste $\mathbb{R}$.
  answer: false
  explanation: El este egal cu $(X^2+1)(X^2+4)$. Un polinom de gradul al patrulea se poate descompune chiar dacă nu are rădăcini reale.

- id: math-polynomials-07
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $f=2X^3+aX^2+bX+3$, cu $a,b\in\mathbb{Z}$. Care număr poate fi rădăcină a lui $f$?
  answer: $-\frac32$
  distractors:
    - text: $\frac23$
      feedback: Numărătorul trebuie să dividă termenul liber, nu coeficientul dominant.
    - text: $6$
      feedback: O rădăcină întreagă este divizor, nu multiplu al termenului liber.
    - text: $-2$
      feedback: Numărul $-2$ nu divide termenul liber $3$.
  explanation: Pentru o rădăcină scrisă ca fracție ireductibilă, numărătorul divide $3$, iar numitorul divide $2$. De exemplu, $(2X+3)(X^2+1)$ are rădăcina $-\frac32$.

- id: math-polynomials-08
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea rădăcinilor din $\mathbb{Z}_5$ ale polinomului $X^3+X\in\mathbb{Z}_5[X]$?
  answer: $\{\hat0,\hat2,\hat3\}$
  distractors:
    - text: $\{\hat0\}$
      feedback: Factorul $X^2+\hat1$ se poate anula în $\mathbb{Z}_5$, spre deosebire de cazul real.
    - text: $\{\hat2,\hat3\}$
      feedback: Ai simplificat prin $X$ și ai pierdut o rădăcină.
    - text: $\{\hat0,\hat4\}$
      feedback: Pătratul rădăcinii trebuie să fie $\hat4$, nu rădăcina însăși.
  explanation: Valorile în $\hat0,\hat1,\hat2,\hat3,\hat4$ sunt, pe rând, $\hat0,\hat2,\hat0,\hat0,\hat3$.

- id: math-polynomials-09
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este mulțimea soluțiilor complexe ale ecuației $x^4-3x^2-4=0$?
  answer: $\{\pm2,\pm i\}$
  distractors:
    - text: $\{\pm1,\pm2i\}$
      feedback: Ecuația în $t$ are soluțiile $4$ și $-1$, nu $1$ și $-4$.
    - text: $\{\pm2,\pm1\}$
      feedback: Pătratele numerelor $\pm1$ sunt $1$, nu $-1$.
    - text: $\{-1,4\}$
      feedback: Acestea sunt valorile lui $x^2$, nu ale lui $x$.
  explanation: Cu $t=x^2$ obții $t=4$ sau $t=-1$, deci $x=\pm2$ sau $x=\pm i$.

- id: math-polynomials-10
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care polinom este un cel mai mare divizor comun pentru $X^3-X$ și $X^3-2X^2+X$?
  answer: $X(X-1)$
  distractors:
    - text: $X(X-1)^2$
      feedback: Factorii comuni se iau la puterea cea mai mică.
    - text: $X(X+1)$
      feedback: Al doilea polinom nu are rădăcina $-1$.
    - text: $X-1$
      feedback: Ai omis factorul comun $X$.
  explanation: Polinoamele sunt $X(X-1)(X+1)$ și $X(X-1)^2$. Păstrezi factorii comuni, fiecare la puterea cea mai mică.

- id: math-polynomials-11
  lessonId: math-polynomials
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră polinomul $f=X^3-4X^2+mX+6$, unde $m$ este număr real. Știind că $f$ este divizibil cu $X+1$, determinați rădăcinile lui $f$.
  finalAnswer: { kind: solutionSet, value: '-1; 2; 3' }
  rubric:
    - requirement: Din $f(-1)=0$ obține $m=1$.
      maxPoints: 2
    - requirement: Descompune polinomul și obține rădăcinile $-1$, $2$ și $3$.
      maxPoints: 3
  modelAnswer: |-
    Din teorema lui Bézout, $f(-1)=1-m=0$, deci $m=1$.
    Împărțind la $X+1$, obținem $f=(X+1)(X^2-5X+6)$. Rădăcinile sunt $-1$, $2$ și $3$.
  explanation: Divizibilitatea îți dă o rădăcină și parametrul. Celelalte două rădăcini sunt ale câtului.

- id: math-polynomials-12
  lessonId: math-polynomials
  type: structured
  difficulty: 2
  points: 5
  prompt: Restul împărțirii polinomului $f=X^{20}+3X^7-2$ la $X^2-1$ este $aX+b$. Determinați perechea de numere reale $(a,b)$.
  finalAnswer: { kind: tuple, value: '3; -1' }
  rubric:
    - requirement: Din teorema împărțirii cu rest obține $a+b=2$ și $-a+b=-4$.
      maxPoints: 3
    - requirement: Obține $a=3$ și $b=-1$.
      maxPoints: 2
  modelAnswer: |-
    Scriem $f=(X^2-1)q+aX+b$. Din $f(1)=2$ rezultă $a+b=2$, iar din $f(-1)=-4$ rezultă $-a+b=-4$.
    Obținem $a=3$ și $b=-1$, deci restul este $3X-1$.
  explanation: Când înlocuiești rădăcinile împărțitorului, termenul care conține câtul dispare.

- id: math-polynomials-13
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Pentru ce pereche $(a,b)$ se divide polinomul $f=X^4+aX+b$ cu $(X-1)^2$?
  answer: $(-4,3)$
  distractors:
    - text: $(-2,1)$
      feedback: Atunci $f(1)=0$, dar $f'(1)=2$, deci rădăcina este simplă.
    - text: $(0,-1)$
      feedback: Acest polinom se divide cu $X^2-1$, nu cu $(X-1)^2$.
    - text: $(4,-5)$
      feedback: Din $4+a=0$ rezultă $a=-4$.
  explanation: Condițiile $f(1)=0$ și $f'(1)=0$ dau $1+a+b=0$ și $4+a=0$.

- id: math-polynomials-14
  lessonId: math-polynomials
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Polinomul $f=X^3+2X^2-3X+4$ are rădăcinile complexe $x_1,x_2,x_3$. Cât este $(1+x_1)(1+x_2)(1+x_3)$?
  answer: $-8$
  distractors:
    - text: $8$
      feedback: Aceasta este $f(-1)$; din cele trei paranteze iese factorul $(-1)^3$.
    - text: $4$
      feedback: Valoarea $f(1)$ este produsul diferențelor $1-x_k$.
    - text: $-3$
      feedback: Produsul nu este $1+x_1x_2x_3$; ai omis ceilalți termeni.
  explanation: Din descompunerea polinomului, $f(-1)$ este produsul celor trei factori $-1-x_k$. Produsul cerut este $-f(-1)=-8$.

- id: math-polynomials-15
  lessonId: math-polynomials
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră polinomul $f=X^3-2X^2+3X+m$, cu rădăcinile complexe $x_1,x_2,x_3$. Determinați numărul real $m$ pentru care $x_1^3+x_2^3+x_3^3=5$.
  finalAnswer: { kind: number, value: '-5' }
  rubric:
    - requirement: Cu relațiile lui Viète obține suma rădăcinilor $2$ și suma pătratelor $-2$.
      maxPoints: 2
    - requirement: Arată că suma cuburilor este $-10-3m$ și obține $m=-5$.
      maxPoints: 3
  modelAnswer: |-
    Din relațiile lui Viète, suma rădăcinilor este $2$, iar suma pătratelor lor este $2^2-2\cdot3=-2$.
    Fiecare rădăcină verifică $x_k^3=2x_k^2-3x_k-m$. Adunând cele trei egalități, suma cuburilor este $-4-6-3m$.
    Din $-10-3m=5$ rezultă $m=-5$.
  explanation: Termenul liber apare în fiecare dintre cele trei egalități, deci în sumă se înmulțește cu $3$.

- id: math-polynomials-16
  lessonId: math-polynomials
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră polinomul $f=X^3-6X^2+12X+m$. Determinați numărul real $m$ pentru care toate rădăcinile lui $f$ sunt reale.
  finalAnswer: { kind: number, value: '-8' }
  rubric:
    - requirement: Arată că, dacă sunt reale, toate rădăcinile sunt egale cu $2$.
      maxPoints: 3
    - requirement: Obține $m=-8$ și verifică valoarea.
      maxPoints: 2
  modelAnswer: |-
    Suma rădăcinilor este $6$, iar suma pătratelor lor este $36-24=12$. Atunci:

    $$\begin{aligned}&\sum_{k=1}^3(x_k-2)^2\\&=12-4\cdot6+12=0\end{aligned}$$

    Dacă rădăcinile sunt reale, rezultă $x_1=x_2=x_3=2$. Produsul lor este $-m$, deci $m=-8$. Valoarea convine, deoarece atunci $f=(X-2)^3$.
  explanation: O sumă de pătrate de numere reale este zero numai dacă fiecare termen este zero.
