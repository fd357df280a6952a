- id: ro-poetic-language-card-01
  lessonId: ro-poetic-language
  front: Prin ce se deosebește ideea poetică de temă?
  back: Tema este aspectul general tratat; ideea poetică este ceea ce spune textul despre el.
- id: ro-poetic-language-card-02
  lessonId: ro-poetic-language
  front: Ce este laitmotivul?
  back: Un motiv care revine insistent în aceeași operă.
- id: ro-poetic-language-card-03
  lessonId: ro-poetic-language
  front: Care sunt mărcile eului liric?
  back: Verbele și pronumele la persoanele I și a II-a, vocativele și exclamațiile.
- id: ro-poetic-language-card-04
  lessonId: ro-poetic-language
  front: Cum deosebești metafora de comparație?
  back: Comparația leagă termenii prin „ca”, „precum”, „asemenea”; metafora îi identifică fără un asemenea cuvânt.
- id: ro-poetic-language-card-05
  lessonId: ro-poetic-language
  front: Ce este oximoronul?
  back: Unirea a doi termeni contradictorii în aceeași sintagmă, ca în „tăcere asurzitoare”.
- id: ro-poetic-language-card-06
  lessonId: ro-poetic-language
  front: Ce schemă are rima încrucișată?
  back: Schema abab. Primul vers rimează cu al treilea, iar al doilea cu al patrulea.
- id: ro-poetic-language-card-07
  lessonId: ro-poetic-language
  front: Unde cade accentul în troheu și unde în iamb?
  back: În troheu, pe prima dintre cele două silabe; în iamb, pe a doua.
- id: ro-poetic-language-card-08
  lessonId: ro-poetic-language
  front: Ce este ingambamentul?
  back: Continuarea unei construcții dintr-un vers în următorul, fără pauză.
- id: ro-poetic-language-card-09
  lessonId: ro-poetic-language
  front: Care sunt cei trei pași ai comentării unei figuri de stil?
  back: O numești, o citezi și arăți cum susține ideea poetică.
