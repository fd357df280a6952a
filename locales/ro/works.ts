export const works = {
  title: 'Opere pentru Bac',
  subtitle: 'Fișe, eseuri, grile și comentarii audio',
  genres: {
    all: 'Toate genurile',
    poetry: 'Poezie',
    prose: 'Proză',
    drama: 'Teatru',
    criticism: 'Critică',
  },
  movements: {
    all: 'Toate curentele',
    romanticism: 'Romantism',
    junimism: 'Junimism',
    realism: 'Realism',
    symbolism: 'Simbolism',
    modernism: 'Modernism',
    traditionalism: 'Tradiționalism',
    neomodernism: 'Neomodernism',
  },
  list: {
    search: 'Caută un titlu sau un autor',
    genre: 'Genul',
    movement: 'Curentul literar',
    summary: 'Eseul îți aduce până la 30 de puncte',
    stats: { works: 'Opere', authors: 'Autori', started: 'Exersate' },
    workCount_one: '{{count}} operă',
    workCount_few: '{{count}} opere',
    workCount_other: '{{count}} de opere',
    empty: {
      title: 'Nu am găsit nicio operă',
      message: 'Încearcă alt cuvânt sau renunță la un filtru.',
      action: 'Arată toate operele',
    },
  },
  sections: { study: 'Învață', practice: 'Exersează', fullText: 'Citește opera' },
  texts: {
    study: { title: 'Fișa operei', subtitle: 'Context, conținut, teme și structură' },
    plan: { title: 'Planul eseului', subtitle: 'Ce scrii la fiecare cerință' },
    essay: { title: 'Eseu model', subtitle: 'Cum arată un răspuns complet' },
  },
  practice: {
    workQuiz: 'Rezolvă grilele',
    workEssay: 'Scrie eseul',
    essayHint: 'Te punctezi după baremul oficial',
    argumentHint: 'Text argumentativ, cu baremul oficial',
    essayStatus: {
      draft: 'Continuă ciorna salvată',
      attempted: 'L-ai scris deja. Poți începe altul',
    },
  },
  quiz: {
    progress: 'Ai răspuns la {{attemptedCount}} din {{itemCount}}',
    shortProgress: '{{attemptedCount}} din {{itemCount}}',
  },
  fullText: {
    source: 'Pe {{hostname}}, cu internet',
    whereToFind: 'Unde găsești textul',
    protected:
      'Opera este protejată de drepturi de autor. Caut-o în manual, la biblioteca școlii sau în librării.',
    noLink:
      'Nu avem o ediție online de recomandat. Caută textul în manual, la biblioteca școlii sau în librării.',
  },
  commentary: {
    title: 'Comentariu audio',
    subtitle: 'Esențialul, în câteva minute',
    resume: 'Continuă de unde ai rămas',
    transcript: 'Transcriere',
    switchToSpeech: 'Folosește vocea telefonului',
    sources: {
      unknown: 'Se pregătește',
      stream: 'Înregistrare',
      download: 'Înregistrare descărcată',
      speech: 'Citit de vocea telefonului',
    },
  },
  player: {
    play: 'Redă',
    pause: 'Pauză',
    restart: 'De la început',
    skipBackward: 'Derulează înapoi {{seconds}} secunde',
    skipForward: 'Derulează înainte {{seconds}} secunde',
    position: 'Poziția în comentariu',
    rate: '{{rate, number}}×',
    rateLabel: 'Viteza: {{rate, number}}×',
  },
  download: {
    start: 'Descarcă înregistrarea',
    remove: 'Șterge descărcarea',
    absent: { title: 'Ascultă fără internet', subtitle: 'Salvează pe dispozitiv' },
    downloading: { title: 'Se descarcă', subtitle: 'Poți asculta între timp' },
    downloaded: { title: 'Descărcat', subtitle: 'Merge și fără internet' },
    failed: 'Descărcarea nu a reușit. Verifică internetul și spațiul liber, apoi încearcă din nou.',
    removalFailed: 'Nu am putut șterge descărcarea. Încearcă din nou.',
  },
  problems: {
    offline: {
      title: 'Disponibil online',
      message: 'Comentariul nu este descărcat. Pornește internetul sau citește transcrierea.',
    },
    noVoice: {
      title: 'Lipsește vocea în limba română',
      message:
        'Adaugă o voce românească din setările de accesibilitate ale dispozitivului. Până atunci, poți citi transcrierea.',
    },
    failed: {
      title: 'Nu am putut reda comentariul',
      message: 'Încearcă din nou. Continuăm de unde ai rămas.',
    },
  },
};
