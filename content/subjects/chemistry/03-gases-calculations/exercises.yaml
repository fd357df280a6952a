- id: chem-gases-01
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce condiții ocupă un mol de gaz ideal 22,4 L?
  answer: La 273 K și 1 atm
  distractors:
  - text: La 298 K și 1 atm
    feedback: La 25 °C volumul molar este mai mare.
  - text: La 273 °C și 1 atm
    feedback: Ai confundat kelvinii cu gradele Celsius.
  - text: La 273 K și 760 atm
    feedback: Presiunea normală este de 760 mmHg.
  explanation: Condițiile normale sunt 0 °C, adică 273 K, și 1 atm.
- id: chem-gases-02
  lessonId: chem-gases
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: La aceeași temperatură și presiune, un litru de hidrogen și un litru de oxigen, considerate gaze ideale, conțin același număr de molecule.
  answer: true
  explanation: Aceasta este legea lui Avogadro. Masele probelor diferă, dar numărul de molecule este același.
- id: chem-gases-03
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce volum ocupă în condiții normale 8 g de oxigen gazos? Se dau O = 16 și $V_m=22{,}4$ L/mol.
  answer: 5,6 L
  distractors:
  - text: 11,2 L
    feedback: Ai folosit masa atomică în locul masei moleculare.
  - text: 89,6 L
    feedback: Ai împărțit masa molară la masa probei.
  - text: 179,2 L
    feedback: Ai înmulțit gramele direct cu volumul molar.
  explanation: Sunt $8/32=0{,}25$ mol de $\mathrm{O_2}$, care ocupă $0{,}25\cdot22{,}4=5{,}6$ L.
- id: chem-gases-04
  lessonId: chem-gases
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare mărime a unui gaz ideal cu expresia ei.
  pairs:
  - left: presiunea
    right: $nRT/V$
  - left: densitatea
    right: $M/V_m$
  - left: numărul de molecule
    right: $nN_A$
  - left: masa
    right: $nM$
  explanation: Presiunea rezultă din ecuația de stare. Un mol are masa $M$, volumul $V_m$ și $N_A$ molecule.
- id: chem-gases-05
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce presiune exercită 0,5 mol de heliu într-un vas de 4,1 L, la 127 °C? $R$ = 0,082 L·atm/(mol·K).
  answer: 4 atm
  distractors:
  - text: 1,27 atm
    feedback: Nu ai transformat temperatura în kelvini.
  - text: 2,73 atm
    feedback: Ai folosit temperatura normală.
  - text: 8 atm
    feedback: Ai calculat pentru un mol de gaz.
  explanation: Cu $T=400$ K, $p=0{,}5\cdot0{,}082\cdot400/4{,}1$, adică 4 atm.
- id: chem-gases-06
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți atomi sunt în total în 11,2 L de dioxid de carbon, în condiții normale? $V_m=22{,}4$ L/mol.
  answer: $1{,}5\,N_A$
  distractors:
  - text: $0{,}5\,N_A$
    feedback: Acesta este numărul moleculelor.
  - text: $N_A$
    feedback: Ai numărat doar atomii de oxigen.
  - text: $3\,N_A$
    feedback: Ai calculat pentru un mol de molecule.
  explanation: Proba are 0,5 mol de molecule, fiecare moleculă având trei atomi.
- id: chem-gases-07
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: 'Care gaz este mai puțin dens decât aerul (28,9 g/mol), în aceleași condiții? Mase atomice: H = 1; C = 12; N = 14; O = 16; Cl = 35,5.'
  answer: $\mathrm{NH_3}$
  distractors:
  - text: $\mathrm{O_2}$
    feedback: Oxigenul este diatomic și are 32 g/mol.
  - text: $\mathrm{CO_2}$
    feedback: Dioxidul de carbon are 44 g/mol.
  - text: $\mathrm{HCl}$
    feedback: Acidul clorhidric are 36,5 g/mol.
  explanation: Densitatea este proporțională cu masa molară, iar amoniacul are numai 17 g/mol.
