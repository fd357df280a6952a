export const competition = {
  title: 'Concursul săptămânii',
  subtitle: 'Zece întrebări noi în fiecare luni și un clasament',
  signIn: 'Intră în cont',
  refresh: 'Actualizează clasamentul',
  offline: 'Concursul are nevoie de internet. Lecțiile și cardurile merg și fără.',
  ownScore: 'Punctajul tău',
  ownRank: 'Locul tău',
  locked: {
    title: 'Pentru concurs ai nevoie de cont',
    message:
      'Zece întrebări în fiecare săptămână. În clasament apare doar porecla pe care o alegi.',
  },
  periods: { label: 'Săptămâna', current: 'În desfășurare', previous: 'Săptămâna trecută' },
  deadline: {
    closed: 'Concurs încheiat',
    days_one: 'A mai rămas o zi',
    days_few: 'Au mai rămas {{count}} zile',
    days_other: 'Au mai rămas {{count}} de zile',
    hours_one: 'A mai rămas o oră',
    hours_few: 'Au mai rămas {{count}} ore',
    hours_other: 'Au mai rămas {{count}} de ore',
    minutes_one: 'A mai rămas un minut',
    minutes_few: 'Au mai rămas {{count}} minute',
    minutes_other: 'Au mai rămas {{count}} de minute',
  },
  status: {
    notStarted: {
      title: 'Intră în concurs',
      message: 'Zece întrebări și o singură trimitere, până duminică la 23:59, ora României.',
      action: 'Începe concursul',
    },
    inProgress: {
      title: 'Ai început concursul',
      message:
        'Ai răspuns la {{answeredCount}} din {{questionCount}} întrebări. Intri în clasament după ce trimiți răspunsurile.',
      action: 'Continuă concursul',
    },
    waiting: {
      title: 'Răspunsuri în așteptare',
      message:
        'Sunt salvate pe dispozitiv și se trimit automat. Se punctează dacă ajung până duminică la 23:59, ora României.',
    },
    submitted: {
      title: 'Ești în clasament',
      message: 'Soluțiile apar luni, după ce se încheie săptămâna.',
    },
    closed: {
      title: 'Săptămâna s-a încheiat',
      message:
        'Contează doar răspunsurile ajunse până duminică la 23:59, ora României. Te așteaptă online zece întrebări noi.',
    },
  },
  sending: {
    running: 'Trimitem răspunsurile…',
    offline: 'Nu ai internet. Le trimitem când revine conexiunea.',
    failed: 'Serverul nu a răspuns. Reîncercăm automat.',
    unauthenticated: 'Intră din nou în cont ca să le putem trimite.',
    retry: 'Trimite acum',
  },
  late: {
    title: 'Răspunsurile au ajuns prea târziu',
    message:
      'Săptămâna lor s-a încheiat duminică la 23:59, ora României, așa că nu intră în clasament. Poți participa la concursul nou.',
    dismiss: 'Am înțeles',
  },
  refused: {
    title: 'Răspunsurile nu au fost primite',
    answers: 'Poate o întrebare a fost corectată între timp. Verifică-le și trimite-le din nou.',
    nickname: 'Porecla ta nu poate apărea în clasament. Alege alta și trimite-le din nou.',
  },
  result: {
    withEntry: {
      title: 'Rezultatul tău',
      message: 'Vezi soluțiile, alături de răspunsurile tale.',
    },
    withoutEntry: {
      title: 'Nu ai participat',
      message: 'Poți vedea totuși întrebările, cu soluțiile explicate.',
    },
  },
  ranking: {
    title: 'Clasament',
    open: 'Vezi clasamentul',
    podium: 'Podium',
    vacant: 'Loc liber',
    ownName: '{{nickname}} (tu)',
    entry: 'Locul {{rank}}: {{name}}, {{score}}',
    entryCount_one: '{{count}} participant',
    entryCount_few: '{{count, number}} participanți',
    entryCount_other: '{{count, number}} de participanți',
    tieRule: 'La punctaj egal, e în față cine a trimis mai devreme.',
    stale: 'Vezi ultimul clasament salvat.',
    emptyTitle: 'Podiumul este liber',
    emptyMessage: {
      current: 'Nimeni nu a trimis încă răspunsurile.',
      previous: 'Săptămâna trecută nu a participat nimeni.',
    },
  },
  quiz: { previous: 'Anterioara', next: 'Următoarea', finish: 'Încheie' },
  submit: {
    title: 'Intră în clasament',
    message: 'Trimiți o singură dată pe săptămână. După aceea nu mai poți schimba răspunsurile.',
    nickname: 'Poreclă',
    nicknameHint: 'O văd ceilalți elevi. Nu îți scrie numele întreg.',
    action: 'Trimite răspunsurile',
    unansweredQuestions_one: 'Nu ai răspuns la întrebarea {{numbers}}',
    unansweredQuestions_few: 'Nu ai răspuns la întrebările {{numbers}}',
    unansweredQuestions_other: 'Nu ai răspuns la întrebările {{numbers}}',
    problems: {
      emailAddress: 'Porecla nu poate semăna cu o adresă de e-mail.',
      link: 'Porecla nu poate semăna cu un link.',
      phoneNumber:
        'Porecla nu poate semăna cu un număr de telefon: cel mult {{maxDigitCount}} cifre.',
      invalidCharacters: 'Folosește doar litere latine, cifre, spații, „-” și „_”.',
      invalidLength: 'Alege o poreclă de {{minLength}}–{{maxLength}} de caractere.',
      noLetter: 'Porecla are nevoie de cel puțin o literă.',
      obscenity: 'Porecla pare să conțină un cuvânt vulgar sau jignitor. Alege alta.',
    },
  },
  solutions: {
    title: 'Soluțiile săptămânii trecute',
    open: 'Vezi soluțiile',
    finish: 'Gata',
    correct: 'Ai răspuns corect',
    incorrect: 'Ai ales altă variantă',
    unanswered: 'Explicație',
  },
};
