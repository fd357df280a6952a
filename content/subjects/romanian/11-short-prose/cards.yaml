- id: ro-fairy-tale-card-01
  lessonId: ro-fairy-tale
  front: Ce este basmul cult?
  back: Un basm cu autor cunoscut, care transformă tiparul popular după propria viziune și în propriul stil.
- id: ro-fairy-tale-card-02
  lessonId: ro-fairy-tale
  front: Ce basm cult apare în 1877 în „Convorbiri literare”, cu un mezin ajuns slugă?
  back: „Povestea lui Harap-Alb”, de Ion Creangă.
- id: ro-fairy-tale-card-03
  lessonId: ro-fairy-tale
  front: Ce este fabulosul?
  back: Supranaturalul acceptat ca firesc de personaje și de cititor.
- id: ro-fairy-tale-card-04
  lessonId: ro-fairy-tale
  front: Care sunt cele trei feluri de formule ale basmului?
  back: Inițiale, mediane și finale.
- id: ro-fairy-tale-card-05
  lessonId: ro-fairy-tale
  front: Ce este un bildungsroman?
  back: O narațiune despre formarea și maturizarea unui personaj.
- id: ro-fairy-tale-card-06
  lessonId: ro-fairy-tale
  front: Ce face donatorul într-un basm?
  back: Îi dăruiește eroului un obiect magic, ca răsplată pentru o faptă bună.
- id: ro-fairy-tale-card-07
  lessonId: ro-fairy-tale
  front: Ce înseamnă umanizarea fantasticului la Creangă?
  back: Ființele fabuloase vorbesc și se poartă ca niște țărani obișnuiți.
- id: ro-fairy-tale-card-08
  lessonId: ro-fairy-tale
  front: Care sunt mărcile oralității într-o narațiune?
  back: Interjecțiile, adresările directe, proverbele, frazele rimate și dativul etic.
- id: ro-fairy-tale-card-09
  lessonId: ro-fairy-tale
  front: Care este schema acțiunii unui basm?
  back: Echilibru, tulburarea lui, plecarea eroului, probe, refacerea echilibrului și răsplată.
- id: ro-novella-card-01
  lessonId: ro-novella
  front: Ce este nuvela?
  back: O specie epică în proză, cu un fir narativ central, conflict puternic și accent pe protagonist.
- id: ro-novella-card-02
  lessonId: ro-novella
  front: Care sunt momentele subiectului?
  back: Expozițiunea, intriga, desfășurarea acțiunii, punctul culminant și deznodământul.
- id: ro-novella-card-03
  lessonId: ro-novella
  front: Care sunt trăsăturile realismului literar?
  back: Verosimilitatea, temele sociale, personajele tipice, tehnica detaliului și naratorul obiectiv.
- id: ro-novella-card-04
  lessonId: ro-novella
  front: Ce urmărește o nuvelă psihologică?
  back: Conflictul interior și transformarea sufletească a personajului.
- id: ro-novella-card-05
  lessonId: ro-novella
  front: Prin ce mijloace face Slavici analiza psihologică?
  back: Prin monolog interior, stil indirect liber și notarea gesturilor.
- id: ro-novella-card-06
  lessonId: ro-novella
  front: Ce volum al lui Slavici din 1881 cuprinde „Moara cu noroc”?
  back: „Novele din popor”.
- id: ro-novella-card-07
  lessonId: ro-novella
  front: Ce temă realistă ilustrează destinul lui Ghiță?
  back: Dezumanizarea provocată de setea de bani.
- id: ro-novella-card-08
  lessonId: ro-novella
  front: Ce este intriga unei narațiuni?
  back: Întâmplarea care strică echilibrul inițial și declanșează conflictul.
- id: ro-novella-card-09
  lessonId: ro-novella
  front: Prin ce se deosebește nuvela de roman?
  back: Nuvela are un fir narativ central și personaje puține; romanul are de obicei mai multe planuri și conflicte.
