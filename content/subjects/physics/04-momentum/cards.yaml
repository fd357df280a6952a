- id: phys-momentum-card-01
  lessonId: phys-momentum
  front: Cum se definește impulsul unui punct material?
  back: $\vec p=m\vec v$
- id: phys-momentum-card-02
  lessonId: phys-momentum
  front: Care este unitatea SI a impulsului mecanic?
  back: kg·m/s, echivalentă cu N·s.
- id: phys-momentum-card-03
  lessonId: phys-momentum
  front: Cum se exprimă energia cinetică în funcție de impuls?
  back: $E_c=p^2/(2m)$
- id: phys-momentum-card-04
  lessonId: phys-momentum
  front: Cum se scrie teorema variației impulsului?
  back: $\Delta\vec p=\vec F_m\,\Delta t$, unde $\vec F_m$ este rezultanta medie.
- id: phys-momentum-card-05
  lessonId: phys-momentum
  front: Ce reprezintă aria de sub graficul rezultantei în funcție de timp?
  back: Variația impulsului.
- id: phys-momentum-card-06
  lessonId: phys-momentum
  front: Ce afirmă legea conservării impulsului?
  back: Impulsul total al unui sistem rămâne constant dacă rezultanta forțelor externe este nulă.
- id: phys-momentum-card-07
  lessonId: phys-momentum
  front: De ce forțele interne nu schimbă impulsul total?
  back: Apar în perechi acțiune–reacțiune, a căror sumă vectorială este nulă.
- id: phys-momentum-card-08
  lessonId: phys-momentum
  front: Care este viteza comună a două corpuri după o ciocnire plastică?
  back: $\vec v=\dfrac{m_1\vec v_1+m_2\vec v_2}{m_1+m_2}$
- id: phys-momentum-card-09
  lessonId: phys-momentum
  front: Cum sunt impulsurile a două corpuri care se despart din repaus, într-un sistem izolat?
  back: Egale în modul și de sensuri opuse.
