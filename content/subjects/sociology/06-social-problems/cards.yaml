- id: soc-problems-card-01
  lessonId: soc-problems
  front: Ce este o problemă socială?
  back: O situație care afectează mulți oameni, este considerată nedorită și cere intervenție colectivă.
- id: soc-problems-card-02
  lessonId: soc-problems
  front: Prin ce diferă stereotipul, prejudecata și discriminarea?
  back: Stereotipul este o credință, prejudecata este o atitudine, iar discriminarea este un comportament.
- id: soc-problems-card-03
  lessonId: soc-problems
  front: Ce înțelege sociologia prin discriminare pozitivă?
  back: Sprijinul special acordat unor categorii defavorizate, pentru apropierea șanselor.
- id: soc-problems-card-04
  lessonId: soc-problems
  front: Prin ce diferă devianța de infracțiune?
  back: Devianța încalcă orice normă socială; infracțiunea încalcă legea penală.
- id: soc-problems-card-05
  lessonId: soc-problems
  front: Ce este anomia?
  back: Slăbirea normelor sociale, mai ales în perioade de schimbare bruscă.
- id: soc-problems-card-06
  lessonId: soc-problems
  front: Ce este delincvența juvenilă?
  back: Încălcarea legii penale de către minori.
- id: soc-problems-card-07
  lessonId: soc-problems
  front: Ce este conflictul social?
  back: Confruntarea dintre grupuri cu interese sau valori incompatibile.
- id: soc-problems-card-08
  lessonId: soc-problems
  front: Ce este corupția?
  back: Folosirea abuzivă a unei funcții sau a influenței pentru un câștig personal.
- id: soc-problems-card-09
  lessonId: soc-problems
  front: Prin ce diferă sărăcia absolută de cea relativă?
  back: Prima înseamnă lipsa celor necesare traiului; a doua, resurse mult sub nivelul obișnuit al societății.
- id: soc-problems-card-10
  lessonId: soc-problems
  front: Ce este xenofobia?
  back: Teama și ostilitatea față de străini.
- id: soc-problems-card-11
  lessonId: soc-problems
  front: Ce este sexismul?
  back: Desconsiderarea unei persoane din cauza sexului ei. Disprețul față de femei se numește misoginism.
