- id: bio-human-endocrine-01
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'În șaua turcească a osului sfenoid se află:'
  answer: hipofiza
  distractors:
    - { text: tiroida, feedback: Tiroida este în partea anterioară a gâtului. }
    - { text: suprarenala, feedback: Suprarenala stă deasupra rinichiului. }
    - { text: hipotalamusul, feedback: Hipotalamusul este mai sus și aparține diencefalului. }
  explanation: Hipofiza este situată la baza encefalului și se leagă de hipotalamus printr-o tijă.
- id: bio-human-endocrine-02
  lessonId: bio-human-endocrine
  type: fillInBlank
  difficulty: 1
  points: 4
  prompt: În insulele Langerhans, celulele beta secretă {{1}}, iar celulele alfa secretă {{2}}.
  blanks:
    - { kind: text, value: insulină }
    - { kind: text, value: glucagon, alternatives: [glucagonul] }
  explanation: Cei doi hormoni au efecte opuse. Insulina scade glicemia, iar glucagonul o crește.
- id: bio-human-endocrine-03
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: 'Medulosuprarenala secretă:'
  answer: adrenalină
  distractors:
    - { text: aldosteron, feedback: Aldosteronul este secretat de corticosuprarenală. }
    - { text: cortizol, feedback: Cortizolul provine din zona corticală a glandei. }
    - { text: corticotropină, feedback: Corticotropina (ACTH) este un hormon hipofizar. }
  explanation: Zona medulară eliberează adrenalină și noradrenalină, mai ales în stres și în efort.
- id: bio-human-endocrine-04
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Unui adult îi cresc treptat mâinile, picioarele și mandibula. Cauza probabilă este:'
  answer: hipersecreția de STH
  distractors:
    - { text: hiposecreția de STH, feedback: Deficitul de STH nu produce creștere. }
    - { text: hipersecreția de ADH, feedback: ADH reglează eliminarea apei. }
    - { text: hiposecreția de insulină, feedback: Aceasta produce diabet zaharat. }
  explanation: După încheierea creșterii în lungime, excesul de STH îngroașă oasele și produce acromegalie.
- id: bio-human-endocrine-05
  lessonId: bio-human-endocrine
  type: trueFalse
  difficulty: 2
  points: 2
  prompt: Hormonul antidiuretic este sintetizat de lobul anterior al hipofizei.
  answer: false
  explanation: ADH este sintetizat de **hipotalamus**, apoi este depozitat și eliberat de neurohipofiză.
- id: bio-human-endocrine-06
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Boala Basedow-Graves se manifestă prin:'
  answer: slăbire, puls rapid și exoftalmie
  distractors:
    - { text: 'îngrășare, frig și piele uscată', feedback: Acestea sunt semnele mixedemului. }
    - { text: 'sete, poliurie și glicozurie', feedback: Acestea sunt semnele diabetului zaharat. }
    - { text: talie mică și corp disproporționat, feedback: Acestea apar în nanismul tiroidian. }
  explanation: Boala este o hiperfuncție a tiroidei. Metabolismul accelerat consumă rezervele și grăbește inima.
- id: bio-human-endocrine-07
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'Spre deosebire de nanismul tiroidian netratat, în nanismul hipofizar:'
  answer: dezvoltarea intelectuală este normală
  distractors:
    - { text: talia rămâne mult sub cea normală, feedback: Talia mică este comună celor două boli. }
    - { text: boala începe la vârsta adultă, feedback: Ambele forme încep în copilărie. }
    - { text: cauza este un exces de hormon, feedback: Ambele forme sunt produse de hiposecreție. }
  explanation: Dezvoltarea creierului depinde de hormonii tiroidieni. Deficitul de STH reduce talia, fără să afecteze intelectul.
- id: bio-human-endocrine-08
  lessonId: bio-human-endocrine
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare hormon eliberat de hipofiză cu efectul lui.
  pairs:
    - { left: ACTH, right: stimulează secreția de cortizol }
    - { left: LH, right: stimulează secreția de testosteron }
    - { left: prolactină, right: stimulează producerea laptelui }
    - { left: ocitocină, right: stimulează contracțiile uterului }
  explanation: ACTH și LH sunt hormoni tropi. Prolactina determină producerea laptelui, iar ocitocina, ejecția lui și contracțiile uterine.
