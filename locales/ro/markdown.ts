export const markdown = {
  viewer: {
    title: 'Formula',
    hint: 'Depărtează două degete ca să mărești',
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
