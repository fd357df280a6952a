- id: math-derivatives-card-01
  lessonId: math-derivatives
  front: Cum se definește derivata $f'(a)$?
  back: $f'(a)=\lim\limits_{x\to a}\frac{f(x)-f(a)}{x-a}$

- id: math-derivatives-card-02
  lessonId: math-derivatives
  front: Care este derivata produsului $fg$?
  back: $f'g+fg'$

- id: math-derivatives-card-03
  lessonId: math-derivatives
  front: Care este derivata câtului $\frac fg$?
  back: $\frac{f'g-fg'}{g^2}$

- id: math-derivatives-card-04
  lessonId: math-derivatives
  front: Care este derivata funcției compuse $f(u(x))$?
  back: $f'(u(x))\cdot u'(x)$

- id: math-derivatives-card-05
  lessonId: math-derivatives
  front: Care este derivata funcției $\sqrt x$, pentru $x>0$?
  back: $\frac1{2\sqrt x}$

- id: math-derivatives-card-06
  lessonId: math-derivatives
  front: Care este derivata funcției $a^x$, cu $a>0$?
  back: $a^x\ln a$

- id: math-derivatives-card-07
  lessonId: math-derivatives
  front: Care este derivata funcției $\ln u$, unde $u$ este derivabilă și strict pozitivă?
  back: $\frac{u'}u$

- id: math-derivatives-card-08
  lessonId: math-derivatives
  front: Care este derivata funcției $\cos x$?
  back: $-\sin x$

- id: math-derivatives-card-09
  lessonId: math-derivatives
  front: Care este ecuația tangentei la graficul lui $f$ în punctul de abscisă $a$?
  back: $y-f(a)=f'(a)(x-a)$

- id: math-derivatives-card-10
  lessonId: math-derivatives
  front: În ce cazuri de nedeterminare se aplică direct regula lui l’Hospital?
  back: În cazurile $\frac00$ și $\frac\infty\infty$.

- id: math-mean-value-theorems-card-01
  lessonId: math-mean-value-theorems
  front: Ce afirmă teorema lui Fermat despre punctele de extrem?
  back: Într-un punct de extrem local din interiorul intervalului, în care funcția este derivabilă, derivata este zero.

- id: math-mean-value-theorems-card-02
  lessonId: math-mean-value-theorems
  front: Ce este un punct critic al unei funcții derivabile?
  back: Un punct în care derivata este zero.

- id: math-mean-value-theorems-card-03
  lessonId: math-mean-value-theorems
  front: Care sunt ipotezele teoremei lui Rolle?
  back: $f$ este continuă pe $[a,b]$, derivabilă pe $(a,b)$ și $f(a)=f(b)$.

- id: math-mean-value-theorems-card-04
  lessonId: math-mean-value-theorems
  front: Care este concluzia teoremei lui Rolle pe $[a,b]$?
  back: Există $c\in(a,b)$ cu $f'(c)=0$.

- id: math-mean-value-theorems-card-05
  lessonId: math-mean-value-theorems
  front: Câte zerouri poate avea o funcție derivabilă pe un interval între două zerouri consecutive ale derivatei?
  back: Cel mult unul.

- id: math-mean-value-theorems-card-06
  lessonId: math-mean-value-theorems
  front: Ce indică o schimbare de semn în șirul lui Rolle?
  back: Exact o soluție a ecuației $f(x)=0$ în intervalul respectiv.

- id: math-mean-value-theorems-card-07
  lessonId: math-mean-value-theorems
  front: Care este concluzia teoremei creșterilor finite a lui Lagrange, pe $[a,b]$?
  back: Există $c\in(a,b)$ cu $f'(c)=\frac{f(b)-f(a)}{b-a}$.

- id: math-mean-value-theorems-card-08
  lessonId: math-mean-value-theorems
  front: Care este interpretarea geometrică a teoremei lui Lagrange?
  back: Există o tangentă la grafic cu aceeași pantă ca a coardei care unește capetele graficului.

- id: math-mean-value-theorems-card-09
  lessonId: math-mean-value-theorems
  front: Cum este o funcție care are derivata nulă pe un interval?
  back: Constantă pe acel interval.
- id: math-mean-value-theorems-card-10
  lessonId: math-mean-value-theorems
  front: Cât este derivata inversei în $b=f(a)$, dacă $f$ este bijectivă și derivabilă pe un interval, iar $f'(a)\ne0$?
  back: $(f^{-1})'(b)=\frac1{f'(a)}$
- id: math-mean-value-theorems-card-11
  lessonId: math-mean-value-theorems
  front: În ce puncte nu este derivabilă inversa unei funcții bijective și derivabile pe un interval?
  back: În punctele $f(a)$ pentru care $f'(a)=0$.
