export const search = {
  title: 'Caută',
  fieldLabel: 'Noțiune, operă sau autor',
  kinds: { lesson: 'Lecție', work: 'Operă', card: 'Card' },
  filters: {
    label: 'Tipul rezultatelor',
    all: 'Toate',
    lesson: 'Lecții',
    work: 'Opere',
    card: 'Carduri',
  },
  resultCount_one: '{{count}} rezultat',
  resultCount_few: '{{count, number}} rezultate',
  resultCount_other: '{{count, number}} de rezultate',
  showMore: 'Arată mai multe',
  start: {
    title: 'Ce vrei să găsești?',
    message: 'Caută în lecții, opere și carduri, cu sau fără diacritice. Merge și fără internet.',
  },
  empty: {
    title: 'Nu am găsit nimic',
    message: 'Încearcă mai puține cuvinte sau doar începutul lor. Căutăm numai în materiile tale.',
    action: 'Șterge căutarea',
  },
  missing: {
    title: 'Încă nu putem căuta în {{subjects}}',
    message: 'O materie online apare aici după ce o deschizi o dată cu internet.',
    action: 'Deschide {{subject}}',
  },
  card: { openLesson: 'Vezi lecția', edit: 'Editează cardul' },
};
