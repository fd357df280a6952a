id: m2-06
track: m2
paperNumber: 6
sections:
- groups:
  - items:
    - id: m2-06-item-01
      label: I.1
      lessonId: math-complex-numbers
      type: structured
      difficulty: 1
      points: 5
      prompt: Calculați modulul numărului complex $z=(2+i)(3-i)-2i$. În rezultat, scoateți factorii de sub radical.
      finalAnswer: { kind: number, value: '5*sqrt(2)', form: simplified }
      rubric:
      - requirement: Obții $z=7-i$.
        maxPoints: 3
      - requirement: Obții $|z|=5\sqrt2$.
        maxPoints: 2
      modelAnswer: Produsul este $6-2i+3i-i^2=7+i$, deci $z=7-i$. Rezultă $|z|=\sqrt{49+1}=5\sqrt2$.
      explanation: Adu numărul la forma $a+bi$, apoi calculează $\sqrt{a^2+b^2}$.
    - id: m2-06-item-02
      label: I.2
      lessonId: math-linear
      type: structured
      difficulty: 2
      points: 5
      prompt: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=2x+a$. Determinați numărul real $a$ pentru care $(f\circ f)(a)=21$.
      finalAnswer: { kind: number, value: '3' }
      rubric:
      - requirement: Obții $(f\circ f)(a)=7a$.
        maxPoints: 3
      - requirement: Obții $a=3$.
        maxPoints: 2
      modelAnswer: Avem $f(a)=3a$, deci $f(f(a))=f(3a)=7a$. Din $7a=21$ rezultă $a=3$.
      explanation: Calculează compunerea dinspre interior spre exterior.
    - id: m2-06-item-03
      label: I.3
      lessonId: math-equations
      type: structured
      difficulty: 2
      points: 5
      prompt: Rezolvați în mulțimea numerelor reale ecuația $(x^2-9)\sqrt{x-1}=0$.
      finalAnswer: { kind: solutionSet, value: '1; 3' }
      rubric:
      - requirement: Pui condiția $x\ge1$ și egalezi fiecare factor cu zero.
        maxPoints: 2
      - requirement: Respingi $x=-3$ și păstrezi $x=1$ și $x=3$.
        maxPoints: 3
      modelAnswer: Radicalul există pentru $x\ge1$. Produsul este nul când $x^2=9$ sau $x=1$. Valoarea $-3$ nu convine, deci soluțiile sunt $1$ și $3$.
      explanation: O valoare care anulează un factor este soluție numai dacă și celălalt factor are sens.
    - id: m2-06-item-04
      label: I.4
      lessonId: math-finance-probability
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați probabilitatea ca, alegând un număr din mulțimea $\{1,2,\ldots,40\}$, acesta să fie divizibil cu $4$ sau cu $6$.
      finalAnswer: { kind: number, value: '13/40' }
      rubric:
      - requirement: Stabilești că sunt $40$ de cazuri posibile.
        maxPoints: 2
      - requirement: Numeri $13$ cazuri favorabile și obții $\frac{13}{40}$.
        maxPoints: 3
      modelAnswer: |-
        Printre cele $40$ de numere sunt $10$ multipli de $4$ și $6$ multipli de $6$. Numerele $12$, $24$ și $36$ apar în ambele liste.
        Avem $10+6-3=13$ cazuri favorabile, deci $p=\frac{13}{40}$.
      explanation: Scade multiplii comuni, ca să nu îi numeri de două ori.
    - id: m2-06-item-05
      label: I.5
      lessonId: math-analytic-geometry
      type: structured
      difficulty: 2
      points: 5
      prompt: În reperul cartezian $xOy$, o dreaptă intersectează axa $Ox$ în $A$ și axa $Oy$ în $B$. Determinați ecuația ei, știind că $M(2,3)$ este mijlocul segmentului $AB$. Scrieți rezultatul sub forma $y=\ldots$
      finalAnswer: { kind: expression, value: '-3*x/2+6' }
      rubric:
      - requirement: Obții $A(4,0)$ și $B(0,6)$.
        maxPoints: 3
      - requirement: Obții ecuația $y=-\frac32x+6$.
        maxPoints: 2
      modelAnswer: |-
        Pentru $A(a,0)$ și $B(0,b)$, formula mijlocului dă $\frac a2=2$ și $\frac b2=3$, deci $A(4,0)$ și $B(0,6)$.
        Panta este $\frac{6-0}{0-4}=-\frac32$, iar ecuația este $y=-\frac32x+6$.
      explanation: Un punct de pe o axă are o coordonată nulă, iar cealaltă rezultă din formula mijlocului.
    - id: m2-06-item-06
      label: I.6
      lessonId: math-triangles
      type: structured
      difficulty: 2
      points: 5
      prompt: Triunghiul $ABC$ are $AB=4\sqrt3$, $AC=4$ și $A=30^\circ$. Arătați că triunghiul este isoscel.
      rubric:
      - requirement: Aplici teorema cosinusului și obții $BC^2=16$.
        maxPoints: 3
      - requirement: Deduci că $BC=AC$.
        maxPoints: 2
      modelAnswer: |-
        Din teorema cosinusului,

        $$BC^2=48+16-32\sqrt3\cdot\frac{\sqrt3}2$$

        Obținem $BC^2=16$, deci $BC=4=AC$ și triunghiul este isoscel.
      explanation: Când știi două laturi și unghiul dintre ele, teorema cosinusului dă a treia latură.
