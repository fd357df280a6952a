import type { Exercise } from '@/domain/exercises/exerciseSchema';
import { isGeographyQuestionId } from '@/domain/geography/questionIds';
import type { GeographyQuestion } from '@/domain/geography/questionTypes';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import type { WorkOutline } from '@/domain/works/workSchema';
import { WORK_OUTLINES } from '@/generated/works';
import { loadWorkContent } from '@/services/works/workIndex';

/** Questions outside a subject's chapters. They enter the missed queue, but not coverage. */
export type QuestionBank<Question = Exercise | GeographyQuestion> = {
  id: string;
  subjectId: SubjectId;
  /** Answers without loading the questions. */
  hasQuestion: (questionId: string) => boolean;
  loadQuestions: () => Promise<Question[]>;
};

export const GEOGRAPHY_BANK: QuestionBank<GeographyQuestion> = {
  id: 'geography',
  subjectId: 'geography',
  hasQuestion: isGeographyQuestionId,
  loadQuestions: async () =>
    (await import('@/services/geography/questionBank')).listGeographyQuestions(),
};

function createWorkBank({ id, exerciseIds }: WorkOutline): QuestionBank {
  return {
    id,
    subjectId: 'romanian',
    hasQuestion: (questionId) => exerciseIds.includes(questionId),
    loadQuestions: async () => (await loadWorkContent(id)).exercises,
  };
}

const QUESTION_BANKS = [GEOGRAPHY_BANK, ...WORK_OUTLINES.map(createWorkBank)];

export function findQuestionBank(questionId: string): QuestionBank | undefined {
  return QUESTION_BANKS.find((bank) => bank.hasQuestion(questionId));
}
