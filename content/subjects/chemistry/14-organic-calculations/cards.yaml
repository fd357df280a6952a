- id: chem-applications-card-01
  lessonId: chem-applications
  front: Ce este conversia utilă?
  back: Procentul din materia primă introdusă care se transformă în produsul dorit.
- id: chem-applications-card-02
  lessonId: chem-applications
  front: Ce este conversia totală a unui proces chimic?
  back: Procentul din materia primă introdusă care se transformă, în orice produs.
- id: chem-applications-card-03
  lessonId: chem-applications
  front: Cum afli randamentul din conversia utilă și cea totală?
  back: $\eta=\frac{C_u}{C_t}\cdot100$
- id: chem-applications-card-04
  lessonId: chem-applications
  front: Cum afli randamentul global al unor reacții succesive?
  back: Înmulțești randamentele etapelor, scrise ca fracții.
- id: chem-applications-card-05
  lessonId: chem-applications
  front: Cum treci de la volumul de oxigen la cel de aer cu 20% oxigen?
  back: Înmulțești cu cinci.
- id: chem-applications-card-06
  lessonId: chem-applications
  front: Ce arată puterea calorică a unui combustibil lichid?
  back: Căldura degajată la arderea completă a unui kilogram.
- id: chem-applications-card-07
  lessonId: chem-applications
  front: Ce formulă are acrilonitrilul?
  back: $\mathrm{CH_2{=}CH{-}CN}$
- id: chem-applications-card-08
  lessonId: chem-applications
  front: Ce polimer este cauciucul natural?
  back: '*cis*-Poliizoprenul.'
- id: chem-applications-card-09
  lessonId: chem-applications
  front: La ce se folosește poliacetatul de vinil?
  back: La adezivi, lacuri și vopsele.
- id: chem-applications-card-10
  lessonId: chem-applications
  front: Prin ce se deosebește un elastomer de un plastomer?
  back: Elastomerul revine la forma inițială după întindere. Plastomerul se modelează la cald și își păstrează noua formă.
- id: chem-applications-card-11
  lessonId: chem-applications
  front: Ce este copolimerizarea?
  back: Polimerizarea împreună a doi sau mai mulți monomeri diferiți, de exemplu butadienă și stiren.
- id: chem-applications-card-12
  lessonId: chem-applications
  front: Ce efect au freonii asupra atmosferei înalte?
  back: Eliberează atomi de clor, care distrug stratul de ozon.
- id: chem-applications-card-13
  lessonId: chem-applications
  front: Ce substanțe se fabrică din cumen?
  back: Fenolul și acetona.
