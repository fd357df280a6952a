- id: bio-human-reproduction-01
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Spermatogeneza se desfășoară în:'
  answer: tubii seminiferi
  distractors:
    - { text: veziculele seminale, feedback: Acestea secretă o parte din lichidul seminal. }
    - { text: canalele deferente, feedback: Acestea doar conduc spermatozoizii. }
    - { text: celulele Leydig, feedback: Acestea secretă testosteron. }
  explanation: Spermatozoizii se formează în tubii seminiferi ai testiculului, apoi se maturizează în epididim.
- id: bio-human-reproduction-02
  lessonId: bio-human-reproduction
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare structură genitală cu procesul care are loc de regulă în ea.
  pairs:
    - { left: ovar, right: maturarea foliculilor }
    - { left: trompă uterină, right: fecundația }
    - { left: endometru, right: nidația }
    - { left: epididim, right: maturarea spermatozoizilor }
  explanation: Ovocitul eliberat de ovar este fecundat în trompă, iar embrionul se fixează în endometru. Epididimul aparține căilor genitale masculine.
- id: bio-human-reproduction-03
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Ovulația este declanșată direct de creșterea bruscă a secreției de:'
  answer: hormon luteinizant
  distractors:
    - { text: hormon somatotrop, feedback: STH stimulează creșterea corpului. }
    - { text: progesteron, feedback: Progesteronul atinge valoarea maximă după ovulație. }
    - { text: prolactină, feedback: Prolactina stimulează secreția laptelui. }
  explanation: Vârful de LH determină ruperea foliculului matur și transformarea lui în corp galben.
- id: bio-human-reproduction-04
  lessonId: bio-human-reproduction
  type: fillInBlank
  difficulty: 2
  points: 4
  prompt: După ovulație, foliculul se transformă în corp {{1}}, al cărui hormon principal este {{2}}.
  blanks:
    - { kind: text, value: galben, alternatives: [luteal] }
    - { kind: text, value: progesteronul, alternatives: [progesteron] }
  explanation: Corpul galben secretă mai ales progesteron, care pregătește endometrul pentru nidație.
- id: bio-human-reproduction-05
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: În ce ordine străbat spermatozoizii căile genitale masculine?
  answer: epididim, canal deferent, canal ejaculator, uretră
  distractors:
    - { text: 'canal deferent, epididim, canal ejaculator, uretră', feedback: Canalul deferent continuă epididimul. }
    - { text: 'epididim, canal ejaculator, canal deferent, uretră', feedback: Canalul ejaculator este cel care se deschide în uretră. }
    - { text: 'epididim, canal deferent, canal ejaculator, ureter', feedback: Ureterul duce urina de la rinichi la vezică. }
  explanation: Din epididim pleacă un canal deferent, continuat de canalul ejaculator, care străbate prostata și ajunge în uretră.
- id: bio-human-reproduction-06
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: De ce urinează cu dificultate un bărbat cu adenom de prostată?
  answer: glanda mărită comprimă uretra
  distractors:
    - { text: glanda mărită comprimă glomerulii, feedback: 'Glomerulii sunt în rinichi, departe de prostată.' }
    - { text: glanda secretă prea mult ADH, feedback: ADH este produs de hipotalamus. }
    - { text: glanda formează metastaze în vezică, feedback: Adenomul este benign și nu dă metastaze. }
  explanation: Prostata înconjoară prima porțiune a uretrei, iar mărirea ei îngustează calea de ieșire a urinei.
- id: bio-human-reproduction-07
  lessonId: bio-human-reproduction
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Placenta împiedică alcoolul din sângele mamei să ajungă la făt.
  answer: false
  explanation: Alcoolul traversează ușor placenta și poate afecta dezvoltarea fătului.
- id: bio-human-reproduction-08
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Anexita netratată poate produce infertilitate deoarece:'
  answer: blochează trompele, unde se întâlnesc gameții
  distractors:
    - { text: oprește secreția de FSH a hipofizei, feedback: Inflamația nu afectează hipofiza. }
    - { text: distruge țesutul glandelor mamare, feedback: Anexita privește trompele și ovarele. }
    - { text: dublează numărul de cromozomi ai ovulului, feedback: Infecția nu schimbă numărul de cromozomi. }
  explanation: Inflamația lasă cicatrice care pot închide trompele uterine, iar spermatozoizii nu mai ajung la ovocit.