- id: chem-gases-08
  lessonId: chem-gases
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Un gaz are densitatea de 1,25 g/L în condiții normale. Care este masa lui molară, în g/mol? $V_m=22{,}4$ L/mol.
  blanks:
  - kind: number
    value: '28'
    unit: g/mol
  explanation: Un mol ocupă 22,4 L, deci cântărește $1{,}25\cdot22{,}4=28$ g.
- id: chem-gases-09
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un gaz ideal dintr-o butelie rigidă, închisă, este încălzit de la 27 °C la 327 °C. Ce se întâmplă?
  answer: Presiunea se dublează
  distractors:
  - text: Presiunea crește de circa 12 ori
    feedback: Ai comparat temperaturile în grade Celsius.
  - text: Densitatea se înjumătățește
    feedback: Masa și volumul gazului nu se schimbă.
  - text: Volumul se dublează
    feedback: Butelia rigidă are volum constant.
  explanation: La volum constant, presiunea este proporțională cu temperatura absolută, care crește de la 300 K la 600 K.
- id: chem-gases-10
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un gaz are densitatea relativă 32 față de hidrogen (H = 1). Ce masă molară are?
  answer: 64 g/mol
  distractors:
  - text: 32 g/mol
    feedback: Hidrogenul gazos are molecule diatomice.
  - text: 16 g/mol
    feedback: Ai împărțit la masa molară a hidrogenului.
  - text: 34 g/mol
    feedback: Ai tratat densitatea relativă ca pe o diferență.
  explanation: Din $d=M/2$ rezultă $M=32\cdot2=64$ g/mol.
- id: chem-gases-11
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce masă molară medie are un amestec cu 25% heliu și 75% oxigen, în procente de volum? He = 4, O = 16.
  answer: 25 g/mol
  distractors:
  - text: 18 g/mol
    feedback: Media aritmetică este valabilă doar pentru un amestec echimolar.
  - text: 13 g/mol
    feedback: Ai considerat oxigenul monoatomic.
  - text: 11 g/mol
    feedback: Ai inversat procentele.
  explanation: 'Procentele de volum sunt și molare: $0{,}25\cdot4+0{,}75\cdot32=25$ g/mol.'
- id: chem-gases-12
  lessonId: chem-gases
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Două vase identice conțin, la aceeași temperatură, mase egale de hidrogen, respectiv de azot. Care este raportul dintre presiunea hidrogenului și cea a azotului? H = 1, N = 14.
  answer: '14 : 1'
  distractors:
  - text: '1 : 14'
    feedback: Presiunea crește cu numărul de moli, nu cu masa molară.
  - text: '1 : 1'
    feedback: Mase egale nu înseamnă numere egale de molecule.
  - text: '28 : 1'
    feedback: Ai considerat hidrogenul monoatomic.
  explanation: 'Raportul presiunilor este raportul molilor: $(m/2):(m/28)=14$.'
- id: chem-gases-13
  lessonId: chem-gases
  type: structured
  difficulty: 2
  points: 3
  prompt: 'Calculați masa de clor, în grame, dintr-un recipient de 8,2 L, la 27 °C și 1,2 atm. Masa atomică: Cl = 35,5. Constanta molară a gazelor: $R$ = 0,082 L·atm/(mol·K).'
  finalAnswer:
    kind: number
    value: '28.4'
    unit: g
  rubric:
  - requirement: Aplică $pV=nRT$ cu temperatura în kelvini și relația $m=nM$.
    maxPoints: 2
  - requirement: Obține 28,4 g de clor.
    maxPoints: 1
  modelAnswer: |-
    Temperatura absolută este 300 K.
    $$n=\frac{1{,}2\cdot8{,}2}{0{,}082\cdot300}=0{,}4\ \mathrm{mol}$$
    Pentru $\mathrm{Cl_2}$, $M=71$ g/mol, deci $m=0{,}4\cdot71=28{,}4$ g.
  explanation: Gazul nu este în condiții normale, așa că afli molii din ecuația de stare.
