- id: math-analytic-geometry-card-01
  lessonId: math-analytic-geometry
  front: Cum calculezi distanța dintre punctele $A$ și $B$ din coordonatele lor?
  back: $\sqrt{(x_B-x_A)^2+(y_B-y_A)^2}$
- id: math-analytic-geometry-card-02
  lessonId: math-analytic-geometry
  front: Ce coordonate are mijlocul segmentului $AB$?
  back: $\left(\frac{x_A+x_B}2,\frac{y_A+y_B}2\right)$
- id: math-analytic-geometry-card-03
  lessonId: math-analytic-geometry
  front: Ce coordonate are centrul de greutate al triunghiului $ABC$?
  back: $\left(\frac{x_A+x_B+x_C}3,\frac{y_A+y_B+y_C}3\right)$
- id: math-analytic-geometry-card-04
  lessonId: math-analytic-geometry
  front: Cum calculezi panta dreptei care trece prin punctele $A$ și $B$?
  back: $m=\frac{y_B-y_A}{x_B-x_A}$, dacă $x_A\ne x_B$.
- id: math-analytic-geometry-card-05
  lessonId: math-analytic-geometry
  front: Care este ecuația dreptei de pantă $m$ care trece prin punctul $A$?
  back: $y-y_A=m(x-x_A)$
- id: math-analytic-geometry-card-06
  lessonId: math-analytic-geometry
  front: Când sunt paralele două drepte distincte, cu pantele $m_1$ și $m_2$?
  back: Când $m_1=m_2$.
- id: math-analytic-geometry-card-07
  lessonId: math-analytic-geometry
  front: Când sunt perpendiculare două drepte cu pantele $m_1$ și $m_2$?
  back: Când $m_1\cdot m_2=-1$.
- id: math-analytic-geometry-card-08
  lessonId: math-analytic-geometry
  front: Ce pantă are dreapta $ax+by+c=0$, cu $b\ne0$?
  back: $m=-\frac ab$
- id: math-analytic-geometry-card-09
  lessonId: math-analytic-geometry
  front: Care este distanța de la punctul $P(x_0,y_0)$ la dreapta $ax+by+c=0$?
  back: $\frac{|ax_0+by_0+c|}{\sqrt{a^2+b^2}}$
