import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionFrame } from '@/components/exercises/QuestionFrame';
import type { StructuredStepProps } from '@/components/exercises/questionProps';
import { TypedAnswerField } from '@/components/exercises/TypedAnswerField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { checkFinalAnswer, gradeStructured } from '@/domain/exercises/gradeExercise';
import { PASSING_RATIO, scoreRubric } from '@/domain/exercises/selfAssessment';
import { countDraftWords } from '@/domain/exercises/structuredDraft';

import { AnswerComparison } from './AnswerComparison';
import { RubricAssessment } from './RubricAssessment';
import { useDraft } from './useDraft';

export function AssessmentStep(props: StructuredStepProps): ReactElement {
  const { exercise, figuresByPath, result, onResult, onSelectionChange } = props;
  const { draft, changeDraft } = useDraft(props.initialDraft, props.onDraftChange);
  const { t } = useTranslation(['exercises', 'common']);
  const wordCount = countDraftWords(draft);
  const { awardedPoints, maxPoints, isComplete } = scoreRubric(
    exercise.rubric,
    draft.claimedPoints,
    wordCount,
  );
  const finalAnswerCheck = checkFinalAnswer(exercise, draft.finalAnswer);
  const score = t('structured.score', {
    awardedPoints,
    total: t('common:pointCount', { count: maxPoints }),
  });
  const missReason =
    finalAnswerCheck?.status === 'incorrect'
      ? t('structured.wrongFinalAnswer')
      : t('structured.belowPassingScore', {
          points: t('common:pointCount', { count: Math.ceil(maxPoints * PASSING_RATIO) }),
        });

  return (
    <QuestionFrame
      {...props}
      isAutoScrollEnabled
      feedbackTitle={score}
      answerFeedback={result?.isCorrect ? undefined : missReason}
      actions={
        <Button
          label={isComplete ? t('structured.confirmScore', { score }) : t('structured.assessAll')}
          isDisabled={!isComplete}
          onPress={() => onResult(gradeStructured(exercise, draft))}
        />
      }
    >
      {exercise.finalAnswer && finalAnswerCheck && (
        <TypedAnswerField
          label={t('structured.finalAnswer')}
          answer={exercise.finalAnswer}
          value={draft.finalAnswer}
          check={finalAnswerCheck}
          isGraded
        />
      )}
      <AnswerComparison
        answerText={draft.isOnPaper ? t('structured.comparePaper') : draft.text.trim()}
        modelAnswer={exercise.modelAnswer}
        figuresByPath={figuresByPath}
      />
      <SectionHeader title={t('structured.assessment')} />
      <RubricAssessment
        rubric={exercise.rubric}
        wordCount={wordCount}
        claimedPoints={draft.claimedPoints}
        isDisabled={result !== undefined}
        onChange={(claimedPoints) => {
          changeDraft({ claimedPoints });
          onSelectionChange?.();
        }}
      />
      {!result && props.correctionOffer}
    </QuestionFrame>
  );
}