- id: chem-stoichiometry-01
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce se conservă în orice reacție chimică?
  answer: Numărul atomilor fiecărui element
  distractors:
  - text: Numărul total de molecule
    feedback: La sinteza apei trei molecule dau numai două.
  - text: Volumul total al gazelor
    feedback: Gazele se pot consuma sau forma în reacție.
  - text: Numărul de moli de substanțe
    feedback: Suma coeficienților poate diferi între cei doi membri.
  explanation: Atomii doar se regrupează; de aceea se conservă și masa totală.
- id: chem-stoichiometry-02
  lessonId: chem-stoichiometry
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază noțiunea folosită în calculele chimice cu mărimile pe care le compară.
  pairs:
  - left: puritate
    right: substanța utilă și întreaga probă
  - left: randament
    right: produsul obținut și cel teoretic
  - left: exces
    right: reactantul introdus și cel necesar
  explanation: Puritatea descrie proba, excesul descrie amestecul de reactanți, iar randamentul, rezultatul reacției.
- id: chem-stoichiometry-03
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce procent masic de fier conține $\mathrm{Fe_2O_3}$? Fe = 56, O = 16.
  answer: 70%
  distractors:
  - text: 35%
    feedback: Ai luat în calcul un singur atom de fier.
  - text: 40%
    feedback: Acesta este procentul atomilor de fier.
  - text: 30%
    feedback: Acesta este procentul masic de oxigen.
  explanation: În 160 g de oxid sunt 112 g de fier, iar $112/160=0{,}7$.
- id: chem-stoichiometry-04
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: 'Care este raportul masic S : O în trioxidul de sulf? S = 32, O = 16.'
  answer: '2 : 3'
  distractors:
  - text: '1 : 3'
    feedback: Acesta este raportul atomic.
  - text: '2 : 1'
    feedback: Ai omis indicele oxigenului.
  - text: '1 : 1'
    feedback: Acesta este raportul masic din dioxidul de sulf.
  explanation: Un mol de $\mathrm{SO_3}$ conține 32 g de sulf și 48 g de oxigen; simplifici prin 16.
- id: chem-stoichiometry-05
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce volum de hidrogen (c.n.) degajă 9,2 g de sodiu în reacția cu apă în exces? Na = 23; $V_m=22{,}4$ L/mol.
  answer: 4,48 L
  distractors:
  - text: 8,96 L
    feedback: Ai presupus că un mol de sodiu dă un mol de hidrogen.
  - text: 17,92 L
    feedback: Ai inversat raportul coeficienților.
  - text: 2,24 L
    feedback: Ai împărțit de două ori la doi.
  explanation: Doi moli de sodiu dau un mol de $\mathrm{H_2}$. Din 0,4 mol rezultă 0,2 mol, adică 4,48 L.
- id: chem-stoichiometry-06
  lessonId: chem-stoichiometry
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Reactantul limitativ este întotdeauna cel introdus în cel mai mic număr de moli.
  answer: false
  explanation: Contează numărul de moli împărțit la coeficient. Din 3 mol de hidrogen și 2 mol de oxigen, hidrogenul se termină primul.
- id: chem-stoichiometry-07
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce masă de zinc tehnic, cu puritatea de 80%, conține 52 g de zinc?
  answer: 65 g
  distractors:
  - text: 41,6 g
    feedback: Ai înmulțit cu puritatea în loc să împarți.
  - text: 62,4 g
    feedback: Ai raportat impuritățile la masa pură.
  - text: 13 g
    feedback: Aceasta este masa impurităților.
  explanation: Masa probei este $52/0{,}8=65$ g.
- id: chem-stoichiometry-08
  lessonId: chem-stoichiometry
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Prin descompunerea a 400 g de $\mathrm{CaCO_3}$ pur se obțin 168 g de $\mathrm{CaO}$. Randamentul este {{1}}%. Se dau Ca = 40, C = 12, O = 16.
  blanks:
  - kind: number
    value: '75'
  explanation: Din 4 mol de carbonat ar rezulta teoretic 224 g de oxid, iar $168/224=0{,}75$.
