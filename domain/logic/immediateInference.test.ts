import { applyOperations } from './immediateInference';
import { createProposition, formatFormula } from './proposition';

function listSteps(type, operations) {
  return applyOperations(createProposition('S', type, 'P'), operations).map(({ rule, result }) => [
    rule,
    result && formatFormula(result),
  ]);
}

it.each([
  ['A', 'conversion', 'conversionByAccident', 'PiS'],
  ['E', 'conversion', 'simpleConversion', 'PeS'],
  ['I', 'conversion', 'simpleConversion', 'PiS'],
  ['O', 'conversion', 'noConverse', undefined],
  ['A', 'obversion', 'obversion', 'Se~P'],
  ['E', 'obversion', 'obversion', 'Sa~P'],
  ['I', 'obversion', 'obversion', 'So~P'],
  ['O', 'obversion', 'obversion', 'Si~P'],
])('for type %s, %s applies %s and gives %s', (type, operation, expectedRule, expectedFormula) => {
  expect(listSteps(type, [operation])).toEqual([[expectedRule, expectedFormula]]);
});

it('chains obversion, conversion and obversion into the contrapositive', () => {
  expect(listSteps('A', ['obversion', 'conversion', 'obversion']).at(-1)).toEqual([
    'obversion',
    '~Pa~S',
  ]);
});

it('cancels a double negation', () => {
  expect(listSteps('A', ['obversion', 'obversion']).at(-1)).toEqual(['obversion', 'SaP']);
});

it('stops a chain at a proposition with no converse', () => {
  expect(listSteps('I', ['obversion', 'conversion', 'obversion'])).toHaveLength(2);
});
