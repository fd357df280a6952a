- id: chem-applications-01
  lessonId: chem-applications
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare polimer cu utilizarea lui tipică.
  pairs:
  - left: polietenă
    right: pungi de cumpărături
  - left: policlorură de vinil
    right: rame de ferestre
  - left: poliacrilonitril
    right: fibre care înlocuiesc lâna
  - left: poliacetat de vinil
    right: adeziv pentru lemn
  explanation: Polietena dă folii flexibile, PVC-ul dă profile rigide, poliacrilonitrilul se trage în fire, iar poliacetatul de vinil este baza aracetului.
- id: chem-applications-02
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: În ce constă vulcanizarea cauciucului natural?
  answer: În legarea lanțurilor prin punți de sulf
  distractors:
  - text: În saturarea lanțurilor cu hidrogen
    feedback: Aceasta ar fi o hidrogenare.
  - text: În unirea moleculelor de izopren
    feedback: Polimerizarea produce cauciucul încă nevulcanizat.
  - text: În ruperea lanțurilor prin încălzire
    feedback: Ruperea lanțurilor ar micșora rezistența.
  explanation: Prin încălzire cu sulf apar punți între macromolecule, care nu mai alunecă unele pe lângă altele.
- id: chem-applications-03
  lessonId: chem-applications
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un mol de etanol ocupă 22,4 L la 0 °C și 1 atm.
  answer: false
  explanation: În aceste condiții etanolul este lichid, iar un mol ocupă mai puțin de 60 mL.
- id: chem-applications-04
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce volum de aer cu 20% oxigen, în procente de volum, este necesar arderii complete a 4 L de propan, în aceleași condiții?
  answer: 100 L
  distractors:
  - text: 20 L
    feedback: Acesta este volumul de oxigen.
  - text: 80 L
    feedback: Acesta este volumul celorlalte gaze din aer.
  - text: 60 L
    feedback: Ai omis oxigenul necesar formării apei.
  explanation: Un volum de propan cere cinci de oxigen. Cei 20 L de oxigen se află în 100 L de aer.
- id: chem-applications-05
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: O sinteză organică are două etape succesive, cu randamentele de 90% și 60%. Care este randamentul global?
  answer: 54%
  distractors:
  - text: 75%
    feedback: Ai făcut media randamentelor.
  - text: 50%
    feedback: Ai adunat pierderi raportate la cantități diferite.
  - text: 60%
    feedback: Ai ignorat pierderile primei etape.
  explanation: 'Randamentele se înmulțesc: $0{,}9\cdot0{,}6=0{,}54$.'
- id: chem-applications-06
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți moli de $\mathrm{O_2}$ consumă arderea completă a unui mol de acetat de etil, $\mathrm{C_4H_8O_2}$?
  answer: 5 mol
  distractors:
  - text: 6 mol
    feedback: Ai omis oxigenul din molecula esterului.
  - text: 10 mol
    feedback: Ai numărat atomii de oxigen în locul moleculelor.
  - text: 4 mol
    feedback: Cei doi atomi din ester țin locul unei singure molecule de oxigen.
  explanation: Produșii conțin 12 atomi de oxigen, dintre care doi vin din ester. Restul de zece provin din cinci molecule de oxigen.
- id: chem-applications-07
  lessonId: chem-applications
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Un combustibil lichid are densitatea de 0,8 kg/L și puterea calorică de 27 MJ/kg. Câtă căldură, în megajouli, degajă arderea a 5 L?
  blanks:
  - kind: number
    value: '108'
    unit: MJ
  explanation: Ard $5\cdot0{,}8=4$ kg, care degajă $4\cdot27=108$ MJ.
- id: chem-applications-08
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce procent masic de clor conține policlorura de vinil pură? H = 1; C = 12; Cl = 35,5.
  answer: 56,8%
  distractors:
  - text: 55,0%
    feedback: Ai folosit formula cloroetanului.
  - text: 38,4%
    feedback: Acesta este procentul de carbon.
  - text: 16,7%
    feedback: Acesta este procentul atomilor de clor.
  explanation: Polimerul are compoziția monomerului $\mathrm{C_2H_3Cl}$, iar $35{,}5/62{,}5=0{,}568$.
