import { SUBJECT_LOADERS } from '@/generated/content';

import { parseMarkdown } from '../markdown/parseMarkdown';
import { walkMarkdown } from '../markdown/walkMarkdown';
import { buildExerciseCard } from './buildExerciseCard';
import { parseCardSides } from './textValidation';

const EXERCISE = {
  id: 'exercise-1',
  type: 'multipleChoice',
  prompt: 'Ce arată figura?\n\n![Grafic](figures/a.svg)',
  answer: 'o parabolă',
  distractors: [{ text: 'un cerc' }, { text: 'o dreaptă' }, { text: 'o elipsă' }],
  explanation: 'Are un vârf.',
};

it('lists the options on the front', () => {
  const list = parseMarkdown(buildExerciseCard(EXERCISE).front).at(-1);

  expect(list.items).toHaveLength(4);
});

it('puts the answer and the explanation on the back', () => {
  expect(buildExerciseCard(EXERCISE).back).toBe('o parabolă\n\nAre un vârf.');
});

it('copies only the figures that the card shows', () => {
  const card = buildExerciseCard(EXERCISE, { 'figures/a.svg': 'a', 'figures/b.svg': 'b' });

  expect(card.figuresByPath).toEqual({ 'figures/a.svg': 'a' });
});

it('writes a numeric blank as a formula', () => {
  const exercise = { ...EXERCISE, type: 'fillInBlank', blanks: [{ kind: 'number', value: '3' }] };

  const nodes = walkMarkdown(parseMarkdown(buildExerciseCard(exercise).back));

  expect(nodes).toContainEqual({ type: 'inlineFormula', tex: '3' });
});

it.each(Object.keys(SUBJECT_LOADERS))('makes a valid card from every %s exercise', async (id) => {
  const { exercisesById } = await SUBJECT_LOADERS[id]();

  const cards = Object.values(exercisesById).map((exercise) => buildExerciseCard(exercise));

  expect(cards.map(parseCardSides)).not.toContain(null);
});
