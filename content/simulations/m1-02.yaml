id: m1-02
track: m1
paperNumber: 2
sections:
- groups:
  - items:
    - id: m1-02-item-01
      label: I.1
      lessonId: math-progressions
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că numerele $\log_6 4$, $1$ și $2\log_6 3$ sunt termeni consecutivi ai unei progresii aritmetice.
      rubric:
      - requirement: Obții $\log_6 4+2\log_6 3=2$.
        maxPoints: 3
      - requirement: Deduci că $1$ este media aritmetică a celorlalte două numere.
        maxPoints: 2
      modelAnswer: |-
        Cum $2\log_6 3=\log_6 9$, suma numerelor de la capete este $\log_6 36=2$.
        Media lor aritmetică este $1$, adică numărul din mijloc, deci cele trei numere sunt în progresie aritmetică.
      explanation: Trei numere sunt în progresie aritmetică atunci când cel din mijloc este media vecinilor săi.
    - id: m1-02-item-02
      label: I.2
      lessonId: math-linear
      type: structured
      difficulty: 2
      points: 5
      prompt: Funcțiile $f,g:\mathbb{R}\to\mathbb{R}$ verifică $f(x)=3x-2$ și $(g\circ f)(x)=9x^2-6x$, pentru orice număr real $x$. Determinați $g(x)$.
      finalAnswer: { kind: expression, value: 'x^2+2*x' }
      rubric:
      - requirement: Notezi $t=3x-2$ și obții $3x=t+2$.
        maxPoints: 2
      - requirement: Înlocuiești și obții $g(x)=x^2+2x$.
        maxPoints: 3
      modelAnswer: |-
        Orice număr real $t$ se scrie $t=3x-2$, cu $3x=t+2$. Atunci

        $$g(t)=(t+2)^2-2(t+2)$$

        Obținem $g(t)=t^2+2t$, deci $g(x)=x^2+2x$.
      explanation: Notează cu o literă nouă argumentul lui $g$ și exprimă totul în funcție de ea.
    - id: m1-02-item-03
      label: I.3
      lessonId: math-equations
      type: structured
      difficulty: 2
      points: 5
      prompt: Rezolvați în mulțimea numerelor reale ecuația $2^{x+1}+2^{2-x}=9$.
      finalAnswer: { kind: solutionSet, value: '-1; 2' }
      rubric:
      - requirement: Cu $t=2^x$, obții $2t^2-9t+4=0$.
        maxPoints: 3
      - requirement: Obții $x=-1$ și $x=2$.
        maxPoints: 2
      modelAnswer: |-
        Notăm $t=2^x>0$. Ecuația devine $2t+\frac4t=9$, adică $2t^2-9t+4=0$.
        Rezultă $t=\frac12$ sau $t=4$, deci $x=-1$ sau $x=2$.
      explanation: Puterile $2^x$ și $2^{-x}$ sunt inverse, așa că o singură substituție duce la o ecuație de gradul al II-lea.
    - id: m1-02-item-04
      label: I.4
      lessonId: math-counting
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați câte submulțimi cu trei elemente ale mulțimii $\{1,2,\ldots,9\}$ au produsul elementelor număr par.
      finalAnswer: { kind: number, value: '74' }
      rubric:
      - requirement: Numeri $C_9^3=84$ de submulțimi cu trei elemente.
        maxPoints: 2
      - requirement: Scazi cele $C_5^3=10$ submulțimi cu produs impar și obții $74$.
        maxPoints: 3
      modelAnswer: |-
        Există $C_9^3=84$ de submulțimi cu trei elemente. Produsul este impar numai dacă toate elementele sunt alese dintre cele cinci numere impare, adică în $C_5^3=10$ cazuri.
        Rămân $84-10=74$ de submulțimi.
      explanation: Condiția „cel puțin un element par” se numără mai ușor prin cazul contrar.
    - id: m1-02-item-05
      label: I.5
      lessonId: math-vectors
      type: structured
      difficulty: 2
      points: 5
      prompt: În reperul cartezian $xOy$ se consideră punctele $A(1,-1)$ și $B(7,2)$. Determinați coordonatele punctului $M$ pentru care $\overrightarrow{MA}+2\overrightarrow{MB}=\vec0$.
      finalAnswer: { kind: tuple, value: '5; 1' }
      rubric:
      - requirement: Pentru $M(x,y)$, scrii suma ca $(15-3x)\vec i+(3-3y)\vec j$.
        maxPoints: 3
      - requirement: Obții $M(5,1)$.
        maxPoints: 2
      modelAnswer: |-
        Pentru $M(x,y)$, vectorul $\overrightarrow{MA}$ are coordonatele $(1-x,-1-y)$, iar $\overrightarrow{MB}$ are coordonatele $(7-x,2-y)$.
        Egalitatea dă $15-3x=0$ și $3-3y=0$, deci $M(5,1)$.
      explanation: O egalitate de vectori înseamnă câte o ecuație pentru fiecare coordonată.
    - id: m1-02-item-06
      label: I.6
      lessonId: math-trigonometry
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele $x\in(0,\pi)$ pentru care $\cos2x=\sin x$.
      finalAnswer: { kind: solutionSet, value: 'pi/6; 5*pi/6' }
      rubric:
      - requirement: Obții $2\sin^2x+\sin x-1=0$.
        maxPoints: 2
      - requirement: Păstrezi $\sin x=\frac12$ și obții $\frac\pi6$ și $\frac{5\pi}6$.
        maxPoints: 3
      modelAnswer: |-
        Cum $\cos2x=1-2\sin^2x$, ecuația devine $2\sin^2x+\sin x-1=0$, deci $\sin x=-1$ sau $\sin x=\frac12$.
        Pe $(0,\pi)$ sinusul este pozitiv, așadar $x=\frac\pi6$ sau $x=\frac{5\pi}6$.
      explanation: Alege formula lui $\cos2x$ care conține numai sinusul. Unghiurile suplementare au același sinus.
