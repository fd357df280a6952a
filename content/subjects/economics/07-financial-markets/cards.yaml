- id: econ-money-market-card-01
  lessonId: econ-money-market
  front: Care sunt componentele masei monetare?
  back: Numerarul (bancnote și monede) și banii scripturali (sumele din conturi).
- id: econ-money-market-card-02
  lessonId: econ-money-market
  front: Care este formula masei monetare necesare?
  back: $M=\frac{P\cdot Q}{V}$, unde $V$ este viteza de rotație a banilor.
- id: econ-money-market-card-03
  lessonId: econ-money-market
  front: Ce este dobânda?
  back: Prețul plătit de debitor creditorului pentru folosirea banilor împrumutați.
- id: econ-money-market-card-04
  lessonId: econ-money-market
  front: Ce dobândă simplă aduce creditul $C$ în $n$ ani, la rata anuală $d'$?
  back: $D=C\cdot d'\cdot n$
- id: econ-money-market-card-05
  lessonId: econ-money-market
  front: La ce sumă ajunge depozitul $C$ în $n$ ani, cu dobândă compusă la rata $d'$?
  back: $S_n=C\cdot(1+d')^n$
- id: econ-money-market-card-06
  lessonId: econ-money-market
  front: Cum se calculează câștigul unei bănci?
  back: Dobânda încasată la credite minus dobânda plătită la depozite.
- id: econ-money-market-card-07
  lessonId: econ-money-market
  front: Cum obții profitul unei bănci din câștigul ei?
  back: Scazi cheltuielile de funcționare.
- id: econ-money-market-card-08
  lessonId: econ-money-market
  front: Care este obiectivul fundamental al Băncii Naționale a României?
  back: Asigurarea și menținerea stabilității prețurilor.
- id: econ-money-market-card-09
  lessonId: econ-money-market
  front: Cum aproximezi rata reală a dobânzii?
  back: Scazi rata inflației din rata nominală a dobânzii.
- id: econ-capital-market-card-01
  lessonId: econ-capital-market
  front: Ce este o acțiune, ca titlu de valoare?
  back: Un titlu de proprietate asupra unei părți din capitalul social al unei societăți.
- id: econ-capital-market-card-02
  lessonId: econ-capital-market
  front: Ce este o obligațiune?
  back: Un titlu de credit care dă dreptul la cupon și la restituirea sumei la scadență.
- id: econ-capital-market-card-03
  lessonId: econ-capital-market
  front: Ce se vinde pe piața primară a capitalurilor?
  back: Titluri nou-emise. Banii ajung la emitent.
- id: econ-capital-market-card-04
  lessonId: econ-capital-market
  front: Care este principala instituție a pieței secundare a capitalurilor?
  back: Bursa de valori.
- id: econ-capital-market-card-05
  lessonId: econ-capital-market
  front: Cum afli valoarea nominală a unei acțiuni?
  back: Împarți capitalul social la numărul acțiunilor.
- id: econ-capital-market-card-06
  lessonId: econ-capital-market
  front: Cum influențează creșterea ratei dobânzii cursul obligațiunilor cu cupon fix?
  back: Cursul scade.
- id: econ-capital-market-card-07
  lessonId: econ-capital-market
  front: Ce este o operațiune bursieră la termen?
  back: O tranzacție al cărei curs se stabilește azi, dar care se execută la o dată viitoare.
- id: econ-capital-market-card-08
  lessonId: econ-capital-market
  front: Pe ce mizează un speculator _à la baisse_?
  back: Pe scăderea cursului. De aceea vinde la termen.
- id: econ-capital-market-card-09
  lessonId: econ-capital-market
  front: Cum calculezi randamentul unui titlu de valoare?
  back: Împarți venitul anual la prețul plătit și înmulțești cu 100.
