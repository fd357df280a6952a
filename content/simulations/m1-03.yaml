id: m1-03
track: m1
paperNumber: 3
sections:
- groups:
  - items:
    - id: m1-03-item-01
      label: I.1
      lessonId: math-progressions
      type: structured
      difficulty: 2
      points: 5
      prompt: În progresia geometrică $(b_n)_{n\ge1}$, $b_1+b_2+b_3=21$ și $b_4-b_1=63$. Determinați $b_5$.
      finalAnswer: { kind: number, value: '256' }
      rubric:
      - requirement: Exprimi relațiile cu $b_1$ și $q$ și obții $q=4$.
        maxPoints: 3
      - requirement: Obții $b_1=1$ și $b_5=256$.
        maxPoints: 2
      modelAnswer: |-
        Avem $b_1(1+q+q^2)=21$ și $b_1(q^3-1)=63$. Descompunem diferența de cuburi și obținem $21(q-1)=63$, deci $q=4$.
        Atunci $b_1=1$ și $b_5=4^4=256$.
      explanation: Scrie toți termenii cu ajutorul primului termen și al rației, apoi împarte relațiile.
    - id: m1-03-item-02
      label: I.2
      lessonId: math-function-properties
      type: structured
      difficulty: 2
      points: 5
      prompt: Arătați că funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=x\cdot\dfrac{5^x-1}{5^x+1}$, este pară.
      rubric:
      - requirement: Scrii $f(-x)$ și amplifici fracția cu $5^x$.
        maxPoints: 3
      - requirement: Obții $f(-x)=f(x)$, pentru orice $x$ real.
        maxPoints: 2
      modelAnswer: |-
        Pentru orice număr real $x$,

        $$\begin{aligned}f(-x)&=-x\cdot\frac{5^{-x}-1}{5^{-x}+1}\\&=-x\cdot\frac{1-5^x}{1+5^x}=f(x)\end{aligned}$$

        Așadar funcția este pară.
      explanation: Paritatea se demonstrează pentru un $x$ oarecare. Verificarea câtorva valori nu ajunge.
    - id: m1-03-item-03
      label: I.3
      lessonId: math-equations
      type: structured
      difficulty: 2
      points: 5
      prompt: Rezolvați în mulțimea numerelor reale ecuația $\sqrt[3]{x^3-26}=x-2$.
      finalAnswer: { kind: solutionSet, value: '-1; 3' }
      rubric:
      - requirement: Ridici la cub și obții $x^2-2x-3=0$.
        maxPoints: 3
      - requirement: Obții $x=-1$ și $x=3$.
        maxPoints: 2
      modelAnswer: |-
        Ridicarea la cub dă ecuația echivalentă

        $$x^3-26=x^3-6x^2+12x-8$$

        Rezultă $x^2-2x-3=0$, deci $x=-1$ sau $x=3$.
      explanation: Radicalul de ordinul al treilea există și din numere negative, așa că nu elimini nicio soluție.
    - id: m1-03-item-04
      label: I.4
      lessonId: math-counting
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numărul termenilor raționali din dezvoltarea $\left(\sqrt5+\sqrt[3]{2}\right)^{26}$.
      finalAnswer: { kind: number, value: '5' }
      rubric:
      - requirement: Scrii termenul general al dezvoltării.
        maxPoints: 2
      - requirement: Deduci că $k$ este multiplu de $6$ și numeri $5$ termeni.
        maxPoints: 3
      modelAnswer: |-
        Pentru $0\le k\le26$, termenul general este

        $$T_{k+1}=C_{26}^k\cdot5^{\frac{26-k}{2}}\cdot2^{\frac k3}$$

        El este rațional când $k$ se divide și cu $2$, și cu $3$, deci $k\in\{0,6,12,18,24\}$. Sunt $5$ termeni raționali.
      explanation: Ambii exponenți trebuie să fie întregi. Nu uita valoarea $k=0$.
    - id: m1-03-item-05
      label: I.5
      lessonId: math-analytic-geometry
      type: structured
      difficulty: 2
      points: 5
      prompt: În reperul cartezian $xOy$, determinați coordonatele simetricului punctului $A(4,1)$ față de dreapta $d$ de ecuație $y=2x+3$.
      finalAnswer: { kind: tuple, value: '-4; 5' }
      rubric:
      - requirement: Obții proiecția $M(0,3)$ a punctului $A$ pe $d$.
        maxPoints: 3
      - requirement: Folosești formula mijlocului și obții punctul $(-4,5)$.
        maxPoints: 2
      modelAnswer: |-
        Perpendiculara din $A$ pe $d$ are panta $-\frac12$ și ecuația $y=-\frac x2+3$. Ea intersectează dreapta $d$ în $M(0,3)$.
        Dacă $B$ este simetricul, $M$ este mijlocul lui $AB$, deci $x_B=0-4=-4$ și $y_B=6-1=5$.
      explanation: Simetricul față de o dreaptă este simetricul față de piciorul perpendicularei pe acea dreaptă.
    - id: m1-03-item-06
      label: I.6
      lessonId: math-triangles
      type: structured
      difficulty: 2
      points: 5
      prompt: Triunghiul $ABC$ are $AB=5$, $BC=6$ și $AC=7$. Calculați lungimea înălțimii din $A$.
      finalAnswer: { kind: number, value: '2*sqrt(6)' }
      rubric:
      - requirement: Obții aria $S=6\sqrt6$.
        maxPoints: 3
      - requirement: Obții înălțimea $2\sqrt6$.
        maxPoints: 2
      modelAnswer: |-
        Semiperimetrul este $9$. Din formula lui Heron, $S=\sqrt{9\cdot4\cdot3\cdot2}=6\sqrt6$.
        Înălțimea din $A$ este $\frac{2S}{BC}=2\sqrt6$.
      explanation: 'Scrie aria în două moduri: cu cele trei laturi și cu baza și înălțimea.'
