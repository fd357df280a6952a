- id: chem-alkanes-card-01
  lessonId: chem-alkanes
  front: Care este formula generală a alcanilor?
  back: $\mathrm{C_{n}H_{2n+2}}$
- id: chem-alkanes-card-02
  lessonId: chem-alkanes
  front: Care este primul alcan cu izomeri de catenă?
  back: Butanul, $\mathrm{C_4H_{10}}$.
- id: chem-alkanes-card-03
  lessonId: chem-alkanes
  front: Cum influențează ramificarea punctul de fierbere al alcanilor izomeri?
  back: Îl micșorează.
- id: chem-alkanes-card-04
  lessonId: chem-alkanes
  front: În ce condiții se clorurează alcanii?
  back: La lumină sau la temperatură înaltă.
- id: chem-alkanes-card-05
  lessonId: chem-alkanes
  front: Ce formulă are cloroformul?
  back: $\mathrm{CHCl_3}$
- id: chem-alkanes-card-06
  lessonId: chem-alkanes
  front: Ce rezultă prin cracarea unui alcan?
  back: Un alcan și o alchenă cu molecule mai mici.
- id: chem-alkanes-card-07
  lessonId: chem-alkanes
  front: Ce legături se rup la dehidrogenarea unui alcan?
  back: Legături carbon–hidrogen.
- id: chem-alkanes-card-08
  lessonId: chem-alkanes
  front: Care este ecuația arderii complete a metanului?
  back: $$\mathrm{CH_4 + 2O_2 \to  CO_2 + 2H_2O}$$
- id: chem-alkanes-card-09
  lessonId: chem-alkanes
  front: Care este denumirea sistematică a neopentanului?
  back: 2,2-dimetilpropan.
- id: chem-gasoline-card-01
  lessonId: chem-gasoline
  front: Cum se definește cifra octanică?
  back: Procentul de volum de izooctan din amestecul cu n-heptan care rezistă la detonație la fel ca benzina.
- id: chem-gasoline-card-02
  lessonId: chem-gasoline
  front: Ce hidrocarbură are, prin convenție, cifra octanică zero?
  back: Heptanul cu catenă liniară (n-heptanul).
- id: chem-gasoline-card-03
  lessonId: chem-gasoline
  front: Care este denumirea sistematică a izooctanului?
  back: 2,2,4-trimetilpentan.
- id: chem-gasoline-card-04
  lessonId: chem-gasoline
  front: Ce clase de hidrocarburi conține petrolul?
  back: Alcani, cicloalcani și arene.
- id: chem-gasoline-card-05
  lessonId: chem-gasoline
  front: Pe ce se bazează distilarea fracționată?
  back: Pe diferențele dintre punctele de fierbere.
- id: chem-gasoline-card-06
  lessonId: chem-gasoline
  front: Ce este detonația într-un motor pe benzină?
  back: Autoaprinderea necontrolată a unei părți din amestecul de benzină și aer.
- id: chem-gasoline-card-07
  lessonId: chem-gasoline
  front: De ce ridică izomerizarea cifra octanică?
  back: Formează alcani ramificați, mai rezistenți la detonație.
- id: chem-gasoline-card-08
  lessonId: chem-gasoline
  front: Prin ce proces se obține benzină din fracțiunile petroliere grele?
  back: Prin cracare.
- id: chem-gasoline-card-09
  lessonId: chem-gasoline
  front: Ce oxid toxic rezultă la arderea benzinei cu oxigen insuficient?
  back: Monoxidul de carbon.
