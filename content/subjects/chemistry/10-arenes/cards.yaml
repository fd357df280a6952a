- id: chem-arenes-card-01
  lessonId: chem-arenes
  front: Ce înseamnă caracter aromatic?
  back: Nucleul dă ușor substituții și greu adiții sau oxidări.
- id: chem-arenes-card-02
  lessonId: chem-arenes
  front: Câți electroni pi delocalizați are benzenul?
  back: Șase.
- id: chem-arenes-card-03
  lessonId: chem-arenes
  front: Ce conține amestecul sulfonitric?
  back: Acid azotic și acid sulfuric concentrați.
- id: chem-arenes-card-04
  lessonId: chem-arenes
  front: În ce poziții orientează substituenții de ordinul I?
  back: În orto și para.
- id: chem-arenes-card-05
  lessonId: chem-arenes
  front: În ce poziție orientează grupa nitro un nou substituent?
  back: În meta.
- id: chem-arenes-card-06
  lessonId: chem-arenes
  front: Ce este cumenul?
  back: Izopropilbenzenul, obținut din benzen și propenă.
- id: chem-arenes-card-07
  lessonId: chem-arenes
  front: Ce formulă are radicalul benzil?
  back: $\mathrm{C_6H_5{-}CH_2{-}}$
- id: chem-arenes-card-08
  lessonId: chem-arenes
  front: Ce produs predomină la mononitrarea naftalinei?
  back: 1-nitronaftalina, cu grupa nitro în poziția $\alpha$.
- id: chem-arenes-card-09
  lessonId: chem-arenes
  front: Ce rezultă la oxidarea toluenului cu permanganat în mediu acid?
  back: Acid benzoic, $\mathrm{C_6H_5{-}COOH}$.
