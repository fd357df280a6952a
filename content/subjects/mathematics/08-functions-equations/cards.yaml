- id: math-function-properties-card-01
  lessonId: math-function-properties
  front: Când este injectivă o funcție?
  back: Când din $f(x_1)=f(x_2)$ rezultă $x_1=x_2$, pentru orice $x_1$ și $x_2$ din domeniu.
- id: math-function-properties-card-02
  lessonId: math-function-properties
  front: Când este surjectivă o funcție?
  back: Când imaginea ei coincide cu codomeniul.
- id: math-function-properties-card-03
  lessonId: math-function-properties
  front: Când este inversabilă o funcție?
  back: Dacă și numai dacă este bijectivă, adică injectivă și surjectivă.
- id: math-function-properties-card-04
  lessonId: math-function-properties
  front: Ce legătură este între monotonie și injectivitate?
  back: Orice funcție strict monotonă este injectivă. Reciproca nu este adevărată în general.
- id: math-function-properties-card-05
  lessonId: math-function-properties
  front: Cum afli formula inversei unei funcții bijective?
  back: Rezolvi ecuația $f(x)=y$ cu necunoscuta $x$. Soluția este $f^{-1}(y)$.
- id: math-function-properties-card-06
  lessonId: math-function-properties
  front: Față de ce dreaptă sunt simetrice graficele funcțiilor $f$ și $f^{-1}$?
  back: Față de prima bisectoare, $y=x$.
- id: math-function-properties-card-07
  lessonId: math-function-properties
  front: Care este imaginea funcției exponențiale definite pe $\mathbb{R}$?
  back: Intervalul $(0,+\infty)$.
- id: math-function-properties-card-08
  lessonId: math-function-properties
  front: Cum depinde de bază monotonia funcțiilor $a^x$ și $\log_ax$?
  back: Sunt strict crescătoare pentru $a>1$ și strict descrescătoare pentru $0<a<1$.
- id: math-function-properties-card-09
  lessonId: math-function-properties
  front: În ce intervale iau valori funcțiile $\arcsin$ și $\arccos$?
  back: În $\left[-\frac\pi2,\frac\pi2\right]$, respectiv în $[0,\pi]$.
- id: math-equations-card-01
  lessonId: math-equations
  front: Ce condiții pui pentru ecuația $\sqrt{f(x)}=g(x)$?
  back: $f(x)\ge0$ și $g(x)\ge0$
- id: math-equations-card-02
  lessonId: math-equations
  front: De ce verifici soluțiile după ce ridici o ecuație la pătrat?
  back: Pot apărea soluții străine, pentru care cei doi membri sunt opuși, nu egali.
- id: math-equations-card-03
  lessonId: math-equations
  front: Cum rezolvi ecuația $\sqrt[3]{f(x)}=b$?
  back: Ridici la cub și rezolvi $f(x)=b^3$, fără condiții de semn.
- id: math-equations-card-04
  lessonId: math-equations
  front: La ce se reduce ecuația $a^{f(x)}=a^{g(x)}$, cu $a>0$ și $a\ne1$?
  back: La $f(x)=g(x)$, deoarece funcția exponențială este injectivă.
- id: math-equations-card-05
  lessonId: math-equations
  front: Ce soluții reale are ecuația $a^x=b$, cu $a>0$ și $a\ne1$?
  back: Soluția unică $x=\log_ab$ dacă $b>0$ și nicio soluție dacă $b\le0$.
- id: math-equations-card-06
  lessonId: math-equations
  front: Ce substituție faci într-o ecuație în care apar $9^x$ și $3^x$?
  back: $t=3^x$, cu $t>0$. Atunci $9^x=t^2$.
- id: math-equations-card-07
  lessonId: math-equations
  front: La ce se reduce ecuația $\log_af(x)=b$?
  back: La $f(x)=a^b$.
- id: math-equations-card-08
  lessonId: math-equations
  front: În ce moment pui condițiile de existență într-o ecuație cu o sumă de logaritmi?
  back: Înainte să restrângi suma. Fiecare argument trebuie să fie strict pozitiv.
- id: math-equations-card-09
  lessonId: math-equations
  front: Ai observat o soluție a ecuației $f(x)=c$. Cum poți arăta că este singura?
  back: Arăți că $f$ este strict monotonă, deci injectivă.
- id: math-equations-card-10
  lessonId: math-equations
  front: Ce rezultă din $a^u<a^v$, dacă $0<a<1$?
  back: $u>v$, fiindcă funcția exponențială este strict descrescătoare.
- id: math-equations-card-11
  lessonId: math-equations
  front: Cu ce este echivalentă inecuația $\log_a u<b$, dacă $a>1$?
  back: Cu $0<u<a^b$.
