- id: soc-knowledge-card-01
  lessonId: soc-knowledge
  front: Ce este sociologia?
  back: Știința care studiază relațiile dintre oameni, grupurile, instituțiile și schimbarea lor.
- id: soc-knowledge-card-02
  lessonId: soc-knowledge
  front: Cine a consacrat termenul „sociologie”?
  back: Auguste Comte, în secolul al XIX-lea.
- id: soc-knowledge-card-03
  lessonId: soc-knowledge
  front: Ce este faptul social, la Durkheim?
  back: Un mod de a acționa, de a gândi sau de a simți exterior individului și constrângător.
- id: soc-knowledge-card-04
  lessonId: soc-knowledge
  front: Cine a întemeiat Școala sociologică de la București?
  back: Dimitrie Gusti.
- id: soc-knowledge-card-05
  lessonId: soc-knowledge
  front: Ce limite are cunoașterea comună a societății?
  back: Este subiectivă, vagă, pornește de la puține cazuri și nu este verificată metodic.
- id: soc-knowledge-card-06
  lessonId: soc-knowledge
  front: Ce este o ipoteză sociologică?
  back: Un enunț testabil despre relația probabilă dintre cel puțin două variabile.
- id: soc-knowledge-card-07
  lessonId: soc-knowledge
  front: Prin ce diferă variabila independentă de cea dependentă într-o cercetare?
  back: Prima este cauza presupusă; a doua este efectul măsurat.
- id: soc-knowledge-card-08
  lessonId: soc-knowledge
  front: Ce este un indicator, în cercetarea sociologică?
  back: Un semn observabil și măsurabil al unui concept abstract.
- id: soc-knowledge-card-09
  lessonId: soc-knowledge
  front: Ce cere neutralitatea axiologică?
  back: Despărțirea constatării faptelor de judecățile de valoare ale cercetătorului.
- id: soc-methods-card-01
  lessonId: soc-methods
  front: Care sunt principalele metode de cercetare sociologică?
  back: Ancheta, observația, experimentul și analiza documentelor.
- id: soc-methods-card-02
  lessonId: soc-methods
  front: Care sunt cele două tehnici principale ale anchetei sociologice?
  back: Chestionarul și interviul.
- id: soc-methods-card-03
  lessonId: soc-methods
  front: Prin ce diferă întrebările închise de cele deschise?
  back: Cele închise oferă răspunsuri dinainte stabilite; cele deschise lasă răspunsul liber.
- id: soc-methods-card-04
  lessonId: soc-methods
  front: Când este reprezentativ un eșantion?
  back: Când reproduce structura populației din care a fost extras.
- id: soc-methods-card-05
  lessonId: soc-methods
  front: Ce este sondajul de opinie?
  back: O anchetă rapidă, pe bază de chestionar și de eșantion, despre o temă de interes public.
- id: soc-methods-card-06
  lessonId: soc-methods
  front: Ce este observația participativă?
  back: Observația în care cercetătorul ia parte la viața grupului studiat.
- id: soc-methods-card-07
  lessonId: soc-methods
  front: Ce metodă sociologică verifică cel mai bine o relație cauzală?
  back: Experimentul, fiindcă modifică variabila independentă în condiții controlate.
- id: soc-methods-card-08
  lessonId: soc-methods
  front: Ce este analiza de conținut?
  back: Clasificarea și numărarea sistematică a temelor dintr-un ansamblu de mesaje.
- id: soc-methods-card-09
  lessonId: soc-methods
  front: Ce este monografia sociologică?
  back: Studiul complet al unei singure unități sociale, prin mai multe metode.