- id: bio-human-endocrine-09
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: 'La nivelul rinichiului, aldosteronul determină:'
  answer: reținerea sodiului și eliminarea potasiului
  distractors:
    - { text: eliminarea sodiului și reținerea potasiului, feedback: Ai inversat cei doi ioni. }
    - { text: eliminarea crescută a sodiului și a apei, feedback: Aceasta se întâmplă când aldosteronul lipsește. }
    - { text: reținerea potasiului și eliminarea glucozei, feedback: Aldosteronul nu controlează eliminarea glucozei. }
  explanation: Aldosteronul crește reabsorbția sodiului, urmat de apă, și secreția potasiului în urină.
- id: bio-human-endocrine-10
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce se întâmplă la un om sănătos după o masă bogată în glucide?
  answer: crește insulina, iar ficatul formează glicogen
  distractors:
    - { text: 'crește insulina, iar ficatul descompune glicogen', feedback: Descompunerea glicogenului ar ridica și mai mult glicemia. }
    - { text: 'crește glucagonul, iar ficatul formează glicogen', feedback: Glucagonul descompune glicogenul când glicemia scade. }
    - { text: 'scade insulina, iar ficatul eliberează glucoză', feedback: Aceasta se întâmplă între mese. }
  explanation: Hiperglicemia stimulează secreția de insulină, care favorizează folosirea și depozitarea glucozei.
- id: bio-human-endocrine-11
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un pacient elimină zilnic 10 litri de urină diluată, fără glucoză, și are glicemia normală. Ce hormon îi lipsește cel mai probabil?
  answer: vasopresina
  distractors:
    - { text: insulina, feedback: Lipsa insulinei ar produce hiperglicemie și glicozurie. }
    - { text: tiroxina, feedback: Lipsa tiroxinei încetinește metabolismul. }
    - { text: ocitocina, feedback: Ocitocina acționează asupra uterului și a glandei mamare. }
  explanation: Fără vasopresină (ADH), rinichii reabsorb prea puțină apă. Boala este diabetul insipid.
- id: bio-human-endocrine-12
  lessonId: bio-human-endocrine
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: O persoană ia mult timp o doză prea mare de tiroxină. Cum se modifică secreția ei de TSH?
  answer: scade, fiindcă hipofiza este inhibată
  distractors:
    - { text: 'crește, fiindcă hipofiza este stimulată', feedback: TSH crește când tiroxina este prea puțină. }
    - { text: 'scade, fiindcă tiroida nu îl mai produce', feedback: TSH este produs de hipofiză. }
    - { text: 'nu se schimbă, fiindcă depinde de iod', feedback: TSH depinde de concentrația hormonilor tiroidieni. }
  explanation: Feedbackul negativ funcționează indiferent de proveniența tiroxinei din sânge. Excesul ei reduce secreția de TSH.
- id: bio-human-endocrine-13
  lessonId: bio-human-endocrine
  type: structured
  difficulty: 3
  points: 10
  prompt: |-
    Într-o zonă de munte, mulți locuitori au tiroida mărită.
    a) Numește boala, cauza ei și o măsură de prevenire.
    b) Explică mecanismul prin care glanda se mărește.
    c) Construiește patru enunțuri afirmative, câte două pentru fiecare conținut: „Hormonii tiroidieni” și „Mixedemul”.
  rubric:
    - { requirement: 'Numește gușa endemică, lipsa iodului și o măsură corectă (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Leagă scăderea hormonilor tiroidieni, creșterea TSH și creșterea glandei (câte 1 punct).', maxPoints: 3 }
    - { requirement: 'Construiește patru enunțuri afirmative corecte, câte două pentru fiecare conținut (câte 1 punct).', maxPoints: 4 }
  modelAnswer: |-
    a) Gușa endemică este cauzată de lipsa iodului și se previne prin consum de sare iodată.
    b) Fără iod scade secreția hormonilor tiroidieni. Hipofiza eliberează mai mult TSH, care stimulează creșterea tiroidei.
    c) Tiroxina conține iod. Hormonii tiroidieni cresc metabolismul bazal. Mixedemul este produs de hiposecreția tiroidiană la adult. Bolnavul cu mixedem are o senzație permanentă de frig.
  explanation: Enunțurile trebuie să fie afirmative și să folosească limbajul științific. Pune o singură informație sigură în fiecare.