- id: chem-applications-09
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Un polimer vinilic are masa molară medie de 79 500 g/mol și gradul de polimerizare 1500. Care este monomerul? H = 1; C = 12; N = 14; Cl = 35,5.
  answer: $\mathrm{CH_2{=}CH{-}CN}$
  distractors:
  - text: $\mathrm{CH_2{=}CH{-}Cl}$
    feedback: Clorura de vinil are 62,5 g/mol.
  - text: $\mathrm{CH_2{=}CH{-}CH_3}$
    feedback: Propena are 42 g/mol.
  - text: $\mathrm{CH_2{=}CH_2}$
    feedback: Etena are 28 g/mol.
  explanation: Monomerul are $79500/1500=53$ g/mol, cât acrilonitrilul.
- id: chem-applications-10
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Din 50 mol de benzen rezultă 36 mol de nitrobenzen, produsul dorit, și 4 mol de dinitrobenzen; restul nu reacționează. Cât este conversia utilă?
  answer: 72%
  distractors:
  - text: 80%
    feedback: Aceasta este conversia totală.
  - text: 90%
    feedback: Acesta este randamentul față de benzenul transformat.
  - text: 20%
    feedback: Acesta este procentul de benzen nereacționat.
  explanation: 'Raportezi benzenul transformat în produsul dorit la cel introdus: $36/50=0{,}72$.'
- id: chem-applications-11
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: O probă de 6 g de hidrocarbură gazoasă ocupă 2,46 L la 27 °C și 2 atm. Care este hidrocarbura? H = 1; C = 12; $R$ = 0,082 L·atm/(mol·K).
  answer: Etanul
  distractors:
  - text: Etena
    feedback: Aceeași cantitate de etenă ar cântări 5,6 g.
  - text: Butanul
    feedback: Ai omis presiunea și ai obținut 60 g/mol, aproape de masa molară a butanului.
  - text: Metanul
    feedback: Aceeași cantitate de metan ar cântări 3,2 g.
  explanation: Din ecuația de stare rezultă 0,2 mol, deci $M=30$ g/mol, cât are $\mathrm{C_2H_6}$.
- id: chem-applications-12
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Arderea completă a 5 mol de amestec de metan și etan dă 7 mol de dioxid de carbon. Ce procent molar de metan are amestecul?
  answer: 60%
  distractors:
  - text: 40%
    feedback: Acesta este procentul de etan.
  - text: 50%
    feedback: Un amestec echimolar ar da 7,5 mol de dioxid de carbon.
  - text: 71,4%
    feedback: Ai împărțit molii de amestec la cei de dioxid de carbon.
  explanation: Din $x+y=5$ și $x+2y=7$ rezultă 3 mol de metan și 2 mol de etan.
- id: chem-applications-13
  lessonId: chem-applications
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Calculați volumul de etenă, în metri cubi (c.n.), necesar obținerii a 252 kg de polietenă, la un randament de 90%. Mase atomice: H = 1, C = 12. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '224'
    unit: m³
  rubric:
  - requirement: Egalează masa polimerului cu masa monomerului transformat, apoi aplică randamentul și volumul molar.
    maxPoints: 3
  - requirement: Obține 224 m³.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{n\,CH_2{=}CH_2}\\&\quad\mathrm{{}\to  ({-}CH_2{-}CH_2{-})_{n}}\end{aligned}$$
    Polimerizează 252 kg de etenă, adică $252/28=9$ kmol.
    Se introduc $9/0{,}9=10$ kmol, care ocupă $10\cdot22{,}4=224$ m³.
  explanation: La polimerizare nu se elimină nimic, așa că nu ai nevoie de gradul de polimerizare.
- id: chem-applications-14
  lessonId: chem-applications
  type: structured
  difficulty: 3
  points: 5
  prompt: 'La fabricarea acetilenei se introduc 1120 m³ de metan (c.n.). Conversia totală este de 60%, iar 40% din metanul transformat se descompune în carbon și hidrogen; restul dă acetilenă. Determinați masa de acetilenă, în kilograme. Mase atomice: H = 1, C = 12. $V_m=22{,}4$ L/mol.'
  finalAnswer:
    kind: number
    value: '234'
    unit: kg
  rubric:
  - requirement: Află metanul transformat util și aplică raportul molar din ecuația obținerii acetilenei.
    maxPoints: 4
  - requirement: Obține 234 kg.
    maxPoints: 1
  modelAnswer: |-
    Se introduc $1120/22{,}4=50$ kmol de metan și se transformă 30 kmol. Dintre aceștia, 12 kmol dau carbon, iar 18 kmol dau acetilenă:
    $$\mathrm{2CH_4 \to  C_2H_2 + 3H_2}$$
    Rezultă 9 kmol de acetilenă, adică $9\cdot26=234$ kg.
  explanation: Împarte materia primă în partea transformată util, partea consumată în reacția secundară și partea nereacționată.
