import type { Correction, Submission } from '@/domain/corrections/correctionSchemas';
import type { CorrectionTask } from '@/domain/corrections/correctionTask';

import { TEST_NOW_MS } from './createTestServices';
import { STRUCTURED } from './exerciseFixtures';

export const CORRECTION_TASK: CorrectionTask = {
  ...STRUCTURED,
  subjectId: 'biology',
  title: 'Celula',
};

export const SUBMISSION: Submission = {
  id: 'correction-1',
  exerciseId: STRUCTURED.id,
  simulationAttemptId: null,
  answerText: 'Aplic metoda din lecție.',
  finalAnswer: '',
  pageIds: [],
};

export function buildCorrection(fields: Partial<Correction> = {}): Correction {
  const items = [
    {
      requirement: 'Prezintă metoda.',
      awardedPoints: 1,
      maxPoints: 3,
      comment: 'Lipsește un pas.',
    },
    { requirement: 'Respectă lungimea.', awardedPoints: 1, maxPoints: 1, comment: '' },
  ];
  const { status = 'done' } = fields;
  return {
    ...SUBMISSION,
    subjectId: CORRECTION_TASK.subjectId,
    title: CORRECTION_TASK.title,
    status,
    items: status === 'done' ? items : [],
    createdAt: TEST_NOW_MS,
    startedAt: TEST_NOW_MS,
    ...fields,
  };
}
