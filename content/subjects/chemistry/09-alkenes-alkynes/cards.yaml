- id: chem-alkenes-card-01
  lessonId: chem-alkenes
  front: Care este formula generală a alchenelor?
  back: $\mathrm{C_{n}H_{2n}}$, cu $n\ge2$.
- id: chem-alkenes-card-02
  lessonId: chem-alkenes
  front: Ce spune regula lui Markovnikov?
  back: Hidrogenul din hidracid sau din apă se leagă de carbonul dublei legături mai bogat în hidrogen.
- id: chem-alkenes-card-03
  lessonId: chem-alkenes
  front: Ce metale catalizează hidrogenarea alchenelor?
  back: Nichelul, platina și paladiul.
- id: chem-alkenes-card-04
  lessonId: chem-alkenes
  front: Ce observi când o alchenă trece printr-o soluție de brom?
  back: Soluția brun-roșcată se decolorează.
- id: chem-alkenes-card-05
  lessonId: chem-alkenes
  front: Ce alcool rezultă majoritar la hidratarea propenei?
  back: 2-propanolul.
- id: chem-alkenes-card-06
  lessonId: chem-alkenes
  front: Cum calculezi gradul de polimerizare?
  back: Împarți masa molară a polimerului la masa molară a monomerului.
- id: chem-alkenes-card-07
  lessonId: chem-alkenes
  front: Când are o alchenă izomeri geometrici?
  back: Când fiecare carbon al legăturii duble poartă doi substituenți diferiți.
- id: chem-alkenes-card-08
  lessonId: chem-alkenes
  front: Ce este un derivat dihalogenat vicinal?
  back: Un compus cu cei doi halogeni la atomi de carbon vecini.
- id: chem-alkenes-card-09
  lessonId: chem-alkenes
  front: În ce transformă reactivul Baeyer o alchenă?
  back: Într-un diol vicinal.
- id: chem-alkynes-card-01
  lessonId: chem-alkynes
  front: Care este formula generală a alchinelor?
  back: $\mathrm{C_{n}H_{2n{-}2}}$, cu $n\ge2$.
- id: chem-alkynes-card-02
  lessonId: chem-alkynes
  front: Din ce se obține acetilena în laborator?
  back: Din carbură de calciu, $\mathrm{CaC_2}$, și apă.
- id: chem-alkynes-card-03
  lessonId: chem-alkynes
  front: Ce catalizator oprește hidrogenarea unei alchine la alchenă?
  back: Paladiul otrăvit cu săruri de plumb.
- id: chem-alkynes-card-04
  lessonId: chem-alkynes
  front: Ce produs stabil dă acetilena prin adiția apei?
  back: Etanal, $\mathrm{CH_3{-}CH{=}O}$.
- id: chem-alkynes-card-05
  lessonId: chem-alkynes
  front: Ce catalizatori cere reacția Kucerov?
  back: Sulfat de mercur(II) și acid sulfuric.
- id: chem-alkynes-card-06
  lessonId: chem-alkynes
  front: Ce monomer rezultă din acetilenă și acid clorhidric?
  back: Clorura de vinil, $\mathrm{CH_2{=}CHCl}$.
- id: chem-alkynes-card-07
  lessonId: chem-alkynes
  front: Ce rezultă din acetilenă și brom în exces?
  back: 1,1,2,2-tetrabromoetan.
- id: chem-alkynes-card-08
  lessonId: chem-alkynes
  front: La ce se folosește flacăra oxiacetilenică?
  back: La sudarea și tăierea metalelor.
- id: chem-alkynes-card-09
  lessonId: chem-alkynes
  front: Ce este un enol?
  back: Un compus, de obicei instabil, cu hidroxilul legat de un carbon al unei legături duble C=C.
