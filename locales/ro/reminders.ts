export const reminders = {
  title: 'Mementouri',
  subtitle: 'Alege ce îți amintim și când',
  earlierHour: 'Cu o oră mai devreme',
  laterHour: 'Cu o oră mai târziu',
  saveFailure: 'Nu am putut salva mementoul. Încearcă din nou.',
  intro: {
    title: 'Puțin, în fiecare zi',
    message: 'Îți amintim doar ce alegi tu, pe acest dispozitiv, chiar și fără internet.',
  },
  types: {
    dueCards: {
      title: 'Carduri de repetat',
      subtitle: 'La {{time}}, doar când ai ce repeta',
    },
    dailyTest: { title: 'Testul zilei', subtitle: 'Geografie, zilnic la {{time}}' },
    competition: { title: 'Concursul săptămânii', subtitle: 'Română, lunea la {{time}}' },
  },
  notifications: {
    dueCards: { title: 'E ora cardurilor', body: 'Ai câteva minute? Vezi cum stai cu repetarea.' },
    dailyTest: { title: 'Testul zilei e gata', body: 'Te așteaptă zece întrebări de geografie.' },
    competition: {
      title: 'A început un concurs nou',
      body: 'Zece întrebări de română, până duminică seara.',
    },
  },
  denied: {
    title: 'Notificările sunt oprite',
    message: 'Permite-le pentru Spor la Bac din setările telefonului, apoi pornește mementoul.',
    action: 'Deschide setările',
  },
  unsupported: {
    title: 'Mementourile merg pe telefon',
    message:
      'Browserul nu poate programa notificări. Pornește-le din aplicația pentru Android sau iOS.',
    action: 'Am înțeles',
  },
};
