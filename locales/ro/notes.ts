export const notes = {
  title: 'Notițele mele',
  listTitle: 'Toate notițele',
  editorLabel: 'Textul notiței',
  placeholder: 'Scrie cu cuvintele tale ce vrei să ții minte. Se salvează automat.',
  formats: {
    bold: 'Aldin',
    italic: 'Cursiv',
    heading: 'Titlu',
    bulletList: 'Listă cu puncte',
    orderedList: 'Listă numerotată',
  },
  undo: 'Anulează ultima modificare',
  generateCards: 'Generează',
  tooLong: {
    title: 'Notița este prea lungă',
    message:
      'Poate avea cel mult 100.000 de caractere, cu tot cu formatare. Scurteaz-o ca să se salveze ultimele modificări.',
    leave: 'Ies oricum',
    stay: 'O scurtez',
  },
  card: {
    title: 'Fă un card',
    lines: 'Din notiță',
    linesHint: 'Atinge un rând ca să-l pui pe verso',
    choosePack: 'Alege pachetul',
    packTitle: 'Din notițele mele',
  },
  empty: {
    title: 'Încă nu ai notițe',
    message: 'Deschide o lecție și atinge caietul din colțul de sus.',
    action: 'Alege o lecție',
  },
};
