- id: chem-enthalpy-card-01
  lessonId: chem-enthalpy
  front: Ce semn are variația de entalpie a unei reacții endoterme?
  back: Pozitiv; sistemul absoarbe căldură.
- id: chem-enthalpy-card-02
  lessonId: chem-enthalpy
  front: Ce este entalpia molară de formare standard?
  back: Variația de entalpie la formarea unui mol de substanță din elemente, în condiții standard.
- id: chem-enthalpy-card-03
  lessonId: chem-enthalpy
  front: Cum afli entalpia de reacție din entalpiile de formare?
  back: Scazi suma pentru reactanți din suma pentru produși, ținând seama de coeficienți.
- id: chem-enthalpy-card-04
  lessonId: chem-enthalpy
  front: Ce spune legea lui Hess?
  back: Variația de entalpie depinde doar de starea inițială și de cea finală, nu de etape.
- id: chem-enthalpy-card-05
  lessonId: chem-enthalpy
  front: Ce se întâmplă cu entalpia când inversezi o ecuație termochimică?
  back: Își schimbă semnul.
- id: chem-enthalpy-card-06
  lessonId: chem-enthalpy
  front: Cum compari stabilitatea unor compuși asemănători după entalpiile de formare?
  back: Cel cu entalpia de formare mai mică este mai stabil.
- id: chem-enthalpy-card-07
  lessonId: chem-enthalpy
  front: Cum calculezi căldura preluată de apa încălzită de o reacție?
  back: $Q=mc\Delta t$
- id: chem-enthalpy-card-08
  lessonId: chem-enthalpy
  front: De ce toți acizii tari dau cu bazele tari aceeași căldură molară de neutralizare?
  back: În soluții diluate reacționează mereu aceiași ioni; hidroniul și hidroxidul formează apă.
- id: chem-enthalpy-card-09
  lessonId: chem-enthalpy
  front: Ruperea unei legături chimice consumă sau eliberează energie?
  back: Consumă energie.
- id: chem-kinetics-card-01
  lessonId: chem-kinetics
  front: Cum calculezi viteza medie de consum a unui reactant?
  back: $\bar v=-\Delta c/\Delta t$
- id: chem-kinetics-card-02
  lessonId: chem-kinetics
  front: Ce formă are legea vitezei pentru reactanții A și B?
  back: $v=k[\mathrm A]^{n_A}[\mathrm B]^{n_B}$
- id: chem-kinetics-card-03
  lessonId: chem-kinetics
  front: Ce este ordinul total de reacție?
  back: Suma exponenților concentrațiilor din legea vitezei.
- id: chem-kinetics-card-04
  lessonId: chem-kinetics
  front: Ce este energia de activare?
  back: Diferența dintre energia complexului activat și cea a reactanților.
- id: chem-kinetics-card-05
  lessonId: chem-kinetics
  front: Ce este un catalizator?
  back: O substanță care mărește viteza reacției și se regăsește neconsumată la sfârșit.
- id: chem-kinetics-card-06
  lessonId: chem-kinetics
  front: Ce efect are un inhibitor asupra unei reacții?
  back: Îi micșorează viteza.
- id: chem-kinetics-card-07
  lessonId: chem-kinetics
  front: Ce oxid se folosește de obicei pentru a cataliza descompunerea apei oxigenate?
  back: Dioxidul de mangan, $\mathrm{MnO_2}$.
- id: chem-kinetics-card-08
  lessonId: chem-kinetics
  front: De ce crește viteza de reacție la încălzire?
  back: Mai multe particule au destulă energie ca să depășească bariera de activare.
- id: chem-kinetics-card-09
  lessonId: chem-kinetics
  front: Când este eterogenă o cataliză?
  back: Când catalizatorul și reactanții se află în faze diferite.
