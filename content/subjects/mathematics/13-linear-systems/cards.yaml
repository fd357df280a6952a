- id: math-cramer-rule-card-01
  lessonId: math-cramer-rule
  front: Ce înseamnă că un sistem este compatibil determinat?
  back: Are exact o soluție.

- id: math-cramer-rule-card-02
  lessonId: math-cramer-rule
  front: Ce înseamnă că un sistem este incompatibil?
  back: Nu are nicio soluție.

- id: math-cramer-rule-card-03
  lessonId: math-cramer-rule
  front: Când are soluție unică un sistem liniar cu matricea pătratică $A$?
  back: Dacă și numai dacă $\det A\ne0$.

- id: math-cramer-rule-card-04
  lessonId: math-cramer-rule
  front: Cum afli necunoscuta $x$ cu regula lui Cramer?
  back: $x=\frac{\Delta_x}{\Delta}$, unde $\Delta\ne0$ este determinantul matricei sistemului.

- id: math-cramer-rule-card-05
  lessonId: math-cramer-rule
  front: Cum obții determinantul $\Delta_x$ din regula lui Cramer?
  back: În determinantul sistemului, înlocuiești coloana coeficienților lui $x$ cu termenii liberi.

- id: math-cramer-rule-card-06
  lessonId: math-cramer-rule
  front: Ce este un sistem liniar omogen?
  back: Un sistem cu toți termenii liberi nuli. El admite întotdeauna soluția nulă.

- id: math-cramer-rule-card-07
  lessonId: math-cramer-rule
  front: Câte soluții reale poate avea un sistem liniar cu determinantul nul?
  back: O infinitate sau niciuna.

- id: math-cramer-rule-card-08
  lessonId: math-cramer-rule
  front: Care este soluția ecuației matriceale $AX=B$, cu $A$ inversabilă?
  back: $X=A^{-1}B$

- id: math-cramer-rule-card-09
  lessonId: math-cramer-rule
  front: Care este soluția ecuației matriceale $XA=B$, cu $A$ inversabilă?
  back: $X=BA^{-1}$

- id: math-rank-compatibility-card-01
  lessonId: math-rank-compatibility
  front: Ce este rangul unei matrice nenule?
  back: Cel mai mare ordin al unui minor nenul al ei.

- id: math-rank-compatibility-card-02
  lessonId: math-rank-compatibility
  front: Când are rangul $n$ o matrice pătratică de ordinul $n$?
  back: Exact când determinantul ei este nenul.

- id: math-rank-compatibility-card-03
  lessonId: math-rank-compatibility
  front: Ce este matricea extinsă a unui sistem liniar?
  back: Matricea sistemului, completată cu coloana termenilor liberi.

- id: math-rank-compatibility-card-04
  lessonId: math-rank-compatibility
  front: Ce afirmă teorema Kronecker–Capelli?
  back: Un sistem liniar este compatibil dacă și numai dacă matricea lui și matricea extinsă au același rang.

- id: math-rank-compatibility-card-05
  lessonId: math-rank-compatibility
  front: Ce afirmă teorema lui Rouché despre sistemele liniare?
  back: Un sistem este compatibil dacă și numai dacă toți minorii caracteristici sunt nuli.

- id: math-rank-compatibility-card-06
  lessonId: math-rank-compatibility
  front: Ce este un minor principal al unui sistem liniar?
  back: Un minor nenul al matricei sistemului, de ordin egal cu rangul ei.

- id: math-rank-compatibility-card-07
  lessonId: math-rank-compatibility
  front: Cum obții un minor caracteristic?
  back: Bordezi minorul principal cu coloana termenilor liberi și cu linia unei ecuații secundare.

- id: math-rank-compatibility-card-08
  lessonId: math-rank-compatibility
  front: Câte necunoscute secundare are un sistem compatibil de rang $r$, cu $n$ necunoscute?
  back: $n-r$

- id: math-rank-compatibility-card-09
  lessonId: math-rank-compatibility
  front: Ce condiție asupra rangului arată că un sistem omogen are soluții nenule?
  back: Rangul matricei este mai mic decât numărul necunoscutelor.
- id: math-cramer-rule-card-10
  lessonId: math-cramer-rule
  front: În ce constă metoda lui Gauss pentru sisteme liniare?
  back: Elimini pe rând necunoscutele până la o formă în trepte, apoi rezolvi ecuațiile de jos în sus.
- id: math-cramer-rule-card-11
  lessonId: math-cramer-rule
  front: Ce arată o egalitate de forma $0=c$, cu $c\ne0$, obținută prin metoda lui Gauss?
  back: Sistemul este incompatibil.
