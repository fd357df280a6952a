- id: phys-motion-card-01
  lessonId: phys-motion
  front: Din ce este format un sistem de referință?
  back: Dintr-un corp de referință, o riglă și un ceas.
- id: phys-motion-card-02
  lessonId: phys-motion
  front: Ce este vectorul deplasare?
  back: Vectorul care unește poziția inițială cu cea finală.
- id: phys-motion-card-03
  lessonId: phys-motion
  front: Cum se definește vectorul viteză medie?
  back: $\vec v_m=\Delta\vec r/\Delta t$
- id: phys-motion-card-04
  lessonId: phys-motion
  front: Cum se definește vectorul accelerație medie?
  back: $\vec a_m=\Delta\vec v/\Delta t$
- id: phys-motion-card-05
  lessonId: phys-motion
  front: Cum transformi km/h în m/s?
  back: Împarți la 3,6.
- id: phys-motion-card-06
  lessonId: phys-motion
  front: Care este legea mișcării rectilinii uniforme?
  back: $x=x_0+vt$
- id: phys-motion-card-07
  lessonId: phys-motion
  front: Care este legea mișcării rectilinii uniform variate?
  back: $x=x_0+v_0t+at^2/2$
- id: phys-motion-card-08
  lessonId: phys-motion
  front: Care este formula lui Galilei?
  back: $v^2=v_0^2+2a\,\Delta x$
- id: phys-motion-card-09
  lessonId: phys-motion
  front: Ce reprezintă aria de sub graficul viteză–timp?
  back: Deplasarea mobilului.
