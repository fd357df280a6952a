- id: chem-carboxylic-card-01
  lessonId: chem-carboxylic
  front: Ce formulă moleculară generală au acizii monocarboxilici aciclici saturați?
  back: $\mathrm{C_{n}H_{2n}O_2}$
- id: chem-carboxylic-card-02
  lessonId: chem-carboxylic
  front: Care este denumirea sistematică a acidului acetic?
  back: Acid etanoic.
- id: chem-carboxylic-card-03
  lessonId: chem-carboxylic
  front: Care este baza conjugată a acidului acetic?
  back: Ionul acetat, $\mathrm{CH_3COO^-}$.
- id: chem-carboxylic-card-04
  lessonId: chem-carboxylic
  front: Ce gaz degajă acidul acetic cu un carbonat?
  back: Dioxid de carbon.
- id: chem-carboxylic-card-05
  lessonId: chem-carboxylic
  front: Ce rezultă din acid acetic și magneziu?
  back: Acetat de magneziu și hidrogen.
- id: chem-carboxylic-card-06
  lessonId: chem-carboxylic
  front: Ce este esterificarea?
  back: Reacția reversibilă dintre un acid și un alcool, cu formare de ester și apă.
- id: chem-carboxylic-card-07
  lessonId: chem-carboxylic
  front: Ce catalizator se folosește de obicei la esterificare?
  back: Acidul sulfuric.
- id: chem-carboxylic-card-08
  lessonId: chem-carboxylic
  front: Ce este acidul acetic glacial?
  back: Acid acetic pur, care îngheață la aproximativ 17 °C.
- id: chem-carboxylic-card-09
  lessonId: chem-carboxylic
  front: Ce grupă a acidului salicilic se esterifică la obținerea aspirinei?
  back: Grupa hidroxil fenolică.
- id: chem-fats-card-01
  lessonId: chem-fats
  front: Ce formulă are acidul stearic?
  back: $\mathrm{C_{17}H_{35}COOH}$
- id: chem-fats-card-02
  lessonId: chem-fats
  front: Prin ce diferă acidul oleic de acidul stearic?
  back: Are o legătură dublă între atomii de carbon 9 și 10.
- id: chem-fats-card-03
  lessonId: chem-fats
  front: Ce este o trigliceridă mixtă?
  back: Un triester al glicerinei cu cel puțin doi acizi grași diferiți.
- id: chem-fats-card-04
  lessonId: chem-fats
  front: Prin ce reacție devine un ulei grăsime solidă?
  back: Prin hidrogenare în prezența nichelului.
- id: chem-fats-card-05
  lessonId: chem-fats
  front: Ce este saponificarea?
  back: Hidroliza bazică a grăsimilor, din care rezultă glicerină și săpun.
- id: chem-fats-card-06
  lessonId: chem-fats
  front: Ce sunt săpunurile din punct de vedere chimic?
  back: Săruri ale acizilor grași.
- id: chem-fats-card-07
  lessonId: chem-fats
  front: Care este partea hidrofilă a unui săpun?
  back: Grupa carboxilat, $\mathrm{{-}COO^-}$.
- id: chem-fats-card-08
  lessonId: chem-fats
  front: Ce efect au agenții tensioactivi asupra apei?
  back: Îi micșorează tensiunea superficială.
- id: chem-fats-card-09
  lessonId: chem-fats
  front: Ce tip de detergenți sunt sărurile cuaternare de amoniu cu catenă lungă?
  back: Detergenți cationici.
