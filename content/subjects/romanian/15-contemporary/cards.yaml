- id: ro-postwar-poetry-card-01
  lessonId: ro-postwar-poetry
  front: Ce este poezia proletcultistă?
  back: Poezia de propagandă din primul deceniu comunist, care laudă partidul și munca în limbaj de lozincă.
- id: ro-postwar-poetry-card-02
  lessonId: ro-postwar-poetry
  front: Ce este neomodernismul?
  back: Orientarea generației anilor 1960, care redescoperă lirismul și reface legătura cu modernismul interbelic.
- id: ro-postwar-poetry-card-03
  lessonId: ro-postwar-poetry
  front: După ce trăsături recunoști o poezie neomodernistă?
  back: Subiectivitate, metafore insolite, ambiguitate, concretizarea abstractului și prozodie liberă.
- id: ro-postwar-poetry-card-04
  lessonId: ro-postwar-poetry
  front: Ce poet anunță generația șaizecistă prin „Moartea căprioarei”?
  back: Nicolae Labiș.
- id: ro-postwar-poetry-card-05
  lessonId: ro-postwar-poetry
  front: Ce volum publică Nichita Stănescu în 1964?
  back: „O viziune a sentimentelor”.
- id: ro-postwar-poetry-card-06
  lessonId: ro-postwar-poetry
  front: Ce este o metaforă explicită?
  back: O metaforă în care apar ambii termeni, ca în „Leoaică tânără, iubirea”.
- id: ro-postwar-poetry-card-07
  lessonId: ro-postwar-poetry
  front: Ce înseamnă concretizarea abstractului în poezie?
  back: Ideile și sentimentele primesc trup, greutate și mișcare.
- id: ro-postwar-poetry-card-08
  lessonId: ro-postwar-poetry
  front: Ce înseamnă demitizarea în poezia lui Marin Sorescu?
  back: Aducerea marilor teme și figuri la scara vieții obișnuite, prin ironie și limbaj familiar.
- id: ro-postwar-poetry-card-09
  lessonId: ro-postwar-poetry
  front: Prin ce diferă termenii „postbelic” și „postmodern”?
  back: Primul numește perioada de după al Doilea Război Mondial; al doilea, o orientare afirmată la noi în jurul anului 1980.
- id: ro-postmodernism-card-01
  lessonId: ro-postmodernism
  front: Ce este avangarda literară?
  back: Ansamblul mișcărilor radicale din primele decenii ale secolului al XX-lea, care neagă tradiția și convențiile artei.
- id: ro-postmodernism-card-02
  lessonId: ro-postmodernism
  front: Ce scriitor născut în România este printre inițiatorii dadaismului?
  back: Tristan Tzara, la Zürich, în 1916.
- id: ro-postmodernism-card-03
  lessonId: ro-postmodernism
  front: Ce revistă de avangardă a condus Ion Vinea?
  back: „Contimporanul”, de orientare constructivistă.
- id: ro-postmodernism-card-04
  lessonId: ro-postmodernism
  front: Ce explorează suprarealismul?
  back: Visul și inconștientul, mai ales prin dicteu automat.
- id: ro-postmodernism-card-05
  lessonId: ro-postmodernism
  front: Ce este intertextualitatea?
  back: Legătura unui text cu altele, prin citat, aluzie, parodie sau pastișă.
- id: ro-postmodernism-card-06
  lessonId: ro-postmodernism
  front: Prin ce se deosebește parodia de pastișă?
  back: Parodia imită cu intenție comică; pastișa imită un stil fără să-l ridiculizeze.
- id: ro-postmodernism-card-07
  lessonId: ro-postmodernism
  front: Ce este un metaroman?
  back: Un roman care își comentează propria construcție.
- id: ro-postmodernism-card-08
  lessonId: ro-postmodernism
  front: La ce cenaclu bucureștean s-au format mulți poeți optzeciști?
  back: La Cenaclul de Luni, condus de Nicolae Manolescu.
- id: ro-postmodernism-card-09
  lessonId: ro-postmodernism
  front: Ce carte din 1984 are subtitlul „roman împotriva memoriei”?
  back: „Zmeura de câmpie”, de Mircea Nedelciu.
- id: ro-postwar-poetry-card-10
  lessonId: ro-postwar-poetry
  front: Ce aduc poeții optzeciști în locul metaforei solemne a neomoderniștilor?
  back: Viața de zi cu zi, vorbirea străzii, ironia și trimiterile la alte opere.
- id: ro-postwar-poetry-card-11
  lessonId: ro-postwar-poetry
  front: Cine a scris „Poema chiuvetei” și cărei orientări îi aparține textul?
  back: Mircea Cărtărescu. Textul aparține postmodernismului.
