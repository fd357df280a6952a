- id: chem-atom-01
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Prin ce se deosebesc atomii a doi izotopi ai aceluiași element?
  answer: Prin numărul de neutroni
  distractors:
  - text: Prin numărul de protoni
    feedback: Alt număr de protoni înseamnă alt element.
  - text: Prin numărul de electroni
    feedback: Atomii aceluiași element au același număr de electroni.
  - text: Prin sarcina nucleară
    feedback: Sarcina nucleară depinde numai de protoni.
  explanation: Izotopii au același $Z$ și numere de masă diferite, deci diferă prin $A-Z$.
- id: chem-atom-02
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Câți neutroni are nucleul atomului $\mathrm{{}^{39}_{19}K}$?
  answer: '20'
  distractors:
  - text: '19'
    feedback: Acesta este numărul protonilor.
  - text: '39'
    feedback: Numărul de masă cuprinde și protonii.
  - text: '58'
    feedback: Ai adunat numărul atomic în loc să îl scazi.
  explanation: Numărul neutronilor este $A-Z=39-19=20$.
- id: chem-atom-03
  lessonId: chem-atom
  type: trueFalse
  difficulty: 1
  points: 2
  prompt: Un orbital de tip p poate fi ocupat cu șase electroni.
  answer: false
  explanation: Orice orbital primește cel mult doi electroni. Șase încap în substratul p, care are trei orbitali.
- id: chem-atom-04
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Unde se află în tabelul periodic elementul cu $Z=15$?
  answer: În grupa 15, perioada 3
  distractors:
  - text: În grupa 13, perioada 3
    feedback: Ai numărat doar electronii din substratul 3p.
  - text: În grupa 15, perioada 5
    feedback: Ai numărat substraturile în locul straturilor.
  - text: În grupa 13, perioada 5
    feedback: Ai inversat numărul straturilor cu cel al electronilor de valență.
  explanation: Configurația se termină cu $\mathrm{3s^2 3p^3}$. Trei straturi înseamnă perioada 3, iar cinci electroni de valență, grupa 15.
- id: chem-atom-05
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Câți orbitali monoelectronici are atomul de sulf ($Z=16$) în starea fundamentală?
  answer: '2'
  distractors:
  - text: '0'
    feedback: Ai cuplat electronii înainte de a ocupa toți orbitalii 3p.
  - text: '4'
    feedback: Substratul 3p are patru electroni în numai trei orbitali.
  - text: '6'
    feedback: Acesta este numărul electronilor de valență.
  explanation: După regula lui Hund, cei patru electroni 3p formează o pereche, iar doi rămân necuplați.
- id: chem-atom-06
  lessonId: chem-atom
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază configurația ultimului strat cu comportarea atomului.
  pairs:
  - left: $\mathrm{3s^1}$
    right: formează un cation monovalent
  - left: $\mathrm{3s^2}$
    right: formează un cation divalent
  - left: $\mathrm{2s^2 2p^4}$
    right: formează un anion divalent
  - left: $\mathrm{2s^2 2p^5}$
    right: formează un anion monovalent
  explanation: Metalele cedează electronii de valență, iar nemetalele acceptă atâția electroni câți le lipsesc până la octet.
- id: chem-atom-07
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care ion este izoelectronic cu atomul de argon, $\mathrm{{}_{18}Ar}$?
  answer: $\mathrm{{}_{16}S^{2-}}$
  distractors:
  - text: $\mathrm{{}_{11}Na^+}$
    feedback: Ionul de sodiu are 10 electroni.
  - text: $\mathrm{{}_{8}O^{2-}}$
    feedback: Ionul oxid are configurația neonului.
  - text: $\mathrm{{}_{13}Al^{3+}}$
    feedback: Aluminiul cedează electroni și ajunge la configurația gazului nobil precedent.
  explanation: Ionul sulfură are $16+2=18$ electroni, cât atomul de argon.
- id: chem-atom-08
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 2
  points: 3
  prompt: Care este ordinea creșterii caracterului metalic pentru $\mathrm{{}_{11}Na}$, $\mathrm{{}_{12}Mg}$ și $\mathrm{{}_{13}Al}$?
  answer: Al, Mg, Na
  distractors:
  - text: Na, Mg, Al
    feedback: În acest sens caracterul metalic scade.
  - text: Mg, Al, Na
    feedback: Magneziul are caracter metalic mai pronunțat decât aluminiul.
  - text: Al, Na, Mg
    feedback: Sodiul are caracter metalic mai pronunțat decât magneziul.
  explanation: Într-o perioadă, caracterul metalic crește de la dreapta la stânga.