- id: chem-applications-15
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care dintre următorii polimeri este un elastomer?
  answer: Polibutadiena
  distractors:
    - { text: Polistirenul, feedback: 'Este un plastomer rigid, folosit la ambalaje și izolații.' }
    - { text: Policlorura de vinil, feedback: 'Este un plastomer, din care se fac țevi și tâmplărie.' }
    - { text: Polietena, feedback: 'O folie de polietenă întinsă mult rămâne deformată.' }
  explanation: Polibutadiena este un cauciuc sintetic. Se alungește mult și revine la forma inițială.
- id: chem-applications-16
  lessonId: chem-applications
  type: trueFalse
  difficulty: 2
  points: 3
  prompt: La fel ca polietena, cauciucul natural nevulcanizat are numai legături simple între atomii de carbon.
  answer: false
  explanation: Izoprenul are două legături duble, iar fiecare unitate din polimer păstrează una. De aceea cauciucul poate fi vulcanizat cu sulf.
- id: chem-applications-17
  lessonId: chem-applications
  type: fillInBlank
  difficulty: 3
  points: 3
  prompt: Un cauciuc sintetic se obține prin copolimerizarea butadienei, $\mathrm{C_4H_6}$, cu stirenul, $\mathrm{C_8H_8}$. La trei moli de butadienă se consumă un mol de stiren. Ce masă de stiren, în kilograme, intră în 1330 kg de copolimer? H = 1; C = 12.
  blanks:
    - { kind: number, value: '520', unit: kg }
  explanation: Trei kilomoli de butadienă și unul de stiren dau $162+104=266$ kg de copolimer. Pentru 1330 kg sunt necesari 5 kmol de stiren, adică 520 kg.
- id: chem-applications-18
  lessonId: chem-applications
  type: matching
  difficulty: 1
  points: 3
  prompt: Asociază fiecare derivat halogenat sau produs de alchilare cu utilizarea lui.
  pairs:
    - { left: cloroetan, right: anestezie locală prin răcire }
    - { left: tetrafluoroetenă, right: fabricarea teflonului }
    - { left: cumen, right: fabricarea fenolului și a acetonei }
    - { left: etilbenzen, right: fabricarea stirenului }
  explanation: Cloroetanul se evaporă repede, tetrafluoroetena polimerizează, cumenul se oxidează, iar etilbenzenul se dehidrogenează.
- id: chem-applications-19
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce a fost înlocuit freonul $\mathrm{CF_2Cl_2}$ din frigidere?
  answer: Eliberează clor care descompune ozonul.
  distractors:
    - { text: Se aprinde ușor în contact cu aerul., feedback: 'Acest freon nu este inflamabil; tocmai de aceea a fost ales.' }
    - { text: Formează oxizi de sulf și ploi acide., feedback: 'Molecula nu conține sulf.' }
    - { text: Reacționează violent cu vaporii de apă din aer., feedback: 'Este atât de stabil încât ajunge neschimbat în stratosferă.' }
  explanation: În stratosferă, radiațiile ultraviolete rup legăturile dintre carbon și clor. Atomii de clor eliberați distrug stratul de ozon.
- id: chem-applications-20
  lessonId: chem-applications
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Un freon derivat de la metan conține numai carbon, fluor și clor și are masa molară de 137,5 g/mol. Ce formulă are? C = 12; F = 19; Cl = 35,5.
  answer: $\mathrm{CFCl_3}$
  distractors:
    - { text: '$\mathrm{CF_3Cl}$', feedback: 'Ai inversat numerele atomilor de halogen; acest compus are 104,5 g/mol.' }
    - { text: '$\mathrm{CF_2Cl_2}$', feedback: 'Acest freon are masa molară de 121 g/mol.' }
    - { text: '$\mathrm{CFCl_2}$', feedback: 'Carbonul trebuie să formeze patru legături.' }
  explanation: Cu $x$ atomi de clor, masa molară este $12+35{,}5x+19(4-x)$. Egalând-o cu 137,5, obții $x=3$.
