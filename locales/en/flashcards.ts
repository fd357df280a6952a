export const flashcards = {
  dueCards_one: '{{count}} card due',
  dueCards_other: '{{count, number}} cards due',
  newCards_one: '{{count}} new card',
  newCards_other: '{{count}} new cards',
  moreNewCards_one: 'One more new card',
  moreNewCards_other: '{{count}} more new cards',
  packCount_one: '{{count}} pack',
  packCount_other: '{{count}} packs',
  today: {
    due: {
      title: 'Today’s cards',
      message: 'Review them now, before you forget them.',
      action: 'Start the review',
    },
    onlyNew: {
      title: 'Today’s cards',
      message: 'Nothing is due. There is room for something new.',
      action: 'Learn the new cards',
    },
    done: {
      title: 'Done for today!',
      message: 'Your cards return when it is time to review them.',
      action: 'Open another pack',
    },
    notStarted: {
      title: 'Remember with flashcards',
      message: 'Cover a lesson or open a pack. We bring each card back at the right time.',
      action: 'Open the first pack',
    },
  },
  stats: { due: 'Due', new: 'New', started: 'Started' },
  home: {
    done: { title: 'Your cards are up to date', subtitle: 'Nothing is due today' },
    notStarted: { title: 'Start with flashcards', subtitle: 'Choose your first pack' },
  },
  filter: { label: 'Packs shown', all: 'All' },
  pack: {
    started: '{{startedCount, number}} of {{total}} started',
    due: '{{dueCount, number}} due',
    upToDate: 'Up to date',
  },
  empty: {
    title: 'No packs yet',
    message: 'Your subjects have no cards on this device.',
    action: 'Choose subjects',
  },
  ratings: { again: 'Again', hard: 'Hard', good: 'Good', easy: 'Easy' },
  review: {
    title: 'Review',
    reveal: 'Show the answer',
    undo: 'Undo the last rating',
    repeat: 'Once more, for practice',
    notRecalled: 'Not yet',
    recalled: 'I know it now',
  },
  summary: {
    title: 'Well done, you finished!',
    message: 'You went through {{cards}}. Here is how it went:',
    close: 'Done',
  },
  nothingDue: {
    title: 'Nothing is due today',
    limitReached: 'You have reached today’s number of new cards. You can keep going if you like.',
    nextTomorrow: 'Your next review is tomorrow.',
    nextLater: 'Your next review is in {{days}}.',
    showPacks: 'See the packs',
  },
};
