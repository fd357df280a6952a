- id: ro-interwar-novel-card-01
  lessonId: ro-interwar-novel
  front: Ce este romanul?
  back: Specia epică în proză, de mari dimensiuni, cu acțiune complexă, de obicei pe mai multe planuri, și personaje numeroase.
- id: ro-interwar-novel-card-02
  lessonId: ro-interwar-novel
  front: Ce carte din 1920 impune romanul realist obiectiv în literatura română?
  back: „Ion”, de Liviu Rebreanu.
- id: ro-interwar-novel-card-03
  lessonId: ro-interwar-novel
  front: Care sunt trăsăturile unui roman balzacian?
  back: Temele moștenirii și paternității, reperele exacte, descrierea amănunțită a mediului și personajele tipice.
- id: ro-interwar-novel-card-04
  lessonId: ro-interwar-novel
  front: Ce este reflectarea poliedrică?
  back: Prezentarea unui personaj prin imaginile diferite pe care și le fac ceilalți despre el.
- id: ro-interwar-novel-card-05
  lessonId: ro-interwar-novel
  front: Ce este comportamentismul ca tehnică narativă?
  back: Prezentarea personajului numai prin fapte, gesturi și replici, fără acces la gândurile lui.
- id: ro-interwar-novel-card-06
  lessonId: ro-interwar-novel
  front: Ce înseamnă realismul mitic?
  back: O lume verosimilă, în care întâmplările urmează tipare de mit și de ritual, ca în „Baltagul”.
- id: ro-interwar-novel-card-07
  lessonId: ro-interwar-novel
  front: Ce înseamnă autenticitatea pentru Camil Petrescu?
  back: Redarea sinceră a experienței trăite, la persoana I, fără înfrumusețări.
- id: ro-interwar-novel-card-08
  lessonId: ro-interwar-novel
  front: Cum este organizat timpul în romanul subiectiv?
  back: După mișcarea memoriei și a conștiinței, nu doar după cronologia faptelor.
- id: ro-interwar-novel-card-09
  lessonId: ro-interwar-novel
  front: Ce este un roman al experienței?
  back: Un roman în care eroul se cunoaște prin trăiri decisive, precum iubirea și războiul, redate cât mai autentic.
- id: ro-postwar-novel-card-01
  lessonId: ro-postwar-novel
  front: Ce a fost realismul socialist?
  back: Doctrina impusă de regimul comunist, care transforma literatura în propagandă de partid.
- id: ro-postwar-novel-card-02
  lessonId: ro-postwar-novel
  front: Despre ce vorbesc romanele „obsedantului deceniu”?
  back: Despre abuzurile regimului comunist din anii 1950.
- id: ro-postwar-novel-card-03
  lessonId: ro-postwar-novel
  front: Care este marea temă a romanului postbelic?
  back: Raportul dintre individ și istorie.
- id: ro-postwar-novel-card-04
  lessonId: ro-postwar-novel
  front: Ce roman postbelic apare în două volume, în 1955 și 1967?
  back: „Moromeții”, de Marin Preda.
- id: ro-postwar-novel-card-05
  lessonId: ro-postwar-novel
  front: Cum limitează Marin Preda omnisciența naratorului?
  back: Prin personaje-reflector, care filtrează faptele prin propria conștiință.
- id: ro-postwar-novel-card-06
  lessonId: ro-postwar-novel
  front: Ce este elipsa narativă?
  back: Un salt în timp peste o perioadă care nu este povestită.
- id: ro-postwar-novel-card-07
  lessonId: ro-postwar-novel
  front: Ce tip nou de țăran aduce Marin Preda în literatură?
  back: Țăranul contemplativ și ironic, cu o viață interioară bogată.
- id: ro-postwar-novel-card-08
  lessonId: ro-postwar-novel
  front: Ce motiv dă simetrie primului volum din „Moromeții”?
  back: Timpul, care pare răbdător la început și nu mai are răbdare la sfârșit.
- id: ro-postwar-novel-card-09
  lessonId: ro-postwar-novel
  front: Care este ultimul roman al lui Marin Preda?
  back: „Cel mai iubit dintre pământeni”, din 1980.
