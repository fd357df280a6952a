id: m2-01
track: m2
paperNumber: 1
sections:
- groups:
  - items:
    - id: m2-01-item-01
      label: I.1
      lessonId: math-powers-logarithms
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\sqrt2(\sqrt{18}-1)+\frac2{\sqrt2}=6$.
      rubric:
      - requirement: Desfaci paranteza și obții $6-\sqrt2$.
        maxPoints: 2
      - requirement: Raționalizezi numitorul și obții suma $6$.
        maxPoints: 3
      modelAnswer: |-
        Primul termen este $\sqrt{36}-\sqrt2=6-\sqrt2$, iar al doilea este $\frac{2\sqrt2}2=\sqrt2$.
        Suma lor este $6-\sqrt2+\sqrt2=6$.
      explanation: După desfacerea parantezei și raționalizare, radicalii se reduc.
    - id: m2-01-item-02
      label: I.2
      lessonId: math-linear
      type: structured
      difficulty: 2
      points: 5
      prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=3x-4$. Determinați numerele reale $a$ pentru care punctul $A(a,a^2-2)$ aparține graficului funcției $f$.
      finalAnswer: { kind: solutionSet, value: '1; 2' }
      rubric:
      - requirement: Din $f(a)=a^2-2$ obții $a^2-3a+2=0$.
        maxPoints: 3
      - requirement: Obții $a=1$ și $a=2$.
        maxPoints: 2
      modelAnswer: |-
        Punctul aparține graficului când $3a-4=a^2-2$, adică $a^2-3a+2=0$.
        Din $(a-1)(a-2)=0$ rezultă $a=1$ sau $a=2$.
      explanation: Un punct se află pe grafic când ordonata lui este valoarea funcției în abscisa lui.
    - id: m2-01-item-03
      label: I.3
      lessonId: math-equations
      type: structured
      difficulty: 2
      points: 5
      prompt: Rezolvați în mulțimea numerelor reale ecuația $2^x\cdot4^{x-1}=128$.
      finalAnswer: { kind: solutionSet, value: '3' }
      rubric:
      - requirement: Obții $2^{3x-2}=2^7$.
        maxPoints: 3
      - requirement: Obții $x=3$.
        maxPoints: 2
      modelAnswer: Cum $4^{x-1}=2^{2x-2}$, ecuația devine $2^{3x-2}=2^7$. Rezultă $3x-2=7$, deci $x=3$.
      explanation: Scrie totul ca putere a aceleiași baze, apoi egalează exponenții.
    - id: m2-01-item-04
      label: I.4
      lessonId: math-finance-probability
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați probabilitatea ca, alegând un număr natural $n$ de două cifre, numărul $n+5$ să fie pătrat perfect.
      finalAnswer: { kind: number, value: '7/90' }
      rubric:
      - requirement: Stabilești că sunt $90$ de cazuri posibile.
        maxPoints: 2
      - requirement: Numeri $7$ cazuri favorabile și obții $\frac7{90}$.
        maxPoints: 3
      modelAnswer: |-
        Sunt $90$ de numere de două cifre. Numărul $n+5$ ia valorile de la $15$ la $104$, printre care se află pătratele $4^2,5^2,\ldots,10^2$.
        Avem $7$ cazuri favorabile, deci $p=\frac7{90}$.
      explanation: Condiția de a avea două cifre îl privește pe $n$; pătratul perfect poate avea trei.
    - id: m2-01-item-05
      label: I.5
      lessonId: math-analytic-geometry
      type: structured
      difficulty: 2
      points: 5
      prompt: În reperul cartezian $xOy$, trapezul $OABC$ are bazele $OA$ și $BC$, cu $A(2,6)$ și $B(-1,2)$. Determinați ecuația dreptei $BC$. Scrieți rezultatul sub forma $y=\ldots$
      finalAnswer: { kind: expression, value: '3*x+5' }
      rubric:
      - requirement: Obții $m_{BC}=m_{OA}=3$.
        maxPoints: 3
      - requirement: Obții ecuația $y=3x+5$.
        maxPoints: 2
      modelAnswer: |-
        Bazele sunt paralele, deci $m_{BC}=m_{OA}=\frac62=3$.
        Dreapta trece prin $B$ și are ecuația $y-2=3(x+1)$, adică $y=3x+5$.
      explanation: Paralelismul bazelor îți dă panta, deci nu ai nevoie de coordonatele lui $C$.
    - id: m2-01-item-06
      label: I.6
      lessonId: math-triangles
      type: structured
      difficulty: 2
      points: 5
      prompt: Triunghiul $ABC$, dreptunghic în $A$, are $BC=15$ și $\operatorname{tg}B=\frac34$. Calculați aria triunghiului.
      finalAnswer: { kind: number, value: '54' }
      rubric:
      - requirement: Obții $AC=9$ și $AB=12$.
        maxPoints: 3
      - requirement: Obții aria $54$.
        maxPoints: 2
      modelAnswer: |-
        Din $\frac{AC}{AB}=\frac34$ rezultă $AC=3k$ și $AB=4k$, cu $k>0$. Teorema lui Pitagora dă $25k^2=225$, deci $k=3$.
        Aria este $\frac{9\cdot12}2=54$.
      explanation: Tangenta dă raportul catetelor, iar ipotenuza le fixează lungimile.
