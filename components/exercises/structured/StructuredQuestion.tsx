import { type ReactElement, useState } from 'react';

import type { QuestionProps } from '@/components/exercises/questionProps';
import type { StructuredExercise } from '@/domain/exercises/exerciseSchema';
import { EMPTY_DRAFT, type StructuredDraft } from '@/domain/exercises/structuredDraft';

import { AssessmentStep } from './AssessmentStep';
import { WritingStep } from './WritingStep';

export function StructuredQuestion(props: QuestionProps<StructuredExercise>): ReactElement {
  const { initialDraft = EMPTY_DRAFT, savedText, onDraftChange } = props;
  const [draft, setDraft] = useState(initialDraft);
  // Without this, the next keystroke would overwrite text that arrived from another device.
  if (savedText && (savedText.text !== draft.text || savedText.finalAnswer !== draft.finalAnswer)) {
    setDraft({ ...draft, text: savedText.text, finalAnswer: savedText.finalAnswer });
  }

  function changeDraft(changes: Partial<StructuredDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    onDraftChange?.(changes);
  }

  const Step = draft.isSubmitted ? AssessmentStep : WritingStep;
  return <Step {...props} draft={draft} onDraftChange={changeDraft} />;
}
