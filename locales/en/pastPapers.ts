export const pastPapers = {
  title: 'Past papers',
  subtitle: "The ministry's papers and grading scales",
  yearPicker: 'Year',
  sessions: {
    summer: 'June–July session',
    august: 'August session',
    special: 'Special session',
    simulation: 'National simulation',
    model: 'Model papers',
  },
  archive: 'ZIP archive, with scales · exam {{examPart}}',
  inferredArchive: 'ZIP archive, exam {{examPart}} · check the session in its files',
  publisherPage: "The ministry's page",
  publisherPageHint: 'If an archive does not open',
  modelPageHint: 'Models and scales for every written exam',
  disclaimerTitle: 'An unofficial app',
  disclaimer:
    "Links open in your browser, on the Ministry of Education's site, which may move them. The exercises and simulations in this app are our own, not official papers.",
};
