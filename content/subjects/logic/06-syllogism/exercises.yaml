- id: logic-syllogism-01
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Care este termenul major al unui silogism?
  answer: predicatul concluziei
  distractors:
    - { text: subiectul concluziei, feedback: Acesta este termenul minor. }
    - { text: termenul comun premiselor, feedback: Acesta este termenul mediu. }
    - { text: predicatul premisei minore, feedback: Termenul major nu apare în minoră. }
  explanation: Termenul major, P, este predicatul concluziei și dă numele premisei majore.
- id: logic-syllogism-02
  lessonId: logic-syllogism
  type: matching
  difficulty: 1
  points: 4
  prompt: Asociază fiecare figură silogistică cu poziția termenului mediu.
  pairs:
    - { left: figura 1, right: 'subiect în majoră, predicat în minoră' }
    - { left: figura 2, right: predicat în ambele premise }
    - { left: figura 3, right: subiect în ambele premise }
    - { left: figura 4, right: 'predicat în majoră, subiect în minoră' }
  explanation: Figura depinde numai de locul lui M în cele două premise.
- id: logic-syllogism-03
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care este schema modului `eao-4`?
  answer: PeM, MaS, deci SoP
  distractors:
    - { text: 'MeP, SaM, deci SoP', feedback: Aceasta este figura întâi. }
    - { text: 'PeM, SaM, deci SoP', feedback: Aceasta este figura a doua. }
    - { text: 'MeP, MaS, deci SoP', feedback: Aceasta este figura a treia. }
  explanation: În figura a patra, M este predicat în majoră și subiect în minoră.
- id: logic-syllogism-04
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce eroare are silogismul „Toți lupii sunt carnivore; toți râșii sunt carnivore; deci toți râșii sunt lupi”?
  answer: termen mediu nedistribuit
  distractors:
    - { text: termen major ilicit, feedback: „Lupi” nu este distribuit în concluzie. }
    - { text: termen minor ilicit, feedback: „Râși” este distribuit și în premisă. }
    - { text: patru termeni diferiți, feedback: „Carnivore” își păstrează înțelesul. }
  explanation: „Carnivore” este de două ori predicat de afirmativă, deci nu este distribuit niciodată.
- id: logic-syllogism-05
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Un silogism valid are o premisă universală negativă și una particulară afirmativă. Ce formulă are concluzia?
  answer: SoP
  distractors:
    - { text: SeP, feedback: O premisă particulară cere concluzie particulară. }
    - { text: SiP, feedback: O premisă negativă cere concluzie negativă. }
    - { text: SaP, feedback: SaP cere două premise universale afirmative. }
  explanation: Concluzia trebuie să fie și negativă, și particulară.
- id: logic-syllogism-06
  lessonId: logic-syllogism
  type: trueFalse
  difficulty: 2
  points: 1
  prompt: Din premisele MeP și SeM rezultă valid concluzia SeP.
  answer: false
  explanation: Din două negative nu rezultă nimic. Faptul că S și P sunt separate de M nu arată raportul dintre ele.
- id: logic-syllogism-07
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce rezultă valid din „Toți voluntarii sunt generoși” și „Unii liceeni sunt voluntari”?
  answer: Unii liceeni sunt generoși.
  distractors:
    - { text: Toți liceenii sunt generoși., feedback: Minora vorbește doar despre unii liceeni. }
    - { text: Unii liceeni nu sunt generoși., feedback: Două afirmative nu dau o negativă. }
    - { text: Toți cei generoși sunt voluntari., feedback: Ai convertit simplu o universală afirmativă. }
  explanation: MaP și SiM dau SiP, în modul valid `aii-1`.
- id: logic-syllogism-08
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Care mod este nevalid din cauza cantității premiselor?
  answer: '`ioo-1`'
  distractors:
    - { text: '`aoo-2`', feedback: Majora este universală și modul este valid. }
    - { text: '`oao-3`', feedback: Minora este universală și modul este valid. }
    - { text: '`iai-4`', feedback: O singură premisă particulară este permisă. }
  explanation: Premisele i și o sunt amândouă particulare, deși cel puțin una trebuie să fie universală.
- id: logic-syllogism-09
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: De ce este nevalid modul `aee-1`?
  answer: P este distribuit doar în concluzie.
  distractors:
    - { text: S este distribuit doar în concluzie., feedback: S este distribuit și în SeM. }
    - { text: M nu este distribuit în nicio premisă., feedback: M este distribuit în ambele premise. }
    - { text: Ambele premise sunt negative., feedback: Ultima vocală descrie concluzia. }
  explanation: În MaP, SeM, deci SeP, termenul P este nedistribuit în majoră. Eroarea este majorul ilicit.
