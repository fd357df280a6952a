export const notes = {
  title: 'My notes',
  listTitle: 'All notes',
  editorLabel: 'Text of the note',
  placeholder: 'Write what you want to remember, in your own words. It saves automatically.',
  formats: {
    bold: 'Bold',
    italic: 'Italic',
    heading: 'Heading',
    bulletList: 'Bulleted list',
    orderedList: 'Numbered list',
  },
  undo: 'Undo the last change',
  generateCards: 'Generate',
  tooLong: {
    title: 'The note is too long',
    message:
      'It can have at most 100,000 characters, formatting included. Shorten it to save your latest changes.',
    leave: 'Leave anyway',
    stay: 'Shorten it',
  },
  card: {
    title: 'Make a card',
    lines: 'From the note',
    linesHint: 'Tap a line to add it to the back',
    choosePack: 'Choose the pack',
    packTitle: 'From my notes',
  },
  empty: {
    title: 'No notes yet',
    message: 'Open a lesson and tap the notebook in the top corner.',
    action: 'Choose a lesson',
  },
};
