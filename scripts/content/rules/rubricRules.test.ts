import { checkModelAnswerLength, checkRubric } from './rubricRules';

const buildRubric = (overrides) => [{ requirement: 'Cerință', maxPoints: 3, ...overrides }];
const buildLevels = (scores) => scores.map((points) => ({ points, description: 'Nivel' }));

describe('checkRubric', () => {
  it('accepts levels that decrease from maxPoints', () => {
    expect(checkRubric(buildRubric({ levels: buildLevels([3, 1]) }), 3)).toEqual([]);
  });

  it('rejects a total that differs from points', () => {
    expect(checkRubric(buildRubric(), 5)).toEqual(['rubric maxPoints add up to 3, expected 5']);
  });

  it.each([[[2, 1]], [[3, 1, 2]], [[3, 3]]])('rejects the levels %j', (scores) => {
    const rubric = buildRubric({ levels: buildLevels(scores) });

    expect(checkRubric(rubric, 3)).toEqual([expect.stringContaining('levels must decrease')]);
  });

  it('rejects an empty word count range', () => {
    const rubric = buildRubric({ minWordCount: 50, maxWordCount: 30 });

    expect(checkRubric(rubric, 3)).toEqual(['rubric minWordCount 50 exceeds maxWordCount 30']);
  });
});

describe('checkModelAnswerLength', () => {
  it('rejects a modelAnswer below minWordCount', () => {
    expect(checkModelAnswerLength(buildRubric({ minWordCount: 3 }), 'Prea scurt.')).toEqual([
      'modelAnswer word count must be at least 3, received 2',
    ]);
  });
});
