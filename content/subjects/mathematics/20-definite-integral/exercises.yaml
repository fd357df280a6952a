- id: math-definite-integral-01
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Cât este $\int_1^3(2x+1)\,dx$?
  answer: $10$
  distractors:
    - text: $12$
      feedback: Ai uitat să scazi valoarea primitivei în $1$.
    - text: $14$
      feedback: Ai adunat valorile primitivei, în loc să le scazi.
    - text: $4$
      feedback: Ai înlocuit limitele în funcție, nu în primitivă.
  explanation: O primitivă este $x^2+x$, deci integrala este $12-2=10$.

- id: math-definite-integral-02
  lessonId: math-definite-integral
  type: matching
  difficulty: 1
  points: 5
  prompt: Funcția $f$ este continuă și $\int_0^2f(x)\,dx=3$. Asociază fiecare integrală cu valoarea ei.
  pairs:
    - { left: '$\int_2^0f(x)\,dx$', right: '$-3$' }
    - { left: '$\int_0^22f(x)\,dx$', right: '$6$' }
    - { left: '$\int_0^2(f(x)+1)\,dx$', right: '$5$' }
    - { left: '$\int_2^2f(x)\,dx$', right: '$0$' }
  explanation: Inversarea limitelor schimbă semnul, iar limitele egale dau zero. Factorul constant iese în față, iar integrala constantei $1$ este lungimea intervalului, $2$.

- id: math-definite-integral-03
  lessonId: math-definite-integral
  type: trueFalse
  difficulty: 2
  points: 5
  prompt: Integrala $\int_{-1}^1x^3e^{x^2}\,dx$ este egală cu $0$.
  answer: true
  explanation: Funcția este continuă și impară, iar intervalul este simetric față de origine.

- id: math-definite-integral-04
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este $\int_1^ex\ln x\,dx$?
  answer: $\frac{e^2+1}4$
  distractors:
    - text: $\frac{e^2-1}4$
      feedback: Valoarea primitivei în $1$ este $-\frac14$ și se scade.
    - text: $\frac{3e^2-1}4$
      feedback: În formula de integrare prin părți, noua integrală se scade.
    - text: $\frac{e^2}2$
      feedback: Ai păstrat numai produsul $uv$.
  explanation: Prin părți, cu $u=\ln x$ și $v=\frac{x^2}2$, obții $\frac{e^2}2-\int_1^e\frac x2\,dx$, adică $\frac{e^2}2-\frac{e^2-1}4$.

- id: math-definite-integral-05
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce devine $\int_0^1x(x^2+2)^3\,dx$ după schimbarea de variabilă $t=x^2+2$?
  answer: $\frac12\int_2^3t^3\,dt$
  distractors:
    - text: $\frac12\int_0^1t^3\,dt$
      feedback: Ai uitat să schimbi limitele de integrare.
    - text: $2\int_2^3t^3\,dt$
      feedback: Din $dt=2x\,dx$ rezultă $x\,dx=\frac12\,dt$.
    - text: $\int_2^3t^3\,dt$
      feedback: Derivata lui $x^2+2$ este $2x$, nu $x$.
  explanation: Avem $x\,dx=\frac12\,dt$. Limita $x=0$ devine $t=2$, iar $x=1$ devine $t=3$.

- id: math-definite-integral-06
  lessonId: math-definite-integral
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Calculează $\int_0^3|x-1|\,dx$.
  blanks:
    - { kind: number, value: '5/2' }
  explanation: Pe $[0,1]$ integrezi $1-x$ și obții $\frac12$. Pe $[1,3]$ integrezi $x-1$ și obții $2$. Suma este $\frac52$.

- id: math-definite-integral-07
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arie are suprafața delimitată de graficul funcției $f(x)=3x^2-3$, axa $Ox$ și dreptele $x=0$ și $x=2$?
  answer: $6$
  distractors:
    - text: $2$
      feedback: Ai integrat fără modul, deși funcția își schimbă semnul în $1$.
    - text: $4$
      feedback: Ai omis porțiunea aflată sub axă.
    - text: $12$
      feedback: Ai calculat $f(2)-f(0)$.
  explanation: Integrala pe $[0,1]$ este $-2$, iar cea pe $[1,2]$ este $4$. Aria este suma modulelor lor, $2+4=6$.

