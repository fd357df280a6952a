- id: math-matrices-card-01
  lessonId: math-matrices
  front: Unde se află elementul $a_{ij}$ al unei matrice?
  back: Pe linia $i$ și pe coloana $j$.

- id: math-matrices-card-02
  lessonId: math-matrices
  front: Când sunt egale două matrice?
  back: Când au același tip și aceleași elemente pe poziții corespunzătoare.

- id: math-matrices-card-03
  lessonId: math-matrices
  front: Când există produsul de matrice $AB$?
  back: Când numărul coloanelor lui $A$ este egal cu numărul liniilor lui $B$.

- id: math-matrices-card-04
  lessonId: math-matrices
  front: Cum arată matricea unitate $I_n$?
  back: Are $1$ pe diagonala principală și $0$ în rest.

- id: math-matrices-card-05
  lessonId: math-matrices
  front: Cum obții transpusa unei matrice?
  back: Scrii liniile drept coloane, în aceeași ordine.

- id: math-matrices-card-06
  lessonId: math-matrices
  front: Ce este urma unei matrice pătratice?
  back: Suma elementelor de pe diagonala principală.

- id: math-matrices-card-07
  lessonId: math-matrices
  front: Când poți aplica formulele de calcul prescurtat matricelor $A$ și $B$?
  back: Când ele comută, adică $AB=BA$.

- id: math-matrices-card-08
  lessonId: math-matrices
  front: Care este relația Cayley–Hamilton la ordinul doi?
  back: $A^2=(\operatorname{Tr} A)A-(\det A)I_2$

- id: math-matrices-card-09
  lessonId: math-matrices
  front: Dacă o matrice verifică $A^2=kA$, cât este $A^n$, pentru $n\ge2$?
  back: $A^n=k^{n-1}A$

- id: math-determinants-card-01
  lessonId: math-determinants
  front: Cât este $\begin{vmatrix} a&b\\c&d\end{vmatrix}$?
  back: $ad-bc$

- id: math-determinants-card-02
  lessonId: math-determinants
  front: Ce este complementul algebric al elementului $a_{ij}$?
  back: Minorul obținut prin tăierea liniei $i$ și a coloanei $j$, înmulțit cu $(-1)^{i+j}$.

- id: math-determinants-card-03
  lessonId: math-determinants
  front: Ce se întâmplă cu un determinant când schimbi două linii între ele?
  back: Își schimbă semnul.

- id: math-determinants-card-04
  lessonId: math-determinants
  front: Cât este $\det(AB)$ pentru două matrice pătratice de același ordin?
  back: $\det A\cdot\det B$

- id: math-determinants-card-05
  lessonId: math-determinants
  front: Cât este $\det(kA)$ pentru o matrice de ordinul $n$?
  back: $k^n\det A$

- id: math-determinants-card-06
  lessonId: math-determinants
  front: Când este inversabilă o matrice pătratică $A$ cu elemente reale?
  back: Dacă și numai dacă $\det A\ne0$.

- id: math-determinants-card-07
  lessonId: math-determinants
  front: Cum se scrie inversa unei matrice cu ajutorul adjunctei?
  back: $A^{-1}=\frac1{\det A}A^*$

- id: math-determinants-card-08
  lessonId: math-determinants
  front: Cum afli aria unui triunghi cu un determinant?
  back: Aria este $\frac12|\Delta|$, unde $\Delta$ are câte o linie $(x,y,1)$ pentru fiecare vârf.

- id: math-determinants-card-09
  lessonId: math-determinants
  front: Cât este un determinant cu două linii proporționale?
  back: Zero.
