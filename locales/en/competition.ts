export const competition = {
  title: 'Weekly competition',
  subtitle: 'Ten new questions each Monday, and a ranking',
  signIn: 'Sign in',
  refresh: 'Refresh the ranking',
  offline: 'The competition needs a connection. Lessons and cards work without one.',
  ownScore: 'Your score',
  ownRank: 'Your rank',
  locked: {
    title: 'The competition needs an account',
    message: 'Ten questions each week. The ranking shows only the nickname that you choose.',
  },
  periods: { label: 'Week', current: 'This week', previous: 'Last week' },
  deadline: {
    closed: 'Competition closed',
    days_one: '{{count}} day left',
    days_other: '{{count}} days left',
    hours_one: '{{count}} hour left',
    hours_other: '{{count}} hours left',
    minutes_one: '{{count}} minute left',
    minutes_other: '{{count}} minutes left',
  },
  status: {
    notStarted: {
      title: 'Join the competition',
      message: 'Ten questions and one submission, until Sunday at 23:59, Romanian time.',
      action: 'Start the quiz',
    },
    inProgress: {
      title: 'You have started',
      message:
        'You answered {{answeredCount}} of {{questionCount}} questions. Send your answers to join the ranking.',
      action: 'Continue the quiz',
    },
    waiting: {
      title: 'Answers waiting to be sent',
      message:
        'They are saved on this device and sent automatically. They count if they arrive by Sunday at 23:59, Romanian time.',
    },
    submitted: {
      title: 'You are in the ranking',
      message: 'The solutions appear on Monday, after the week closes.',
    },
    closed: {
      title: 'The week has closed',
      message:
        'Only answers that arrived by Sunday at 23:59, Romanian time, count. Ten new questions are waiting online.',
    },
  },
  sending: {
    running: 'Sending your answers…',
    offline: 'You are offline. We will send them when the connection returns.',
    failed: 'The server did not respond. We will retry automatically.',
    unauthenticated: 'Sign in again so that we can send them.',
    retry: 'Send now',
  },
  late: {
    title: 'Your answers arrived too late',
    message:
      'Their week closed on Sunday at 23:59, Romanian time, so they are not ranked. You can join the new competition.',
    dismiss: 'Got it',
  },
  refused: {
    title: 'Your answers were not accepted',
    answers: 'A question may have been corrected meanwhile. Check them and send them again.',
    nickname: 'Your nickname cannot appear in the ranking. Choose another and send them again.',
  },
  result: {
    withEntry: { title: 'Your result', message: 'See the solutions beside your answers.' },
    withoutEntry: {
      title: 'You did not take part',
      message: 'You can still read the questions, with their solutions explained.',
    },
  },
  ranking: {
    title: 'Ranking',
    open: 'See the ranking',
    podium: 'Podium',
    vacant: 'Vacant',
    ownName: '{{nickname}} (you)',
    entry: 'Rank {{rank}}: {{name}}, {{score}}',
    entryCount_one: '{{count}} participant',
    entryCount_other: '{{count, number}} participants',
    tieRule: 'On equal scores, the earlier submission ranks higher.',
    stale: 'This is the last saved ranking.',
    emptyTitle: 'The podium is empty',
    emptyMessage: {
      current: 'Nobody has sent their answers yet.',
      previous: 'Nobody took part last week.',
    },
  },
  quiz: { previous: 'Previous', next: 'Next', finish: 'Finish' },
  submit: {
    title: 'Join the ranking',
    message: 'You submit once a week. After that, you cannot change your answers.',
    nickname: 'Nickname',
    nicknameHint: 'Other students see it. Do not use your full name.',
    action: 'Send my answers',
    unansweredQuestions_one: 'Question {{numbers}} has no answer',
    unansweredQuestions_other: 'Questions {{numbers}} have no answer',
    problems: {
      emailAddress: 'A nickname cannot look like an email address.',
      link: 'A nickname cannot look like a link.',
      phoneNumber: 'A nickname cannot look like a phone number: at most {{maxDigitCount}} digits.',
      invalidCharacters: 'Use only Latin letters, digits, spaces, “-” and “_”.',
      invalidLength: 'Choose a nickname of {{minLength}}–{{maxLength}} characters.',
      noLetter: 'A nickname needs at least one letter.',
      obscenity: 'This nickname seems to contain a vulgar or offensive word. Choose another.',
    },
  },
  solutions: {
    title: 'Last week’s solutions',
    open: 'See the solutions',
    finish: 'Done',
    correct: 'You answered correctly',
    incorrect: 'You chose another option',
    unanswered: 'Explanation',
  },
};
