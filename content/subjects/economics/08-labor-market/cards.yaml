- id: econ-labor-market-card-01
  lessonId: econ-labor-market
  front: De la cine vine cererea de muncă?
  back: De la angajatori, care oferă locuri de muncă.
- id: econ-labor-market-card-02
  lessonId: econ-labor-market
  front: Ce este oferta de muncă?
  back: Munca pe care oamenii vor și pot să o presteze în schimbul unui salariu.
- id: econ-labor-market-card-03
  lessonId: econ-labor-market
  front: De ce este cererea de muncă o cerere derivată?
  back: Pentru că depinde de cererea pentru bunurile obținute prin acea muncă.
- id: econ-labor-market-card-04
  lessonId: econ-labor-market
  front: Ce este salariul nominal?
  back: Suma de bani primită de salariat pentru munca sa.
- id: econ-labor-market-card-05
  lessonId: econ-labor-market
  front: Care este formula indicelui salariului real?
  back: $I_{SR}=\frac{I_{SN}}{I_P}\cdot100$
- id: econ-labor-market-card-06
  lessonId: econ-labor-market
  front: Ce este salarizarea în regie?
  back: Plata după timpul lucrat.
- id: econ-labor-market-card-07
  lessonId: econ-labor-market
  front: În ce constă efectul de substituție al unei măriri de salariu?
  back: Salariatul înlocuiește o parte din timpul liber cu timp de muncă.
- id: econ-labor-market-card-08
  lessonId: econ-labor-market
  front: Cum se calculează rata șomajului pe piața muncii?
  back: Împarți numărul șomerilor la populația activă și înmulțești cu 100.
- id: econ-labor-market-card-09
  lessonId: econ-labor-market
  front: Ce este salariul de echilibru?
  back: Salariul la care cantitatea de muncă cerută este egală cu cea oferită.