- id: math-definite-integral-08
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce volum are corpul obținut prin rotirea în jurul axei $Ox$ a graficului funcției $f:[0,4]\to\mathbb{R}$, $f(x)=3\sqrt x$?
  answer: $72\pi$
  distractors:
    - text: $24\pi$
      feedback: Și coeficientul $3$ trebuie ridicat la pătrat.
    - text: $16\pi$
      feedback: Ai integrat funcția, nu pătratul ei.
    - text: $256\pi$
      feedback: Ai ridicat la pătrat integrala, nu funcția.
  explanation: Avem $f^2(x)=9x$, deci $V=\pi\int_0^49x\,dx=72\pi$.

- id: math-definite-integral-09
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Ce arie are suprafața mărginită cuprinsă între graficele funcțiilor $f(x)=x^2$ și $g(x)=2x$?
  answer: $\frac43$
  distractors:
    - text: $\frac83$
      feedback: Aceasta este aria de sub parabolă.
    - text: $\frac{20}3$
      feedback: Ai adunat ariile de sub grafice, în loc să le scazi.
    - text: $4$
      feedback: Aceasta este aria de sub dreaptă.
  explanation: Graficele se intersectează pentru $x=0$ și $x=2$, iar dreapta este deasupra. Integrala lui $2x-x^2$ pe $[0,2]$ este $4-\frac83=\frac43$.

- id: math-definite-integral-10
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Funcția $f$ are derivata continuă pe $[0,1]$, $f(0)=1$ și $f(1)=5$. Cât este $\int_0^1f(x)f'(x)\,dx$?
  answer: $12$
  distractors:
    - text: $24$
      feedback: Derivata lui $f^2$ este $2ff'$, deci trebuie să împarți la $2$.
    - text: $4$
      feedback: Aceasta este integrala lui $f'$.
    - text: $8$
      feedback: Ai folosit pătratul diferenței, în locul diferenței pătratelor.
  explanation: O primitivă a produsului $ff'$ este $\frac{f^2}2$, deci integrala este $\frac{25-1}2=12$.

- id: math-definite-integral-11
  lessonId: math-definite-integral
  type: structured
  difficulty: 2
  points: 5
  prompt: Se consideră funcția $f:(-1,+\infty)\to\mathbb{R}$, $f(x)=\frac{x^2}{x+1}$. Determinați aria suprafeței plane delimitate de graficul funcției $f$, axa $Ox$ și dreptele de ecuații $x=0$ și $x=1$.
  finalAnswer: { kind: number, value: 'ln(2)-1/2' }
  rubric:
    - requirement: Scrie aria ca integrală și obține $f(x)=x-1+\frac1{x+1}$.
      maxPoints: 2
    - requirement: Calculează integrala și obține $\ln2-\frac12$.
      maxPoints: 3
  modelAnswer: |-
    Pe $[0,1]$ avem $f(x)\ge0$, iar $x^2=(x-1)(x+1)+1$. Aria este:

    $$\begin{aligned}&\int_0^1\left(x-1+\frac1{x+1}\right)dx\\&=\left(\frac{x^2}2-x+\ln(x+1)\right)\bigg|_0^1\\&=\ln2-\frac12\end{aligned}$$
  explanation: Numărătorul are gradul mai mare decât numitorul, deci faci împărțirea înainte să integrezi.

- id: math-definite-integral-12
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cât este $\lim\limits_{x\to0}\frac1x\int_0^x\sqrt{t^2+4}\,dt$?
  answer: $2$
  distractors:
    - text: $0$
      feedback: Integrala tinde la zero, dar și numitorul tinde la zero.
    - text: $4$
      feedback: Ai uitat să extragi radicalul.
    - text: $1$
      feedback: Cazul $\frac00$ nu dă automat rezultatul $1$.
  explanation: Ești în cazul $\frac00$. Derivata integralei în raport cu $x$ este $\sqrt{x^2+4}$, deci regula lui l’Hospital dă limita $2$.

