export const progress = {
  title: 'Progresul tău',
  subtitle: 'Zile de studiu, ritm și capitole',
  disclaimer: 'Arată doar munca ta. Nu prezice nota și nu te compară cu nimeni.',
  minutesPerDay: 'Minute de studiu pe zi',
  stats: {
    studyDays_one: 'Zi de studiu',
    studyDays_few: 'Zile de studiu',
    studyDays_other: 'Zile de studiu',
    streak_one: 'Zi la rând',
    streak_few: 'Zile la rând',
    streak_other: 'Zile la rând',
    solved_one: 'Rezolvat',
    solved_few: 'Rezolvate',
    solved_other: 'Rezolvate',
  },
  calendar: {
    weekdays: 'Lu Ma Mi Jo Vi Sâ Du',
    previousMonth: 'Luna anterioară',
    nextMonth: 'Luna următoare',
    studyDay: '{{date}}: ai învățat',
    hint: 'Ziua se colorează după o lecție, un exercițiu, un card sau o simulare.',
  },
  pace: {
    title: 'Ritmul tău',
    covered: {
      title: 'Ai parcurs toată materia',
      message: 'De acum, planul îți propune recapitulări.',
    },
    sufficient: {
      title: 'Termini materia înainte de examen',
      message: 'Cu {{chosenDuration}} pe zi ai timp de toate lecțiile și exercițiile rămase.',
    },
    insufficient: {
      title: 'În ritmul ales nu termini materia',
      message:
        'Ai ales {{chosenDuration}} pe zi. Până la examen îți trebuie circa {{requiredDuration}} pe zi.',
    },
    unreachable: {
      title: 'Nu mai este timp pentru toată materia',
      message: 'Fiecare lecție contează. Planul începe cu capitolele la care greșești mai des.',
    },
  },
  weak: {
    title: 'Capitole de exersat',
    accuracy: 'Corecte: {{correctCount}} din {{gradedCount}} încercate',
  },
  mastery: {
    title: 'Cât stăpânești din fiecare capitol',
    subject: 'Materia afișată',
    solved: 'Exerciții corecte: {{correctCount}} din {{exerciseCount}}',
    notStarted: 'Încă nu ai exersat',
  },
};
