export const markdown = {
  viewer: {
    title: 'Formula',
    hint: 'Mărește cu două degete',
    open: 'Mărește formula: {{formula}}',
  },
  callouts: {
    DEFINITION: 'Definiție',
    EXAMPLE: 'Exemplu rezolvat',
    WARNING: 'Aici se pierd puncte',
    TIP: 'Sfat',
    SOURCE: 'Text de antrenament',
  },
};