- groups:
  - passage: |-
      Pentru fiecare număr real $x$ se consideră matricea

      $$A(x)=\begin{pmatrix}1&5&1\\2&6&1\\x&x^2-2&1\end{pmatrix}$$
    items:
    - id: m2-06-item-07
      label: II.1.a
      lessonId: math-determinants
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\det(A(0))=-6$.
      rubric:
      - requirement: Scrii determinantul matricei $A(0)$.
        maxPoints: 2
      - requirement: Dezvolți determinantul și obții $-6$.
        maxPoints: 3
      modelAnswer: |-
        $$\det(A(0))=\begin{vmatrix}1&5&1\\2&6&1\\0&-2&1\end{vmatrix}$$

        Regula lui Sarrus dă $6-4+0-0+2-10=-6$.
      explanation: Scrie toate cele șase produse și urmărește semnul elementului negativ.
    - id: m2-06-item-08
      label: II.1.b
      lessonId: math-determinants
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numerele reale $x$ pentru care matricea $A(x)$ nu este inversabilă.
      finalAnswer: { kind: solutionSet, value: '-2; 3' }
      rubric:
      - requirement: Obții $\det(A(x))=x^2-x-6$.
        maxPoints: 3
      - requirement: Egalezi determinantul cu zero și obții $x=-2$ și $x=3$.
        maxPoints: 2
      modelAnswer: |-
        Scădem prima linie din celelalte și dezvoltăm după ultima coloană:

        $$\begin{vmatrix}1&1\\x-1&x^2-7\end{vmatrix}=x^2-x-6$$

        Determinantul este nul pentru $x=-2$ și pentru $x=3$.
      explanation: Matricea nu este inversabilă exact când determinantul ei este zero.
    - id: m2-06-item-09
      label: II.1.c
      lessonId: math-determinants
      type: structured
      difficulty: 3
      points: 5
      prompt: În reperul cartezian $xOy$ se consideră punctele $P(1,5)$, $Q(2,6)$ și $R(a,a^2-2)$. Determinați numerele reale $a$ pentru care triunghiul $PQR$ are aria egală cu $7$.
      finalAnswer: { kind: solutionSet, value: '-4; 5' }
      rubric:
      - requirement: Obții $|a^2-a-6|=14$.
        maxPoints: 2
      - requirement: Tratezi ambele cazuri și obții $a=-4$ și $a=5$.
        maxPoints: 3
      modelAnswer: |-
        Aria este $\frac12|\det(A(a))|$, deci $|a^2-a-6|=14$.
        Ecuația $a^2-a+8=0$ nu are soluții reale, iar $a^2-a-20=0$ are soluțiile $-4$ și $5$.
      explanation: Liniile matricei conțin chiar coordonatele vârfurilor. Modulul din formula ariei duce la două ecuații.
  - passage: Pe mulțimea numerelor reale se definește legea de compoziție asociativă $x\circ y=\log_2(2^x+2^y)$.
    items:
    - id: m2-06-item-10
      label: II.2.a
      lessonId: math-composition-laws
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $3\circ3=4$.
      rubric:
      - requirement: Scrii $3\circ3=\log_2(8+8)$.
        maxPoints: 3
      - requirement: Obții $\log_216=4$.
        maxPoints: 2
      modelAnswer: Din definiție, $3\circ3=\log_2(2^3+2^3)$, adică $\log_216=4$.
      explanation: Calculează suma puterilor înainte să aplici logaritmul.
    - id: m2-06-item-11
      label: II.2.b
      lessonId: math-composition-laws
      type: structured
      difficulty: 2
      points: 5
      prompt: Determinați numărul real $x$ pentru care $x\circ x\circ(x+1)=7$.
      finalAnswer: { kind: number, value: '5' }
      rubric:
      - requirement: Obții $x\circ x=x+1$.
        maxPoints: 2
      - requirement: Obții $x+2=7$, deci $x=5$.
        maxPoints: 3
      modelAnswer: |-
        Pentru orice $x$ real, $x\circ x=\log_22^{x+1}=x+1$.
        Membrul stâng este deci $(x+1)\circ(x+1)=x+2$. Din $x+2=7$ rezultă $x=5$.
      explanation: Compune mai întâi termenii egali, apoi folosește încă o dată același rezultat.
    - id: m2-06-item-12
      label: II.2.c
      lessonId: math-composition-laws
      type: structured
      difficulty: 3
      points: 5
      prompt: |-
        Determinați numărul natural $n\ge2$ pentru care

        $$1\circ2\circ\ldots\circ n=1+\log_2255$$
      finalAnswer: { kind: number, value: '8' }
      rubric:
      - requirement: Arăți că membrul stâng este $\log_2(2^{n+1}-2)$.
        maxPoints: 3
      - requirement: Obții $2^{n+1}=512$, deci $n=8$.
        maxPoints: 2
      modelAnswer: |-
        Cum $2^{x\circ y}=2^x+2^y$, membrul stâng este logaritmul în baza $2$ al sumei

        $$2+2^2+\ldots+2^n=2^{n+1}-2$$

        Membrul drept este $\log_2510$. Rezultă $2^{n+1}=512$, deci $n=8$.
      explanation: Fiecare compunere adaugă o putere sub logaritm, iar puterile formează o progresie geometrică.
