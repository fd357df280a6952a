export const markdown = {
  callouts: {
    DEFINITION: 'Definiție',
    EXAMPLE: 'Exemplu rezolvat',
    WARNING: 'Aici se pierd puncte',
    TIP: 'Sfat',
    SOURCE: 'Text de antrenament',
  },
};
