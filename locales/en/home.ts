export const home = {
  greeting: 'Happy studying!',
  exam: {
    today: 'Today. Good luck!',
    finished: 'Exam over',
    countdownLabel: '{{subject}}: {{timeLeft}}. Show the exam calendar',
    calendarTitle: 'Your written papers',
    paperFinished: 'Finished',
    results:
      'First results are published on 23 June 2027, and final results on 1 July. Confirm the dates at school.',
    finishedTitle: 'The June papers are over',
    finishedMessage:
      'Well done for all your work! If you sit the second session, everything stays here.',
  },
  score: {
    title: 'Preparation score',
    label: 'Preparation score: {{score}} out of 100',
    outOf: 'of 100',
    disclaimer: 'It shows your work so far. It is not a grade.',
    parts: { coverage: 'Coverage', retention: 'Retention', simulation: 'Last simulation' },
    explanationTitle: 'How the score is calculated',
    explanations: {
      coverage: 'Lessons covered and exercises attempted, out of all those in your subjects.',
      retention: 'How many of the cards you have started are reviewed on time.',
      simulation: 'The points of your latest fully assessed simulation.',
    },
    weight: '{{percent}}% of the score',
    explanationNote:
      'Until your first simulation, the score comes from the first two parts. It does not predict your grade or compare you with anyone.',
  },
  today: {
    title: 'Today’s plan',
    afterExamTitle: 'If you want to review',
    estimate: 'about {{duration}}',
    finishedTitle: 'You are done for today',
    finishedMessage: 'Well done! You finished the whole plan and have earned a break.',
    examCards_one: '{{count}} card to revise',
    examCards_other: '{{count}} cards to revise',
    examCardsHint: 'The next review would come after the exam',
    tasks: {
      reading_one: '{{count}} new lesson',
      reading_other: '{{count}} new lessons',
      practice_one: '{{count}} new exercise',
      practice_other: '{{count}} new exercises',
      revision_one: '{{count}} revision exercise',
      revision_other: '{{count}} revision exercises',
    },
    finishedTasks: {
      reading: 'You read today’s lessons',
      practice: 'You did today’s exercises',
      revision: 'You did today’s revision',
    },
    targets: { reading: '“{{title}}”', practice: 'From “{{title}}”', revision: 'From “{{title}}”' },
    missed_one: '{{count}} missed exercise',
    missed_other: '{{count}} missed exercises',
    noMissed: 'No missed exercises due',
    noMissedHint: 'What you miss returns here the next day',
  },
  simulation: {
    title: 'Time for a simulation',
    subtitle: '{{subject}} · when you have three free hours',
  },
  continue: {
    title: 'Continue',
    startTitle: 'Start here',
    lesson: '{{subject}} · lesson of {{duration}}',
    exercises: '{{subject}} · {{attemptedCount}} of {{total}}',
  },
};
