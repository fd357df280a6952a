export const works = {
  title: 'Romanian works',
  subtitle: 'Study texts, essays, quizzes and audio commentaries',
  genres: {
    all: 'All genres',
    poetry: 'Poetry',
    prose: 'Prose',
    drama: 'Drama',
    criticism: 'Criticism',
  },
  movements: {
    all: 'All movements',
    romanticism: 'Romanticism',
    junimism: 'Junimism',
    realism: 'Realism',
    symbolism: 'Symbolism',
    modernism: 'Modernism',
    traditionalism: 'Traditionalism',
    neomodernism: 'Neomodernism',
  },
  list: {
    search: 'Search by title or author',
    genre: 'Genre',
    movement: 'Literary movement',
    summary: 'The essay earns up to 30 points',
    stats: { works: 'Works', authors: 'Authors', started: 'Practised' },
    workCount_one: '{{count}} work',
    workCount_other: '{{count}} works',
    empty: {
      title: 'No work found',
      message: 'Try another word or remove a filter.',
      action: 'Show all works',
    },
  },
  sections: { study: 'Study', practice: 'Practise', fullText: 'Read the work' },
  texts: {
    study: { title: 'Study text', subtitle: 'Context, content, themes and structure' },
    plan: { title: 'Essay plan', subtitle: 'What to write for each requirement' },
    essay: { title: 'Model essay', subtitle: 'What a complete answer looks like' },
  },
  practice: {
    workQuiz: 'Take the quiz',
    workEssay: 'Write the essay',
    essayHint: 'Score yourself on the official scale',
    argumentHint: 'An argumentative text, on the official scale',
    essayStatus: {
      draft: 'Continue your saved draft',
      attempted: 'Written. You can start another',
    },
  },
  quiz: {
    progress: '{{attemptedCount}} of {{itemCount}} answered',
    shortProgress: '{{attemptedCount}} of {{itemCount}}',
  },
  fullText: {
    source: 'On {{hostname}}, online',
    whereToFind: 'Where to find the text',
    protected:
      'This work is under copyright. Look for it in your textbook, the school library or a bookshop.',
    noLink:
      'We have no online edition to recommend. Look for it in your textbook, the school library or a bookshop.',
  },
  commentary: {
    title: 'Audio commentary',
    subtitle: 'The essentials, in a few minutes',
    resume: 'Continue where you left off',
    transcript: 'Transcript',
    switchToSpeech: "Use the phone's voice",
    sources: {
      unknown: 'Getting ready',
      stream: 'Recording',
      download: 'Downloaded recording',
      speech: "Read by the phone's voice",
    },
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    restart: 'From the start',
    skipBackward: 'Skip back {{seconds}} seconds',
    skipForward: 'Skip forward {{seconds}} seconds',
    position: 'Position in the commentary',
    rate: '{{rate, number}}×',
    rateLabel: 'Speed: {{rate, number}}×',
  },
  download: {
    start: 'Download the recording',
    remove: 'Remove the download',
    absent: { title: 'Listen offline', subtitle: 'Keep the recording with you' },
    downloading: { title: 'Downloading', subtitle: 'You can listen meanwhile' },
    downloaded: { title: 'Downloaded', subtitle: 'Plays offline too' },
    failed: 'The download failed. Check your connection and free space, then try again.',
    removalFailed: 'The download could not be removed. Try again.',
  },
  problems: {
    offline: {
      title: 'Available online',
      message: 'This commentary is not downloaded. Connect to the internet or read the transcript.',
    },
    noVoice: {
      title: 'No Romanian voice',
      message:
        "Add a Romanian voice in your device's accessibility settings. Until then, you can read the transcript.",
    },
    failed: {
      title: 'The commentary could not be played',
      message: 'Try again to continue where you left off.',
    },
  },
};
