- id: chem-bonds-01
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care substanță se formează din elemente prin transfer de electroni?
  answer: Clorura de magneziu
  distractors:
  - text: Acidul clorhidric
    feedback: Hidrogenul și clorul pun electroni în comun.
  - text: Dioxidul de carbon
    feedback: Carbonul și oxigenul sunt nemetale și se leagă covalent.
  - text: Amoniacul
    feedback: Legăturile dintre azot și hidrogen sunt covalente polare.
  explanation: Magneziul, un metal, cedează electroni clorului, un nemetal. Rezultă un compus ionic.
- id: chem-bonds-02
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Câți ioni clorură se află în imediata vecinătate a unui ion de sodiu din interiorul cristalului de sare?
  answer: '6'
  distractors:
  - text: '1'
    feedback: Formula arată doar raportul dintre ioni.
  - text: '4'
    feedback: Ai numărat doar vecinii din același plan.
  - text: '8'
    feedback: Ai confundat numărul vecinilor cu octetul de electroni.
  explanation: Fiecare ion are patru vecini în plan, unul deasupra și unul dedesubt.
- id: chem-bonds-03
  lessonId: chem-bonds
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Topitura de clorură de sodiu conduce curentul electric.
  answer: true
  explanation: Prin topire, ionii părăsesc pozițiile fixe din rețea și pot transporta sarcină electrică.
- id: chem-bonds-04
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Ce legătură unește atomii din molecula de azot?
  answer: Covalentă triplă, nepolară
  distractors:
  - text: Covalentă simplă, nepolară
    feedback: O singură pereche comună nu completează octetul azotului.
  - text: Covalentă triplă, polară
    feedback: Atomii identici atrag la fel electronii.
  - text: Covalentă dublă, nepolară
    feedback: Azotului îi lipsesc trei electroni până la octet.
  explanation: Cei doi atomi identici pun în comun câte trei electroni.
- id: chem-bonds-05
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți electroni de valență neparticipanți are o moleculă de clor?
  answer: '12'
  distractors:
  - text: '6'
    feedback: Ai numărat electronii unui singur atom sau doar perechile.
  - text: '14'
    feedback: Ai inclus și perechea de legătură.
  - text: '2'
    feedback: Aceștia sunt electronii puși în comun.
  explanation: Fiecare dintre cei doi atomi are șapte electroni de valență și păstrează șase.
- id: chem-bonds-06
  lessonId: chem-bonds
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază particulele cu legătura care le unește.
  pairs:
  - left: atomii din $\mathrm{H_2}$
    right: covalentă nepolară
  - left: atomii din $\mathrm{HCl}$
    right: covalentă polară
  - left: particulele din cristalul de $\mathrm{NaF}$
    right: ionică
  - left: moleculele din gheață
    right: de hidrogen
  explanation: Nemetalele se leagă covalent, polar dacă diferă. Un metal și un nemetal tipic dau ioni. Moleculele de apă se asociază prin legături de hidrogen.
- id: chem-bonds-07
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De unde provin electronii noii legături când amoniacul se transformă în ion amoniu?
  answer: Amândoi de la atomul de azot
  distractors:
  - text: Amândoi de la ionul de hidrogen
    feedback: Ionul de hidrogen este acceptorul perechii.
  - text: Unul de la azot și unul de la proton
    feedback: Protonul nu are niciun electron.
  - text: Dintr-o legătură N–H ruptă
    feedback: Cele trei legături ale amoniacului se păstrează.
  explanation: Azotul este donorul perechii neparticipante, iar legătura este covalent-coordinativă.
- id: chem-bonds-08
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: De ce plutește gheața pe apă?
  answer: Legăturile de hidrogen formează o rețea afânată
  distractors:
  - text: Moleculele devin mai ușoare la înghețare
    feedback: Masa unei molecule nu depinde de starea de agregare.
  - text: Volumul apei se micșorează la înghețare
    feedback: Un volum mai mic ar însemna o densitate mai mare.
  - text: Legăturile covalente se rup la înghețare
    feedback: Moleculele rămân întregi la înghețare.
  explanation: În rețeaua gheții rămân goluri, deci aceeași masă ocupă un volum mai mare și densitatea scade.
