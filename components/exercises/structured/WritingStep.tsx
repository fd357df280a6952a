import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuestionActions } from '@/components/exercises/QuestionActions';
import { QuestionFrame } from '@/components/exercises/QuestionFrame';
import type { StructuredStepProps } from '@/components/exercises/questionProps';
import { TypedAnswerField } from '@/components/exercises/TypedAnswerField';
import { Button } from '@/components/ui/Button';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { TextField } from '@/components/ui/TextField';
import { TYPOGRAPHY } from '@/constants/theme';
import { type DraftProblem, findDraftProblem } from '@/domain/exercises/findDraftProblem';
import { checkFinalAnswer } from '@/domain/exercises/gradeExercise';
import { listWordThresholds } from '@/domain/exercises/selfAssessment';
import { countDraftWords, type StructuredDraft } from '@/domain/exercises/structuredDraft';
import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';

import { WordCounter } from './WordCounter';

const WORD_COUNT_PATTERN = /^\d{0,4}$/;

export function WritingStep(props: StructuredStepProps): ReactElement {
  const { exercise, draft, draftNotice, correctionOffer, onDraftChange, onSkip } = props;
  const { t } = useTranslation('exercises');
  const [problem, setProblem] = useState<DraftProblem | 'tooLong'>();
  const problemText = problem && t(`structured.problems.${problem}`, { limit: MAX_ANSWER_LENGTH });
  const hasWordThreshold = listWordThresholds(exercise.rubric).length > 0;

  function editDraft(changes: Partial<StructuredDraft>): void {
    const { text = '', finalAnswer = '' } = changes;
    const isTooLong = Math.max(text.length, finalAnswer.length) > MAX_ANSWER_LENGTH;
    setProblem(isTooLong ? 'tooLong' : undefined);
    if (!isTooLong) onDraftChange(changes);
  }

  function editPaperWordCount(input: string): void {
    const digits = input.trim();
    if (!WORD_COUNT_PATTERN.test(digits)) {
      setProblem('missingWordCount');
      return;
    }
    editDraft({ paperWordCount: digits === '' ? null : Number(digits) });
  }

  function submitDraft(): void {
    const nextProblem = findDraftProblem(exercise, draft);
    setProblem(nextProblem);
    if (!nextProblem) onDraftChange({ isSubmitted: true });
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
      <SelectableRow
        role="checkbox"
        title={t('structured.onPaper')}
        isSelected={draft.isOnPaper}
        onPress={() => editDraft({ isOnPaper: !draft.isOnPaper })}
      />
      {/* Above the text box, where the keyboard does not cover it. */}
      {(!draft.isOnPaper || hasWordThreshold) && (
        <WordCounter rubric={exercise.rubric} wordCount={countDraftWords(draft)} />
      )}
      {!draft.isOnPaper && (
        <TextField
          multiline
          label={t('yourAnswer')}
          placeholder={t('structured.placeholder')}
          value={draft.text}
          errorText={problem === 'missingAnswer' ? t('blanks.empty') : undefined}
          onChangeText={(text) => editDraft({ text })}
          style={styles.textBox}
        />
      )}
      {draft.isOnPaper && hasWordThreshold && (
        <TextField
          label={t('structured.paperWordCount')}
          inputMode="numeric"
          value={String(draft.paperWordCount ?? '')}
          errorText={problem === 'missingWordCount' ? t('structured.digitsOnly') : undefined}
          onChangeText={editPaperWordCount}
        />
      )}
      {exercise.finalAnswer && (
        <TypedAnswerField
          label={t('structured.optionalFinalAnswer')}
          answer={exercise.finalAnswer}
          value={draft.finalAnswer}
          check={
            problem === 'unparseableFinalAnswer'
              ? checkFinalAnswer(exercise, draft.finalAnswer)
              : undefined
          }
          isGraded={false}
          onChangeText={(finalAnswer) => editDraft({ finalAnswer })}
        />
      )}
      {correctionOffer}
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({
  // A longer text scrolls inside the box, which then fits above the keyboard.
  textBox: { minHeight: 180, maxHeight: 240, lineHeight: TYPOGRAPHY.reading.lineHeight },
});
