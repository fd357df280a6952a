export const markdown = {
  callouts: {
    DEFINITION: 'Definition',
    EXAMPLE: 'Worked example',
    WARNING: 'Where points are lost',
    TIP: 'Tip',
    SOURCE: 'Practice text',
  },
};
