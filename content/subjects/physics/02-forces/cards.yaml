- id: phys-newton-card-01
  lessonId: phys-newton
  front: Ce este inerția?
  back: Proprietatea unui corp de a-și păstra repausul sau mișcarea rectilinie uniformă în lipsa acțiunilor exterioare.
- id: phys-newton-card-02
  lessonId: phys-newton
  front: Ce este un sistem de referință inerțial?
  back: Un sistem în care este valabil principiul inerției.
- id: phys-newton-card-03
  lessonId: phys-newton
  front: Cum se scrie principiul fundamental al mecanicii?
  back: $\vec F=m\vec a$, unde $\vec F$ este rezultanta.
- id: phys-newton-card-04
  lessonId: phys-newton
  front: Cum se exprimă newtonul în unități fundamentale?
  back: kg·m/s²
- id: phys-newton-card-05
  lessonId: phys-newton
  front: De ce nu se echilibrează acțiunea și reacțiunea?
  back: Se aplică unor corpuri diferite.
- id: phys-newton-card-06
  lessonId: phys-newton
  front: Ce este greutatea unui corp?
  back: Forța cu care îl atrage Pământul, $\vec G=m\vec g$.
- id: phys-newton-card-07
  lessonId: phys-newton
  front: Ce modul are rezultanta a două forțe perpendiculare?
  back: $\sqrt{F_1^2+F_2^2}$
- id: phys-newton-card-08
  lessonId: phys-newton
  front: Cât este normala într-un lift cu accelerația orientată în sus?
  back: $N=m(g+a)$
- id: phys-newton-card-09
  lessonId: phys-newton
  front: Cât este rezultanta forțelor în mișcarea rectilinie uniformă?
  back: Zero.
- id: phys-forces-card-01
  lessonId: phys-forces
  front: Ce modul are forța elastică?
  back: $F_e=k\,\Delta\ell$
- id: phys-forces-card-02
  lessonId: phys-forces
  front: Cum se scrie legea lui Hooke?
  back: $F/S=E\,\Delta\ell/\ell_0$
- id: phys-forces-card-03
  lessonId: phys-forces
  front: Cum depinde constanta elastică de dimensiunile firului?
  back: $k=ES/\ell_0$
- id: phys-forces-card-04
  lessonId: phys-forces
  front: Ce este un fir ideal, în mecanică?
  back: Un fir inextensibil, cu masa neglijabilă.
- id: phys-forces-card-05
  lessonId: phys-forces
  front: Ce modul are forța de frecare la alunecare?
  back: $F_f=\mu N$
- id: phys-forces-card-06
  lessonId: phys-forces
  front: Cum depinde frecarea la alunecare de aria de contact?
  back: Nu depinde de ea.
- id: phys-forces-card-07
  lessonId: phys-forces
  front: Cât este componenta greutății paralelă cu planul înclinat?
  back: $G_t=mg\sin\alpha$
- id: phys-forces-card-08
  lessonId: phys-forces
  front: Ce accelerație are un corp care coboară liber, cu frecare, pe un plan înclinat?
  back: $a=g(\sin\alpha-\mu\cos\alpha)$
- id: phys-forces-card-09
  lessonId: phys-forces
  front: Cu ce forță apasă pe scripete un fir cu ramurile perpendiculare?
  back: $T\sqrt2$, unde $T$ este tensiunea.
