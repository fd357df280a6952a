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
