id: m1-06
track: m1
paperNumber: 6
sections:
- groups:
  - items:
    - id: m1-06-item-01
      label: I.1
      lessonId: math-progressions
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați suma numerelor naturale de două cifre care dau restul $2$ la împărțirea cu $7$.
      finalAnswer: { kind: number, value: '654' }
      rubric:
      - requirement: Recunoști progresia $16,23,\ldots,93$, cu $12$ termeni.
        maxPoints: 3
      - requirement: Obții suma $654$.
        maxPoints: 2
      modelAnswer: |-
        Numerele $16,23,\ldots,93$ formează o progresie aritmetică de rație $7$, cu $\frac{93-16}7+1=12$ termeni.
        Suma este $\frac{(16+93)\cdot12}2=654$.
      explanation: Numerele care dau același rest formează o progresie aritmetică a cărei rație este împărțitorul.
    - id: m1-06-item-02
      label: I.2
      lessonId: math-function-properties
      type: structured
      difficulty: 2
      points: 5
      prompt: Funcția de gradul I $f:\mathbb{R}\to\mathbb{R}$ este egală cu inversa ei, iar $f(2)=5$. Determinați $f(x)$.
      finalAnswer: { kind: expression, value: '7-x' }
      rubric:
      - requirement: Deduci că $f(5)=2$.
        maxPoints: 2
      - requirement: Determini coeficienții și obții $f(x)=7-x$.
        maxPoints: 3
      modelAnswer: |-
        Din $f(2)=5$ rezultă $f^{-1}(5)=2$, deci $f(5)=2$.
        Pentru $f(x)=ax+b$, avem $2a+b=5$ și $5a+b=2$, de unde $a=-1$ și $b=7$. Funcția $f(x)=7-x$ verifică $f(f(x))=x$.
      explanation: Inversa schimbă între ele argumentul și valoarea, așa că obții un al doilea punct al graficului.
    - id: m1-06-item-03
      label: I.3
      lessonId: math-equations
      type: structured
      difficulty: 2
      points: 5
      prompt: |-
        Rezolvați în mulțimea numerelor reale ecuația

        $$x^2+2x+\sqrt{x^2+2x+8}=12$$
      finalAnswer: { kind: solutionSet, value: '-4; 2' }
      rubric:
      - requirement: Notezi radicalul cu $t$ și obții $t=4$.
        maxPoints: 3
      - requirement: Obții $x=-4$ și $x=2$.
        maxPoints: 2
      modelAnswer: |-
        Radicalul există pentru orice $x$ real. Îl notăm cu $t\ge0$ și obținem $t^2+t-20=0$, deci $t=4$.
        Din $x^2+2x+8=16$ rezultă $x=-4$ sau $x=2$.
      explanation: Când aceeași expresie apare sub radical și în afara lui, substituția evită o ecuație de gradul al IV-lea.
    - id: m1-06-item-04
      label: I.4
      lessonId: math-finance-probability
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați probabilitatea ca, alegând o submulțime cu două elemente a mulțimii $\{1,2,\ldots,8\}$, suma elementelor ei să fie divizibilă cu $3$.
      finalAnswer: { kind: number, value: '5/14' }
      rubric:
      - requirement: Numeri $C_8^2=28$ de cazuri posibile.
        maxPoints: 2
      - requirement: Numeri $10$ cazuri favorabile și obții $\frac5{14}$.
        maxPoints: 3
      modelAnswer: |-
        Sunt $C_8^2=28$ de submulțimi. Convin $\{3,6\}$ și cele $3\cdot3=9$ submulțimi cu un element din $\{1,4,7\}$ și unul din $\{2,5,8\}$.
        Probabilitatea este $\frac{10}{28}=\frac5{14}$.
      explanation: Grupează numerele după restul împărțirii la $3$.
    - id: m1-06-item-05
      label: I.5
      lessonId: math-analytic-geometry
      type: structured
      difficulty: 2
      points: 5
      prompt: În reperul cartezian $xOy$, două laturi ale unui pătrat se află pe dreptele de ecuații $x+2y-1=0$ și $x+2y+9=0$. Calculați aria pătratului.
      finalAnswer: { kind: number, value: '20' }
      rubric:
      - requirement: Arăți că latura este distanța dintre drepte, egală cu $2\sqrt5$.
        maxPoints: 3
      - requirement: Obții aria $20$.
        maxPoints: 2
      modelAnswer: |-
        Dreptele sunt paralele, deci latura pătratului este distanța dintre ele. Punctul $P(1,0)$ se află pe prima, iar distanța de la el la a doua este

        $$\frac{|1+0+9|}{\sqrt{1+4}}=2\sqrt5$$

        Aria este $(2\sqrt5)^2=20$.
      explanation: Distanța dintre două drepte paralele se măsoară din orice punct al uneia dintre ele.
    - id: m1-06-item-06
      label: I.6
      lessonId: math-trigonometry
      type: structured
      difficulty: 2
      points: 5
      prompt: |-
        Se consideră expresia

        $$E(x)=\sin\left(\tfrac\pi3+x\right)\sin\left(\tfrac\pi3-x\right)$$

        Arătați că $E(x)+\sin^2x=\frac34$, pentru orice număr real $x$.
      rubric:
      - requirement: Obții $E(x)=\frac34\cos^2x-\frac14\sin^2x$.
        maxPoints: 3
      - requirement: Aplici formula fundamentală și obții $\frac34$.
        maxPoints: 2
      modelAnswer: |-
        Cei doi factori sunt $\frac{\sqrt3}2\cos x\pm\frac12\sin x$, deci $E(x)=\frac34\cos^2x-\frac14\sin^2x$.
        Adunând $\sin^2x$, obținem $\frac34(\cos^2x+\sin^2x)=\frac34$.
      explanation: Dezvoltă sinusul sumei și sinusul diferenței. Produsul lor este o diferență de pătrate.
