import { parseProposition } from './parseProposition';
import { formatFormula } from './proposition';

it.each([
  ['SaP', 'SaP'],
  [' s e ~p ', 'Se~P'],
  ['PiS', 'PiS'],
  ['Toți M sunt P', 'MaP'],
  ['Unii elevi nu sunt sportivi', 'SoP'],
  ['Unii elevi nu mai sunt minori', 'SoP'],
  ['Unii elevi care nu învață sunt corigenți', 'SiP'],
  ['nicio pasare nu e mamifer', 'SeP'],
  ['„Toţi  elevii sînt tineri.”', 'SaP'],
  ['NICI UN PESTE NU ESTE MAMIFER!', 'SeP'],
  ['Orice pătrat este romb', 'SaP'],
  ['Nu toate metalele sunt solide', 'SoP'],
  ['Unii elevi sunt non-sportivi', 'Si~P'],
])('reads "%s" as %s', (input, expectedFormula) => {
  expect(formatFormula(parseProposition(input).proposition)).toBe(expectedFormula);
});

it.each([
  ['  ', 'empty'],
  ['Elevii sunt tineri', 'noQuantifier'],
  ['Nic', 'noQuantifier'],
  ['Numai elevii sunt candidați', 'noQuantifier'],
  ['Unii elevi aleargă', 'noCopula'],
  ['Unii elevi care sunt înalți sunt sportivi', 'severalCopulas'],
  ['Unii nu sunt sportivi', 'missingTerm'],
  ['Toți elevii nu sunt sportivi', 'ambiguousNegation'],
  ['SaS', 'identicalTerms'],
])('rejects "%s" with %s', (input, expectedReason) => {
  expect(parseProposition(input)).toEqual({ status: 'failed', reason: expectedReason });
});

it('rejects input over 200 characters', () => {
  expect(parseProposition('a'.repeat(201)).reason).toBe('tooLong');
});

it('records only the forms and the gender that the sentence shows', () => {
  expect(parseProposition('Unele numere prime sunt numere pare').vocabulary).toEqual({
    S: { plural: 'numere prime', pluralGender: 'feminine' },
    P: { plural: 'numere pare' },
  });
});

it("drops the predicate's article, which a converse would put after its quantifier", () => {
  expect(parseProposition('Niciun pește nu este un mamifer').vocabulary.P).toEqual({
    singular: 'mamifer',
  });
});
