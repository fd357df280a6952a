- id: math-composition-laws-card-01
  lessonId: math-composition-laws
  front: Ce este o lege de compoziție pe mulțimea $M$?
  back: O funcție care asociază fiecărei perechi de elemente din $M$ un element tot din $M$.

- id: math-composition-laws-card-02
  lessonId: math-composition-laws
  front: Când este $H$ parte stabilă în raport cu legea $\circ$?
  back: Când $x\circ y\in H$ pentru orice $x,y\in H$.

- id: math-composition-laws-card-03
  lessonId: math-composition-laws
  front: Când este asociativă legea $\circ$?
  back: Când $(x\circ y)\circ z=x\circ(y\circ z)$ pentru orice $x$, $y$ și $z$.

- id: math-composition-laws-card-04
  lessonId: math-composition-laws
  front: Cum recunoști o lege comutativă din tabla ei?
  back: Tabla este simetrică față de diagonala principală.

- id: math-composition-laws-card-05
  lessonId: math-composition-laws
  front: Ce condiție îndeplinește elementul neutru $e$ al legii $\circ$?
  back: $x\circ e=e\circ x=x$, pentru orice $x$ din mulțime.

- id: math-composition-laws-card-06
  lessonId: math-composition-laws
  front: Ce condiție îndeplinește simetricul $x'$ al lui $x$ față de legea $\circ$?
  back: $x\circ x'=x'\circ x=e$, unde $e$ este elementul neutru.

- id: math-composition-laws-card-07
  lessonId: math-composition-laws
  front: Ce este un element absorbant al legii $\circ$?
  back: Un element $a$ cu $x\circ a=a\circ x=a$ pentru orice $x$.

- id: math-composition-laws-card-08
  lessonId: math-composition-laws
  front: Care este elementul neutru al legii $x\circ y=(x-a)(y-a)+a$ pe $\mathbb{R}$?
  back: $e=a+1$

- id: math-composition-laws-card-09
  lessonId: math-composition-laws
  front: Câte elemente neutre poate avea o lege de compoziție?
  back: Cel mult unul.

- id: math-groups-rings-fields-card-01
  lessonId: math-groups-rings-fields
  front: Care sunt axiomele grupului?
  back: Legea de compoziție este asociativă, are element neutru și orice element este simetrizabil.

- id: math-groups-rings-fields-card-02
  lessonId: math-groups-rings-fields
  front: Ce este un grup abelian?
  back: Un grup a cărui lege este comutativă.

- id: math-groups-rings-fields-card-03
  lessonId: math-groups-rings-fields
  front: Ce este un monoid?
  back: O mulțime cu o lege de compoziție asociativă, care are element neutru.

- id: math-groups-rings-fields-card-04
  lessonId: math-groups-rings-fields
  front: Ce egalitate definește un morfism $f$ de la $(G,\circ)$ la $(H,\ast)$?
  back: $f(x\circ y)=f(x)\ast f(y)$, pentru orice $x,y\in G$.

- id: math-groups-rings-fields-card-05
  lessonId: math-groups-rings-fields
  front: Ce este un izomorfism de grupuri?
  back: Un morfism bijectiv.

- id: math-groups-rings-fields-card-06
  lessonId: math-groups-rings-fields
  front: Care sunt axiomele inelului $(A,+,\cdot)$?
  back: $(A,+)$ este grup abelian, $(A,\cdot)$ este monoid, iar înmulțirea este distributivă față de adunare.

- id: math-groups-rings-fields-card-07
  lessonId: math-groups-rings-fields
  front: Ce este un corp, în algebră?
  back: Un inel cu $1\ne0$ în care orice element nenul este inversabil.

- id: math-groups-rings-fields-card-08
  lessonId: math-groups-rings-fields
  front: Ce sunt divizorii lui zero dintr-un inel?
  back: Elemente nenule al căror produs este zero.

- id: math-groups-rings-fields-card-09
  lessonId: math-groups-rings-fields
  front: Când este inversabilă clasa $\hat a$ în inelul $\mathbb{Z}_n$?
  back: Exact când $a$ și $n$ sunt prime între ele.

- id: math-groups-rings-fields-card-10
  lessonId: math-groups-rings-fields
  front: Când este inelul $\mathbb{Z}_n$ corp?
  back: Exact când $n$ este număr prim.

- id: math-subgroups-card-01
  lessonId: math-subgroups
  front: Ce condiție unică arată că submulțimea nevidă $H$ a unui grup este subgrup?
  back: $xy^{-1}\in H$, pentru orice $x,y\in H$.

- id: math-subgroups-card-02
  lessonId: math-subgroups
  front: Care sunt subgrupurile lui $(\mathbb{Z},+)$?
  back: Mulțimile $n\mathbb{Z}$ ale multiplilor unui număr natural $n$.

- id: math-subgroups-card-03
  lessonId: math-subgroups
  front: Ce este ordinul unui element $x$ dintr-un grup finit?
  back: Cel mai mic număr natural nenul $n$ pentru care $x^n=e$.

- id: math-subgroups-card-04
  lessonId: math-subgroups
  front: Ce este ordinul unui grup finit?
  back: Numărul elementelor sale.

- id: math-subgroups-card-05
  lessonId: math-subgroups
  front: Ce afirmă teorema lui Lagrange pentru grupuri finite?
  back: Ordinul oricărui subgrup divide ordinul grupului.

- id: math-subgroups-card-06
  lessonId: math-subgroups
  front: Dacă $\operatorname{ord}(x)=n$, pentru ce numere întregi $k$ avem $x^k=e$?
  back: Exact pentru multiplii lui $n$.

- id: math-subgroups-card-07
  lessonId: math-subgroups
  front: Care este ordinul lui $\hat k$ în $(\mathbb{Z}_n,+)$?
  back: $\frac n{(n,k)}$, unde $(n,k)$ este cel mai mare divizor comun.

- id: math-subgroups-card-08
  lessonId: math-subgroups
  front: Ce este un grup ciclic?
  back: Un grup generat de un singur element.

- id: math-subgroups-card-09
  lessonId: math-subgroups
  front: Cât este $x^N$ într-un grup cu $N$ elemente?
  back: Elementul neutru, oricare ar fi $x$.
- id: math-subgroups-card-10
  lessonId: math-subgroups
  front: Ce condiții îndeplinește un morfism de inele?
  back: Păstrează adunarea și înmulțirea și duce unitatea primului inel în unitatea celui de-al doilea.
- id: math-subgroups-card-11
  lessonId: math-subgroups
  front: Care dintre injectivitate și surjectivitate este garantată pentru orice morfism de corpuri?
  back: Injectivitatea.