- groups:
  - passage: |-
      Pentru fiecare număr real $x$ se consideră matricea

      $$A(x)=\begin{pmatrix}x&2\\1&x+1\end{pmatrix}$$
    items:
    - id: m2-01-item-07
      label: II.1.a
      lessonId: math-determinants
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\det(A(4))=18$.
      rubric:
      - requirement: Scrii determinantul matricei $A(4)$.
        maxPoints: 2
      - requirement: Obții $20-2=18$.
        maxPoints: 3
      modelAnswer: |-
        $$\begin{aligned}\det(A(4))&=\begin{vmatrix}4&2\\1&5\end{vmatrix}\\&=20-2=18\end{aligned}$$
      explanation: Din produsul de pe diagonala principală scazi produsul de pe diagonala secundară.
    - id: m2-01-item-08
      label: II.1.b
      lessonId: math-matrices
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele reale $x$ pentru care $A(x)\cdot A(-x)=A(-23)$.
      finalAnswer: { kind: solutionSet, value: '-5; 5' }
      rubric:
      - requirement: Arăți că produsul este $A(2-x^2)$.
        maxPoints: 3
      - requirement: Obții $x=-5$ și $x=5$.
        maxPoints: 2
      modelAnswer: |-
        Produsul celor două matrice este

        $$\begin{pmatrix}2-x^2&2\\1&3-x^2\end{pmatrix}$$

        adică $A(2-x^2)$. Din $2-x^2=-23$ rezultă $x=-5$ sau $x=5$.
      explanation: Calculează produsul și egalează elementele aflate pe aceleași poziții.
    - id: m2-01-item-09
      label: II.1.c
      lessonId: math-cramer-rule
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați matricea $X\in\mathcal{M}_2(\mathbb{R})$ pentru care $A(3)\cdot X=X+4A(0)$.
      finalAnswer: { kind: matrix, value: '[[-2, 4], [2, 0]]' }
      rubric:
      - requirement: Obții $A(2)\cdot X=4A(0)$ și calculezi inversa lui $A(2)$.
        maxPoints: 3
      - requirement: Înmulțești la stânga cu inversa și obții matricea $X$.
        maxPoints: 2
      modelAnswer: |-
        Cum $A(3)-I_2=A(2)$, ecuația devine $A(2)\cdot X=4A(0)$. Determinantul lui $A(2)$ este $4$, deci

        $$\begin{aligned}A(2)^{-1}&=\frac14\begin{pmatrix}3&-2\\-1&2\end{pmatrix}\\X&=A(2)^{-1}\cdot4A(0)\\&=\begin{pmatrix}-2&4\\2&0\end{pmatrix}\end{aligned}$$
      explanation: Când dai factor comun matricea necunoscută, în locul ei rămâne matricea unitate.
  - passage: Pe mulțimea numerelor reale se definește legea de compoziție $x\circ y=x+y-\dfrac{xy}4$.
    items:
    - id: m2-01-item-10
      label: II.2.a
      lessonId: math-composition-laws
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $8\circ3=5$.
      rubric:
      - requirement: Scrii $8\circ3=8+3-\frac{8\cdot3}4$.
        maxPoints: 3
      - requirement: Obții $11-6=5$.
        maxPoints: 2
      modelAnswer: Din definiție, $8\circ3=8+3-\frac{8\cdot3}4$, adică $11-6=5$.
      explanation: Scrie înlocuirea în formulă, fiindcă ea aduce cele mai multe puncte.
    - id: m2-01-item-11
      label: II.2.b
      lessonId: math-composition-laws
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele reale $x$ pentru care $x\circ x=3$.
      finalAnswer: { kind: solutionSet, value: '2; 6' }
      rubric:
      - requirement: Obții $x^2-8x+12=0$.
        maxPoints: 3
      - requirement: Obții $x=2$ și $x=6$.
        maxPoints: 2
      modelAnswer: Ecuația este $2x-\frac{x^2}4=3$, adică $x^2-8x+12=0$. Cum $\Delta=16$, obținem $x=2$ sau $x=6$.
      explanation: Aplică legea pentru doi termeni egali și elimină numitorul.
    - id: m2-01-item-12
      label: II.2.c
      lessonId: math-composition-laws
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați mulțimea numerelor reale $m$ pentru care $x\circ(m-x)\ge3$, oricare ar fi numărul real $x$.
      finalAnswer: { kind: interval, value: '[4; 12]' }
      rubric:
      - requirement: Obții $x^2-mx+4m-12\ge0$.
        maxPoints: 2
      - requirement: Din $\Delta\le0$ obții $m\in[4,12]$.
        maxPoints: 3
      modelAnswer: |-
        Inegalitatea $m-\frac{x(m-x)}4\ge3$ se scrie $x^2-mx+4m-12\ge0$.
        Ea are loc pentru orice $x$ real când $\Delta\le0$, adică $m^2-16m+48\le0$. Rezultă $m\in[4,12]$.
      explanation: Un trinom cu coeficientul dominant pozitiv este mereu nenegativ exact când $\Delta\le0$.