- id: math-definite-integral-13
  lessonId: math-definite-integral
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: În ce interval se află numărul $\int_0^2\sqrt{1+x^3}\,dx$?
  answer: $(2,6)$
  distractors:
    - text: $(0,2)$
      feedback: Funcția este cel puțin $1$ pe un interval de lungime $2$, deci integrala este cel puțin $2$.
    - text: $(6,9)$
      feedback: Valoarea maximă a funcției este $\sqrt9=3$, deci integrala nu depășește $6$.
    - text: $(9,18)$
      feedback: Ai omis radicalul când ai estimat valorile funcției.
  explanation: Pe $(0,2)$, funcția ia valori strict cuprinse între $1$ și $3$. Înmulțești marginile cu lungimea intervalului și obții $2$ și $6$.

- id: math-definite-integral-14
  lessonId: math-definite-integral
  type: structured
  difficulty: 3
  points: 5
  prompt: Determinați volumul corpului obținut prin rotirea în jurul axei $Ox$ a graficului funcției $g:[0,1]\to\mathbb{R}$, $g(x)=2e^x\sqrt x$.
  finalAnswer: { kind: number, value: 'pi*(e^2+1)' }
  rubric:
    - requirement: Scrie $V=\pi\int_0^14xe^{2x}\,dx$.
      maxPoints: 2
    - requirement: Integrează prin părți și obține $V=\pi(e^2+1)$.
      maxPoints: 3
  modelAnswer: |-
    Avem $g^2(x)=4xe^{2x}$. Integrăm prin părți:

    $$\begin{aligned} V&=\pi\int_0^12x\,(e^{2x})'\,dx\\&=\pi\left(2xe^{2x}-e^{2x}\right)\Big|_0^1\\&=\pi(e^2+1)\end{aligned}$$
  explanation: Ridicarea la pătrat elimină radicalul. În $0$, primitiva are valoarea $-1$, care se scade.

- id: math-definite-integral-15
  lessonId: math-definite-integral
  type: structured
  difficulty: 3
  points: 5
  prompt: Se consideră funcția $f:(0,+\infty)\to\mathbb{R}$, $f(x)=\frac{1+2\ln x}x$. Determinați numărul real $a>1$ pentru care $\int_1^af(x)\,dx=6$.
  finalAnswer: { kind: number, value: 'e^2' }
  rubric:
    - requirement: Arată că integrala este $\ln a+\ln^2a$.
      maxPoints: 3
    - requirement: Rezolvă ecuația și, din $a>1$, obține $a=e^2$.
      maxPoints: 2
  modelAnswer: |-
    Cu $t=\ln x$ și $dt=\frac1x\,dx$, integrala devine:

    $$\begin{aligned}&\int_0^{\ln a}(1+2t)\,dt\\&=\ln a+\ln^2a\end{aligned}$$

    Din $\ln^2a+\ln a-6=0$ rezultă $\ln a=2$ sau $\ln a=-3$. Cum $a>1$, obținem $a=e^2$.
  explanation: Calculezi integrala în funcție de parametru, apoi rezolvi ecuația. Condiția $a>1$ impune un logaritm pozitiv.

- id: math-integral-sequences-01
  lessonId: math-integral-sequences
  type: trueFalse
  difficulty: 1
  points: 5
  prompt: Orice funcție monotonă $f:[a,b]\to\mathbb{R}$ este integrabilă.
  answer: true
  explanation: Monotonia pe un interval închis și mărginit asigură integrabilitatea, chiar dacă funcția are discontinuități.

- id: math-integral-sequences-02
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 1
  points: 5
  prompt: Care este norma diviziunii $(0,1,5,7,8)$ a intervalului $[0,8]$?
  answer: $4$
  distractors:
    - text: $1$
      feedback: Aceasta este lungimea celui mai scurt interval.
    - text: $2$
      feedback: Aceasta este media lungimilor.
    - text: $8$
      feedback: Aceasta este lungimea întregului interval.
  explanation: Intervalele diviziunii au lungimile $1$, $4$, $2$ și $1$. Norma este cea mai mare dintre ele.

- id: math-integral-sequences-03
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cât este suma Riemann a funcției $f(x)=x^2$ pentru diviziunea $(0,2,4,6)$, dacă punctele intermediare sunt capetele din dreapta ale intervalelor?
  answer: $112$
  distractors:
    - text: $56$
      feedback: Ai uitat să înmulțești cu lungimea intervalelor.
    - text: $40$
      feedback: Ai folosit capetele din stânga.
    - text: $72$
      feedback: Aceasta este integrala, pe care suma doar o aproximează.
  explanation: Fiecare interval are lungimea $2$, deci suma este $2(4+16+36)=112$.

