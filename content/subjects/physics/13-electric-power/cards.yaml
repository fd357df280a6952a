- id: phys-electric-power-card-01
  lessonId: phys-electric-power
  front: Ce energie electrică primește un consumator într-un interval de timp?
  back: $W=UI\Delta t$
- id: phys-electric-power-card-02
  lessonId: phys-electric-power
  front: Cum se scrie legea lui Joule?
  back: $Q=RI^2\Delta t$
- id: phys-electric-power-card-03
  lessonId: phys-electric-power
  front: Care sunt cele trei expresii ale puterii unui rezistor?
  back: $P=UI=RI^2=U^2/R$
- id: phys-electric-power-card-04
  lessonId: phys-electric-power
  front: Câți jouli înseamnă 1 kWh?
  back: $3{,}6\cdot10^6$ J
- id: phys-electric-power-card-05
  lessonId: phys-electric-power
  front: Ce putere totală dezvoltă o sursă electrică?
  back: $P=EI$
- id: phys-electric-power-card-06
  lessonId: phys-electric-power
  front: Care este formula randamentului unui circuit electric simplu?
  back: $\eta=U/E=R/(R+r)$
- id: phys-electric-power-card-07
  lessonId: phys-electric-power
  front: Când transferă o sursă puterea maximă circuitului exterior?
  back: Când rezistența exterioară este egală cu rezistența ei interioară.
- id: phys-electric-power-card-08
  lessonId: phys-electric-power
  front: Care este expresia puterii maxime pe care o sursă o dă în exterior?
  back: $P_{\max}=E^2/(4r)$
- id: phys-electric-power-card-09
  lessonId: phys-electric-power
  front: Cum afli rezistența unui bec din valorile lui nominale?
  back: $R=U_n^2/P_n$