- groups:
  - passage: |-
      Pentru fiecare număr real $x$ se consideră matricea

      $$A(x)=\begin{pmatrix}1+2x&0&-4x\\0&3^x&0\\x&0&1-2x\end{pmatrix}$$
    items:
    - id: m1-02-item-07
      label: II.1.a
      lessonId: math-determinants
      type: structured
      difficulty: 1
      points: 5
      prompt: Calculați $\det(A(2))$.
      finalAnswer: { kind: number, value: '9' }
      rubric:
      - requirement: Scrii determinantul matricei $A(2)$.
        maxPoints: 2
      - requirement: Dezvolți determinantul și obții $9$.
        maxPoints: 3
      modelAnswer: |-
        $$\det(A(2))=\begin{vmatrix}5&0&-8\\0&9&0\\2&0&-3\end{vmatrix}$$

        Dezvoltăm după linia a doua: $9\cdot(-15+16)=9$.
      explanation: Dezvoltă după linia care are cele mai multe zerouri.
    - id: m1-02-item-08
      label: II.1.b
      lessonId: math-matrices
      type: structured
      difficulty: 2
      points: 5
      prompt: Arătați că $A(x)\cdot A(y)=A(x+y)$, pentru orice numere reale $x$ și $y$.
      rubric:
      - requirement: Calculezi elementele produsului.
        maxPoints: 3
      - requirement: Reduci termenii cu $xy$ și recunoști matricea $A(x+y)$.
        maxPoints: 2
      modelAnswer: |-
        Notăm cu $c_{ij}$ elementele produsului.

        $$\begin{aligned}c_{11}&=(1+2x)(1+2y)-4xy\\&=1+2(x+y)\\c_{13}&=-4y-8xy-4x+8xy\\&=-4(x+y)\\c_{31}&=x+2xy+y-2xy\\&=x+y\\c_{33}&=(1-2x)(1-2y)-4xy\\&=1-2(x+y)\end{aligned}$$

        În plus, $c_{22}=3^x\cdot3^y=3^{x+y}$, iar celelalte elemente sunt nule. Produsul este deci $A(x+y)$.
      explanation: Înmulțește linie cu coloană și pune în evidență suma $x+y$ în fiecare element.
    - id: m1-02-item-09
      label: II.1.c
      lessonId: math-matrices
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Determinați matricea $X\in\mathcal{M}_3(\mathbb{R})$ pentru care

        $$A(2)\,X\,A(-1)=A(1)+A(2)$$
      finalAnswer: { kind: matrix, value: '[[4, 0, -4], [0, 4, 0], [1, 0, 0]]' }
      rubric:
      - requirement: Arăți că inversa matricei $A(x)$ este $A(-x)$.
        maxPoints: 2
      - requirement: Obții $X=I_3+A(1)$ și scrii elementele matricei.
        maxPoints: 3
      modelAnswer: |-
        Cum $A(0)=I_3$, din b) rezultă că inversa lui $A(x)$ este $A(-x)$. Înmulțim ecuația cu $A(-2)$ la stânga și cu $A(1)$ la dreapta:

        $$\begin{aligned}X&=(A(-1)+A(0))\cdot A(1)\\&=I_3+A(1)\\&=\begin{pmatrix}4&0&-4\\0&4&0\\1&0&0\end{pmatrix}\end{aligned}$$
      explanation: Relația de la punctul b) îți dă inversele fără calculul matricei adjuncte.
  - passage: Se consideră polinomul $f=X^3-7X^2+mX-8$, unde $m$ este număr real.
    items:
    - id: m1-02-item-10
      label: II.2.a
      lessonId: math-polynomials
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $f(1)+f(-1)=-30$, pentru orice număr real $m$.
      rubric:
      - requirement: Obții $f(1)=m-14$.
        maxPoints: 2
      - requirement: Obții $f(-1)=-m-16$ și suma $-30$.
        maxPoints: 3
      modelAnswer: Avem $f(1)=1-7+m-8$, adică $m-14$, și $f(-1)=-1-7-m-8$, adică $-m-16$. Suma lor este $-30$, oricare ar fi $m$.
      explanation: În suma $f(1)+f(-1)$, termenii de grad impar se reduc.
    - id: m1-02-item-11
      label: II.2.b
      lessonId: math-polynomials
      type: structured
      difficulty: 2
      points: 5
      prompt: Pentru $m=-16$, determinați rădăcinile polinomului $f$.
      finalAnswer: { kind: solutionSet, value: '-1; 4-2*sqrt(6); 4+2*sqrt(6)' }
      rubric:
      - requirement: Obții $f=(X+1)(X^2-8X-8)$.
        maxPoints: 3
      - requirement: Obții rădăcinile $-1$ și $4\pm2\sqrt6$.
        maxPoints: 2
      modelAnswer: |-
        Cum $f(-1)=0$, împărțim la $X+1$ și obținem $f=(X+1)(X^2-8X-8)$.
        Al doilea factor are $\Delta=96$. Rădăcinile lui $f$ sunt $-1$, $4-2\sqrt6$ și $4+2\sqrt6$.
      explanation: Caută o rădăcină întreagă printre divizorii termenului liber, apoi aplică schema lui Horner.
    - id: m1-02-item-12
      label: II.2.c
      lessonId: math-polynomials
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați numărul real $m$ pentru care rădăcinile complexe $x_1$, $x_2$, $x_3$ ale lui $f$ pot fi numerotate astfel încât $x_1x_3=x_2^2$.
      finalAnswer: { kind: number, value: '14' }
      rubric:
      - requirement: Din $x_1x_2x_3=8$ obții $x_2^3=8$.
        maxPoints: 2
      - requirement: Din $f(x_2)=0$ deduci $x_2=2$ și $m=14$, care convine.
        maxPoints: 3
      modelAnswer: |-
        Din relațiile lui Viète, $x_1x_2x_3=8$, deci $x_2^3=8$.
        Egalitatea $f(x_2)=0$ devine $x_2(m-7x_2)=0$. Cum $x_2\ne0$, rezultă că $x_2=\frac m7$ este real, deci $x_2=2$ și $m=14$.
        Pentru $m=14$, rădăcinile $1$, $2$ și $4$ verifică relația.
      explanation: Combină condiția cu produsul rădăcinilor, apoi înlocuiește în polinom rădăcina găsită.
