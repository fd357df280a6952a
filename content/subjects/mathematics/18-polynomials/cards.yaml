- id: math-polynomials-card-01
  lessonId: math-polynomials
  front: Cum afli suma coeficienților unui polinom $f$?
  back: Calculezi $f(1)$.

- id: math-polynomials-card-02
  lessonId: math-polynomials
  front: Care este restul împărțirii polinomului $f$ la $X-a$?
  back: $f(a)$

- id: math-polynomials-card-03
  lessonId: math-polynomials
  front: Ce afirmă teorema lui Bézout?
  back: Polinomul $f$ se divide cu $X-a$ dacă și numai dacă $f(a)=0$.

- id: math-polynomials-card-04
  lessonId: math-polynomials
  front: Ce formă are restul împărțirii la un polinom de gradul al doilea?
  back: $mX+n$

- id: math-polynomials-card-05
  lessonId: math-polynomials
  front: Care este suma rădăcinilor polinomului $aX^3+bX^2+cX+d$, cu $a\ne0$?
  back: $-\frac ba$

- id: math-polynomials-card-06
  lessonId: math-polynomials
  front: Care este produsul rădăcinilor polinomului $aX^3+bX^2+cX+d$, cu $a\ne0$?
  back: $-\frac da$

- id: math-polynomials-card-07
  lessonId: math-polynomials
  front: Cum afli suma pătratelor rădăcinilor unui polinom?
  back: Este $s_1^2-2s_2$, unde $s_1$ este suma rădăcinilor, iar $s_2$ este suma produselor lor luate câte două.

- id: math-polynomials-card-08
  lessonId: math-polynomials
  front: Unde cauți rădăcinile întregi ale unui polinom cu coeficienți întregi?
  back: Printre divizorii termenului liber.

- id: math-polynomials-card-09
  lessonId: math-polynomials
  front: Un polinom cu coeficienți reali are rădăcina nereală $a+bi$. Ce altă rădăcină are sigur?
  back: Conjugata $a-bi$.

- id: math-polynomials-card-10
  lessonId: math-polynomials
  front: Când este $a$ rădăcină cel puțin dublă a polinomului $f\in\mathbb{R}[X]$?
  back: Când $f(a)=0$ și $f'(a)=0$.

- id: math-polynomials-card-11
  lessonId: math-polynomials
  front: Care polinoame sunt ireductibile peste $\mathbb{R}$?
  back: Cele de gradul întâi și cele de gradul al doilea cu $\Delta<0$.
