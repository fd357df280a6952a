export const logic = {
  types: {
    A: 'universal affirmative',
    E: 'universal negative',
    I: 'particular affirmative',
    O: 'particular negative',
  },
  syllogism: {
    title: 'Syllogism checker',
    subtitle: 'The general laws and the Venn diagram',
    figures: 'Figure of the syllogism',
    figure: 'Figure {{figure}}',
    lines: { major: 'Major premise', minor: 'Minor premise', conclusion: 'Conclusion' },
    therefore: 'So: {{sentence}}',
    valid: 'Valid · {{notation}}, {{name}}',
    invalid: 'Invalid · {{notation}}',
    showRules: 'See the rules, step by step',
    rulesTitle: 'The rules for {{notation}}',
    distributionLegend:
      '+ means distributed, − undistributed. Universals distribute their subject, and negatives their predicate.',
    ruleMet: '{{number}}. Met',
    ruleViolated: '{{number}}. Broken',
    validMoods: 'The 24 valid moods',
    validMoodsHint: 'From Barbara to Fresison',
    existenceLegend: '* The mood is valid only if no term is empty, as the official scale assumes.',
    ownTerms: 'Your own terms',
    ownTermsHint: 'Write the syllogism in words',
  },
  rules: {
    middleTermUndistributed: {
      statement: 'The middle term must be distributed in at least one premise.',
      violation: 'Middle term undistributed: neither premise distributes M.',
    },
    illicitMajor: {
      statement: 'The conclusion may distribute P only if the major premise does.',
      violation: 'Illicit major: P is distributed only in the conclusion.',
    },
    illicitMinor: {
      statement: 'The conclusion may distribute S only if the minor premise does.',
      violation: 'Illicit minor: S is distributed only in the conclusion.',
    },
    twoNegativePremises: {
      statement: 'At least one premise must be affirmative.',
      violation: 'Both premises are negative.',
    },
    negativeFromAffirmatives: {
      statement: 'If both premises are affirmative, the conclusion must be affirmative.',
      violation: 'The conclusion is negative, although the premises are affirmative.',
    },
    affirmativeFromNegative: {
      statement: 'If a premise is negative, the conclusion must be negative.',
      violation: 'The conclusion is affirmative, although a premise is negative.',
    },
    twoParticularPremises: {
      statement: 'At least one premise must be universal.',
      violation: 'Both premises are particular.',
    },
    universalFromParticular: {
      statement: 'If a premise is particular, the conclusion must be particular.',
      violation: 'The conclusion is universal, although a premise is particular.',
    },
  },
  venn: {
    label: 'Venn diagram. {{description}}',
    steps: 'Steps of the diagram',
    draw: {
      A: 'Shade the part of {{subject}} outside {{predicate}}: it is empty.',
      E: 'Shade the overlap of {{subject}} and {{predicate}}: it is empty.',
      I: 'Put an x in the overlap of {{subject}} and {{predicate}}: it is not empty.',
      O: 'Put an x in the part of {{subject}} outside {{predicate}}: it is not empty.',
    },
    undecided: 'Either of two regions could hold it, so the x sits on the line.',
    exists: '{{term}} exists',
    assumeExistence: 'We assume that {{term}} is not empty: put an x in its only unshaded region.',
    shown: {
      A: 'All that remains of S is inside P.',
      E: 'The overlap of S and P is fully shaded.',
      I: 'An x is certainly in the overlap of S and P.',
      O: 'An x is certainly in S, outside P.',
    },
    notShown: {
      A: 'The diagram leaves a region of S outside P unshaded.',
      E: 'The diagram leaves a region shared by S and P unshaded.',
      I: 'No x in the diagram is certainly in the overlap of S and P.',
      O: 'No x in the diagram is certainly in S, outside P.',
    },
  },
  inference: {
    title: 'Conversion and obversion',
    subtitle: 'As formulas and in words, step by step',
    inputLabel: 'A Romanian sentence or a formula',
    emptyTitle: 'Enter a proposition',
    emptyMessage:
      'For example “Nicio pasăre nu este mamifer”, or just “SaP”. Then choose the operations.',
    tryExample: 'Try an example',
    conversion: 'Conversion',
    obversion: 'Obversion',
    undo: 'Remove the last step',
    chainsLabel: 'Chained operations',
    chains: {
      obverseOfConverse: 'Obverse of the converse',
      converseOfObverse: 'Converse of the obverse',
      contrapositive: 'Full contrapositive',
    },
    rules: {
      simpleConversion: {
        title: 'Simple conversion of {{formula}}',
        explanation:
          '{{subject}} and {{predicate}} change places. They are distributed alike, so quality and quantity both stay.',
      },
      conversionByAccident: {
        title: 'Conversion by accident of {{formula}}',
        explanation:
          'The terms change places. The premise does not distribute {{predicate}}, so it cannot be the subject of a universal: the converse is particular.',
      },
      obversion: {
        title: 'Obversion of {{formula}}',
        explanation:
          'Change the quality and negate the predicate {{predicate}}. The subject and the quantity stay.',
      },
      noConverse: {
        title: '{{formula}} has no converse',
        explanation:
          'The premise does not distribute {{subject}}, but as the predicate of a negative it would be distributed. That breaks the law of distribution.',
      },
    },
  },
  square: {
    title: 'Square of opposition',
    subtitle: 'One truth value and what follows',
    hint: 'Tap the proposition to start from',
    given: 'The given proposition',
    assumption: 'If “{{sentence}}” is:',
    truthValue: 'Truth value',
    consequences: 'What follows',
    givenValues: { true: 'True', false: 'False' },
    values: { true: 'true', false: 'false', undetermined: 'undetermined' },
    edges: {
      contrariety: 'contraries',
      subcontrariety: 'subcontraries',
      subalternation: 'subalterns',
      contradiction: 'contradictories',
    },
    relations: {
      contradictory: 'The contradictory: the two always have opposite values.',
      contrary: 'The contrary: they cannot both be true, but can both be false.',
      subcontrary: 'The subcontrary: they cannot both be false, but can both be true.',
      subaltern:
        'The subaltern: truth passes from the universal to the particular, but falsity does not.',
      superaltern:
        'The superaltern: falsity passes from the particular to the universal, but truth does not.',
    },
  },
  builder: {
    title: 'Sentence builder',
    subtitle: 'Its type, distribution and diagram',
    unparsed: 'We did not understand the sentence',
    quantifier: 'Quantifier',
    subject: 'Subject',
    copula: 'Copula',
    predicate: 'Predicate',
    distributed: '{{term}} is distributed',
    undistributed: '{{term}} is undistributed',
    openConversion: 'Find its converse and obverse',
    openSquare: 'See it in the square of opposition',
    openSyllogism: 'Use it as the conclusion of a syllogism',
  },
  vocabulary: {
    hint: 'For correct Romanian, fill in these forms and choose the wording that sounds right. Give an adjective a noun: “oameni harnici”.',
    term: 'Term {{symbol}}',
    singular: '{{symbol}}, singular (elev, pasăre)',
    plural: '{{symbol}}, plural (elevi, păsări)',
    definitePlural: '{{symbol}}, definite plural (elevii, păsările)',
    singularGender: 'Gender of {{symbol}} in the singular',
    pluralGender: 'Gender of {{symbol}} in the plural',
    done: 'Done',
  },
  parseFailures: {
    empty: 'Choose the quantifier and the copula, then enter the two terms.',
    tooLong: 'A sentence can have at most 200 characters.',
    noQuantifier: 'Start with a quantifier: toți, toate, niciun, nicio, unii or unele.',
    noCopula:
      'The copula “sunt” or “este” is missing. Instead of “aleargă”, write “sunt alergători”.',
    severalCopulas: 'The verb “a fi” appears more than once, so the end of the subject is unclear.',
    missingTerm: 'The subject or the predicate is missing.',
    ambiguousNegation:
      'The negation can be read in two ways. Write “Niciun S nu este P” or “Unii S nu sunt P”.',
    identicalTerms: 'The subject and the predicate need different letters.',
  },
};