- id: math-integral-sequences-04
  lessonId: math-integral-sequences
  type: matching
  difficulty: 2
  points: 5
  prompt: Asociază fiecare sumă cu limita ei când $n\to\infty$.
  pairs:
    - { left: '$\sum\limits_{k=1}^n\frac{k^3}{n^4}$', right: '$\frac14$' }
    - { left: '$\sum\limits_{k=1}^n\frac{\sqrt k}{n\sqrt n}$', right: '$\frac23$' }
    - { left: '$\sum\limits_{k=1}^n\frac{n}{n^2+k^2}$', right: '$\frac\pi4$' }
    - { left: '$\sum\limits_{k=1}^n\frac{n}{(n+k)^2}$', right: '$\frac12$' }
  explanation: Scoți factorul $\frac1n$ și înlocuiești $\frac kn$ cu $x$. Limitele sunt integralele pe $[0,1]$ ale funcțiilor $x^3$, $\sqrt x$, $\frac1{1+x^2}$ și $\frac1{(1+x)^2}$.

- id: math-integral-sequences-05
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Care este valoarea medie a funcției $f(x)=\sin x$ pe intervalul $[0,\pi]$?
  answer: $\frac2\pi$
  distractors:
    - text: $2$
      feedback: Ai uitat să împarți integrala la lungimea intervalului.
    - text: $\frac12$
      feedback: Ai făcut media dintre minim și maxim.
    - text: $0$
      feedback: Ai făcut media valorilor de la capete.
  explanation: Integrala este $-\cos\pi+\cos0=2$, iar intervalul are lungimea $\pi$.

- id: math-integral-sequences-06
  lessonId: math-integral-sequences
  type: fillInBlank
  difficulty: 2
  points: 5
  prompt: Află punctul $c\in[0,3]$ dat de teorema de medie pentru integrala funcției $f(x)=x^2$ pe $[0,3]$.
  blanks:
    - { kind: number, value: 'sqrt(3)' }
  explanation: Integrala este $9$. Din $9=3c^2$ și $c\in[0,3]$ rezultă $c=\sqrt3$.

- id: math-integral-sequences-07
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Cum este șirul $I_n=\int_1^e(\ln x)^n\,dx$, $n\ge1$?
  answer: Descrescător și mărginit
  distractors:
    - text: Crescător și nemărginit
      feedback: Deși $x\ge1$, baza puterii este $\ln x$, care se află în $[0,1]$.
    - text: Crescător și mărginit
      feedback: Puterile unui număr din $(0,1)$ scad când exponentul crește.
    - text: Descrescător și nemărginit
      feedback: Funcția de sub integrală nu este negativă, deci $I_n\ge0$.
  explanation: Pe $[1,e]$ avem $0\le\ln x\le1$, deci puterile scad odată cu creșterea exponentului. Prin integrare, $0\le I_{n+1}\le I_n$.

- id: math-integral-sequences-08
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $I_n=\int_0^1\frac{x^n}{x^2+4}\,dx$, $n\ge1$. Cât este $I_{n+2}+4I_n$?
  answer: $\frac1{n+1}$
  distractors:
    - text: $\frac1{n+3}$
      feedback: După simplificare rămâne $x^n$, nu $x^{n+2}$.
    - text: $\frac1n$
      feedback: La integrare împarți la exponentul mărit cu $1$.
    - text: $\frac4{n+1}$
      feedback: Numărul $4$ face parte din factorul $x^2+4$, care se simplifică.
  explanation: Sub o singură integrală, numărătorul este $x^n(x^2+4)$. Rămâne $\int_0^1x^n\,dx=\frac1{n+1}$.

