- id: philo-human-nature-card-01
  lessonId: philo-human-nature
  front: Ce ramură a filosofiei cercetează ce este omul?
  back: Antropologia filosofică.
- id: philo-human-nature-card-02
  lessonId: philo-human-nature
  front: Ce înseamnă _zoon politikon_ la Aristotel?
  back: Omul este din natură o ființă socială, care se împlinește numai în cetate.
- id: philo-human-nature-card-03
  lessonId: philo-human-nature
  front: Cum deosebește Aristotel vocea de grai?
  back: Vocea semnalează plăcerea și durerea. Graiul, propriu omului, exprimă utilul și vătămătorul, dreptul și nedreptul.
- id: philo-human-nature-card-04
  lessonId: philo-human-nature
  front: Ce trei cauze ale conflictului găsește Hobbes în natura omului?
  back: Competiția, neîncrederea și dorința de glorie.
- id: philo-human-nature-card-05
  lessonId: philo-human-nature
  front: Cum este omul natural la Rousseau?
  back: Bun, izolat și capabil de milă. Societatea îl corupe.
- id: philo-human-nature-card-06
  lessonId: philo-human-nature
  front: Ce sunt _res cogitans_ și _res extensa_ la Descartes?
  back: Substanța cugetătoare (sufletul) și substanța întinsă (corpul).
- id: philo-human-nature-card-07
  lessonId: philo-human-nature
  front: Ce exprimă imaginea trestiei gânditoare a lui Pascal?
  back: Omul este fragil prin trup, dar măreț prin gândire.
- id: philo-human-nature-card-08
  lessonId: philo-human-nature
  front: Care este, la Blaga, modul de existență specific omului?
  back: Existența întru mister și pentru revelare, din care se naște cultura.
- id: philo-human-nature-card-09
  lessonId: philo-human-nature
  front: Ce înseamnă teza lui Sartre că existența precedă esența?
  back: Omul nu are o natură dată dinainte, ci se definește prin alegeri și fapte.
- id: philo-life-meaning-card-01
  lessonId: philo-life-meaning
  front: Ce este condiția umană?
  back: Ansamblul datelor și limitelor oricărei vieți omenești, precum traiul printre alții, suferința și moartea.
- id: philo-life-meaning-card-02
  lessonId: philo-life-meaning
  front: Când spunem că sensul vieții este imanent?
  back: Când se află în viața însăși, nu într-o realitate de dincolo de lume.
- id: philo-life-meaning-card-03
  lessonId: philo-life-meaning
  front: Ce dă sens vieții în dialogul _Phaidon_ al lui Platon?
  back: Grija pentru sufletul nemuritor, prin căutarea adevărului.
- id: philo-life-meaning-card-04
  lessonId: philo-life-meaning
  front: Unde își află omul împlinirea, după Augustin?
  back: În Dumnezeu, nu în bunurile trecătoare.
- id: philo-life-meaning-card-05
  lessonId: philo-life-meaning
  front: Cum combate Epicur frica de moarte?
  back: Cât trăim, moartea nu este prezentă, iar când vine ea, noi nu mai simțim nimic.
- id: philo-life-meaning-card-06
  lessonId: philo-life-meaning
  front: Care este izvorul suferinței la Schopenhauer?
  back: Voința oarbă de a trăi, care naște mereu alte dorințe.
- id: philo-life-meaning-card-07
  lessonId: philo-life-meaning
  front: Ce numește Nietzsche nihilism?
  back: Situația în care valorile supreme își pierd valoarea, iar viața pare fără scop.
- id: philo-life-meaning-card-08
  lessonId: philo-life-meaning
  front: Ce trei consecințe trage Camus din absurd?
  back: Revolta, libertatea și pasiunea.
- id: philo-life-meaning-card-09
  lessonId: philo-life-meaning
  front: De unde vine sensul vieții, după Sartre?
  back: Fiecare om îl creează prin proiectele în care se angajează.