- groups:
  - passage: |-
      Se consideră sistemul de ecuații

      $$\begin{cases}x+y+z=1\\x+ay+2z=3\\x+a^2y+4z=9\end{cases}$$

      unde $a$ este număr real. Se notează cu $A(a)$ matricea sistemului.
    items:
    - id: m1-03-item-07
      label: II.1.a
      lessonId: math-determinants
      type: structured
      difficulty: 2
      points: 5
      prompt: Arătați că $\det(A(a))=(a-1)(2-a)$, pentru orice număr real $a$.
      rubric:
      - requirement: Dezvolți determinantul și obții $-a^2+3a-2$.
        maxPoints: 3
      - requirement: Descompui rezultatul în factori.
        maxPoints: 2
      modelAnswer: |-
        Scădem prima linie din celelalte două și dezvoltăm după prima coloană:

        $$\begin{aligned}\det(A(a))&=\begin{vmatrix}a-1&1\\a^2-1&3\end{vmatrix}\\&=-a^2+3a-2\\&=(a-1)(2-a)\end{aligned}$$
      explanation: O coloană cu toate elementele egale îți permite să obții repede două zerouri.
    - id: m1-03-item-08
      label: II.1.b
      lessonId: math-cramer-rule
      type: structured
      difficulty: 2
      points: 5
      prompt: Pentru $a=-1$, determinați soluția $(x,y,z)$ a sistemului.
      finalAnswer: { kind: tuple, value: '-2; 1/3; 8/3' }
      rubric:
      - requirement: Scrii sistemul pentru $a=-1$ și obții $z=\frac83$.
        maxPoints: 2
      - requirement: Obții $x=-2$ și $y=\frac13$.
        maxPoints: 3
      modelAnswer: |-
        Scădem prima ecuație din a treia și obținem $3z=8$, deci $z=\frac83$.
        Primele două ecuații devin $x+y=-\frac53$ și $x-y=-\frac73$. Soluția este $\left(-2,\frac13,\frac83\right)$.
      explanation: Poți aplica regula lui Cramer, dar aici metoda reducerii este mai scurtă.
    - id: m1-03-item-09
      label: II.1.c
      lessonId: math-cramer-rule
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați numerele întregi $a$ pentru care sistemul are soluție unică, iar aceasta are toate componentele numere întregi.
      finalAnswer: { kind: solutionSet, value: '0; 3' }
      rubric:
      - requirement: Pentru $a\notin\{1,2\}$, obții $y=\frac{2}{(a-1)(a-2)}$.
        maxPoints: 2
      - requirement: Obții $a=0$ și $a=3$ și verifici celelalte componente.
        maxPoints: 3
      modelAnswer: |-
        Soluția este unică pentru $a\notin\{1,2\}$. Cum $\Delta_y=\det(A(3))=-2$, avem $y=\frac{2}{(a-1)(a-2)}$.
        Numitorul este un produs nenul de două numere întregi consecutive, deci este par și pozitiv. El îl divide pe $2$ numai dacă este egal cu $2$, de unde $a=0$ sau $a=3$.
        Soluțiile corespunzătoare sunt $(-3,1,3)$ și $(0,1,0)$, deci ambele valori convin.
      explanation: Pune condiția de divizibilitate pentru componenta cea mai simplă, apoi verifică-le pe celelalte.
  - passage: |-
      Pe mulțimea $M=[0,+\infty)$ se definește legea de compoziție

      $$x\circ y=\sqrt{x^2y^2+x^2+y^2}$$
    items:
    - id: m1-03-item-10
      label: II.2.a
      lessonId: math-composition-laws
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $1\circ12=17$.
      rubric:
      - requirement: Înlocuiești și obții $\sqrt{144+1+144}$.
        maxPoints: 3
      - requirement: Obții $\sqrt{289}=17$.
        maxPoints: 2
      modelAnswer: Din definiție, $1\circ12=\sqrt{144+1+144}$, adică $\sqrt{289}=17$.
      explanation: Înlocuiește cele două numere în formula legii și scrie calculul de sub radical.
    - id: m1-03-item-11
      label: II.2.b
      lessonId: math-composition-laws
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele $x\in M$ pentru care $x\circ x=3x$.
      finalAnswer: { kind: solutionSet, value: '0; sqrt(7)' }
      rubric:
      - requirement: Obții $x^2(x^2-7)=0$.
        maxPoints: 3
      - requirement: Păstrezi soluțiile $0$ și $\sqrt7$.
        maxPoints: 2
      modelAnswer: |-
        Ambii membri sunt nenegativi, deci putem ridica la pătrat: $x^4+2x^2=9x^2$, adică $x^2(x^2-7)=0$.
        În $M$, soluțiile sunt $x=0$ și $x=\sqrt7$.
      explanation: Dă factor comun în loc să împarți la $x$, altfel pierzi o soluție.
    - id: m1-03-item-12
      label: II.2.c
      lessonId: math-composition-laws
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați perechea $(m,n)$ de numere naturale nenule, cu $m<n$, pentru care $m\circ n=7$.
      finalAnswer: { kind: tuple, value: '2; 3' }
      rubric:
      - requirement: Obții $(m^2+1)(n^2+1)=50$.
        maxPoints: 2
      - requirement: Analizezi descompunerile lui $50$ și obții $(2,3)$.
        maxPoints: 3
      modelAnswer: |-
        Ridicăm la pătrat și adunăm $1$: $(m^2+1)(n^2+1)=50$.
        Cum $2\le m^2+1<n^2+1$, factorii pot fi $2$ și $25$ sau $5$ și $10$. Primul caz dă $n^2=24$, imposibil. Al doilea dă perechea $(2,3)$.
      explanation: Transformă ecuația într-un produs de numere naturale și parcurge divizorii.