- groups:
  - passage: |-
      Se consideră matricea unitate $I_3$ și matricea

      $$B=\begin{pmatrix}0&1&0\\0&0&1\\2&0&0\end{pmatrix}$$
    items:
    - id: m1-06-item-07
      label: II.1.a
      lessonId: math-matrices
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $B^3=2I_3$.
      rubric:
      - requirement: Calculezi $B^2$.
        maxPoints: 3
      - requirement: Calculezi $B^2\cdot B$ și obții $2I_3$.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}B^2&=\begin{pmatrix}0&0&1\\2&0&0\\0&2&0\end{pmatrix}\\B^2\cdot B&=\begin{pmatrix}2&0&0\\0&2&0\\0&0&2\end{pmatrix}=2I_3\end{aligned}$$
      explanation: Puterile unei matrice se calculează prin înmulțiri succesive, nu element cu element.
    - id: m1-06-item-08
      label: II.1.b
      lessonId: math-determinants
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele reale $x$ pentru care $\det(B+xI_3)=3x$.
      finalAnswer: { kind: solutionSet, value: '-2; 1' }
      rubric:
      - requirement: Obții $\det(B+xI_3)=x^3+2$.
        maxPoints: 2
      - requirement: Descompui ecuația și obții $x=-2$ și $x=1$.
        maxPoints: 3
      modelAnswer: |-
        $$\begin{vmatrix}x&1&0\\0&x&1\\2&0&x\end{vmatrix}=x^3+2$$

        Ecuația $x^3-3x+2=0$ se scrie $(x-1)^2(x+2)=0$, deci $x=1$ sau $x=-2$.
      explanation: Dacă suma coeficienților unei ecuații polinomiale este zero, una dintre soluții este $1$.
    - id: m1-06-item-09
      label: II.1.c
      lessonId: math-matrices
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați numărul natural nenul $n$ pentru care suma elementelor matricei $B+B^2+B^3+\ldots+B^{3n}$ este egală cu $945$.
      finalAnswer: { kind: number, value: '6' }
      rubric:
      - requirement: Grupezi puterile câte trei și obții suma elementelor $15(2^n-1)$.
        maxPoints: 3
      - requirement: Obții $n=6$.
        maxPoints: 2
      modelAnswer: |-
        Matricea $C=B+B^2+B^3$ are suma elementelor $4+5+6=15$. Cum $B^3=2I_3$, fiecare grupă de trei puteri este dublul grupei precedente, deci matricea dată este

        $$(1+2+\ldots+2^{n-1})\,C$$

        Din $15(2^n-1)=945$ obținem $2^n=64$, deci $n=6$.
      explanation: Relația de la punctul a) transformă suma puterilor într-o progresie geometrică de grupe.
  - passage: Se consideră polinomul $f=X^3+\hat aX+\hat2$ din $\mathbb{Z}_5[X]$, unde $a\in\{0,1,2,3,4\}$.
    items:
    - id: m1-06-item-10
      label: II.2.a
      lessonId: math-polynomials
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $f(\hat1)+f(\hat4)=\hat4$, oricare ar fi $a$.
      rubric:
      - requirement: Obții $f(\hat1)=\hat a+\hat3$ și $f(\hat4)=\hat4\hat a+\hat1$.
        maxPoints: 3
      - requirement: Aduni în $\mathbb{Z}_5$ și obții $\hat4$.
        maxPoints: 2
      modelAnswer: |-
        Avem $f(\hat1)=\hat a+\hat3$. Cum $\hat4^3=\hat4$, rezultă $f(\hat4)=\hat4\hat a+\hat1$.
        În $\mathbb{Z}_5$, $\hat a+\hat4\hat a=\hat0$, deci suma este $\hat4$.
      explanation: După fiecare operație, păstrează numai restul împărțirii la $5$.
    - id: m1-06-item-11
      label: II.2.b
      lessonId: math-polynomials
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numărul $a$ pentru care $f$ este divizibil cu $X+\hat2$.
      finalAnswer: { kind: number, value: '2' }
      rubric:
      - requirement: Pui condiția $f(\hat3)=\hat0$.
        maxPoints: 2
      - requirement: Obții $\hat3\hat a=\hat1$, deci $a=2$.
        maxPoints: 3
      modelAnswer: |-
        Rădăcina lui $X+\hat2$ este $\hat3$. Condiția $f(\hat3)=\hat0$ devine $\hat3\hat a+\hat4=\hat0$, adică $\hat3\hat a=\hat1$.
        Inversul lui $\hat3$ este $\hat2$, deci $a=2$.
      explanation: Teorema lui Bézout se aplică și în $\mathbb{Z}_5[X]$, unde opusul lui $\hat2$ este $\hat3$.
    - id: m1-06-item-12
      label: II.2.c
      lessonId: math-polynomials
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați numerele $a$ pentru care $f$ este ireductibil în $\mathbb{Z}_5[X]$.
      finalAnswer: { kind: solutionSet, value: '3; 4' }
      rubric:
      - requirement: Precizezi că $f$, având gradul $3$, este ireductibil exact când nu are rădăcini în $\mathbb{Z}_5$.
        maxPoints: 2
      - requirement: Verifici toate clasele și obții $a\in\{3,4\}$.
        maxPoints: 3
      modelAnswer: |-
        Un polinom de gradul $3$ este ireductibil peste un corp dacă și numai dacă nu are rădăcini în acel corp. Avem $f(\hat0)=\hat2\ne\hat0$, iar:

        - $f(\hat1)=\hat a+\hat3$ se anulează pentru $a=2$;
        - $f(\hat2)=\hat2\hat a$ se anulează pentru $a=0$;
        - $f(\hat3)=\hat3\hat a+\hat4$ se anulează pentru $a=2$;
        - $f(\hat4)=\hat4\hat a+\hat1$ se anulează pentru $a=1$.

        Polinomul este deci ireductibil pentru $a\in\{3,4\}$.
      explanation: Află ce valoare a parametrului face din fiecare clasă o rădăcină și păstrează valorile rămase.