- id: chem-stoichiometry-09
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Se aprinde un amestec de 5 mol de hidrogen și 4 mol de oxigen. Ce rămâne nereacționat după reacția totală?
  answer: 1,5 mol de oxigen
  distractors:
  - text: 1 mol de hidrogen
    feedback: Ai presupus că gazele reacționează mol la mol.
  - text: 2,5 mol de oxigen
    feedback: Aceasta este cantitatea consumată.
  - text: 3 mol de hidrogen
    feedback: Ai inversat coeficienții celor două gaze.
  explanation: Cei 5 mol de hidrogen consumă 2,5 mol de oxigen și rămân $4-2{,}5=1{,}5$ mol.
- id: chem-stoichiometry-10
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Pentru a transforma 4 mol de fier în $\mathrm{FeCl_3}$ se folosește clor în exces de 25% față de necesar. Ce cantitate de $\mathrm{Cl_2}$ se introduce?
  answer: 7,5 mol
  distractors:
  - text: 6 mol
    feedback: Aceasta este cantitatea necesară, fără exces.
  - text: 8 mol
    feedback: Ai raportat excesul la cantitatea introdusă.
  - text: 1,5 mol
    feedback: Acesta este numai excesul.
  explanation: Doi moli de fier cer trei moli de clor. Necesarul este 6 mol, iar $6\cdot1{,}25=7{,}5$ mol.
- id: chem-stoichiometry-11
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce cantitate de $\mathrm{H_2}$ trebuie introdusă pentru a obține 8 mol de amoniac, cu azot în exces, la un randament de 40%?
  answer: 30 mol
  distractors:
  - text: 12 mol
    feedback: Ai ignorat randamentul.
  - text: 4,8 mol
    feedback: Ai înmulțit cu randamentul, deși cauți reactantul.
  - text: 20 mol
    feedback: Ai omis raportul coeficienților.
  explanation: Trei moli de hidrogen dau doi de amoniac. Se consumă 12 mol, deci se introduc $12/0{,}4=30$ mol.
- id: chem-stoichiometry-12
  lessonId: chem-stoichiometry
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O probă de 6 g dintr-un metal divalent reacționează complet cu acid clorhidric și degajă 0,25 mol de $\mathrm{H_2}$. Ce masă molară are metalul?
  answer: 24 g/mol
  distractors:
  - text: 12 g/mol
    feedback: Ai folosit ecuația unui metal monovalent.
  - text: 48 g/mol
    feedback: Ai presupus doi moli de hidrogen la un mol de metal.
  - text: 36 g/mol
    feedback: Ai folosit ecuația unui metal trivalent.
  explanation: Un mol de metal divalent degajă un mol de hidrogen, deci $M=6/0{,}25=24$ g/mol.
- id: chem-stoichiometry-13
  lessonId: chem-stoichiometry
  type: structured
  difficulty: 3
  points: 4
  prompt: 'O probă de 28 g de fier, cu puritatea de 80%, reacționează cu clor în exces. Impuritățile sunt inerte. Calculați masa de sare, în grame, obținută la un randament de 90%. Mase atomice: Fe = 56; Cl = 35,5.'
  finalAnswer:
    kind: number
    value: '58.5'
    unit: g
  rubric:
  - requirement: Scrie ecuația formării $\mathrm{FeCl_3}$ și aplică puritatea, raportul molar și randamentul.
    maxPoints: 3
  - requirement: Obține 58,5 g de sare.
    maxPoints: 1
  modelAnswer: |-
    $$\mathrm{2Fe + 3Cl_2 \to  2FeCl_3}$$
    Fierul pur cântărește $0{,}8\cdot28=22{,}4$ g, adică 0,4 mol.
    Masa teoretică de sare este $0{,}4\cdot162{,}5=65$ g, iar cea practică este $0{,}9\cdot65=58{,}5$ g.
  explanation: Cu clorul, fierul dă clorură de fier(III). Puritatea se aplică reactantului, iar randamentul, produsului teoretic.
