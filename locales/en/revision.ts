export const revision = {
  title: 'Revision',
  subtitle: 'Check what you remember',
  stats: { exercises: 'Exercises', solved: 'Correct', cards: 'Cards' },
  exercises: {
    title: 'Mixed set: {{exercises}}',
    subjectHint: 'More from the chapters where you often miss',
    chapterHint: 'Those you missed appear more often',
    start: 'Start the set',
  },
  cards: {
    title: 'All the cards',
    hint: 'Your scheduled reviews do not change',
    start: 'Go through the cards',
  },
  summary: {
    title: 'Revision finished!',
    message: 'Your scheduled reviews are unchanged.',
    recalled: 'Known at once',
    repeated: 'Repeated',
  },
  empty: {
    title: 'No cards to revise',
    message: 'There is nothing to revise here for now.',
    action: 'Got it',
  },
};
