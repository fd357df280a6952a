- id: math-antiderivatives-card-01
  lessonId: math-antiderivatives
  front: Când este $F$ o primitivă a lui $f$ pe un interval?
  back: Când $F$ este derivabilă și $F'=f$ pe acel interval.

- id: math-antiderivatives-card-02
  lessonId: math-antiderivatives
  front: Prin ce diferă două primitive ale aceleiași funcții pe un interval?
  back: Printr-o constantă.

- id: math-antiderivatives-card-03
  lessonId: math-antiderivatives
  front: Ce proprietate verifici de obicei ca să arăți că o funcție admite primitive pe un interval?
  back: Continuitatea pe acel interval.

- id: math-antiderivatives-card-04
  lessonId: math-antiderivatives
  front: Cât este $\int x^n\,dx$, pentru $n\ne-1$?
  back: $\frac{x^{n+1}}{n+1}+\mathcal{C}$

- id: math-antiderivatives-card-05
  lessonId: math-antiderivatives
  front: Cât este $\int a^x\,dx$, pentru $a>0$, $a\ne1$?
  back: $\frac{a^x}{\ln a}+\mathcal{C}$

- id: math-antiderivatives-card-06
  lessonId: math-antiderivatives
  front: Cât este $\int\sin x\,dx$?
  back: $-\cos x+\mathcal{C}$

- id: math-antiderivatives-card-07
  lessonId: math-antiderivatives
  front: Cât este $\int\frac1{x^2+a^2}\,dx$, pentru $a>0$?
  back: $\frac1a\operatorname{arctg}\frac xa+\mathcal{C}$

- id: math-antiderivatives-card-08
  lessonId: math-antiderivatives
  front: Cât este $\int\frac{u'(x)}{u(x)}\,dx$?
  back: $\ln|u(x)|+\mathcal{C}$

- id: math-antiderivatives-card-09
  lessonId: math-antiderivatives
  front: Care este formula de integrare prin părți pentru primitive?
  back: $\int uv'\,dx=uv-\int u'v\,dx$

- id: math-antiderivatives-card-10
  lessonId: math-antiderivatives
  front: Cum arăți că orice primitivă a lui $f$ este crescătoare pe un interval?
  back: Arăți că $f(x)\ge0$ pe acel interval, deoarece $F'=f$.
