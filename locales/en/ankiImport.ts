export const ankiImport = {
  title: 'Import from Anki',
  intro: {
    title: 'Bring your cards from Anki',
    message: 'Export the deck from Anki as an .apkg or .colpkg file, then choose it here.',
    includedTitle: 'Text and formulas are kept',
    includedMessage: 'The first two fields of each note become one card.',
    excludedTitle: 'No images or sounds',
    excludedMessage: 'The review history is not imported either.',
  },
  pickFile: 'Choose the file',
  pickAnotherFile: 'Choose another file',
  reading: 'Reading the deck…',
  saving: 'Saving the cards…',
  failures: {
    unreadable: {
      title: 'Could not read this deck.',
      message: 'Download it again, or export it from Anki as an .apkg or .colpkg file.',
    },
    fileBytes: {
      title: 'The file is too large',
      message: 'The limit is {{fileMegabytes}} MB. Export the deck without its media.',
    },
    collectionBytes: {
      title: 'The collection is too large',
      message: 'Unpacked, it exceeds {{collectionMegabytes}} MB. Export one deck at a time.',
    },
    noteCount: {
      title: 'The deck has too many notes',
      message: 'The limit is {{noteCount, number}} notes. Export it in smaller parts.',
    },
  },
  noCards: {
    title: 'This deck has no usable notes',
    message: 'The file is fine, but none of its notes has text on both sides.',
  },
  preview: {
    title: 'Ready to import',
    firstCards: 'The first cards',
    save: 'Import {{cards}}',
  },
  skippedNotes_one: 'One note skipped',
  skippedNotes_other: '{{count, number}} notes skipped',
  skipReasons: {
    emptySide: 'No text on one side: {{noteCount, number}}',
    imageOcclusion: 'Image occlusion: {{noteCount, number}}',
    tooLong: 'Over {{maxLength, number}} characters on one side: {{noteCount, number}}',
  },
  saveFailure: {
    title: 'Could not save the pack',
    message: 'Nothing was imported. Free some space on the device and try again.',
  },
  imported: 'Imported {{cards}}',
};