- id: chem-atom-09
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 1
  points: 3
  prompt: Care oxid al unui element din perioada 3 are caracter amfoter?
  answer: Oxidul de aluminiu
  distractors:
  - text: Oxidul de magneziu
    feedback: Acesta este un oxid bazic.
  - text: Trioxidul de sulf
    feedback: Acesta este un oxid acid.
  - text: Oxidul de sodiu
    feedback: Acest oxid formează cu apa o bază tare.
  explanation: Oxidul de aluminiu reacționează atât cu acizii, cât și cu bazele tari.
- id: chem-atom-10
  lessonId: chem-atom
  type: fillInBlank
  difficulty: 2
  points: 2
  prompt: Un atom are în înveliș șase orbitali complet ocupați și un orbital monoelectronic. Numărul său atomic este {{1}}.
  blanks:
  - kind: number
    value: '13'
  explanation: Atomul are $6\cdot2+1=13$ electroni, deci și 13 protoni.
- id: chem-atom-11
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Ionul $\mathrm{E^{2+}}$ are 18 electroni și 22 de neutroni. Care este numărul său de masă?
  answer: '42'
  distractors:
  - text: '40'
    feedback: Ai adunat neutronii cu electronii ionului.
  - text: '38'
    feedback: Un cation are mai mulți protoni decât electroni.
  - text: '20'
    feedback: Acesta este numărul atomic.
  explanation: Atomul a cedat doi electroni, deci $Z=20$ și $A=20+22=42$.
- id: chem-atom-12
  lessonId: chem-atom
  type: multipleChoice
  difficulty: 3
  points: 3
  prompt: Câți electroni se află în 4,8 g de ioni $\mathrm{{}^{24}_{12}Mg^{2+}}$? $N_A$ este numărul lui Avogadro.
  answer: $2\,N_A$
  distractors:
  - text: $2{,}4\,N_A$
    feedback: Ai numărat electronii atomilor neutri.
  - text: $0{,}4\,N_A$
    feedback: Aceștia sunt electronii cedați.
  - text: $4\,N_A$
    feedback: Ai împărțit masa la numărul atomic.
  explanation: Sunt $4{,}8/24=0{,}2$ mol de ioni, fiecare ion având 10 electroni, deci 2 mol de electroni.
- id: chem-atom-13
  lessonId: chem-atom
  type: structured
  difficulty: 2
  points: 3
  prompt: Un atom cu numărul de masă 65 are în nucleu cu 7 neutroni mai mult decât numărul protonilor. Determinați numărul de neutroni ai acestui atom.
  finalAnswer:
    kind: number
    value: '36'
    unit: neutroni
  rubric:
  - requirement: Scrie relația $Z+(Z+7)=65$.
    maxPoints: 2
  - requirement: Obține 29 de protoni și 36 de neutroni.
    maxPoints: 1
  modelAnswer: |-
    Numărul de masă este suma protonilor și a neutronilor:
    $$Z+(Z+7)=65$$
    Rezultă $Z=29$. Atomul are $29+7=36$ de neutroni.
  explanation: Exprimă neutronii în funcție de $Z$ și folosește definiția numărului de masă.
- id: chem-atom-14
  lessonId: chem-atom
  type: structured
  difficulty: 3
  points: 4
  prompt: 'Calculați masa, în grame, a unei probe de $\mathrm{{}^{27}_{13}Al}$ care conține $3{,}6132\cdot10^{24}$ electroni de valență. Masa atomică: Al = 27. Numărul lui Avogadro: $N_A=6{,}022\cdot10^{23}\ \mathrm{mol^{-1}}$.'
  finalAnswer:
    kind: number
    value: '54'
    unit: g
  rubric:
  - requirement: Stabilește că atomul are trei electroni de valență și află cantitatea de aluminiu.
    maxPoints: 3
  - requirement: Obține 54 g de aluminiu.
    maxPoints: 1
  modelAnswer: |-
    Configurația $\mathrm{1s^2 2s^2 2p^6 3s^2 3p^1}$ arată trei electroni de valență. Cantitatea de electroni de valență este:
    $$\frac{3{,}6132\cdot10^{24}}{6{,}022\cdot10^{23}}=6\ \mathrm{mol}$$
    Proba conține $6/3=2$ mol de aluminiu, adică $2\cdot27=54$ g.
  explanation: Transformă numărul de particule în moli, apoi împarte la numărul electronilor de valență ai unui atom.
