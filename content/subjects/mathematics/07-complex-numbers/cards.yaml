- id: math-complex-numbers-card-01
  lessonId: math-complex-numbers
  front: Cum calculezi puterea $i^n$ a unității imaginare?
  back: Împarți $n$ la $4$. Resturile $0$, $1$, $2$, $3$ dau valorile $1$, $i$, $-1$, $-i$.
- id: math-complex-numbers-card-02
  lessonId: math-complex-numbers
  front: Care este conjugatul numărului $a+bi$, cu $a$ și $b$ reale?
  back: $a-bi$
- id: math-complex-numbers-card-03
  lessonId: math-complex-numbers
  front: Care este modulul numărului $a+bi$, cu $a$ și $b$ reale?
  back: $\sqrt{a^2+b^2}$
- id: math-complex-numbers-card-04
  lessonId: math-complex-numbers
  front: Cu ce este egal produsul $z\cdot\overline z$, pentru $z$ complex?
  back: Cu $|z|^2$, un număr real.
- id: math-complex-numbers-card-05
  lessonId: math-complex-numbers
  front: Cum împarți două numere complexe?
  back: Amplifici fracția cu conjugatul numitorului, ca numitorul să devină real.
- id: math-complex-numbers-card-06
  lessonId: math-complex-numbers
  front: Când sunt egale două numere complexe?
  back: Când au aceeași parte reală și aceeași parte imaginară.
- id: math-complex-numbers-card-07
  lessonId: math-complex-numbers
  front: Ce soluții are ecuația $az^2+bz+c=0$, cu coeficienți reali și $\Delta<0$?
  back: Numerele complexe conjugate $\frac{-b\pm i\sqrt{-\Delta}}{2a}$.
- id: math-complex-numbers-card-08
  lessonId: math-complex-numbers
  front: Cât este pătratul numărului complex $1+i$?
  back: $(1+i)^2=2i$
- id: math-complex-numbers-card-09
  lessonId: math-complex-numbers
  front: Ce reprezintă geometric $|z_1-z_2|$, pentru două numere complexe?
  back: Distanța dintre punctele de afixe $z_1$ și $z_2$.