- id: chem-bonds-09
  lessonId: chem-bonds
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: În ionul hidroniu, numărul legăturilor O–H este {{1}}, iar numărul perechilor neparticipante din stratul de valență al oxigenului este {{2}}.
  blanks:
  - kind: number
    value: '3'
  - kind: number
    value: '1'
  explanation: Una dintre cele două perechi neparticipante ale apei leagă protonul și devine a treia legătură din $\mathrm{H_3O^+}$.
- id: chem-bonds-10
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Între moleculele cărei substanțe se stabilesc legături de hidrogen?
  answer: $\mathrm{HF}$
  distractors:
  - text: $\mathrm{H_2}$
    feedback: Molecula de hidrogen este nepolară.
  - text: $\mathrm{CH_4}$
    feedback: Carbonul nu este suficient de electronegativ.
  - text: $\mathrm{CO}$
    feedback: Această moleculă nu conține hidrogen.
  explanation: Hidrogenul trebuie să fie legat de fluor, oxigen sau azot.
- id: chem-bonds-11
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Care moleculă este nepolară, deși conține legături covalente polare?
  answer: $\mathrm{CCl_4}$
  distractors:
  - text: $\mathrm{H_2O}$
    feedback: Forma unghiulară face molecula polară.
  - text: $\mathrm{Cl_2}$
    feedback: Aici și legătura este nepolară.
  - text: $\mathrm{NH_3}$
    feedback: Molecula piramidală a amoniacului este polară.
  explanation: Cele patru legături C–Cl sunt orientate simetric, spre vârfurile unui tetraedru, și efectele lor se compensează.
- id: chem-bonds-12
  lessonId: chem-bonds
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ce formulă are compusul ionic format de elementele X ($Z=13$) și Y ($Z=8$)?
  answer: $\mathrm{X_2Y_3}$
  distractors:
  - text: $\mathrm{X_3Y_2}$
    feedback: Ai scris sarcina fiecărui ion drept propriul său indice.
  - text: $\mathrm{XY_3}$
    feedback: Atomul Y acceptă doi electroni, nu doar unul.
  - text: $\mathrm{X_2Y}$
    feedback: Atomul X cedează toți cei trei electroni de valență.
  explanation: Se formează ionii $\mathrm{X^{3+}}$ și $\mathrm{Y^{2-}}$. Doi cationi compensează sarcina a trei anioni.
- id: chem-bonds-13
  lessonId: chem-bonds
  type: structured
  difficulty: 2
  points: 3
  prompt: 'Determinați cantitatea de electroni, în moli, transferați la formarea din elemente a 28,5 g de clorură de magneziu. Numere atomice: Mg = 12, Cl = 17. Mase atomice: Mg = 24; Cl = 35,5.'
  finalAnswer:
    kind: number
    value: '0.6'
    unit: mol
  rubric:
  - requirement: Stabilește formula $\mathrm{MgCl_2}$ și transferul a doi electroni de la fiecare atom de magneziu.
    maxPoints: 2
  - requirement: Obține 0,6 mol de electroni.
    maxPoints: 1
  modelAnswer: |-
    Un atom de magneziu cedează doi electroni, câte unul fiecărui atom de clor. Compusul este $\mathrm{MgCl_2}$, cu $M=95$ g/mol.
    Se formează $28{,}5/95=0{,}3$ mol de sare, deci se transferă $2\cdot0{,}3=0{,}6$ mol de electroni.
  explanation: Electronii cedați sunt aceiași cu cei acceptați, așa că îi numeri o singură dată.
- id: chem-bonds-14
  lessonId: chem-bonds
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Moleculele dintr-o probă de apă conțin $6{,}022\cdot10^{24}$ electroni de valență neparticipanți. Calculați masa probei, în grame. Mase atomice: H = 1, O = 16. Se dă $N_A=6{,}022\cdot10^{23}\ \mathrm{mol^{-1}}$.'
  finalAnswer:
    kind: number
    value: '45'
    unit: g
  rubric:
  - requirement: Stabilește că o moleculă are patru electroni neparticipanți și află cantitatea de apă.
    maxPoints: 3
  - requirement: Obține 45 g de apă.
    maxPoints: 1
  modelAnswer: |-
    Oxigenul are șase electroni de valență: doi intră în legături, iar patru sunt neparticipanți.
    Împărțind numărul dat la $N_A$, rezultă 10 mol de electroni, deci $10/4=2{,}5$ mol de apă.
    $$m=2{,}5\cdot18=45\ \mathrm g$$
  explanation: Două perechi neparticipante înseamnă patru electroni în fiecare moleculă.
