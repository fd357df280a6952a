import type { ReactNode } from 'react';

import type { Exercise, StructuredExercise } from '@/domain/exercises/exerciseSchema';
import type { ExerciseResult } from '@/domain/exercises/gradeExercise';
import type { StructuredDraft } from '@/domain/exercises/structuredDraft';

export type ExerciseViewProps<Type extends Exercise = Exercise> = {
  exercise: Type;
  figuresByPath?: Record<string, string>;
  /** The number of earlier attempts, which selects the order of the options. Keep it constant. */
  attemptCount?: number;
  /** The text of each blank, or the right side of each pair, from an earlier showing. */
  initialInputs?: readonly string[];
  onInputsChange?: (inputs: readonly string[]) => void;
  /** When true, a blank for a whole number has a numeric keypad and no symbol row. */
  hasPlainNumbers?: boolean;
  initialDraft?: StructuredDraft;
  /** Shown above a structured answer while the student writes it. */
  draftNotice?: ReactNode;
  /** Shown below a structured answer until it is graded. */
  correctionOffer?: ReactNode;
  onDraftChange?: (changes: Partial<StructuredDraft>) => void;
  /** Shown under the explanation. */
  feedbackNote?: string;
  /** Shown beside the continue button after an incorrect answer. */
  mistakeAction?: ReactNode;
  /** Called when the student picks a match or a score. */
  onSelectionChange?: () => void;
  /** Called once, when the answer is graded. */
  onResult: (result: ExerciseResult) => void;
  onContinue: () => void;
  /** Lets the student leave a structured exercise for later. */
  onSkip?: () => void;
  onOpenLesson?: () => void;
};

/** The props of the component for one exercise type. `result` is set once the answer is graded. */
export type QuestionProps<Type extends Exercise> = ExerciseViewProps<Type> & {
  result: ExerciseResult | undefined;
};

export type StructuredStepProps = QuestionProps<StructuredExercise> & {
  initialDraft: StructuredDraft;
};
