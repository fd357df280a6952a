- id: math-counting-card-01
  lessonId: math-counting
  front: Ce spune regula produsului în problemele de numărare?
  back: Două alegeri succesive, cu $m$ și, de fiecare dată, $n$ variante, se pot face în $m\cdot n$ moduri.
- id: math-counting-card-02
  lessonId: math-counting
  front: În câte moduri se pot ordona $n$ obiecte diferite?
  back: $P_n=n!$
- id: math-counting-card-03
  lessonId: math-counting
  front: Care este formula aranjamentelor $A_n^k$?
  back: $A_n^k=\frac{n!}{(n-k)!}$, pentru $0\le k\le n$.
- id: math-counting-card-04
  lessonId: math-counting
  front: Care este formula combinărilor $C_n^k$?
  back: $C_n^k=\frac{n!}{k!(n-k)!}$, pentru $0\le k\le n$.
- id: math-counting-card-05
  lessonId: math-counting
  front: Cum alegi între aranjamente și combinări?
  back: Folosești aranjamente când ordinea elementelor alese contează și combinări când nu contează.
- id: math-counting-card-06
  lessonId: math-counting
  front: Câte submulțimi are o mulțime cu $n$ elemente?
  back: $2^n$, inclusiv mulțimea vidă.
- id: math-counting-card-07
  lessonId: math-counting
  front: Care este formula combinărilor complementare?
  back: $C_n^k=C_n^{n-k}$
- id: math-counting-card-08
  lessonId: math-counting
  front: Câte funcții există de la o mulțime cu $k$ elemente la una cu $n$ elemente?
  back: $n^k$
- id: math-counting-card-09
  lessonId: math-counting
  front: Care este termenul general al dezvoltării $(a+b)^n$?
  back: $T_{k+1}=C_n^ka^{n-k}b^k$
- id: math-finance-probability-card-01
  lessonId: math-finance-probability
  front: Cât devine prețul $x$ după o ieftinire cu $p\%$?
  back: $x\left(1-\frac p{100}\right)$
- id: math-finance-probability-card-02
  lessonId: math-finance-probability
  front: La ce preț se aplică o cotă de TVA?
  back: La prețul fără TVA. Taxa se adaugă apoi la acesta.
- id: math-finance-probability-card-03
  lessonId: math-finance-probability
  front: Cât devine suma $S$ după $n$ ani cu dobândă simplă, la rata anuală $r$?
  back: $S(1+nr)$
- id: math-finance-probability-card-04
  lessonId: math-finance-probability
  front: Cât devine suma $S$ după $n$ ani cu dobândă compusă, la rata anuală $r$?
  back: $S(1+r)^n$
- id: math-finance-probability-card-05
  lessonId: math-finance-probability
  front: Cum calculezi o probabilitate când toate rezultatele sunt la fel de probabile?
  back: Împarți numărul cazurilor favorabile la numărul cazurilor posibile.
- id: math-finance-probability-card-06
  lessonId: math-finance-probability
  front: Câte numere naturale de două cifre există?
  back: $90$, de la $10$ la $99$.
- id: math-finance-probability-card-07
  lessonId: math-finance-probability
  front: Care este probabilitatea evenimentului contrar lui $A$?
  back: $1-P(A)$
- id: math-finance-probability-card-08
  lessonId: math-finance-probability
  front: Cum calculezi probabilitatea $P(A\cup B)$?
  back: $P(A)+P(B)-P(A\cap B)$
- id: math-finance-probability-card-09
  lessonId: math-finance-probability
  front: Când sunt independente evenimentele $A$ și $B$?
  back: Când $P(A\cap B)=P(A)\cdot P(B)$.
