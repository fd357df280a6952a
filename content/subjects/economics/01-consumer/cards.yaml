- id: econ-needs-resources-card-01
  lessonId: econ-needs-resources
  front: Ce sunt nevoile, în economie?
  back: Cerințele a căror satisfacere le este necesară oamenilor pentru a trăi și a se dezvolta.
- id: econ-needs-resources-card-02
  lessonId: econ-needs-resources
  front: Ce înseamnă că nevoile sunt limitate în capacitate?
  back: Intensitatea unei nevoi scade pe măsură ce este satisfăcută, până la saturație.
- id: econ-needs-resources-card-03
  lessonId: econ-needs-resources
  front: Ce înseamnă că două nevoi sunt complementare?
  back: Satisfacerea uneia o atrage după sine pe cealaltă.
- id: econ-needs-resources-card-04
  lessonId: econ-needs-resources
  front: Care sunt resursele economice primare?
  back: Resursele naturale și resursele umane.
- id: econ-needs-resources-card-05
  lessonId: econ-needs-resources
  front: Ce sunt resursele derivate?
  back: Resurse create de oameni pe baza celor primare, precum utilajele, clădirile și cunoștințele tehnice.
- id: econ-needs-resources-card-06
  lessonId: econ-needs-resources
  front: De ce este permanentă raritatea resurselor?
  back: Pentru că nevoile sporesc și se diversifică mai repede decât resursele.
- id: econ-needs-resources-card-07
  lessonId: econ-needs-resources
  front: Ce întrebări alcătuiesc problema fundamentală a economiei?
  back: Ce și cât să producem? Cum? Pentru cine?
- id: econ-needs-resources-card-08
  lessonId: econ-needs-resources
  front: Ce este un bun economic?
  back: Un bun rar în raport cu nevoile, obținut cu un consum de resurse.
- id: econ-needs-resources-card-09
  lessonId: econ-needs-resources
  front: Cum se împart bunurile economice după destinație?
  back: În bunuri de consum (satisfactori) și bunuri de producție (prodfactori).
- id: econ-utility-card-01
  lessonId: econ-utility
  front: Ce este costul de oportunitate?
  back: Valoarea celei mai bune alternative la care renunți când alegi.
- id: econ-utility-card-02
  lessonId: econ-utility
  front: Ce arată frontiera posibilităților de producție?
  back: Combinațiile maxime de două bunuri care se pot obține cu resursele și tehnologia date.
- id: econ-utility-card-03
  lessonId: econ-utility
  front: Ce este utilitatea economică?
  back: Satisfacția pe care o anumită persoană o așteaptă de la o cantitate dintr-un bun, în împrejurări date.
- id: econ-utility-card-04
  lessonId: econ-utility
  front: Care este formula utilității marginale?
  back: $U_{mg}=\frac{\Delta U_T}{\Delta Q}$
- id: econ-utility-card-05
  lessonId: econ-utility
  front: Ce spune legea utilității marginale descrescânde?
  back: Fiecare unitate consumată în plus aduce o satisfacție mai mică decât precedenta.
- id: econ-utility-card-06
  lessonId: econ-utility
  front: Cât este utilitatea marginală în punctul de saturație?
  back: Zero. Utilitatea totală este atunci maximă.
- id: econ-utility-card-07
  lessonId: econ-utility
  front: Ce este dezutilitatea?
  back: Utilitatea marginală negativă, apărută când consumul depășește saturația.
- id: econ-utility-card-08
  lessonId: econ-utility
  front: Care este ecuația liniei bugetului pentru bunurile X și Y?
  back: $V=x\cdot P_X+y\cdot P_Y$
- id: econ-utility-card-09
  lessonId: econ-utility
  front: Care este condiția de echilibru a consumatorului?
  back: $\frac{U_{mgX}}{P_X}=\frac{U_{mgY}}{P_Y}$, cu întregul venit cheltuit.
- id: econ-needs-resources-card-10
  lessonId: econ-needs-resources
  front: Ce sunt serviciile nemarfare?
  back: Servicii oferite gratuit sau aproape gratuit, finanțate din impozite ori din contribuții voluntare.
- id: econ-needs-resources-card-11
  lessonId: econ-needs-resources
  front: Ce funcții economice au administrațiile publice?
  back: Produc servicii nemarfare și redistribuie veniturile.
- id: econ-needs-resources-card-12
  lessonId: econ-needs-resources
  front: Ce sunt administrațiile private?
  back: Organizații fără scop lucrativ, precum asociațiile și fundațiile, care oferă servicii nemarfare din contribuții voluntare.
