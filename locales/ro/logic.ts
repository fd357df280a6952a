export const logic = {
  types: {
    A: 'universală afirmativă',
    E: 'universală negativă',
    I: 'particulară afirmativă',
    O: 'particulară negativă',
  },
  syllogism: {
    title: 'Verifică un silogism',
    subtitle: 'Legile generale și diagrama Venn',
    figures: 'Figura silogismului',
    figure: 'Figura {{figure}}',
    lines: { major: 'Premisa majoră', minor: 'Premisa minoră', conclusion: 'Concluzia' },
    therefore: 'Deci: {{sentence}}',
    valid: 'Valid · {{notation}}, {{name}}',
    invalid: 'Nevalid · {{notation}}',
    showRules: 'Vezi regulile, pas cu pas',
    rulesTitle: 'Regulile pentru {{notation}}',
    distributionLegend:
      '+ înseamnă distribuit, − nedistribuit. Subiectul este distribuit în universale, iar predicatul în negative.',
    ruleMet: '{{number}}. Respectată',
    ruleViolated: '{{number}}. Încălcată',
    validMoods: 'Cele 24 de moduri valide',
    validMoodsHint: 'De la Barbara la Fresison',
    existenceLegend:
      '* Modul este valid doar dacă termenii nu sunt vizi, cum presupune și baremul.',
    ownTerms: 'Termenii tăi',
    ownTermsHint: 'Scrie silogismul în limbaj natural',
  },
  rules: {
    middleTermUndistributed: {
      statement: 'Termenul mediu trebuie să fie distribuit în cel puțin o premisă.',
      violation: 'Termen mediu nedistribuit: M nu este distribuit în nicio premisă.',
    },
    illicitMajor: {
      statement:
        'P poate fi distribuit în concluzie doar dacă este distribuit și în premisa majoră.',
      violation: 'Major extins ilicit: P este distribuit doar în concluzie.',
    },
    illicitMinor: {
      statement:
        'S poate fi distribuit în concluzie doar dacă este distribuit și în premisa minoră.',
      violation: 'Minor extins ilicit: S este distribuit doar în concluzie.',
    },
    twoNegativePremises: {
      statement: 'Cel puțin o premisă trebuie să fie afirmativă.',
      violation: 'Ambele premise sunt negative.',
    },
    negativeFromAffirmatives: {
      statement: 'Dacă ambele premise sunt afirmative, concluzia trebuie să fie afirmativă.',
      violation: 'Concluzia este negativă, deși premisele sunt afirmative.',
    },
    affirmativeFromNegative: {
      statement: 'Dacă o premisă este negativă, concluzia trebuie să fie negativă.',
      violation: 'Concluzia este afirmativă, deși o premisă este negativă.',
    },
    twoParticularPremises: {
      statement: 'Cel puțin o premisă trebuie să fie universală.',
      violation: 'Ambele premise sunt particulare.',
    },
    universalFromParticular: {
      statement: 'Dacă o premisă este particulară, concluzia trebuie să fie particulară.',
      violation: 'Concluzia este universală, deși o premisă este particulară.',
    },
  },
  venn: {
    label: 'Diagramă Venn. {{description}}',
    steps: 'Pașii diagramei',
    draw: {
      A: 'Hașurezi partea lui {{subject}} din afara lui {{predicate}}: este vidă.',
      E: 'Hașurezi partea comună a lui {{subject}} și {{predicate}}: este vidă.',
      I: 'Pui un x în partea comună a lui {{subject}} și {{predicate}}: nu este vidă.',
      O: 'Pui un x în partea lui {{subject}} din afara lui {{predicate}}: nu este vidă.',
    },
    undecided: 'Nu știi în care dintre cele două zone, așa că x stă pe linie.',
    exists: 'Există {{term}}',
    assumeExistence: 'Presupunem că {{term}} nu este vid: pui un x în singura lui zonă nehașurată.',
    shown: {
      A: 'Tot ce rămâne din S se află în P.',
      E: 'Partea comună a lui S și P este hașurată în întregime.',
      I: 'Un x se află sigur în partea comună a lui S și P.',
      O: 'Un x se află sigur în S, în afara lui P.',
    },
    notShown: {
      A: 'În diagramă rămâne nehașurată o zonă din S aflată în afara lui P.',
      E: 'În diagramă rămâne nehașurată o zonă comună lui S și P.',
      I: 'În diagramă, niciun x nu se află sigur în partea comună a lui S și P.',
      O: 'În diagramă, niciun x nu se află sigur în S, în afara lui P.',
    },
  },
  inference: {
    title: 'Conversiune și obversiune',
    subtitle: 'În formule și în cuvinte, pas cu pas',
    inputLabel: 'Propoziția sau formula',
    emptyTitle: 'Scrie o propoziție',
    emptyMessage:
      'De exemplu „Nicio pasăre nu este mamifer” sau doar „SaP”. Apoi alege operațiile.',
    tryExample: 'Încearcă un exemplu',
    conversion: 'Conversiune',
    obversion: 'Obversiune',
    undo: 'Șterge ultimul pas',
    chainsLabel: 'Operații înlănțuite',
    chains: {
      obverseOfConverse: 'Obversa conversei',
      converseOfObverse: 'Conversa obversei',
      contrapositive: 'Contrapusa totală',
    },
    rules: {
      simpleConversion: {
        title: 'Conversiune simplă din {{formula}}',
        explanation:
          '{{subject}} și {{predicate}} își schimbă locurile. Sunt la fel distribuiți, așa că se păstrează și calitatea, și cantitatea.',
      },
      conversionByAccident: {
        title: 'Conversiune prin accident din {{formula}}',
        explanation:
          'Termenii își schimbă locurile. {{predicate}} nu este distribuit în premisă, deci nu poate deveni subiectul unei universale: conversa este particulară.',
      },
      obversion: {
        title: 'Obversiune din {{formula}}',
        explanation:
          'Schimbi calitatea și negi predicatul {{predicate}}. Subiectul și cantitatea rămân aceleași.',
      },
      noConverse: {
        title: '{{formula}} nu are conversă',
        explanation:
          '{{subject}} nu este distribuit în premisă, dar ar ajunge predicatul unei negative, deci distribuit. S-ar încălca legea distribuirii termenilor.',
      },
    },
  },
  square: {
    title: 'Pătratul logic',
    subtitle: 'O valoare de adevăr și urmările ei',
    hint: 'Atinge propoziția de la care pleci',
    given: 'Propoziția dată',
    assumption: 'Dacă „{{sentence}}” este:',
    truthValue: 'Valoarea de adevăr',
    consequences: 'Ce rezultă',
    givenValues: { true: 'Adevărată', false: 'Falsă' },
    values: { true: 'adevărată', false: 'falsă', undetermined: 'nedeterminată' },
    edges: {
      contrariety: 'contrarietate',
      subcontrariety: 'subcontrarietate',
      subalternation: 'subalternare',
      contradiction: 'contradicție',
    },
    relations: {
      contradictory: 'Contradictoria: cele două au mereu valori opuse.',
      contrary: 'Contrara: nu pot fi ambele adevărate, dar pot fi ambele false.',
      subcontrary: 'Subcontrara: nu pot fi ambele false, dar pot fi ambele adevărate.',
      subaltern: 'Subalterna: adevărul universalei trece la particulară, dar falsitatea nu.',
      superaltern: 'Supraalterna: falsitatea particularei trece la universală, dar adevărul nu.',
    },
  },
  builder: {
    title: 'Construiește o propoziție',
    subtitle: 'Tipul, distribuirea și diagrama ei',
    unparsed: 'Nu am înțeles propoziția',
    quantifier: 'Cuantorul',
    subject: 'Subiectul',
    copula: 'Copula',
    predicate: 'Predicatul',
    distributed: '{{term}} este distribuit',
    undistributed: '{{term}} este nedistribuit',
    openConversion: 'Află conversa și obversa',
    openSquare: 'Vezi-o în pătratul logic',
    openSyllogism: 'Folosește-o drept concluzie într-un silogism',
  },
  vocabulary: {
    hint: 'Pentru un acord corect, completează formele și alege varianta care sună bine. Lângă un adjectiv pune și un substantiv: „oameni harnici”.',
    term: 'Termenul {{symbol}}',
    singular: '{{symbol}}, la singular (elev, pasăre)',
    plural: '{{symbol}}, la plural (elevi, păsări)',
    definitePlural: '{{symbol}}, la plural articulat (elevii, păsările)',
    singularGender: 'Genul lui {{symbol}} la singular',
    pluralGender: 'Genul lui {{symbol}} la plural',
    done: 'Gata',
  },
  parseFailures: {
    empty: 'Alege cuantorul și copula, apoi scrie cei doi termeni.',
    tooLong: 'Propoziția poate avea cel mult 200 de caractere.',
    noQuantifier: 'Începe cu un cuantor: toți, toate, niciun, nicio, unii sau unele.',
    noCopula: 'Lipsește copula „sunt” sau „este”. În loc de „aleargă”, scrie „sunt alergători”.',
    severalCopulas:
      'Verbul „a fi” apare de mai multe ori, așa că nu știm unde se termină subiectul.',
    missingTerm: 'Lipsește subiectul sau predicatul.',
    ambiguousNegation:
      'Negația se poate înțelege în două feluri. Scrie „Niciun S nu este P” sau „Unii S nu sunt P”.',
    identicalTerms: 'Subiectul și predicatul trebuie să aibă litere diferite.',
  },
};
