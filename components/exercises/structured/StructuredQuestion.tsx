import { type ReactElement, useState } from 'react';

import type { QuestionProps } from '@/components/exercises/questionProps';
import type { StructuredExercise } from '@/domain/exercises/exerciseSchema';
import { EMPTY_DRAFT, type StructuredDraft } from '@/domain/exercises/structuredDraft';

import { AssessmentStep } from './AssessmentStep';
import { WritingStep } from './WritingStep';

export function StructuredQuestion(props: QuestionProps<StructuredExercise>): ReactElement {
  const { initialDraft = EMPTY_DRAFT, onDraftChange } = props;
  const [submittedDraft, setSubmittedDraft] = useState(
    initialDraft.isSubmitted ? initialDraft : undefined,
  );

  function submitDraft(draft: StructuredDraft): void {
    setSubmittedDraft({ ...draft, isSubmitted: true });
    onDraftChange?.({ isSubmitted: true });
  }

  if (submittedDraft) return <AssessmentStep {...props} initialDraft={submittedDraft} />;
  return <WritingStep {...props} initialDraft={initialDraft} onSubmit={submitDraft} />;
}
