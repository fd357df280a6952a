import { createProposition } from './proposition';
import { formatSentence, listMissingWords } from './sentence';

const VOCABULARY = {
  S: {
    singular: 'pătrat',
    plural: 'pătrate',
    definitePlural: 'pătratele',
    singularGender: 'masculine',
    pluralGender: 'feminine',
  },
  P: { singular: 'romb', plural: 'romburi' },
};

it.each([
  ['A', 'Toate pătratele sunt romburi'],
  ['E', 'Niciun pătrat nu este romb'],
  ['I', 'Unele pătrate sunt romburi'],
  ['O', 'Unele pătrate nu sunt romburi'],
])('formats type %s with a neuter subject', (type, expectedSentence) => {
  expect(formatSentence(createProposition('S', type, 'P'), VOCABULARY)).toBe(expectedSentence);
});

it("uses letters while the subject's gender is unknown", () => {
  expect(formatSentence(createProposition('P', 'I', 'S'), VOCABULARY)).toBe('Unii P sunt S');
});

it('lists each missing word once', () => {
  const propositions = [createProposition('P', 'I', 'S'), createProposition('P', 'O', 'S')];

  expect(listMissingWords(propositions, VOCABULARY)).toEqual([
    { symbol: 'P', field: 'pluralGender' },
  ]);
});
