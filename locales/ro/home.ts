export const home = {
  greeting: 'Spor la învățat!',
  exam: {
    today: 'Azi. Succes!',
    finished: 'Bac încheiat',
    countdownLabel: '{{subject}}: {{timeLeft}}. Vezi calendarul probelor',
    calendarTitle: 'Probele tale scrise',
    paperFinished: 'Încheiată',
    results:
      'Primele rezultate se afișează pe 23 iunie 2027, iar cele finale pe 1 iulie. Confirmă datele la școală.',
    finishedTitle: 'Probele din iunie s-au încheiat',
    finishedMessage:
      'Felicitări pentru toată munca! Dacă mergi în a doua sesiune, totul rămâne aici.',
  },
  score: {
    title: 'Scor de pregătire',
    label: 'Scor de pregătire: {{score}} din 100',
    outOf: 'din 100',
    disclaimer: 'Arată cât ai lucrat. Nu este o notă.',
    parts: { coverage: 'Acoperire', retention: 'Retenție', simulation: 'Ultima simulare' },
    explanationTitle: 'Cum se calculează scorul',
    explanations: {
      coverage: 'Lecțiile parcurse și exercițiile încercate, din toate cele ale materiilor tale.',
      retention: 'Câte dintre cardurile începute sunt repetate la timp.',
      simulation: 'Punctajul celei mai recente simulări evaluate complet.',
    },
    weight: '{{percent}}% din scor',
    explanationNote:
      'Până la prima simulare, scorul vine doar din primele două părți. Nu îți prezice nota și nu te compară cu nimeni.',
  },
  today: {
    title: 'De făcut azi',
    missed_one: '{{count}} greșeală de reluat',
    missed_few: '{{count}} greșeli de reluat',
    missed_other: '{{count}} de greșeli de reluat',
    noMissed: 'Nicio greșeală de reluat',
    noMissedHint: 'Ce greșești revine aici a doua zi',
  },
  continue: {
    title: 'Continuă',
    startTitle: 'Începe de aici',
    lesson: '{{subject}} · lecție de {{duration}}',
    exercises: '{{subject}} · {{attemptedCount}} din {{total}}',
  },
};
