- id: math-trigonometry-card-01
  lessonId: math-trigonometry
  front: Care este formula fundamentală a trigonometriei?
  back: $\sin^2x+\cos^2x=1$
- id: math-trigonometry-card-02
  lessonId: math-trigonometry
  front: Cât sunt sinusurile unghiurilor de $30^\circ$, $45^\circ$ și $60^\circ$?
  back: În ordine, $\frac12$, $\frac{\sqrt2}{2}$ și $\frac{\sqrt3}{2}$.
- id: math-trigonometry-card-03
  lessonId: math-trigonometry
  front: Cum transformi măsura unui unghi din grade în radiani?
  back: Înmulțești numărul de grade cu $\frac{\pi}{180}$.
- id: math-trigonometry-card-04
  lessonId: math-trigonometry
  front: În ce cadrane este pozitiv cosinusul?
  back: În cadranele I și IV, unde abscisa este pozitivă.
- id: math-trigonometry-card-05
  lessonId: math-trigonometry
  front: Cu ce sunt egale $\sin(\pi-x)$ și $\cos(\pi-x)$?
  back: Cu $\sin x$, respectiv $-\cos x$.
- id: math-trigonometry-card-06
  lessonId: math-trigonometry
  front: Cum se dezvoltă $\sin(a+b)$?
  back: $\sin a\cos b+\cos a\sin b$
- id: math-trigonometry-card-07
  lessonId: math-trigonometry
  front: Cum se dezvoltă $\cos(a+b)$?
  back: $\cos a\cos b-\sin a\sin b$
- id: math-trigonometry-card-08
  lessonId: math-trigonometry
  front: Care este formula pentru $\sin2x$?
  back: $\sin2x=2\sin x\cos x$
- id: math-trigonometry-card-09
  lessonId: math-trigonometry
  front: Care sunt cele trei forme uzuale ale lui $\cos2x$?
  back: $\cos^2x-\sin^2x$, $2\cos^2x-1$ și $1-2\sin^2x$
- id: math-triangles-card-01
  lessonId: math-triangles
  front: Ce raport este sinusul unui unghi ascuțit într-un triunghi dreptunghic?
  back: Cateta opusă unghiului supra ipotenuză.
- id: math-triangles-card-02
  lessonId: math-triangles
  front: Ce spune teorema sinusurilor?
  back: $\frac a{\sin A}=\frac b{\sin B}=\frac c{\sin C}=2R$, unde $R$ este raza cercului circumscris.
- id: math-triangles-card-03
  lessonId: math-triangles
  front: Ce spune teorema cosinusului pentru latura $a$ a unui triunghi?
  back: $a^2=b^2+c^2-2bc\cos A$
- id: math-triangles-card-04
  lessonId: math-triangles
  front: Cum afli aria unui triunghi din două laturi și unghiul dintre ele?
  back: $S=\frac{bc\sin A}{2}$
- id: math-triangles-card-05
  lessonId: math-triangles
  front: Care este formula lui Heron?
  back: $S=\sqrt{p(p-a)(p-b)(p-c)}$, unde $p$ este semiperimetrul.
- id: math-triangles-card-06
  lessonId: math-triangles
  front: Cum afli raza cercului înscris într-un triunghi?
  back: $r=\frac Sp$, aria împărțită la semiperimetru.
- id: math-triangles-card-07
  lessonId: math-triangles
  front: Cât este raza cercului circumscris unui triunghi dreptunghic?
  back: Jumătate din ipotenuză.
- id: math-triangles-card-08
  lessonId: math-triangles
  front: Cum afli înălțimea dusă pe ipotenuza unui triunghi dreptunghic?
  back: Împarți produsul catetelor la ipotenuză.
- id: math-triangles-card-09
  lessonId: math-triangles
  front: Care este aria triunghiului echilateral de latură $l$?
  back: $S=\frac{l^2\sqrt3}{4}$
