- id: ro-romanticism-card-01
  lessonId: ro-romanticism
  front: Ce valori opune romantismul rațiunii și regulilor clasice?
  back: Sentimentul, imaginația și libertatea de creație.
- id: ro-romanticism-card-02
  lessonId: ro-romanticism
  front: Care sunt marile teme romantice?
  back: Iubirea, natura, timpul, istoria, cosmosul și condiția geniului.
- id: ro-romanticism-card-03
  lessonId: ro-romanticism
  front: Cum este eroul romantic?
  back: Excepțional, stăpânit de pasiuni și pus în împrejurări excepționale.
- id: ro-romanticism-card-04
  lessonId: ro-romanticism
  front: Ce filosof a influențat concepția eminesciană despre geniu?
  back: Arthur Schopenhauer.
- id: ro-romanticism-card-05
  lessonId: ro-romanticism
  front: Ce basm dovedește inspirația folclorică a poemului „Luceafărul”?
  back: „Fata în grădina de aur”, cules de Richard Kunisch.
- id: ro-romanticism-card-06
  lessonId: ro-romanticism
  front: Ce este alegoria?
  back: Exprimarea unei idei abstracte printr-un șir de imagini sau de întâmplări concrete.
- id: ro-romanticism-card-07
  lessonId: ro-romanticism
  front: Cum se vede amestecul genurilor în „Luceafărul”?
  back: Poemul are schemă epică, dialoguri dramatice și substanță lirică.
- id: ro-romanticism-card-08
  lessonId: ro-romanticism
  front: La ce romantic german apare motivul florii albastre?
  back: La Novalis.
- id: ro-romanticism-card-09
  lessonId: ro-romanticism
  front: Unde evadează romanticul din prezentul care îl dezamăgește?
  back: În vis, în trecut sau în natură.
- id: ro-cosbuc-goga-card-01
  lessonId: ro-cosbuc-goga
  front: Ce păstrează Coșbuc și Goga din romantism?
  back: Inspirația din folclor și din istorie, revolta, figura poetului-profet și natura părtașă la trăiri.
- id: ro-cosbuc-goga-card-02
  lessonId: ro-cosbuc-goga
  front: Ce păstrează Coșbuc și Goga din clasicism?
  back: Compoziția echilibrată, idealul moral, limpezimea exprimării și prozodia riguroasă.
- id: ro-cosbuc-goga-card-03
  lessonId: ro-cosbuc-goga
  front: Ce volum publică George Coșbuc în 1893?
  back: „Balade și idile”.
- id: ro-cosbuc-goga-card-04
  lessonId: ro-cosbuc-goga
  front: Ce este lirismul obiectiv?
  back: Exprimarea sentimentelor prin personaje și scene, în locul confesiunii directe.
- id: ro-cosbuc-goga-card-05
  lessonId: ro-cosbuc-goga
  front: În ce balade înfățișează Coșbuc ceremoniile nunții și înmormântării?
  back: În „Nunta Zamfirei” și în „Moartea lui Fulger”.
- id: ro-cosbuc-goga-card-06
  lessonId: ro-cosbuc-goga
  front: Ce artă poetică deschide volumul „Poezii” (1905), de Octavian Goga?
  back: „Rugăciune”.
- id: ro-cosbuc-goga-card-07
  lessonId: ro-cosbuc-goga
  front: Ce este mesianismul unui poet?
  back: Convingerea că este glasul poporului său și vestitorul izbăvirii lui.
- id: ro-cosbuc-goga-card-08
  lessonId: ro-cosbuc-goga
  front: Prin ce metaforă își definește Goga poezia în finalul textului „Rugăciune”?
  back: „Cântarea pătimirii noastre”.
- id: ro-cosbuc-goga-card-09
  lessonId: ro-cosbuc-goga
  front: Cum evoluează eul liric în „Rugăciune”, de Goga?
  back: De la omul rătăcit și istovit la poetul care dă glas suferinței unui întreg neam.
