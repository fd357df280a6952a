import { inferOppositions } from './squareOfOpposition';

it.each([
  ['A', true, 'E false, I true, O false'],
  ['A', false, 'E undetermined, I undetermined, O true'],
  ['E', true, 'A false, I false, O true'],
  ['E', false, 'A undetermined, I true, O undetermined'],
  ['I', true, 'A undetermined, E false, O undetermined'],
  ['I', false, 'A false, E true, O true'],
  ['O', true, 'A false, E undetermined, I undetermined'],
  ['O', false, 'A true, E false, I true'],
])('from %s being %s infers %s', (givenType, isGivenTrue, expectedValues) => {
  const oppositions = inferOppositions(givenType, isGivenTrue);

  expect(oppositions.map(({ type, truthValue }) => `${type} ${truthValue}`).join(', ')).toBe(
    expectedValues,
  );
});

it('names the relation of each other proposition to the given one', () => {
  const relations = inferOppositions('I', true).map(({ relation }) => relation);

  expect(relations).toEqual(['superaltern', 'contradictory', 'subcontrary']);
});