- id: logic-syllogism-10
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce mod are, în forma standard, silogismul „Toate viperele sunt reptile; nicio reptilă nu este pasăre; deci nicio viperă nu este pasăre”?
  answer: '`eae-1`'
  distractors:
    - { text: '`aee-4`', feedback: Ai luat prima premisă din text drept majoră. }
    - { text: '`eae-2`', feedback: „Reptilă” este subiect în majoră. }
    - { text: '`aee-1`', feedback: 'Prima vocală aparține majorei, care este negativă.' }
  explanation: P este „pasăre”, deci majora este a doua propoziție. Schema este MeP, SaM, deci SeP.
- id: logic-syllogism-11
  lessonId: logic-syllogism
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Un silogism are majora PaM și concluzia SoP. Care minoră îl face valid?
  answer: SoM
  distractors:
    - { text: SiM, feedback: Două afirmative nu dau o concluzie negativă. }
    - { text: MoS, feedback: M ar rămâne nedistribuit în ambele premise. }
    - { text: MaS, feedback: Concluzia negativă cere o premisă negativă. }
  explanation: Minora trebuie să fie negativă și să îl distribuie pe M. Obții `aoo-2`.
- id: logic-syllogism-12
  lessonId: logic-syllogism
  type: structured
  difficulty: 3
  points: 6
  prompt: Construiește, în limbaj formal și în limbaj natural, un silogism valid care să justifice propoziția „Unele animale zburătoare nu sunt păsări”.
  rubric:
    - { requirement: Scrie o schemă validă cu concluzia SoP., maxPoints: 3 }
    - { requirement: 'Scrie în limbaj natural un silogism care respectă schema și are concluzia dată.', maxPoints: 3 }
  modelAnswer: |-
    Modul `eio-1`: MeP, SiM, deci SoP.

    Nicio insectă nu este pasăre.
    Unele animale zburătoare sunt insecte.
    Deci unele animale zburătoare nu sunt păsări.
  explanation: Alege ca termen mediu o clasă care are obiecte comune cu S și este în opoziție cu P.
- id: logic-venn-01
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 1
  points: 2
  prompt: Ce arată o zonă hașurată într-o diagramă Venn a unui silogism?
  answer: Zona nu conține niciun obiect.
  distractors:
    - { text: Zona conține cel puțin un obiect., feedback: Existența se marchează prin x. }
    - { text: Zona conține toate obiectele., feedback: 'Hașura elimină zona, nu o evidențiază.' }
    - { text: Despre zonă nu se știe nimic., feedback: O asemenea zonă rămâne fără semn. }
  explanation: Hașura marchează zonele declarate vide de premisele universale.
- id: logic-venn-02
  lessonId: logic-venn
  type: trueFalse
  difficulty: 1
  points: 1
  prompt: În metoda Venn se reprezintă numai premisele, iar concluzia se citește din desen.
  answer: true
  explanation: Dacă ai desena și concluzia, nu ai mai putea vedea dacă ea rezultă din premise.
- id: logic-venn-03
  lessonId: logic-venn
  type: matching
  difficulty: 2
  points: 4
  prompt: Asociază fiecare premisă cu reprezentarea ei Venn.
  pairs:
    - { left: MaP, right: 'hașură în M, în afara lui P' }
    - { left: PaM, right: 'hașură în P, în afara lui M' }
    - { left: MeP, right: hașură în regiunea comună }
    - { left: MiP, right: x în regiunea comună }
  explanation: O universală afirmativă golește partea subiectului din afara predicatului; una negativă golește regiunea comună.
- id: logic-venn-04
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Cu ce începi diagrama Venn a modului `oao-3`?
  answer: cu hașura pentru MaS
  distractors:
    - { text: cu un x pentru MoP, feedback: 'Particulara vine după universală, chiar dacă este majora.' }
    - { text: cu hașura pentru MoP, feedback: O particulară nu se reprezintă prin hașură. }
    - { text: cu un x pentru SoP, feedback: Concluzia nu se desenează. }
  explanation: Universala se desenează prima, fiindcă hașura poate decide locul lui x.
- id: logic-venn-05
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Regiunea cerută de o premisă particulară are două zone nehașurate. Unde pui x?
  answer: pe linia care desparte cele două zone
  distractors:
    - { text: în zona care confirmă concluzia, feedback: Ai presupune ceea ce trebuie verificat. }
    - { text: în zona comună celor trei cercuri, feedback: Premisa nu spune nimic despre al treilea termen. }
    - { text: în afara celor trei cercuri, feedback: Obiectul aparține subiectului premisei. }
  explanation: Știi că obiectul există, dar nu în care dintre zone se află.
