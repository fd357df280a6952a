import { STRUCTURED } from '@/test/exerciseFixtures';

import { findDraftProblem } from './findDraftProblem';
import { EMPTY_DRAFT } from './structuredDraft';

it.each([
  [{ text: ' \n' }, 'missingAnswer'],
  [{ text: 'Text', finalAnswer: '7+' }, 'unparseableFinalAnswer'],
  [{ isOnPaper: true }, 'missingWordCount'],
  [{ isOnPaper: true, paperWordCount: 0 }, undefined],
  [{ text: 'Text' }, undefined],
  [{ finalAnswer: '8' }, undefined],
])('finds in the draft %j the problem %s', (fields, expectedProblem) => {
  expect(findDraftProblem(STRUCTURED, { ...EMPTY_DRAFT, ...fields })).toBe(expectedProblem);
});
