- id: phys-ohm-card-01
  lessonId: phys-ohm
  front: Cum se definește intensitatea curentului electric?
  back: $I=q/\Delta t$; se măsoară în amperi.
- id: phys-ohm-card-02
  lessonId: phys-ohm
  front: Care este sensul convențional al curentului prin circuitul exterior?
  back: De la borna pozitivă a sursei spre cea negativă.
- id: phys-ohm-card-03
  lessonId: phys-ohm
  front: Cum depinde rezistența unui fir de dimensiunile lui?
  back: $R=\rho\ell/S$
- id: phys-ohm-card-04
  lessonId: phys-ohm
  front: Cum depinde rezistivitatea unui metal de temperatură?
  back: $\rho=\rho_0(1+\alpha t)$, unde $\rho_0$ este valoarea la 0 °C.
- id: phys-ohm-card-05
  lessonId: phys-ohm
  front: Cum se scrie legea lui Ohm pentru o porțiune de circuit?
  back: $I=U/R$
- id: phys-ohm-card-06
  lessonId: phys-ohm
  front: Cum se scrie legea lui Ohm pentru întregul circuit?
  back: $I=E/(R+r)$
- id: phys-ohm-card-07
  lessonId: phys-ohm
  front: Ce tensiune are la borne o sursă care debitează curentul $I$?
  back: $U=E-rI$
- id: phys-ohm-card-08
  lessonId: phys-ohm
  front: Ce intensitate are curentul de scurtcircuit al unei surse?
  back: $I_{sc}=E/r$
- id: phys-ohm-card-09
  lessonId: phys-ohm
  front: Ce rezistență are un ampermetru ideal?
  back: Zero. Legat în serie, nu modifică intensitatea.
