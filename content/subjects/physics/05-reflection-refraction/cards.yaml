- id: phys-refraction-card-01
  lessonId: phys-refraction
  front: Față de ce se măsoară unghiul de incidență?
  back: Față de normala la suprafață în punctul de incidență.
- id: phys-refraction-card-02
  lessonId: phys-refraction
  front: Ce relație există între unghiul de reflexie și cel de incidență?
  back: Sunt egale.
- id: phys-refraction-card-03
  lessonId: phys-refraction
  front: Unde se formează imaginea unui obiect într-o oglindă plană?
  back: În spatele oglinzii, simetric cu obiectul față de planul ei.
- id: phys-refraction-card-04
  lessonId: phys-refraction
  front: Cum se definește indicele de refracție absolut?
  back: $n=c/v$, raportul dintre viteza luminii în vid și cea din mediu.
- id: phys-refraction-card-05
  lessonId: phys-refraction
  front: Ce relație leagă unghiul de incidență de unghiul de refracție?
  back: $n_1\sin i=n_2\sin r$
- id: phys-refraction-card-06
  lessonId: phys-refraction
  front: Cum este deviată o rază care intră oblic într-un mediu mai refringent?
  back: Se apropie de normală.
- id: phys-refraction-card-07
  lessonId: phys-refraction
  front: Cum se calculează unghiul limită, în optică?
  back: $\sin\ell=n_2/n_1$, cu $n_1>n_2$.
- id: phys-refraction-card-08
  lessonId: phys-refraction
  front: În ce condiții are loc reflexia totală?
  back: Lumina vine din mediul mai refringent, iar unghiul de incidență depășește unghiul limită.
- id: phys-refraction-card-09
  lessonId: phys-refraction
  front: Când este raza reflectată perpendiculară pe cea refractată?
  back: Când $\operatorname{tg}i=n_2/n_1$.
