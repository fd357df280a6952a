- id: chem-atom-card-01
  lessonId: chem-atom
  front: Ce arată numărul atomic $Z$?
  back: Numărul protonilor din nucleu.
- id: chem-atom-card-02
  lessonId: chem-atom
  front: Cum afli numărul neutronilor unui atom?
  back: 'Scazi numărul atomic din numărul de masă: $A-Z$.'
- id: chem-atom-card-03
  lessonId: chem-atom
  front: Ce sunt izotopii?
  back: Specii de atomi cu același număr atomic și numere de masă diferite.
- id: chem-atom-card-04
  lessonId: chem-atom
  front: În ce ordine se ocupă cu electroni primele șase substraturi?
  back: 1s, 2s, 2p, 3s, 3p, 4s.
- id: chem-atom-card-05
  lessonId: chem-atom
  front: Ce spune principiul lui Pauli?
  back: Un orbital conține cel mult doi electroni, cu spin opus.
- id: chem-atom-card-06
  lessonId: chem-atom
  front: Ce spune regula lui Hund?
  back: Orbitalii unui substrat se ocupă întâi cu câte un electron și abia apoi cu al doilea.
- id: chem-atom-card-07
  lessonId: chem-atom
  front: Cum afli perioada unui element din configurația electronică?
  back: Este numărul ultimului strat ocupat.
- id: chem-atom-card-08
  lessonId: chem-atom
  front: Cum variază electronegativitatea în tabelul periodic?
  back: Crește de la stânga la dreapta în perioadă și de jos în sus în grupele principale.
- id: chem-atom-card-09
  lessonId: chem-atom
  front: Ce sunt speciile izoelectronice?
  back: Specii cu același număr de electroni, ca $\mathrm{Na^+}$, $\mathrm{F^-}$ și $\mathrm{Ne}$.
