- id: math-definite-integral-card-01
  lessonId: math-definite-integral
  front: Care este formula Leibniz–Newton?
  back: $\int_a^bf(x)\,dx=F(b)-F(a)$, unde $F$ este o primitivă a funcției continue $f$.

- id: math-definite-integral-card-02
  lessonId: math-definite-integral
  front: Ce se întâmplă cu o integrală când schimbi limitele de integrare între ele?
  back: Își schimbă semnul.

- id: math-definite-integral-card-03
  lessonId: math-definite-integral
  front: Cât este integrala unei funcții continue impare pe $[-a,a]$?
  back: Zero.

- id: math-definite-integral-card-04
  lessonId: math-definite-integral
  front: Ce devin limitele de integrare $a$ și $b$ după substituția $t=u(x)$?
  back: $u(a)$ și $u(b)$

- id: math-definite-integral-card-05
  lessonId: math-definite-integral
  front: Care este derivata funcției $G(x)=\int_a^xf(t)\,dt$, cu $f$ continuă?
  back: $G'(x)=f(x)$

- id: math-definite-integral-card-06
  lessonId: math-definite-integral
  front: Care este aria dintre graficul funcției continue $f$ și axa $Ox$, pe $[a,b]$?
  back: $\int_a^b|f(x)|\,dx$

- id: math-definite-integral-card-07
  lessonId: math-definite-integral
  front: Care este aria dintre graficele funcțiilor continue $f$ și $g$, pe $[a,b]$?
  back: $\int_a^b|f(x)-g(x)|\,dx$

- id: math-definite-integral-card-08
  lessonId: math-definite-integral
  front: Care este volumul corpului obținut prin rotirea graficului lui $f:[a,b]\to\mathbb{R}$ în jurul axei $Ox$?
  back: $V=\pi\int_a^bf^2(x)\,dx$

- id: math-definite-integral-card-09
  lessonId: math-definite-integral
  front: Cum compari două integrale pe $[a,b]$ fără să le calculezi?
  back: Compari funcțiile. Dacă $f\le g$ pe tot intervalul, aceeași inegalitate are loc între integrale.

- id: math-integral-sequences-card-01
  lessonId: math-integral-sequences
  front: Ce este norma unei diviziuni?
  back: Lungimea celui mai mare interval al diviziunii.

- id: math-integral-sequences-card-02
  lessonId: math-integral-sequences
  front: Ce formă are o sumă Riemann a funcției $f$?
  back: $\sum_{k=1}^nf(\xi_k)(x_k-x_{k-1})$, cu $\xi_k\in[x_{k-1},x_k]$.

- id: math-integral-sequences-card-03
  lessonId: math-integral-sequences
  front: La ce tinde $\frac1n\sum_{k=1}^nf\left(\frac kn\right)$, dacă $f$ este continuă pe $[0,1]$?
  back: La $\int_0^1f(x)\,dx$.

- id: math-integral-sequences-card-04
  lessonId: math-integral-sequences
  front: Poate fi integrabilă Riemann o funcție nemărginită pe $[a,b]$?
  back: Nu. Orice funcție integrabilă este mărginită.

- id: math-integral-sequences-card-05
  lessonId: math-integral-sequences
  front: Ce afirmă teorema de medie pentru integrala unei funcții continue pe $[a,b]$?
  back: Există $c\in[a,b]$ cu $\int_a^bf(x)\,dx=(b-a)f(c)$.

- id: math-integral-sequences-card-06
  lessonId: math-integral-sequences
  front: Cum calculezi valoarea medie a unei funcții continue pe $[a,b]$?
  back: $\frac1{b-a}\int_a^bf(x)\,dx$

- id: math-integral-sequences-card-07
  lessonId: math-integral-sequences
  front: Între ce valori se află integrala pe $[a,b]$ a unei funcții continue cu $m\le f(x)\le M$?
  back: Între $m(b-a)$ și $M(b-a)$.

- id: math-integral-sequences-card-08
  lessonId: math-integral-sequences
  front: Cât este $\int_0^1x^n\,dx$, pentru $n$ natural nenul?
  back: $\frac1{n+1}$

- id: math-integral-sequences-card-09
  lessonId: math-integral-sequences
  front: Cum studiezi monotonia unui șir de integrale $I_n$?
  back: Scrii $I_{n+1}-I_n$ ca o singură integrală și stabilești semnul funcției de sub ea.
