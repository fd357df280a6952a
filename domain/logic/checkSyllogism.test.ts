import { checkSyllogism } from './checkSyllogism';
import { buildSyllogism, findMoodName, formatSyllogismForm, listSyllogismForms } from './syllogism';
import { buildVennSteps, isConclusionShown } from './vennDiagram';

const ALL_FORMS = listSyllogismForms();

// An independent semantics: a model is a set of individuals, each named by the terms it falls under.
const INDIVIDUALS = ['S', 'P', 'M', 'SP', 'SM', 'PM', 'SPM'];
const MODELS = Array.from({ length: 2 ** INDIVIDUALS.length }, (_model, bitMask) =>
  INDIVIDUALS.filter((_individual, index) => bitMask & (1 << index)),
);
const MODELS_WITHOUT_EMPTY_TERMS = MODELS.filter((model) =>
  [...'SPM'].every((term) => model.join('').includes(term)),
);
const TERM_PAIRS_BY_FIGURE = {
  1: ['MP', 'SM', 'SP'],
  2: ['PM', 'SM', 'SP'],
  3: ['MP', 'MS', 'SP'],
  4: ['PM', 'MS', 'SP'],
};

function isTrueInModel(type, [subject, predicate], model) {
  const memberships = model
    .filter((individual) => individual.includes(subject))
    .map((individual) => individual.includes(predicate));
  const truthByType = {
    A: !memberships.includes(false),
    E: !memberships.includes(true),
    I: memberships.includes(true),
    O: memberships.includes(false),
  };
  return truthByType[type];
}

function isValidInModels({ figure, mood }, models) {
  return models.every((model) => {
    const [major, minor, conclusion] = TERM_PAIRS_BY_FIGURE[figure].map((terms, index) =>
      isTrueInModel(mood[index], terms, model),
    );
    return !major || !minor || conclusion;
  });
}

function listFormsWhere(isIncluded) {
  return ALL_FORMS.filter(isIncluded).map(formatSyllogismForm);
}

const VALID_FORMS = listFormsWhere((form) => checkSyllogism(form).isValid);

describe('checkSyllogism', () => {
  it('accepts 24 of the 256 forms', () => {
    expect([VALID_FORMS.length, ALL_FORMS.length]).toEqual([24, 256]);
  });

  it('agrees with an enumeration of set models', () => {
    expect(VALID_FORMS).toEqual(
      listFormsWhere((form) => isValidInModels(form, MODELS_WITHOUT_EMPTY_TERMS)),
    );
  });

  it.each([
    ['AAA', 2, ['middleTermUndistributed']],
    ['AEE', 1, ['illicitMajor']],
    ['AAA', 3, ['illicitMinor']],
    ['EEE', 1, ['twoNegativePremises']],
    ['AAO', 4, ['negativeFromAffirmatives']],
    ['EAA', 1, ['affirmativeFromNegative']],
    ['III', 1, ['middleTermUndistributed', 'twoParticularPremises']],
    ['AIA', 1, ['illicitMinor', 'universalFromParticular']],
  ])('reports that %s-%i violates %j', (mood, figure, expectedRules) => {
    expect(checkSyllogism({ figure, mood }).violatedRules).toEqual(expectedRules);
  });

  it('throws on an invalid mood', () => {
    expect(() => checkSyllogism({ figure: 1, mood: 'AXA' })).toThrow('received AXA-1');
  });
});

it('has a traditional name for exactly the valid forms', () => {
  expect(listFormsWhere(findMoodName)).toEqual(VALID_FORMS);
});

describe('buildVennSteps', () => {
  it('shows the conclusion of exactly the valid forms', () => {
    const shownForms = listFormsWhere((form) => {
      const syllogism = buildSyllogism(form);
      return isConclusionShown(buildVennSteps(syllogism), syllogism.conclusion);
    });

    expect(shownForms).toEqual(VALID_FORMS);
  });

  it('assumes existence exactly where an empty term would give a counterexample', () => {
    const expectedForms = listFormsWhere(
      (form) => checkSyllogism(form).isValid && !isValidInModels(form, MODELS),
    );

    const forms = listFormsWhere(
      (form) => buildVennSteps(buildSyllogism(form)).at(-1).kind === 'assumeExistence',
    );

    expect(forms).toEqual(expectedForms);
  });

  it('draws a universal minor premise before a particular major premise', () => {
    expect(buildVennSteps(buildSyllogism({ figure: 3, mood: 'IAI' }))).toEqual([
      { kind: 'shade', line: 'minor', regions: ['M', 'PM'] },
      { kind: 'mark', line: 'major', regions: ['SPM'] },
    ]);
  });

  it('leaves an undecided x on two regions', () => {
    expect(buildVennSteps(buildSyllogism({ figure: 2, mood: 'AII' }))[1].regions).toEqual([
      'SM',
      'SPM',
    ]);
  });
});
