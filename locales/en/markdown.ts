export const markdown = {
  viewer: { title: 'Formula', hint: 'Pinch to zoom', open: 'Enlarge the formula: {{formula}}' },
  callouts: {
    DEFINITION: 'Definition',
    EXAMPLE: 'Worked example',
    WARNING: 'Where points are lost',
    TIP: 'Tip',
    SOURCE: 'Practice text',
  },
};
