export const profile = {
  title: 'Profile',
  studySection: 'Study',
  subjects: 'My subjects',
  newCardsPerDay: 'New cards a day',
  appSection: 'App',
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languageHint: 'Lessons and exercises stay in Romanian.',
  about: {
    title: 'About',
    subtitle: 'Unofficial app · credits · version',
    version: 'Version {{version}}',
    unofficial: {
      title: 'Unofficial app',
      body: 'Spor la Bac is not made, approved or endorsed by the Ministry of Education. Its exercises are our own, not official items. Check the syllabus and the calendar at school or on edu.ro.',
    },
    content: {
      title: 'How the content was made',
      body: 'The lessons, exercises and cards were written by an artificial intelligence model, following the exam syllabi. Teachers have not reviewed them, so they may contain mistakes. When something differs from your textbook, ask your teacher.',
    },
    credits: {
      title: 'Sources and credits',
      body: 'The structure and the points of each paper follow the models published by the Ministry of Education.\n\nFonts: Poppins (Indian Type Foundry) and JetBrains Mono, under the SIL OFL. Icons: Lucide. Formulas: MathJax.',
    },
  },
};
