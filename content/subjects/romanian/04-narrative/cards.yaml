- id: ro-perspective-card-01
  lessonId: ro-perspective
  front: Ce este perspectiva narativă?
  back: Punctul de vedere din care naratorul prezintă întâmplările și personajele.
- id: ro-perspective-card-02
  lessonId: ro-perspective
  front: După ce recunoști perspectiva narativă obiectivă?
  back: După relatarea la persoana a III-a, făcută de un narator detașat, de regulă omniscient.
- id: ro-perspective-card-03
  lessonId: ro-perspective
  front: După ce recunoști perspectiva narativă subiectivă?
  back: După relatarea la persoana I, implicarea afectivă și cunoașterea limitată a naratorului.
- id: ro-perspective-card-04
  lessonId: ro-perspective
  front: Care sunt instanțele comunicării narative?
  back: Autorul, naratorul, personajele și cititorul.
- id: ro-perspective-card-05
  lessonId: ro-perspective
  front: Ce înseamnă viziunea „dindărăt”?
  back: Naratorul știe mai mult decât personajele; focalizarea este zero.
- id: ro-perspective-card-06
  lessonId: ro-perspective
  front: Ce redă naratorul în focalizarea externă?
  back: Numai ce se vede și se aude, fără gândurile personajelor.
- id: ro-perspective-card-07
  lessonId: ro-perspective
  front: Ce este naratorul-martor?
  back: Un narator prezent în lumea povestită, care relatează întâmplările altora.
- id: ro-perspective-card-08
  lessonId: ro-perspective
  front: Când este un narator necreditabil?
  back: Când emoțiile, interesele sau neștiința îi deformează relatarea.
- id: ro-perspective-card-09
  lessonId: ro-perspective
  front: Cum se împart cele 10 puncte de la Subiectul al II-lea, la română?
  back: 6 pentru conținut și 4 pentru redactare. Redactarea se punctează de la 50 de cuvinte.
- id: ro-characterization-card-01
  lessonId: ro-characterization
  front: Cine poate face caracterizarea directă a unui personaj?
  back: Naratorul, alte personaje sau personajul însuși.
- id: ro-characterization-card-02
  lessonId: ro-characterization
  front: Din ce se deduc trăsăturile în caracterizarea indirectă?
  back: Din fapte, gesturi, limbaj, gânduri, relații, îmbrăcăminte, mediu și nume.
- id: ro-characterization-card-03
  lessonId: ro-characterization
  front: Ce este un personaj plat?
  back: Un personaj previzibil, construit în jurul unei singure trăsături.
- id: ro-characterization-card-04
  lessonId: ro-characterization
  front: Ce este un personaj tipic?
  back: Un personaj care reprezintă o categorie umană sau socială, precum avarul ori arivistul.
- id: ro-characterization-card-05
  lessonId: ro-characterization
  front: Cine este antagonistul unei opere?
  back: Personajul care i se opune protagonistului.
- id: ro-characterization-card-06
  lessonId: ro-characterization
  front: Ce este monologul interior?
  back: Redarea gândurilor nerostite ale personajului, cu propriile lui cuvinte.
- id: ro-characterization-card-07
  lessonId: ro-characterization
  front: Cum recunoști stilul indirect liber?
  back: Gândurile personajului apar la persoana a III-a, cu intonația lui, fără verb de declarație.
- id: ro-characterization-card-08
  lessonId: ro-characterization
  front: Ce cuprinde statutul social al unui personaj?
  back: Ocupația, averea și locul în familie sau în comunitate.
- id: ro-characterization-card-09
  lessonId: ro-characterization
  front: Ce trei lucruri scrii când prezinți o modalitate de caracterizare?
  back: Numele modalității, un citat și trăsătura dezvăluită.