- groups:
  - passage: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=(x+2)e^{1/x}$.
    items:
    - id: m1-06-item-13
      label: III.1.a
      lessonId: math-derivatives
      type: structured
      difficulty: 2
      points: 5
      prompt: |-
        Arătați că, pentru orice $x>0$,

        $$f'(x)=\frac{(x-2)(x+1)}{x^2}\,e^{1/x}$$
      rubric:
      - requirement: Obții $f'(x)=e^{1/x}-\frac{x+2}{x^2}e^{1/x}$.
        maxPoints: 3
      - requirement: Dai factor comun și descompui $x^2-x-2$.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}f'(x)&=e^{1/x}-\frac{x+2}{x^2}\,e^{1/x}\\&=\frac{x^2-x-2}{x^2}\,e^{1/x}\\&=\frac{(x-2)(x+1)}{x^2}\,e^{1/x}\end{aligned}$$
      explanation: Când derivezi exponențiala, înmulțește cu derivata exponentului, $-\frac1{x^2}$.
    - id: m1-06-item-14
      label: III.1.b
      lessonId: math-function-limits
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\lim\limits_{x\to+\infty}(f(x)-x)$.
      finalAnswer: { kind: number, value: '3' }
      rubric:
      - requirement: Scrii diferența ca $x(e^{1/x}-1)+2e^{1/x}$.
        maxPoints: 2
      - requirement: Folosești limita remarcabilă și obții $3$.
        maxPoints: 3
      modelAnswer: |-
        Diferența este $x(e^{1/x}-1)+2e^{1/x}$. Cu $t=\frac1x$, limita devine

        $$\lim_{t\to0}\left(\frac{e^t-1}t+2e^t\right)=3$$
      explanation: Nu înlocui exponențiala cu $1$ înainte să elimini nedeterminarea $\infty-\infty$.
    - id: m1-06-item-15
      label: III.1.c
      lessonId: math-function-analysis
      type: structured
      difficulty: 3
      points: 5
      prompt: Arătați că, pentru fiecare număr natural $n\ge8$, ecuația $f(x)=n$ are o singură soluție $x_n$ în intervalul $(0,2)$ și că $\lim\limits_{n\to\infty}x_n=0$.
      rubric:
      - requirement: Deduci existența și unicitatea lui $x_n$ din continuitate, monotonie și valorile de la capete.
        maxPoints: 3
      - requirement: Încadrezi $x_n$ și obții limita $0$.
        maxPoints: 2
      modelAnswer: |-
        Pe $(0,2]$, funcția este continuă și strict descrescătoare, are limita $+\infty$ în $0$, iar $f(2)=4\sqrt e<8$. Ea ia deci exact o dată în $(0,2)$ fiecare valoare $n\ge8$.
        Din $x_n+2<4$ rezultă $e^{1/x_n}>\frac n4$, de unde

        $$0<x_n<\frac{1}{\ln n-\ln4}$$

        Din criteriul cleștelui, $x_n\to0$.
      explanation: Nu poți calcula soluția, dar ecuația pe care o verifică îți permite să o încadrezi.
  - passage: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=\dfrac{x}{(x^2+1)^2}$.
    items:
    - id: m1-06-item-16
      label: III.2.a
      lessonId: math-definite-integral
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\int_1^7(x^2+1)f(x)\,dx=\ln5$.
      rubric:
      - requirement: Simplifici și scrii primitiva $\frac12\ln(x^2+1)$.
        maxPoints: 3
      - requirement: Obții $\frac12\ln25=\ln5$.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}\int_1^7\frac{x\,dx}{x^2+1}&=\frac12\ln(x^2+1)\Big|_1^7\\&=\frac12\ln\frac{50}2=\ln5\end{aligned}$$
      explanation: După simplificare, numărătorul este jumătate din derivata numitorului.
    - id: m1-06-item-17
      label: III.2.b
      lessonId: math-antiderivatives
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați $F(x)$, unde $F:\mathbb{R}\to\mathbb{R}$ este primitiva funcției $f$ pentru care $F(0)=1$.
      finalAnswer: { kind: expression, value: '3/2-1/(2*(x^2+1))' }
      rubric:
      - requirement: Obții $F(x)=-\frac1{2(x^2+1)}+c$.
        maxPoints: 3
      - requirement: Din $F(0)=1$ obții $c=\frac32$.
        maxPoints: 2
      modelAnswer: |-
        Cu $t=x^2+1$, avem de integrat $\frac1{2t^2}$, deci $F(x)=-\frac1{2(x^2+1)}+c$.
        Din $F(0)=1$ rezultă $c=\frac32$, așadar $F(x)=\frac32-\frac1{2(x^2+1)}$.
      explanation: Găsește toate primitivele, apoi determină constanta din valoarea dată.
    - id: m1-06-item-18
      label: III.2.c
      lessonId: math-integral-sequences
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Calculați

        $$\lim_{n\to\infty}\sum_{k=1}^n\frac{n^2k}{(n^2+k^2)^2}$$
      finalAnswer: { kind: number, value: '1/4' }
      rubric:
      - requirement: Recunoști o sumă Riemann a funcției $f$ pe $[0,1]$.
        maxPoints: 3
      - requirement: Obții $\int_0^1f(x)\,dx=\frac14$.
        maxPoints: 2
      modelAnswer: |-
        Simplificând cu $n^4$, termenul general devine $\frac1nf\left(\frac kn\right)$. Avem deci o sumă Riemann pentru diviziunea lui $[0,1]$ în $n$ părți egale.
        Funcția este continuă, așa că limita este

        $$\int_0^1f(x)\,dx=-\frac14+\frac12=\frac14$$
      explanation: Pune în evidență factorul $\frac1n$ și raportul $\frac kn$, iar limita sumei devine o integrală.
