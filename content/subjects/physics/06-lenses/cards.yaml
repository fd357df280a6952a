- id: phys-lenses-card-01
  lessonId: phys-lenses
  front: Ce relație leagă pozițiile obiectului și imaginii la o lentilă subțire?
  back: $\dfrac1{x_2}-\dfrac1{x_1}=\dfrac1f$
- id: phys-lenses-card-02
  lessonId: phys-lenses
  front: Care este formula măririi liniare transversale a unei lentile?
  back: $\beta=y_2/y_1=x_2/x_1$
- id: phys-lenses-card-03
  lessonId: phys-lenses
  front: Ce este convergența unei lentile?
  back: Inversul distanței focale, $C=1/f$. Cu $f$ în metri, se obține în dioptrii.
- id: phys-lenses-card-04
  lessonId: phys-lenses
  front: Ce semn are coordonata unui obiect real față de lentilă?
  back: Minus, $x_1<0$.
- id: phys-lenses-card-05
  lessonId: phys-lenses
  front: Ce imagine dă o lentilă divergentă pentru un obiect real?
  back: Virtuală, dreaptă și micșorată.
- id: phys-lenses-card-06
  lessonId: phys-lenses
  front: Unde așezi obiectul ca o lentilă convergentă să dea o imagine virtuală?
  back: Între focarul obiect și lentilă.
- id: phys-lenses-card-07
  lessonId: phys-lenses
  front: Cum depinde convergența unei lentile aflate în aer de razele de curbură?
  back: $C=(n-1)\left(\frac1{R_1}-\frac1{R_2}\right)$
- id: phys-lenses-card-08
  lessonId: phys-lenses
  front: Ce convergență au împreună două lentile subțiri alipite?
  back: $C=C_1+C_2$, fiecare cu semnul ei.
- id: phys-lenses-card-09
  lessonId: phys-lenses
  front: Ce distanță este între cele două lentile ale unui sistem afocal?
  back: $d=f_1+f_2$
- id: phys-lenses-card-10
  lessonId: phys-lenses
  front: Ce sunt razele paraxiale?
  back: Raze apropiate de axa optică principală și puțin înclinate față de ea.
- id: phys-lenses-card-11
  lessonId: phys-lenses
  front: Ce sunt două puncte conjugate față de un sistem optic?
  back: Un punct al obiectului și imaginea lui.
- id: phys-lenses-card-12
  lessonId: phys-lenses
  front: Când este virtual obiectul unei lentile?
  back: Când razele incidente converg spre un punct aflat dincolo de lentilă. Atunci $x_1>0$.
