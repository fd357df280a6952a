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
- id: math-collinearity-card-01
  lessonId: math-collinearity
  front: Cum se scrie $\overrightarrow{AB}$ cu ajutorul vectorilor de poziție?
  back: $\overrightarrow{AB}=\vec r_B-\vec r_A$
- id: math-collinearity-card-02
  lessonId: math-collinearity
  front: Care este vectorul de poziție al punctului $M$, dacă $\overrightarrow{AM}=k\,\overrightarrow{MB}$ și $k\ne-1$?
  back: $\vec r_M=\frac{\vec r_A+k\,\vec r_B}{1+k}$
- id: math-collinearity-card-03
  lessonId: math-collinearity
  front: Care este vectorul de poziție al centrului de greutate al triunghiului $ABC$?
  back: $\vec r_G=\frac{\vec r_A+\vec r_B+\vec r_C}3$
- id: math-collinearity-card-04
  lessonId: math-collinearity
  front: Ce spune teorema lui Thales?
  back: O paralelă la o latură a unui triunghi determină segmente proporționale pe celelalte două laturi.
- id: math-collinearity-card-05
  lessonId: math-collinearity
  front: Cum arăți vectorial că dreptele distincte $MN$ și $BC$ sunt paralele?
  back: Găsești un număr real nenul $t$ cu $\overrightarrow{MN}=t\,\overrightarrow{BC}$.
- id: math-collinearity-card-06
  lessonId: math-collinearity
  front: În ce raport împarte bisectoarea $AD$ latura $BC$ a triunghiului $ABC$?
  back: $\frac{BD}{DC}=\frac{AB}{AC}$
- id: math-collinearity-card-07
  lessonId: math-collinearity
  front: Ce relație dă teorema lui Menelau pentru o transversală care taie dreptele $AB$, $BC$ și $CA$ în $M$, $P$, respectiv $N$?
  back: $\frac{MA}{MB}\cdot\frac{PB}{PC}\cdot\frac{NC}{NA}=1$
- id: math-collinearity-card-08
  lessonId: math-collinearity
  front: Ce este o ceviană a unui triunghi?
  back: O dreaptă care unește un vârf cu un punct al laturii opuse.
- id: math-collinearity-card-09
  lessonId: math-collinearity
  front: Cu ce teoremă demonstrezi că trei ceviene sunt concurente?
  back: Cu reciproca teoremei lui Ceva, arătând că produsul celor trei rapoarte de pe laturi este $1$.
