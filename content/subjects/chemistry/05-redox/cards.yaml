- id: chem-redox-card-01
  lessonId: chem-redox
  front: Ce este oxidarea?
  back: Cedarea de electroni, cu creșterea numărului de oxidare.
- id: chem-redox-card-02
  lessonId: chem-redox
  front: Ce proces suferă agentul reducător?
  back: Se oxidează.
- id: chem-redox-card-03
  lessonId: chem-redox
  front: Ce număr de oxidare are un element într-o substanță simplă?
  back: Zero.
- id: chem-redox-card-04
  lessonId: chem-redox
  front: În ce compuși are oxigenul numărul de oxidare $-1$?
  back: În peroxizi, ca $\mathrm{H_2O_2}$ și $\mathrm{Na_2O_2}$.
- id: chem-redox-card-05
  lessonId: chem-redox
  front: Ce număr de oxidare are hidrogenul în $\mathrm{NaH}$?
  back: $-1$
- id: chem-redox-card-06
  lessonId: chem-redox
  front: Cât este suma numerelor de oxidare într-un ion poliatomic?
  back: Este egală cu sarcina ionului.
- id: chem-redox-card-07
  lessonId: chem-redox
  front: Pe ce egalitate se bazează stabilirea coeficienților redox?
  back: Numărul electronilor cedați este egal cu al celor acceptați.
- id: chem-redox-card-08
  lessonId: chem-redox
  front: Ce rezultă din clor și hidroxid de sodiu, la rece?
  back: Clorură de sodiu, hipoclorit de sodiu și apă.
- id: chem-redox-card-09
  lessonId: chem-redox
  front: Ce rezultă la arderea sodiului în oxigen?
  back: Peroxid de sodiu, $\mathrm{Na_2O_2}$.
- id: chem-cells-card-01
  lessonId: chem-cells
  front: Ce proces are loc întotdeauna la anod?
  back: Oxidarea.
- id: chem-cells-card-02
  lessonId: chem-cells
  front: Care este reacția generatoare de curent din pila Daniell?
  back: $$\mathrm{Zn + Cu^{2+} \to  Zn^{2+} + Cu}$$
- id: chem-cells-card-03
  lessonId: chem-cells
  front: În ce sens circulă electronii prin firul pilei Daniell?
  back: De la anodul de zinc la catodul de cupru.
- id: chem-cells-card-04
  lessonId: chem-cells
  front: Ce transformare de energie are loc într-un element galvanic?
  back: Energia chimică devine energie electrică.
- id: chem-cells-card-05
  lessonId: chem-cells
  front: Care este electrolitul acumulatorului cu plumb?
  back: O soluție de acid sulfuric.
- id: chem-cells-card-06
  lessonId: chem-cells
  front: Ce rezultă la electroliza topiturii de clorură de sodiu?
  back: Sodiu la catod și clor la anod.
- id: chem-cells-card-07
  lessonId: chem-cells
  front: Ce două substanțe din mediu sunt necesare ruginirii fierului?
  back: Apa și oxigenul.
- id: chem-cells-card-08
  lessonId: chem-cells
  front: Ce este un anod de sacrificiu?
  back: Un metal mai activ, care se oxidează în locul metalului protejat.
- id: chem-cells-card-09
  lessonId: chem-cells
  front: De ce rezistă aluminiul la coroziune în aer?
  back: Se acoperă cu un strat compact și aderent de oxid.
- id: chem-redox-card-10
  lessonId: chem-redox
  front: Numește două utilizări ale clorului.
  back: Dezinfectarea apei și înălbirea hârtiei. Este și materie primă pentru acid clorhidric și policlorură de vinil.
- id: chem-redox-card-11
  lessonId: chem-redox
  front: Numește două utilizări ale sodiului metalic.
  back: Lămpile cu lumină galbenă și răcirea unor reactoare nucleare.
- id: chem-redox-card-12
  lessonId: chem-redox
  front: Numește două utilizări ale clorurii de sodiu.
  back: Conservarea alimentelor și prepararea serului fiziologic. Este și materie primă pentru clor și hidroxid de sodiu.
