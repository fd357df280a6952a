export const cardGeneration = {
  title: 'Cards from notes',
  packTitle: 'From my notes',
  generate: 'Generate cards',
  generating: 'Reading your notes. This can take a minute or two.',
  failure: 'No cards were generated',
  intro: {
    badge: 'Premium',
    title: 'Your notes, ready to review',
    message: 'You get questions and answers, and choose which to keep.',
  },
  notes: {
    label: 'Your notes',
    placeholder: 'Paste or type what you need to learn',
    reset: 'Replace with the lesson’s notes',
    counter: '{{characterCount, number}} of {{maxLength, number}} characters',
    tooLong:
      'The text is too long: {{characterCount, number}} of {{maxLength, number}} characters. Send it in parts.',
  },
  noCards: {
    title: 'Nothing to make cards from',
    message: 'Add definitions, dates or formulas, and try again.',
  },
  drafts: {
    intro:
      'These cards are generated automatically and can be wrong. Read them before you keep them.',
    accept: 'Keep {{cards}}',
    incomplete: 'Fill in both sides of every card.',
    discardAll: 'Discard all',
    discardTitle: 'Delete the draft cards?',
    discardMessage: 'Your notes stay, and you can generate other cards from them.',
    discardConfirm: 'Delete',
  },
  card: {
    title: 'Card {{cardNumber}}',
    discarded: 'Card {{cardNumber}} · discarded',
    edit: 'Edit card {{cardNumber}}',
    finishEditing: 'Finish editing card {{cardNumber}}',
    discard: 'Discard card {{cardNumber}}',
    restore: 'Restore card {{cardNumber}}',
  },
};