- groups:
  - passage: Se consideră funcția $f:(1,+\infty)\to\mathbb{R}$, $f(x)=\dfrac{x^2+x+2}{x-1}$.
    items:
    - id: m2-01-item-13
      label: III.1.a
      lessonId: math-derivatives
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $f'(x)=\dfrac{(x-3)(x+1)}{(x-1)^2}$, pentru orice $x>1$.
      rubric:
      - requirement: Aplici corect regula de derivare a câtului.
        maxPoints: 3
      - requirement: Obții numărătorul $x^2-2x-3$ și îl descompui.
        maxPoints: 2
      modelAnswer: |-
        Din regula câtului, derivata are numitorul $(x-1)^2$ și numărătorul

        $$\begin{aligned}&(2x+1)(x-1)-(x^2+x+2)\\&=x^2-2x-3\\&=(x-3)(x+1)\end{aligned}$$
      explanation: În regula câtului, semnul minus se aplică întregului numărător inițial.
    - id: m2-01-item-14
      label: III.1.b
      lessonId: math-function-limits
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați ecuația asimptotei oblice spre $+\infty$ la graficul funcției $f$. Scrieți rezultatul sub forma $y=\ldots$
      finalAnswer: { kind: expression, value: 'x+2' }
      rubric:
      - requirement: Obții panta $m=1$.
        maxPoints: 2
      - requirement: Obții $n=2$ și ecuația $y=x+2$.
        maxPoints: 3
      modelAnswer: |-
        $$\begin{aligned}m&=\lim_{x\to+\infty}\frac{x^2+x+2}{x^2-x}=1\\n&=\lim_{x\to+\infty}\frac{2x+2}{x-1}=2\end{aligned}$$

        Asimptota are ecuația $y=x+2$.
      explanation: Panta $m$ este limita lui $\frac{f(x)}x$, iar termenul liber este limita lui $f(x)-mx$.
    - id: m2-01-item-15
      label: III.1.c
      lessonId: math-function-analysis
      type: structured
      difficulty: 3
      points: 5
      prompt: Arătați că $f(x)+f(x^2)>14$, pentru orice $x>1$.
      rubric:
      - requirement: Arăți că $f(x)\ge7$, cu egalitate numai pentru $x=3$.
        maxPoints: 3
      - requirement: Aduni inegalitățile și arăți că egalitatea este imposibilă.
        maxPoints: 2
      modelAnswer: |-
        Derivata este negativă pe $(1,3)$ și pozitivă pe $(3,+\infty)$, deci $f(x)\ge f(3)=7$, cu egalitate numai în $3$.
        Cum $x^2>1$, avem și $f(x^2)\ge7$. Numerele $x$ și $x^2$ nu pot fi simultan egale cu $3$, așadar $f(x)+f(x^2)>14$.
      explanation: Minimul dă o inegalitate pentru fiecare termen. Pentru semnul strict, cercetează cazul de egalitate.
  - passage: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=3x^2+2e^x$.
    items:
    - id: m2-01-item-16
      label: III.2.a
      lessonId: math-definite-integral
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\int_0^2(f(x)-2e^x)\,dx=8$.
      rubric:
      - requirement: Reduci exponențiala și scrii primitiva $x^3$.
        maxPoints: 3
      - requirement: Obții $8-0=8$.
        maxPoints: 2
      modelAnswer: |-
        Exponențiala se reduce și rămâne

        $$\int_0^23x^2\,dx=x^3\Big|_0^2=8$$
      explanation: Efectuează scăderea de sub integrală, apoi aplică formula Leibniz–Newton.
    - id: m2-01-item-17
      label: III.2.b
      lessonId: math-definite-integral
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\int_0^1xf(x)\,dx$.
      finalAnswer: { kind: number, value: '11/4' }
      rubric:
      - requirement: Integrezi prin părți și obții $\int_0^1xe^x\,dx=1$.
        maxPoints: 3
      - requirement: Obții $\frac34+2=\frac{11}4$.
        maxPoints: 2
      modelAnswer: |-
        Avem $xf(x)=3x^3+2xe^x$ și $\int_0^13x^3\,dx=\frac34$. Prin părți,

        $$\int_0^1xe^x\,dx=(x-1)e^x\Big|_0^1=1$$

        Rezultatul este $\frac34+2=\frac{11}4$.
      explanation: Termenul polinomial se integrează direct, iar produsul cu exponențiala, prin părți.
    - id: m2-01-item-18
      label: III.2.c
      lessonId: math-definite-integral
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Determinați numărul real $a$ pentru care

        $$\int_0^1\frac{3x+e^x}{f(x)}\,dx=\frac{\ln(e+a)}2$$
      finalAnswer: { kind: number, value: '3/2' }
      rubric:
      - requirement: Recunoști numărătorul $\frac12f'(x)$ și scrii primitiva $\frac12\ln f(x)$.
        maxPoints: 3
      - requirement: Obții $a=\frac32$.
        maxPoints: 2
      modelAnswer: |-
        Cum $f'(x)=2(3x+e^x)$ și $f(x)>0$, integrala este

        $$\frac12\ln f(x)\Big|_0^1=\frac12\ln\frac{3+2e}2$$

        Rezultă $e+a=e+\frac32$, deci $a=\frac32$.
      explanation: Când funcția apare la numitor, compară numărătorul cu derivata ei.
