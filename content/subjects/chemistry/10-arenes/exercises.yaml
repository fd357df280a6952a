- id: chem-arenes-01
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Cum sunt legăturile dintre atomii de carbon în molecula reală de benzen?
  answer: Toate egale, intermediare între simple și duble
  distractors:
  - text: Trei scurte și trei lungi, așezate alternativ
    feedback: Așa sugerează doar formula Kekulé.
  - text: Toate egale cu legătura din etan
    feedback: Electronii pi scurtează legăturile.
  - text: Toate egale cu legătura din etenă
    feedback: Șase electroni pi nu ajung pentru șase legături duble.
  explanation: Cei șase electroni pi sunt delocalizați uniform pe ciclu.
- id: chem-arenes-02
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce formulă moleculară are arena cu două nuclee benzenice condensate?
  answer: $\mathrm{C_{10}H_8}$
  distractors:
  - text: $\mathrm{C_{12}H_{10}}$
    feedback: Acesta este bifenilul, cu nuclee izolate.
  - text: $\mathrm{C_{10}H_{10}}$
    feedback: Atomii de carbon comuni nu poartă hidrogen.
  - text: $\mathrm{C_8H_{10}}$
    feedback: Aceasta este formula xilenilor.
  explanation: Naftalina are zece atomi de carbon, dintre care opt poartă câte un hidrogen.
- id: chem-arenes-03
  lessonId: chem-arenes
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Benzenul decolorează reactivul Baeyer, la fel ca etena.
  answer: false
  explanation: Nucleul aromatic rezistă la oxidarea cu permanganat de potasiu.
- id: chem-arenes-04
  lessonId: chem-arenes
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază condițiile de reacție cu produsul obținut din benzen.
  pairs:
  - left: clor și $\mathrm{FeCl_3}$
    right: clorobenzen
  - left: clor și lumină ultravioletă
    right: hexaclorociclohexan
  - left: clorometan și $\mathrm{AlCl_3}$
    right: toluen
  - left: hidrogen și nichel
    right: ciclohexan
  explanation: Clorurile de fier și de aluminiu catalizează substituții. Clorul la lumină și hidrogenul pe nichel dau adiții.
- id: chem-arenes-05
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce se obține la monoclorurarea toluenului la lumină, fără catalizator?
  answer: Clorură de benzil
  distractors:
  - text: Orto-clorotoluen
    feedback: Substituția la nucleu cere catalizator.
  - text: Meta-clorotoluen
    feedback: La lumină reacționează catena laterală.
  - text: Clorură de fenil
    feedback: Atomul de carbon al grupei metil nu se pierde.
  explanation: Clorul înlocuiește un hidrogen din grupa metil și rezultă $\mathrm{C_6H_5{-}CH_2Cl}$.
- id: chem-arenes-06
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care compus se nitrează mai ales în poziția meta?
  answer: Acidul benzoic
  distractors:
  - text: Clorobenzenul
    feedback: Halogenii orientează în orto și para.
  - text: Etilbenzenul
    feedback: Radicalii alchil sunt substituenți de ordinul I.
  - text: Fenolul
    feedback: Hidroxilul orientează în orto și para.
  explanation: Carboxilul este un substituent de ordinul al II-lea.
- id: chem-arenes-07
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Ce produs se obține la monoalchilarea benzenului cu propenă?
  answer: Izopropilbenzen
  distractors:
  - text: n-Propilbenzen
    feedback: Nucleul se leagă de carbonul central al propenei.
  - text: Trimetilbenzen
    feedback: Catena propenei nu se rupe.
  - text: Vinilbenzen
    feedback: Radicalul introdus este saturat și are trei atomi de carbon.
  explanation: Nucleul se leagă de carbonul mai sărac în hidrogen al dublei legături și rezultă cumenul.
- id: chem-arenes-08
  lessonId: chem-arenes
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Câți moli de hidrogen adiționează un mol de naftalină pentru a se transforma în decalină?
  blanks:
  - kind: number
    value: '5'
    unit: mol
  explanation: Doi moli duc la tetralină și încă trei, la decalină, $\mathrm{C_{10}H_{18}}$.
- id: chem-arenes-09
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți derivați monoclorurați izomeri, obținuți prin substituție, poate avea naftalina?
  answer: '2'
  distractors:
  - text: '1'
    feedback: Pozițiile naftalinei nu sunt toate echivalente.
  - text: '3'
    feedback: Atomii de carbon comuni nu au hidrogen de înlocuit.
  - text: '8'
    feedback: Pozițiile echivalente dau același compus.
  explanation: Există numai două feluri de poziții cu hidrogen, $\alpha$ și $\beta$.