- groups:
  - passage: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=\ln x-\dfrac{2(x-1)}{x+1}$.
    items:
    - id: m1-03-item-13
      label: III.1.a
      lessonId: math-derivatives
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $xf'(x)=\left(\dfrac{x-1}{x+1}\right)^2$, pentru orice $x>0$.
      rubric:
      - requirement: Obții $f'(x)=\frac1x-\frac{4}{(x+1)^2}$.
        maxPoints: 3
      - requirement: Înmulțești cu $x$ și restrângi pătratul.
        maxPoints: 2
      modelAnswer: |-
        Avem $f'(x)=\frac1x-\frac{4}{(x+1)^2}$, deci

        $$\begin{aligned}xf'(x)&=\frac{(x+1)^2-4x}{(x+1)^2}\\&=\left(\frac{x-1}{x+1}\right)^2\end{aligned}$$
      explanation: Derivează separat logaritmul și câtul, apoi adu la același numitor.
    - id: m1-03-item-14
      label: III.1.b
      lessonId: math-derivatives
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\lim\limits_{x\to1}\dfrac{f(x)}{(x-1)^3}$.
      finalAnswer: { kind: number, value: '1/12' }
      rubric:
      - requirement: Recunoști cazul $\frac00$ și aplici regula lui l’Hôpital.
        maxPoints: 2
      - requirement: Simplifici cu $(x-1)^2$ și obții $\frac1{12}$.
        maxPoints: 3
      modelAnswer: |-
        Cum $f(1)=0$, suntem în cazul $\frac00$. Raportul derivatelor este

        $$\frac{f'(x)}{3(x-1)^2}=\frac{1}{3x(x+1)^2}$$

        Din regula lui l’Hôpital, limita este $\frac1{12}$.
      explanation: După o singură derivare, factorul care produce nedeterminarea se simplifică.
    - id: m1-03-item-15
      label: III.1.c
      lessonId: math-function-analysis
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Arătați că, pentru orice număr natural nenul $n$,

        $$\sum_{k=1}^{n}\frac{2}{2k+1}<\ln(n+1)$$
      rubric:
      - requirement: Arăți că $f(x)>0$ pentru orice $x>1$.
        maxPoints: 2
      - requirement: Alegi $x=\frac{k+1}{k}$ și aduni inegalitățile obținute.
        maxPoints: 3
      modelAnswer: |-
        Derivata este strict pozitivă pe $(1,+\infty)$, deci $f(x)>f(1)=0$ pentru $x>1$. Pentru $x=\frac{k+1}k$ obținem

        $$\frac{2}{2k+1}<\ln(k+1)-\ln k$$

        Adunăm inegalitățile pentru $k$ de la $1$ la $n$. În dreapta termenii se reduc și rămâne $\ln(n+1)$.
      explanation: Monotonia dă o inegalitate pentru fiecare termen, iar suma logaritmilor este telescopică.
  - passage: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=\dfrac{e^{2x}}{e^{2x}+1}$.
    items:
    - id: m1-03-item-16
      label: III.2.a
      lessonId: math-definite-integral
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\int_0^{\ln3}(e^{2x}+1)f(x)\,dx=4$.
      rubric:
      - requirement: Simplifici și scrii primitiva $\frac{e^{2x}}2$.
        maxPoints: 3
      - requirement: Obții $\frac{9-1}{2}=4$.
        maxPoints: 2
      modelAnswer: |-
        Numitorul se simplifică, iar $e^{2\ln3}=9$.

        $$\begin{aligned}\int_0^{\ln3}e^{2x}\,dx&=\left.\frac{e^{2x}}2\right|_0^{\ln3}\\&=\frac{9-1}2=4\end{aligned}$$
      explanation: Când integrezi $e^{2x}$, împarți la coeficientul lui $x$.
    - id: m1-03-item-17
      label: III.2.b
      lessonId: math-definite-integral
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\int_0^{\ln7}f(x)\,dx$.
      finalAnswer: { kind: number, value: 'ln(5)' }
      rubric:
      - requirement: Găsești primitiva $\frac12\ln(e^{2x}+1)$.
        maxPoints: 3
      - requirement: Obții $\frac12\ln25=\ln5$.
        maxPoints: 2
      modelAnswer: |-
        Numărătorul este jumătate din derivata numitorului, deci o primitivă este $\frac12\ln(e^{2x}+1)$.
        Integrala este $\frac12(\ln50-\ln2)=\ln5$.
      explanation: O fracție de forma $\frac{u'}{u}$, cu $u>0$, are primitiva $\ln u$.
    - id: m1-03-item-18
      label: III.2.c
      lessonId: math-definite-integral
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați numărul real $a>0$ pentru care $\int_{-a}^{a}x^2f(x)\,dx=72$.
      finalAnswer: { kind: number, value: '6' }
      rubric:
      - requirement: Folosești $f(x)+f(-x)=1$ și arăți că integrala este $\frac{a^3}3$.
        maxPoints: 3
      - requirement: Obții $a=6$.
        maxPoints: 2
      modelAnswer: |-
        Notăm integrala cu $I$. Schimbarea de variabilă $t=-x$ dă $I=\int_{-a}^at^2f(-t)\,dt$.
        Cum $f(-x)=\frac1{e^{2x}+1}$, avem $f(x)+f(-x)=1$. Adunăm cele două scrieri:

        $$2I=\int_{-a}^ax^2\,dx=\frac{2a^3}3$$

        Din $\frac{a^3}3=72$ rezultă $a=6$.
      explanation: Pe un interval simetric, încearcă substituția $t=-x$ și adună integrala obținută cu cea inițială.
