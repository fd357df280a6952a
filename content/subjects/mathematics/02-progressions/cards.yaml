- id: math-progressions-card-01
  lessonId: math-progressions
  front: Care este termenul general al unei progresii aritmetice?
  back: $a_n=a_1+(n-1)r$
- id: math-progressions-card-02
  lessonId: math-progressions
  front: Care este suma primilor $n$ termeni ai unei progresii aritmetice?
  back: $S_n=\frac{(a_1+a_n)\cdot n}{2}$
- id: math-progressions-card-03
  lessonId: math-progressions
  front: Când sunt $a$, $b$, $c$ termeni consecutivi ai unei progresii aritmetice?
  back: Când $2b=a+c$.
- id: math-progressions-card-04
  lessonId: math-progressions
  front: Care este termenul general al unei progresii geometrice?
  back: $b_n=b_1\cdot q^{n-1}$
- id: math-progressions-card-05
  lessonId: math-progressions
  front: Care este suma primilor $n$ termeni ai unei progresii geometrice cu $q\ne1$?
  back: $S_n=b_1\cdot\frac{q^n-1}{q-1}$
- id: math-progressions-card-06
  lessonId: math-progressions
  front: Când sunt numerele nenule $a$, $b$, $c$ termeni consecutivi ai unei progresii geometrice?
  back: Când $b^2=ac$.
- id: math-progressions-card-07
  lessonId: math-progressions
  front: Cum arăți că un șir este progresie aritmetică?
  back: Calculezi $a_{n+1}-a_n$ și arăți că diferența nu depinde de $n$.
- id: math-progressions-card-08
  lessonId: math-progressions
  front: Cum afli termenul $a_n$ al unui șir dacă știi formula sumei $S_n$?
  back: $a_n=S_n-S_{n-1}$ pentru $n\ge2$, iar $a_1=S_1$.
- id: math-progressions-card-09
  lessonId: math-progressions
  front: Cum afli rația unei progresii aritmetice din termenii $a_k$ și $a_n$, cu $n\ne k$?
  back: $r=\frac{a_n-a_k}{n-k}$
