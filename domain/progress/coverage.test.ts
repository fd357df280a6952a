import { calculateCoverage } from './coverage';

const LESSONS = [{ id: 'cell', exerciseIds: ['cell-01', 'cell-02', 'cell-03'] }];

function buildStudiedIds(lessonIds = [], exerciseIds = []) {
  return { coveredLessonIds: new Set(lessonIds), attemptedExerciseIds: new Set(exerciseIds) };
}

it('divides covered lessons plus attempted exercises by all of them', () => {
  expect(calculateCoverage(LESSONS, buildStudiedIds(['cell'], ['cell-02'])).ratio).toBe(0.5);
});

it('ignores progress outside the given lessons', () => {
  expect(calculateCoverage(LESSONS, buildStudiedIds(['atom'], ['atom-01'])).ratio).toBe(0);
});

it('returns a ratio of 0 with no material', () => {
  expect(calculateCoverage([], buildStudiedIds()).ratio).toBe(0);
});
