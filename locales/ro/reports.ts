export const reports = {
  title: 'Semnalează o greșeală',
  accountNote: 'Semnalarea ajunge la echipa de conținut, fără adresa ta de e-mail.',
  guestNote: 'Fără cont, trimiți mesajul prin aplicația pe care o alegi.',
  reasonLabel: 'Tipul greșelii',
  reasons: {
    incorrect: 'Conținut greșit',
    unclear: 'Text neclar',
    typo: 'Scriere sau afișare',
    other: 'Altceva',
  },
  comment: {
    label: 'Ce ai observat?',
    hint: 'Nu scrie date personale.',
    missing: 'Scrie în câteva cuvinte ce ai observat.',
    tooLong: 'Scurtează mesajul la cel mult {{maxLength, number}} de caractere.',
  },
  submit: 'Trimite semnalarea',
  outcomes: {
    saved: 'Mulțumim! Semnalarea ajunge la noi la următoarea sincronizare.',
    copied: 'Am copiat semnalarea. Lipește-o într-un mesaj către noi.',
  },
  failure: {
    title: 'Nu am putut trimite semnalarea',
    message: 'Textul tău a rămas aici. Încearcă din nou.',
  },
  shareHeading: 'Spor la Bac: semnalez o greșeală',
  recipient: 'De trimis la {{email}}',
  contentTypes: {
    exercise: 'Exercițiul',
    lesson: 'Lecția',
    workText: 'Opera',
    simulationItem: 'Itemul din simulare',
  },
};