- id: logic-venn-06
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Ce premise sunt reprezentate în diagramă?

    ![Diagramă Venn cu două regiuni vide](figures/venn-exercise.svg)
  answer: PaM și SeM
  distractors:
    - { text: MaP și SeM, feedback: MaP ar goli partea lui M din afara lui P. }
    - { text: PeM și SaM, feedback: PeM ar goli toată regiunea comună lui P și M. }
    - { text: PoM și SiM, feedback: Particularele se marchează prin x. }
  explanation: Este vidă partea lui P din afara lui M (PaM), precum și regiunea comună lui S și M (SeM).
- id: logic-venn-07
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: |-
    Ce concluzie se poate citi pe această diagramă Venn?

    ![Diagramă Venn cu două regiuni vide](figures/venn-exercise.svg)
  answer: Niciun S nu este P.
  distractors:
    - { text: Toți S sunt P., feedback: Partea lui S din afara lui P nu este vidă în întregime. }
    - { text: Unii S sunt P., feedback: Regiunea comună lui S și P este vidă. }
    - { text: Toți P sunt S., feedback: P are o zonă liberă în afara lui S. }
  explanation: Ambele zone comune lui S și P sunt vide, deci rezultă SeP.
- id: logic-venn-08
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 2
  points: 2
  prompt: Ce trebuie să arate diagrama Venn a premiselor pentru a confirma concluzia SaP?
  answer: Toată partea lui S din afara lui P este hașurată.
  distractors:
    - { text: Toată partea lui P din afara lui S este hașurată., feedback: Aceasta ar confirma PaS. }
    - { text: Toată regiunea comună lui S și P este hașurată., feedback: Aceasta ar confirma SeP. }
    - { text: În regiunea comună lui S și P se află un x., feedback: Aceasta ar confirma doar SiP. }
  explanation: SaP spune că nu există niciun S în afara lui P.
- id: logic-venn-09
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Unde ajunge x după reprezentarea premiselor PaM și SoM?
  answer: în S, în afara lui M și a lui P
  distractors:
    - { text: 'în S și P, în afara lui M', feedback: Zona a fost hașurată de PaM. }
    - { text: 'în S și M, în afara lui P', feedback: SoM cere un obiect din afara lui M. }
    - { text: 'în S, chiar pe linia cercului P', feedback: 'Una dintre zone este hașurată, deci locul este decis.' }
  explanation: SoM cere un x în S, în afara lui M. Partea din P a acestei regiuni este vidă, deci x rămâne numai în S.
- id: logic-venn-10
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Care mod are nevoie de presupoziția de existență pentru a fi confirmat prin metoda Venn?
  answer: '`eao-3`'
  distractors:
    - { text: '`eio-3`', feedback: Minora particulară aduce deja un x. }
    - { text: '`eae-1`', feedback: Concluzia universală se citește din hașuri. }
    - { text: '`aii-1`', feedback: Existența este afirmată de minoră. }
  explanation: Premisele universale dau numai hașuri. Pentru concluzia SoP trebuie să presupui că M nu este vid.
- id: logic-venn-11
  lessonId: logic-venn
  type: multipleChoice
  difficulty: 3
  points: 2
  prompt: Ce arată diagrama Venn pentru MiP, SaM, deci SiP?
  answer: x este pe linia lui S; modul este nevalid
  distractors:
    - { text: x este în zona centrală; modul este valid, feedback: Nicio hașură nu obligă obiectul să fie în S. }
    - { text: x este pe linia lui S; modul este valid, feedback: Un x nedecis nu garantează concluzia. }
    - { text: x este pe linia lui M; modul este nevalid, feedback: MiP așază obiectul sigur în M. }
  explanation: SaM hașurează doar în afara lui M. Ambele zone comune lui M și P rămân libere, deci nu știi dacă x este în S.
- id: logic-venn-12
  lessonId: logic-venn
  type: structured
  difficulty: 3
  points: 6
  prompt: Verifică pe hârtie, prin metoda diagramelor Venn, validitatea modului `iai-3` și precizează decizia.
  rubric:
    - { requirement: Desenează trei cercuri intersectate și hașurează partea lui M din afara lui S., maxPoints: 2 }
    - { requirement: Pune x în zona comună celor trei cercuri., maxPoints: 2 }
    - { requirement: 'Precizează, pe baza desenului, că modul este valid.', maxPoints: 2 }
  modelAnswer: |-
    Schema este MiP, MaS, deci SiP.

    ![Partea lui M din afara lui S este vidă, iar x este în centru](figures/venn-solution.svg)

    Hașura pentru MaS lasă liberă doar zona centrală din regiunea comună lui M și P. Acolo se pune x. Obiectul este și S, și P, deci modul este valid.
  explanation: Reprezintă întâi minora, fiindcă este universală. Ea decide locul lui x.
