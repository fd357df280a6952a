export const reports = {
  title: 'Report a mistake',
  accountNote: 'The report reaches the content team, without your email address.',
  guestNote: 'Without an account, you send the message through an app of your choice.',
  reasonLabel: 'Type of mistake',
  reasons: {
    incorrect: 'Wrong content',
    unclear: 'Unclear text',
    typo: 'Spelling or display',
    other: 'Something else',
  },
  comment: {
    label: 'What did you notice?',
    hint: 'Do not include personal details.',
    missing: 'Describe in a few words what you noticed.',
    tooLong: 'Shorten the message to at most {{maxLength, number}} characters.',
  },
  submit: 'Send the report',
  outcomes: {
    saved: 'Thank you! The report reaches us at the next sync.',
    copied: 'The report is copied. Paste it into a message to us.',
  },
  failure: { title: 'Could not send the report', message: 'Your text is still here. Try again.' },
  shareHeading: 'Spor la Bac: mistake report',
  recipient: 'Send to {{email}}',
  contentTypes: {
    exercise: 'Exercise',
    lesson: 'Lesson',
    workText: 'Work',
    simulationItem: 'Simulation item',
  },
};