- groups:
  - passage: Se consideră funcția $f:\mathbb{R}\to\mathbb{R}$, $f(x)=2\sqrt{x^2+3}-x$.
    items:
    - id: m2-06-item-13
      label: III.1.a
      lessonId: math-derivatives
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $f'(x)=\dfrac{2x-\sqrt{x^2+3}}{\sqrt{x^2+3}}$, pentru orice număr real $x$.
      rubric:
      - requirement: Obții $f'(x)=\frac{2x}{\sqrt{x^2+3}}-1$.
        maxPoints: 3
      - requirement: Aduci la același numitor.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}f'(x)&=2\cdot\frac{2x}{2\sqrt{x^2+3}}-1\\&=\frac{2x-\sqrt{x^2+3}}{\sqrt{x^2+3}}\end{aligned}$$
      explanation: Radicalul unei funcții pozitive $u$ are derivata $\frac{u'}{2\sqrt u}$.
    - id: m2-06-item-14
      label: III.1.b
      lessonId: math-function-limits
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\lim\limits_{x\to+\infty}x(f(x)-x)$.
      finalAnswer: { kind: number, value: '3' }
      rubric:
      - requirement: Amplifici cu conjugata și obții $\frac{6x}{\sqrt{x^2+3}+x}$.
        maxPoints: 3
      - requirement: Simplifici cu $x$ și obții limita $3$.
        maxPoints: 2
      modelAnswer: |-
        Expresia este $2x(\sqrt{x^2+3}-x)$. Pentru $x>0$, amplificăm cu conjugata și simplificăm:

        $$\frac{6x}{\sqrt{x^2+3}+x}=\frac6{\sqrt{1+\frac3{x^2}}+1}$$

        Limita este $\frac62=3$.
      explanation: Amplificarea cu conjugata elimină nedeterminarea $\infty-\infty$.
    - id: m2-06-item-15
      label: III.1.c
      lessonId: math-function-analysis
      type: structured
      difficulty: 3
      points: 5
      prompt: Determinați imaginea funcției $f$.
      finalAnswer: { kind: interval, value: '[3; inf)' }
      rubric:
      - requirement: Stabilești monotonia și minimul $f(1)=3$.
        maxPoints: 3
      - requirement: Din continuitate și limita la $+\infty$ obții imaginea $[3,+\infty)$.
        maxPoints: 2
      modelAnswer: |-
        Ecuația $2x=\sqrt{x^2+3}$ cere $x>0$ și dă $x=1$. Derivata este negativă pe $(-\infty,1)$ și pozitivă pe $(1,+\infty)$, deci minimul funcției este $f(1)=3$.
        Pentru $x>0$ avem $f(x)>x$, deci limita la $+\infty$ este $+\infty$. Funcția fiind continuă, imaginea ei este $[3,+\infty)$.
      explanation: O funcție continuă pe un interval ia toate valorile intermediare, deci imaginea se citește din tabelul de variație.
  - passage: Se consideră funcția $f:(-2,+\infty)\to\mathbb{R}$, $f(x)=\dfrac{3x}{x+2}$.
    items:
    - id: m2-06-item-16
      label: III.2.a
      lessonId: math-definite-integral
      type: structured
      difficulty: 1
      points: 5
      prompt: Arătați că $\int_1^3(x+2)f(x)\,dx=12$.
      rubric:
      - requirement: Simplifici și scrii primitiva $\frac{3x^2}2$.
        maxPoints: 3
      - requirement: Obții $\frac{27-3}2=12$.
        maxPoints: 2
      modelAnswer: |-
        $$\begin{aligned}\int_1^33x\,dx&=\left.\frac{3x^2}2\right|_1^3\\&=\frac{27-3}2=12\end{aligned}$$
      explanation: Simplifică numitorul, apoi scade valorile primitivei în cele două capete.
    - id: m2-06-item-17
      label: III.2.b
      lessonId: math-definite-integral
      type: structured
      difficulty: 2
      points: 5
      prompt: Calculați $\int_0^2f(x)\,dx$.
      finalAnswer: { kind: number, value: '6-6*ln(2)' }
      rubric:
      - requirement: Scrii $f(x)=3-\frac6{x+2}$.
        maxPoints: 2
      - requirement: Integrezi și obții $6-6\ln2$.
        maxPoints: 3
      modelAnswer: Cum $f(x)=3-\frac6{x+2}$, o primitivă este $3x-6\ln(x+2)$. Integrala este $6-6(\ln4-\ln2)$, adică $6-6\ln2$.
      explanation: Pune în evidență numitorul la numărător, ca să desparți fracția.
    - id: m2-06-item-18
      label: III.2.c
      lessonId: math-definite-integral
      type: structured
      difficulty: 3
      points: 5
      prompt: Arătați că suprafața plană delimitată de graficul funcției $g:[0,1]\to\mathbb{R}$, $g(x)=f(x^5)$, axa $Ox$ și dreptele de ecuații $x=0$ și $x=1$ are aria cuprinsă între $\frac16$ și $\frac14$.
      rubric:
      - requirement: Arăți că $x^5\le g(x)\le\frac32x^5$ pe $[0,1]$.
        maxPoints: 3
      - requirement: Integrezi inegalitățile și obții încadrarea ariei.
        maxPoints: 2
      modelAnswer: |-
        Avem $g(x)=\frac{3x^5}{x^5+2}\ge0$, deci aria este $S=\int_0^1g(x)\,dx$.
        Pe $[0,1]$, numitorul este cuprins între $2$ și $3$, așa că $x^5\le g(x)\le\frac32x^5$.
        Cum $\int_0^1x^5\,dx=\frac16$, prin integrare obținem $\frac16\le S\le\frac14$.
      explanation: Când primitiva este greu de găsit, încadrează funcția între două funcții ușor de integrat.
