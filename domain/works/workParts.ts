import type { WorkContent, WorkOutline } from './workSchema';

export const WORK_TEXT_IDS = ['study', 'plan', 'essay'] as const;

export type WorkTextId = (typeof WORK_TEXT_IDS)[number];

export type WorkExerciseScope = 'workQuiz' | 'workEssay';

export function getWorkText(content: WorkContent, textId: WorkTextId): string {
  switch (textId) {
    case 'study':
      return content.studyText;
    case 'plan':
      return content.essayPlan;
    case 'essay':
      return (
        content.exercises.find((exercise) => exercise.type === 'structured')?.modelAnswer ?? ''
      );
  }
}

/** The essay is a work's last exercise, and the quiz is all the others. */
export function listWorkExerciseIds(work: WorkOutline, scope: WorkExerciseScope): string[] {
  return scope === 'workEssay' ? work.exerciseIds.slice(-1) : work.exerciseIds.slice(0, -1);
}
