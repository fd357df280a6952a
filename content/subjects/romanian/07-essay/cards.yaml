- id: ro-essay-card-01
  lessonId: ro-essay
  front: Ce pierzi dacă eseul de la română are sub 400 de cuvinte?
  back: Toate cele 12 puncte de redactare.
- id: ro-essay-card-02
  lessonId: ro-essay
  front: Care sunt reperele eseului despre particularitățile unui text?
  back: Încadrarea prin două trăsături; tema în două secvențe sau imagini; două elemente de compoziție ori de limbaj.
- id: ro-essay-card-03
  lessonId: ro-essay
  front: Care sunt reperele eseului despre un personaj?
  back: Statutul social, psihologic și moral; o trăsătură în două secvențe; două elemente de construcție.
- id: ro-essay-card-04
  lessonId: ro-essay
  front: Care sunt reperele eseului despre relația dintre două personaje?
  back: Statutul fiecăruia; evoluția relației în două secvențe; două elemente de construcție.
- id: ro-essay-card-05
  lessonId: ro-essay
  front: Cât valorează în eseu o secvență comentată față de una doar povestită?
  back: 2 puncte față de 1 punct.
- id: ro-essay-card-06
  lessonId: ro-essay
  front: Care sunt părțile unui paragraf de analiză literară?
  back: Afirmația, dovada din operă și interpretarea.
- id: ro-essay-card-07
  lessonId: ro-essay
  front: Ce este incipitul?
  back: Secvența de început a unui text, care îl introduce pe cititor în lumea operei.
- id: ro-essay-card-08
  lessonId: ro-essay
  front: Ce este conflictul interior?
  back: Lupta dintre dorințele, sentimentele sau valorile aceluiași personaj.
- id: ro-essay-card-09
  lessonId: ro-essay
  front: Care criteriu de redactare valorează cel mai mult în eseul literar?
  back: Abilitățile de analiză și de argumentare, cu 3 puncte.
- id: ro-essay-card-10
  lessonId: ro-essay
  front: Care sunt cele trei genuri literare?
  back: Epic, liric și dramatic.
- id: ro-essay-card-11
  lessonId: ro-essay
  front: Ce specii studiate poți alege când eseul cere un „text narativ”?
  back: Basmul cult, nuvela sau romanul, toate din genul epic.
