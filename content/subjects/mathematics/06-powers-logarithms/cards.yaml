- id: math-powers-logarithms-card-01
  lessonId: math-powers-logarithms
  front: Ce înseamnă $a^{-n}$, pentru $a\ne0$?
  back: $a^{-n}=\frac1{a^n}$
- id: math-powers-logarithms-card-02
  lessonId: math-powers-logarithms
  front: Cum scrii cu radical puterea $a^{\frac mn}$, pentru $a>0$?
  back: $\sqrt[n]{a^m}$
- id: math-powers-logarithms-card-03
  lessonId: math-powers-logarithms
  front: Cum raționalizezi numitorul $\sqrt a-\sqrt b$?
  back: Amplifici fracția cu $\sqrt a+\sqrt b$. Numitorul devine $a-b$.
- id: math-powers-logarithms-card-04
  lessonId: math-powers-logarithms
  front: Cum scrii cu o putere egalitatea $\log_a x=y$?
  back: $a^y=x$
- id: math-powers-logarithms-card-05
  lessonId: math-powers-logarithms
  front: Care sunt condițiile de existență pentru $\log_a x$?
  back: $a>0$, $a\ne1$ și $x>0$
- id: math-powers-logarithms-card-06
  lessonId: math-powers-logarithms
  front: Cum restrângi suma $\log_a x+\log_a y$?
  back: $\log_a(xy)$
- id: math-powers-logarithms-card-07
  lessonId: math-powers-logarithms
  front: Cu ce este egal $\log_a x^r$, pentru $x>0$?
  back: $r\log_a x$
- id: math-powers-logarithms-card-08
  lessonId: math-powers-logarithms
  front: Cum treci logaritmul $\log_a b$ în baza $c$?
  back: $\log_a b=\frac{\log_c b}{\log_c a}$
- id: math-powers-logarithms-card-09
  lessonId: math-powers-logarithms
  front: Ce baze au logaritmii notați $\lg$ și $\ln$?
  back: Baza $10$, respectiv baza $e$.
