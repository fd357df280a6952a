export const search = {
  title: 'Search',
  fieldLabel: 'Topic, work or author',
  kinds: { lesson: 'Lesson', work: 'Work', card: 'Card' },
  filters: { label: 'Type of result', all: 'All', lesson: 'Lessons', work: 'Works', card: 'Cards' },
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count, number}} results',
  showMore: 'Show more',
  start: {
    title: 'What are you looking for?',
    message: 'Search lessons, works and cards, with or without diacritics. It works offline too.',
  },
  empty: {
    title: 'Nothing found',
    message: 'Try fewer words, or only their beginnings. Only your subjects are searched.',
    action: 'Clear the search',
  },
  missing: {
    title: 'Not searched yet: {{subjects}}',
    message: 'An online subject appears here after you open it once with a connection.',
    action: 'Open {{subject}}',
  },
  card: { openLesson: 'See the lesson', edit: 'Edit the card' },
};