- groups:
  - passage: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=x-2\operatorname{arctg}x$.
    items:
    - id: m1-02-item-13
      label: III.1.a
      lessonId: math-derivatives
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $f'(x)=\dfrac{x^2-1}{x^2+1}$, pentru orice număr real $x$.
      rubric:
      - requirement: Obții $f'(x)=1-\frac{2}{x^2+1}$.
        maxPoints: 3
      - requirement: Aduci la același numitor și obții forma cerută.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}f'(x)&=1-\frac{2}{x^2+1}\\&=\frac{x^2+1-2}{x^2+1}=\frac{x^2-1}{x^2+1}\end{aligned}$$
      explanation: Derivata funcției arctangentă este $\frac{1}{x^2+1}$.
    - id: m1-02-item-14
      label: III.1.b
      lessonId: math-function-limits
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați ecuația asimptotei oblice spre $+\infty$ la graficul funcției $f$. Scrieți rezultatul sub forma $y=\ldots$
      finalAnswer: { kind: expression, value: 'x-pi' }
      rubric:
      - requirement: Obții panta $m=1$.
        maxPoints: 2
      - requirement: Obții $n=-\pi$ și ecuația $y=x-\pi$.
        maxPoints: 3
      modelAnswer: |-
        Spre $+\infty$, $\operatorname{arctg}x$ tinde la $\frac\pi2$, deci

        $$\begin{aligned}m&=\lim_{x\to+\infty}\frac{f(x)}{x}=1\\n&=\lim_{x\to+\infty}(f(x)-x)=-\pi\end{aligned}$$

        Asimptota are ecuația $y=x-\pi$.
      explanation: Arctangenta este mărginită, deci nu schimbă panta, dar limita ei dă termenul liber.
    - id: m1-02-item-15
      label: III.1.c
      lessonId: math-function-analysis
      type: structured
      difficulty: 3
      points: 5
      prompt: Arătați că ecuația $f(x)=0$ are exact trei soluții reale și că suma lor este egală cu $0$.
      rubric:
      - requirement: Din monotonie, limite și continuitate deduci că sunt exact trei soluții.
        maxPoints: 3
      - requirement: Folosești imparitatea lui $f$ și obții suma $0$.
        maxPoints: 2
      modelAnswer: |-
        Funcția crește strict pe $(-\infty,-1]$, scade strict pe $[-1,1]$ și crește strict pe $[1,+\infty)$. Limitele la capete sunt $-\infty$ și $+\infty$, iar $f(-1)=\frac\pi2-1>0$ și $f(1)=1-\frac\pi2<0$.
        Fiind continuă, $f$ se anulează exact o dată în interiorul fiecăruia dintre cele trei intervale.
        Fie $a>1$ cea mai mare soluție. Cum $f(-x)=-f(x)$, soluțiile sunt $-a$, $0$ și $a$, cu suma $0$.
      explanation: Tabelul de variație numără soluțiile, iar simetria le dă suma fără să le calculezi.
  - passage: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=(x+1)\ln x$.
    items:
    - id: m1-02-item-16
      label: III.2.a
      lessonId: math-definite-integral
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\int_2^4\frac{f(x)}{\ln x}\,dx=8$.
      rubric:
      - requirement: Simplifici și scrii primitiva $\frac{x^2}{2}+x$.
        maxPoints: 3
      - requirement: Obții $12-4=8$.
        maxPoints: 2
      modelAnswer: |-
        Pe $[2,4]$ logaritmul este nenul și se simplifică.

        $$\begin{aligned}\int_2^4(x+1)\,dx&=\left.\left(\frac{x^2}{2}+x\right)\right|_2^4\\&=12-4=8\end{aligned}$$
      explanation: După simplificare, aplică formula Leibniz–Newton unei funcții de gradul I.
    - id: m1-02-item-17
      label: III.2.b
      lessonId: math-definite-integral
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\int_1^e\frac{f(x)}{x}\,dx$.
      finalAnswer: { kind: number, value: '3/2' }
      rubric:
      - requirement: Desparți integrala și obții $\int_1^e\ln x\,dx=1$.
        maxPoints: 3
      - requirement: Obții $\int_1^e\frac{\ln x}{x}\,dx=\frac12$ și rezultatul $\frac32$.
        maxPoints: 2
      modelAnswer: |-
        Avem $\frac{f(x)}x=\ln x+\frac{\ln x}{x}$. Integrăm primul termen prin părți, iar pe al doilea cu substituția $t=\ln x$:

        $$(x\ln x-x)\Big|_1^e+\left.\frac{\ln^2x}{2}\right|_1^e$$

        Rezultatul este $1+\frac12=\frac32$.
      explanation: Desparte fracția, fiindcă fiecare termen cere altă metodă de integrare.
    - id: m1-02-item-18
      label: III.2.c
      lessonId: math-definite-integral
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Calculați

        $$\lim_{x\to1}\frac{1}{(x-1)^2}\int_1^{x^2}f(t)\,dt$$
      finalAnswer: { kind: number, value: '4' }
      rubric:
      - requirement: Aplici regula lui l’Hôpital și ajungi la raportul $\frac{xf(x^2)}{x-1}$.
        maxPoints: 3
      - requirement: Folosești $\frac{\ln x}{x-1}\to1$ și obții limita $4$.
        maxPoints: 2
      modelAnswer: |-
        Dacă $F$ este o primitivă a lui $f$, integrala este $F(x^2)-F(1)$ și are derivata $2xf(x^2)$. Suntem în cazul $\frac00$, iar raportul derivatelor este

        $$\frac{2xf(x^2)}{2(x-1)}=2x(x^2+1)\cdot\frac{\ln x}{x-1}$$

        Ultima fracție tinde la $1$. Din regula lui l’Hôpital, limita cerută este $4$.
      explanation: Scrie integrala cu o primitivă și deriveaz-o ca pe o funcție compusă.
