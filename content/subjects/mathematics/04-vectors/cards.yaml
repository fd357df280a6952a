- id: math-vectors-card-01
  lessonId: math-vectors
  front: Când sunt egali doi vectori nenuli?
  back: Când au aceeași direcție, același sens și același modul.
- id: math-vectors-card-02
  lessonId: math-vectors
  front: Ce spune regula triunghiului pentru adunarea vectorilor?
  back: $\overrightarrow{AB}+\overrightarrow{BC}=\overrightarrow{AC}$
- id: math-vectors-card-03
  lessonId: math-vectors
  front: Cât este $\overrightarrow{AB}+\overrightarrow{AD}$ în paralelogramul $ABCD$?
  back: $\overrightarrow{AC}$, diagonala care pleacă din originea comună.
- id: math-vectors-card-04
  lessonId: math-vectors
  front: Cum exprimi $\overrightarrow{AM}$ prin laturile triunghiului $ABC$, dacă $M$ este mijlocul lui $BC$?
  back: $\overrightarrow{AM}=\frac12(\overrightarrow{AB}+\overrightarrow{AC})$
- id: math-vectors-card-05
  lessonId: math-vectors
  front: Cum afli coordonatele vectorului $\overrightarrow{AB}$ din cele ale punctelor $A$ și $B$?
  back: $(x_B-x_A,\ y_B-y_A)$, adică extremitatea minus originea.
- id: math-vectors-card-06
  lessonId: math-vectors
  front: Care este modulul vectorului $a\vec i+b\vec j$?
  back: $\sqrt{a^2+b^2}$
- id: math-vectors-card-07
  lessonId: math-vectors
  front: Când sunt coliniari vectorii $a\vec i+b\vec j$ și $c\vec i+d\vec j$?
  back: Când au coordonatele proporționale, adică $ad=bc$.
- id: math-vectors-card-08
  lessonId: math-vectors
  front: Când sunt perpendiculari vectorii nenuli $a\vec i+b\vec j$ și $c\vec i+d\vec j$?
  back: Când produsul lor scalar este nul, adică $ac+bd=0$.
- id: math-vectors-card-09
  lessonId: math-vectors
  front: Care este produsul scalar al vectorilor $\vec u$ și $\vec v$, care formează unghiul $\alpha$?
  back: $\vec u\cdot\vec v=|\vec u|\cdot|\vec v|\cdot\cos\alpha$
