- id: math-sequence-limits-card-01
  lessonId: math-sequence-limits
  front: Ce este un șir convergent?
  back: Un șir care are limită finită.

- id: math-sequence-limits-card-02
  lessonId: math-sequence-limits
  front: Ce afirmă teorema lui Weierstrass pentru șiruri?
  back: Orice șir monoton și mărginit este convergent.

- id: math-sequence-limits-card-03
  lessonId: math-sequence-limits
  front: Ce afirmă criteriul cleștelui pentru șiruri?
  back: Un șir cuprins între două șiruri cu aceeași limită are și el acea limită.

- id: math-sequence-limits-card-04
  lessonId: math-sequence-limits
  front: Pentru ce numere reale $q$ tinde șirul $q^n$ la zero?
  back: Pentru $q\in(-1,1)$.

- id: math-sequence-limits-card-05
  lessonId: math-sequence-limits
  front: Care este limita șirului $\left(1+\frac1n\right)^n$?
  back: Numărul $e\approx2{,}718$.

- id: math-sequence-limits-card-06
  lessonId: math-sequence-limits
  front: Ce limită are produsul dintre un șir mărginit și un șir cu limita zero?
  back: Zero.

- id: math-sequence-limits-card-07
  lessonId: math-sequence-limits
  front: Cum arăți cu ajutorul subșirurilor că un șir nu are limită?
  back: Găsești două subșiruri cu limite diferite.

- id: math-sequence-limits-card-08
  lessonId: math-sequence-limits
  front: Care sunt cele trei cazuri de nedeterminare la puteri?
  back: $1^\infty$, $0^0$ și $\infty^0$

- id: math-sequence-limits-card-09
  lessonId: math-sequence-limits
  front: Cum afli limita unui șir convergent dat prin $x_{n+1}=f(x_n)$, cu $f$ continuă pe $\mathbb{R}$?
  back: Rezolvi ecuația $\ell=f(\ell)$ și alegi soluția care respectă marginile și monotonia șirului.

- id: math-function-limits-card-01
  lessonId: math-function-limits
  front: Când are o funcție limită într-un punct din interiorul domeniului?
  back: Când limitele laterale în acel punct există și sunt egale.

- id: math-function-limits-card-02
  lessonId: math-function-limits
  front: Cât este $\lim\limits_{x\to0}\frac{\sin x}x$?
  back: $1$

- id: math-function-limits-card-03
  lessonId: math-function-limits
  front: Cât este $\lim\limits_{x\to0}\frac{a^x-1}x$, pentru $a>0$?
  back: $\ln a$

- id: math-function-limits-card-04
  lessonId: math-function-limits
  front: Cât este $\lim\limits_{x\to0}\frac{\ln(1+x)}x$?
  back: $1$

- id: math-function-limits-card-05
  lessonId: math-function-limits
  front: Care este limita la infinit a raportului a două funcții polinomiale de același grad?
  back: Raportul coeficienților dominanți.

- id: math-function-limits-card-06
  lessonId: math-function-limits
  front: Când este dreapta $x=a$ asimptotă verticală?
  back: Când cel puțin o limită laterală a funcției în $a$ este infinită.

- id: math-function-limits-card-07
  lessonId: math-function-limits
  front: Când este dreapta $y=\ell$ asimptotă orizontală spre $+\infty$?
  back: Când $\lim\limits_{x\to+\infty}f(x)=\ell$, cu $\ell$ număr real.

- id: math-function-limits-card-08
  lessonId: math-function-limits
  front: Cum afli panta $m$ a asimptotei oblice spre $+\infty$?
  back: $m=\lim\limits_{x\to+\infty}\frac{f(x)}x$, limită finită și nenulă.

- id: math-function-limits-card-09
  lessonId: math-function-limits
  front: Cum afli termenul $n$ al asimptotei oblice $y=mx+n$ spre $+\infty$?
  back: $n=\lim\limits_{x\to+\infty}(f(x)-mx)$, limită finită.

- id: math-continuity-card-01
  lessonId: math-continuity
  front: Ce egalități verifici pentru continuitatea lui $f$ într-un punct interior $a$?
  back: $l_s(a)=l_d(a)=f(a)$

- id: math-continuity-card-02
  lessonId: math-continuity
  front: Pe ce mulțime este continuă o funcție elementară?
  back: Pe tot domeniul ei de definiție.

- id: math-continuity-card-03
  lessonId: math-continuity
  front: Ce este un punct de discontinuitate de speța întâi?
  back: Un punct de discontinuitate în care limitele laterale există și sunt finite.

- id: math-continuity-card-04
  lessonId: math-continuity
  front: Ce este un punct de discontinuitate de speța a doua?
  back: Un punct din domeniu în care cel puțin o limită laterală este infinită sau nu există.

- id: math-continuity-card-05
  lessonId: math-continuity
  front: Ce înseamnă că o funcție are proprietatea lui Darboux pe un interval?
  back: Între oricare două puncte $a$ și $b$ ale intervalului, ia toate valorile dintre $f(a)$ și $f(b)$.

- id: math-continuity-card-06
  lessonId: math-continuity
  front: Ce rezultă dacă $f$ este continuă pe $[a,b]$ și $f(a)f(b)<0$?
  back: Ecuația $f(x)=0$ are cel puțin o soluție în $(a,b)$.

- id: math-continuity-card-07
  lessonId: math-continuity
  front: Ce semn are o funcție continuă pe un interval pe care nu se anulează?
  back: Același semn pe tot intervalul.

- id: math-continuity-card-08
  lessonId: math-continuity
  front: Ce fel de mulțime este imaginea unui interval printr-o funcție continuă?
  back: Tot un interval.

- id: math-continuity-card-09
  lessonId: math-continuity
  front: Câte soluții poate avea ecuația $f(x)=0$, dacă $f$ este strict monotonă?
  back: Cel mult una.
- id: math-function-limits-card-10
  lessonId: math-function-limits
  front: Ce este o vecinătate a numărului real $a$?
  back: O mulțime care include un interval deschis ce îl conține pe $a$.
- id: math-function-limits-card-11
  lessonId: math-function-limits
  front: Când este $a$ punct de acumulare al mulțimii $D$?
  back: Când orice vecinătate a lui $a$ conține elemente din $D$ diferite de $a$.
