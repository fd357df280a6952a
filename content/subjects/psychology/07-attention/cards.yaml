- id: psy-attention-card-01
  lessonId: psy-attention
  front: Ce este atenția?
  back: Fenomenul de activare selectivă, orientare și concentrare a energiei psihonervoase, pentru desfășurarea optimă a activității psihice.
- id: psy-attention-card-02
  lessonId: psy-attention
  front: Ce factori externi atrag atenția involuntară?
  back: Intensitatea, noutatea, apariția sau dispariția bruscă, mișcarea și contrastul stimulului.
- id: psy-attention-card-03
  lessonId: psy-attention
  front: Ce caracterizează atenția voluntară?
  back: Scopul conștient, efortul și reglarea prin limbaj.
- id: psy-attention-card-04
  lessonId: psy-attention
  front: Ce este atenția postvoluntară?
  back: Atenția inițial voluntară care, prin exercițiu și interes, nu mai cere efort resimțit.
- id: psy-attention-card-05
  lessonId: psy-attention
  front: Ce este volumul atenției?
  back: Numărul de elemente cuprinse clar în același timp.
- id: psy-attention-card-06
  lessonId: psy-attention
  front: Ce este stabilitatea atenției?
  back: Menținerea ei îndelungată asupra aceluiași obiect sau a aceleiași activități.
- id: psy-attention-card-07
  lessonId: psy-attention
  front: Cum se măsoară concentrarea atenției?
  back: Prin rezistența la factorii perturbatori.
- id: psy-attention-card-08
  lessonId: psy-attention
  front: Ce este mobilitatea atenției?
  back: Deplasarea ei rapidă de la un obiect la altul, după cerințele activității.
- id: psy-attention-card-09
  lessonId: psy-attention
  front: În ce condiție se poate distribui atenția între două activități?
  back: Când cel puțin una dintre ele este automatizată.