- id: chem-arenes-10
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Câte hidrocarburi cu nucleu benzenic au formula $\mathrm{C_8H_{10}}$?
  answer: '4'
  distractors:
  - text: '3'
    feedback: Ai omis etilbenzenul.
  - text: '2'
    feedback: Dimetilbenzenul are trei izomeri de poziție.
  - text: '6'
    feedback: Pozițiile 1,5 și 1,6 repetă pozițiile 1,3 și 1,2.
  explanation: Sunt etilbenzenul și cei trei xileni, orto, meta și para.
- id: chem-arenes-11
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Cum obții din benzen, ca produs principal, meta-cloronitrobenzen?
  answer: Nitrare, apoi clorurare catalitică
  distractors:
  - text: Clorurare catalitică, apoi nitrare
    feedback: Clorul ar orienta grupa nitro în orto și para.
  - text: Clorurare la lumină, apoi nitrare
    feedback: Adiția clorului ar distruge nucleul aromatic.
  - text: Nitrare, apoi tratare cu HCl
    feedback: Acidul clorhidric nu clorurează nucleul.
  explanation: Introduci întâi grupa nitro, fiindcă ea orientează următorul substituent în meta.
- id: chem-arenes-12
  lessonId: chem-arenes
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Prin clorurarea catalitică a benzenului se obține un compus cu 147 g/mol. Ce formulă are? H = 1; C = 12; Cl = 35,5.
  answer: $\mathrm{C_6H_4Cl_2}$
  distractors:
  - text: $\mathrm{C_6H_6Cl_2}$
    feedback: La substituție fiecare clor înlocuiește un hidrogen.
  - text: $\mathrm{C_6H_5Cl}$
    feedback: Clorobenzenul are 112,5 g/mol.
  - text: $\mathrm{C_6H_3Cl_3}$
    feedback: Triclorobenzenul are 181,5 g/mol.
  explanation: Fiecare substituție adaugă 34,5 g/mol. Din $78+34{,}5x=147$ rezultă $x=2$.
- id: chem-arenes-13
  lessonId: chem-arenes
  type: structured
  difficulty: 2
  points: 4
  prompt: 'Scrieți ecuația mononitrării naftalinei. Calculați masa de 1-nitronaftalină, în grame, obținută din 64 g de naftalină, la un randament de 80%. Mase atomice: H = 1, C = 12, N = 14, O = 16.'
  finalAnswer:
    kind: number
    value: '69.2'
    unit: g
  rubric:
  - requirement: Scrie ecuația și aplică raportul molar și randamentul.
    maxPoints: 3
  - requirement: Obține 69,2 g.
    maxPoints: 1
  modelAnswer: |-
    $$\begin{aligned}&\mathrm{C_{10}H_8 + HNO_3}\\&\quad\mathrm{{}\xrightarrow{\mathrm{H_2SO_4}} C_{10}H_7NO_2 + H_2O}\end{aligned}$$
    Din $64/128=0{,}5$ mol de naftalină se obțin $0{,}8\cdot0{,}5=0{,}4$ mol de produs, adică $0{,}4\cdot173=69{,}2$ g.
  explanation: Grupa nitro înlocuiește un hidrogen, deci masa molară crește cu 45 g/mol.
- id: chem-arenes-14
  lessonId: chem-arenes
  type: structured
  difficulty: 3
  points: 4
  prompt: 'La clorurarea catalitică a benzenului rezultă un amestec organic cu clorobenzen, diclorobenzen și benzen nereacționat în raportul molar 6 : 1 : 1. Amestecul conține 337,5 g de clorobenzen. Determinați masa de benzen introdusă, în grame. Mase atomice: H = 1; C = 12; Cl = 35,5.'
  finalAnswer:
    kind: number
    value: '312'
    unit: g
  rubric:
  - requirement: Află molii fiecărei componente și îi însumează pentru a obține benzenul introdus.
    maxPoints: 3
  - requirement: Obține 312 g de benzen.
    maxPoints: 1
  modelAnswer: |-
    $$\mathrm{C_6H_6 + Cl_2 \to  C_6H_5Cl + HCl}$$
    $$\begin{aligned}&\mathrm{C_6H_6 + 2Cl_2}\\&\quad\mathrm{{}\to  C_6H_4Cl_2 + 2HCl}\end{aligned}$$
    Sunt $337{,}5/112{,}5=3$ mol de clorobenzen, deci 0,5 mol de diclorobenzen și 0,5 mol de benzen nereacționat.
    S-au introdus 4 mol de benzen, adică $4\cdot78=312$ g.
  explanation: Fiecare nucleu aromatic din amestecul final provine dintr-o moleculă de benzen introdusă.
