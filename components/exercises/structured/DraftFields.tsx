import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StructuredStepProps } from '@/components/exercises/questionProps';
import { TypedAnswerField } from '@/components/exercises/TypedAnswerField';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { TextField } from '@/components/ui/TextField';
import { TYPOGRAPHY } from '@/constants/theme';
import type { DraftProblem } from '@/domain/exercises/findDraftProblem';
import { checkFinalAnswer } from '@/domain/exercises/gradeExercise';
import { listWordThresholds } from '@/domain/exercises/selfAssessment';
import { countDraftWords, type StructuredDraft } from '@/domain/exercises/structuredDraft';
import { MAX_ANSWER_LENGTH } from '@/domain/records/draftSchema';

import { useDraft } from './useDraft';
import { WordCounter } from './WordCounter';

const WORD_COUNT_PATTERN = /^\d{0,4}$/;

export type FieldProblem = DraftProblem | 'tooLong';

type Props = Pick<StructuredStepProps, 'exercise' | 'initialDraft' | 'onDraftChange'> & {
  problem: FieldProblem | undefined;
  onProblemChange: (problem: FieldProblem | undefined) => void;
  /** Receives the current draft. */
  draftRef: Ref<StructuredDraft>;
};

/** Holds the draft, so that a keystroke renders these fields and not the screen around them. */
export function DraftFields({
  exercise,
  initialDraft,
  problem,
  onDraftChange,
  onProblemChange,
  draftRef,
}: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { draft, changeDraft } = useDraft(initialDraft, onDraftChange);
  const hasWordThreshold = listWordThresholds(exercise.rubric).length > 0;
  useImperativeHandle(draftRef, () => draft, [draft]);

  function editDraft(changes: Partial<StructuredDraft>): void {
    const { text = '', finalAnswer = '' } = changes;
    const isTooLong = Math.max(text.length, finalAnswer.length) > MAX_ANSWER_LENGTH;
    onProblemChange(isTooLong ? 'tooLong' : undefined);
    if (!isTooLong) changeDraft(changes);
  }

  function editPaperWordCount(input: string): void {
    const digits = input.trim();
    if (!WORD_COUNT_PATTERN.test(digits)) {
      onProblemChange('missingWordCount');
      return;
    }
    editDraft({ paperWordCount: digits === '' ? null : Number(digits) });
  }

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  // A longer text scrolls inside the box, which then fits above the keyboard.
  textBox: { minHeight: 180, maxHeight: 240, lineHeight: TYPOGRAPHY.reading.lineHeight },
});