- id: math-integral-sequences-09
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 2
  points: 5
  prompt: Fie $I_n=\int_0^1x^n\cos x\,dx$. Care proprietate, adevărată pentru orice $n\ge1$, este suficientă singură pentru a deduce că $I_n\to0$?
  answer: $0\le I_n\le\frac1{n+1}$
  distractors:
    - text: $0\le I_{n+1}\le I_n$
      feedback: Rezultă că șirul este convergent, dar nu și că limita este zero.
    - text: $I_n\ge-\frac1n$
      feedback: Pentru criteriul cleștelui îți trebuie și o margine superioară care tinde la zero.
    - text: $0\le I_n\le1$
      feedback: Cele două margini nu au aceeași limită.
  explanation: Criteriul cleștelui cere două margini cu aceeași limită. Le obții integrând inegalitățile $0\le x^n\cos x\le x^n$.

- id: math-integral-sequences-10
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $I_n=\int_0^1x^ne^x\,dx$. Ce relație are loc pentru orice $n\ge2$?
  answer: $I_n=e-nI_{n-1}$
  distractors:
    - text: $I_n=e+nI_{n-1}$
      feedback: La integrarea prin părți, noua integrală se scade.
    - text: $I_n=e-I_{n-1}$
      feedback: Ai pierdut factorul $n$ din derivata lui $x^n$.
    - text: $I_n=e-1-nI_{n-1}$
      feedback: În $0$, produsul $x^ne^x$ este $0$, nu $1$.
  explanation: Integrezi prin părți, cu $u=x^n$ și $v=e^x$. Produsul dă $e-0$, iar integrala rămasă este $nI_{n-1}$.

- id: math-integral-sequences-11
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Cât este $\lim\limits_{n\to\infty}\int_n^{n+2}\operatorname{arctg} x\,dx$?
  answer: $\pi$
  distractors:
    - text: $\frac\pi2$
      feedback: Ai uitat să înmulțești cu lungimea intervalului.
    - text: $0$
      feedback: Ambele capete tind la infinit, dar distanța dintre ele rămâne $2$.
    - text: $+\infty$
      feedback: Funcția este mărginită, iar intervalul are lungime constantă.
  explanation: Din teorema de medie, integrala este $2\operatorname{arctg} c_n$, cu $c_n\in[n,n+2]$. Cum $c_n\to\infty$, limita este $2\cdot\frac\pi2=\pi$.

- id: math-integral-sequences-12
  lessonId: math-integral-sequences
  type: multipleChoice
  difficulty: 3
  points: 5
  prompt: Fie $I_n=\int_0^1x(1-x)^n\,dx$, $n\ge1$. Cât este $\lim\limits_{n\to\infty}n^2I_n$?
  answer: $1$
  distractors:
    - text: $0$
      feedback: Deși $I_n\to0$, produsul cu $n^2$ este o nedeterminare.
    - text: $+\infty$
      feedback: Integrala unui produs nu este produsul integralelor.
    - text: $-1$
      feedback: Semnul din $dt=-dx$ se compensează prin inversarea limitelor.
  explanation: Cu $t=1-x$, integrezi $t^n-t^{n+1}$ pe $[0,1]$ și obții $I_n=\frac1{(n+1)(n+2)}$. Limita cerută este $1$.

- id: math-integral-sequences-13
  lessonId: math-integral-sequences
  type: structured
  difficulty: 3
  points: 5
  prompt: Pentru fiecare număr natural nenul $n$ se consideră numărul $I_n=\int_0^1\frac{x^n}{2x+3}\,dx$. Determinați $\lim\limits_{n\to\infty}nI_n$.
  finalAnswer: { kind: number, value: '1/5' }
  rubric:
    - requirement: Arată că șirul este descrescător și că $2I_{n+1}+3I_n=\frac1{n+1}$.
      maxPoints: 2
    - requirement: Încadrează $nI_n$ și obține limita $\frac15$.
      maxPoints: 3
  modelAnswer: |-
    Pe $[0,1]$ avem $x^{n+1}\le x^n$, deci $I_{n+1}\le I_n$. În plus:

    $$\begin{aligned}2I_{n+1}+3I_n&=\int_0^1x^n\,dx\\&=\frac1{n+1}\end{aligned}$$

    Rezultă $5I_{n+1}\le\frac1{n+1}\le5I_n$. Așadar, pentru $n\ge2$:

    $$\frac n{5(n+1)}\le nI_n\le\frac15$$

    Din criteriul cleștelui, limita este $\frac15$.
  explanation: Monotonia transformă recurența în două inegalități, care încadrează șirul între margini cu aceeași limită.