- id: bio-human-reproduction-09
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este ordinea etapelor unei nașteri naturale?
  answer: dilatarea colului, expulzia fătului, eliminarea placentei
  distractors:
    - { text: 'dilatarea colului, eliminarea placentei, expulzia fătului', feedback: Fătul are nevoie de placentă până se naște. }
    - { text: 'expulzia fătului, dilatarea colului, eliminarea placentei', feedback: Fătul poate trece numai printr-un col dilatat. }
    - { text: 'eliminarea placentei, dilatarea colului, expulzia fătului', feedback: Placenta se elimină după copil. }
  explanation: Contracțiile uterine deschid mai întâi colul, apoi împing fătul și, la sfârșit, placenta.
- id: bio-human-reproduction-10
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce declanșează menstruația într-un ciclu fără fecundație?
  answer: scăderea hormonilor secretați de corpul galben
  distractors:
    - { text: creșterea progesteronului din sânge, feedback: Progesteronul menține endometrul. }
    - { text: ruperea foliculului ovarian matur, feedback: 'Aceasta este ovulația, cu circa două săptămâni mai devreme.' }
    - { text: fixarea ovocitului în mucoasa uterină, feedback: Un ovocit nefecundat nu se fixează. }
  explanation: Corpul galben regresează, progesteronul și estrogenii scad, iar stratul superficial al endometrului se desprinde.
- id: bio-human-reproduction-11
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: 'Pilula cu estrogen și progestativ împiedică ovulația deoarece:'
  answer: scade secreția de FSH și LH
  distractors:
    - { text: crește secreția de FSH și LH, feedback: Acești hormoni favorizează ovulația. }
    - { text: închide trompele uterine, feedback: Așa acționează ligatura trompelor. }
    - { text: distruge foliculii ovarieni, feedback: 'Foliculii rămân, iar efectul este reversibil.' }
  explanation: Hormonii din pilulă inhibă hipotalamusul și hipofiza prin feedback negativ. Fără vârful de LH, ovulația nu se produce.
- id: bio-human-reproduction-12
  lessonId: bio-human-reproduction
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce se păstrează caracterele sexuale secundare după secționarea canalelor deferente?
  answer: testosteronul trece din testicule direct în sânge
  distractors:
    - { text: prostata preia secreția de testosteron a testiculelor, feedback: Prostata produce o parte din lichidul seminal. }
    - { text: hipofiza începe să secrete testosteron, feedback: Hipofiza doar stimulează secreția lui prin LH. }
    - { text: spermatozoizii ajung în sânge și le mențin, feedback: 'Aceste caractere depind de hormoni, nu de gameți.' }
  explanation: Vasectomia întrerupe doar calea spermatozoizilor. Secreția endocrină nu folosește canale.
- id: bio-human-reproduction-13
  lessonId: bio-human-reproduction
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Alcătuiește un minieseu intitulat „De la ovulație la sarcină”.
    a) Enumeră șase noțiuni specifice temei.
    b) Leagă-le într-un text coerent de cel mult trei-patru fraze, folosindu-le corect și în corelație.
  rubric:
    - { requirement: Enumeră șase noțiuni specifice temei (câte 1 punct)., maxPoints: 6 }
    - { requirement: Folosește corect și în corelație noțiunile într-un text coerent de cel mult patru fraze., maxPoints: 4 }
  modelAnswer: |-
    a) Ovocit, trompă uterină, fecundație, zigot, nidație, progesteron.
    b) Ovocitul eliberat de ovar ajunge în trompa uterină, unde se poate uni cu un spermatozoid. Prin fecundație rezultă zigotul, care se divide în drum spre uter. Embrionul se fixează, prin nidație, în mucoasa uterină pregătită de progesteron.
  explanation: Când tema este un proces, așază noțiunile în ordinea în care apar. Textul devine astfel coerent.
