import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionActions } from '@/components/exercises/QuestionActions';
import { QuestionFrame } from '@/components/exercises/QuestionFrame';
import type { StructuredStepProps } from '@/components/exercises/questionProps';
import { Button } from '@/components/ui/Button';
import { findDraftProblem } from '@/domain/exercises/findDraftProblem';
import type { StructuredDraft } from '@/domain/exercises/structuredDraft';
import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';

import { DraftFields, type FieldProblem } from './DraftFields';

type Props = StructuredStepProps & { onSubmit: (draft: StructuredDraft) => void };

export function WritingStep({ onSubmit, ...props }: Props): ReactElement {
  const { exercise, initialDraft, draftNotice, correctionOffer, onDraftChange, onSkip } = props;
  const { t } = useTranslation('exercises');
  const draftRef = useRef(initialDraft);
  const [problem, setProblem] = useState<FieldProblem>();
  const problemText = problem && t(`structured.problems.${problem}`, { limit: MAX_ANSWER_LENGTH });

  function submitDraft(): void {
    const nextProblem = findDraftProblem(exercise, draftRef.current);
    setProblem(nextProblem);
    if (!nextProblem) onSubmit(draftRef.current);
  }

  return (
    <QuestionFrame
      {...props}
      actions={
        <QuestionActions hint={problemText}>
          {onSkip && <Button variant="secondary" label={t('structured.skip')} onPress={onSkip} />}
          <Button label={t('check')} onPress={submitDraft} />
        </QuestionActions>
      }
    >
      {draftNotice}
      <DraftFields
        exercise={exercise}
        initialDraft={initialDraft}
        problem={problem}
        onDraftChange={onDraftChange}
        onProblemChange={setProblem}
        draftRef={draftRef}
      />
      {correctionOffer}
    </QuestionFrame>
  );
}
