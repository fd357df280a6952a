import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MathAnswerField } from '@/components/exercises/math/MathAnswerField';
import { WordCounter } from '@/components/exercises/structured/WordCounter';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TYPOGRAPHY } from '@/constants/theme';
import { MAX_MATH_INPUT_LENGTH } from '@/domain/math/mathTypes';
import { countAnswerWords, getMaxTextLength } from '@/domain/simulations/answers';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import type { SimulationTrack } from '@/domain/simulations/paper';
import type { Question } from '@/domain/simulations/paperSchemas';

import { PaperWordCountField } from './PaperWordCountField';

type TextFieldName = 'text' | 'finalAnswer';

type Props = {
  question: Question;
  track: SimulationTrack;
  answer: AnswerContent;
  onChange: (changes: Partial<AnswerContent>) => void;
};

export function AnswerFields({ question, track, answer, onChange }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'exercises']);
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  const [refusedField, setRefusedField] = useState<TextFieldName>();

  const { answerFormat, wordThresholds } = question;
  const maxLengths = { text: getMaxTextLength(track), finalAnswer: MAX_MATH_INPUT_LENGTH };
  const hasTextField = isWorkingOpen || answer.text !== '' || (!answerFormat && !answer.isOnPaper);
  const isWordCountDeclared = answer.isOnPaper && wordThresholds.length > 0;

  function editText(field: TextFieldName, value: string): void {
    const isTooLong = value.length > maxLengths[field];
    setRefusedField(isTooLong ? field : undefined);
    if (!isTooLong) onChange({ [field]: value });
  }

  return (
    <>
      {answerFormat && (
        <MathAnswerField
          {...answerFormat}
          label={t('runner.finalAnswer')}
          value={answer.finalAnswer}
          errorReason={refusedField === 'finalAnswer' ? 'tooLong' : undefined}
          onChangeText={(value) => editText('finalAnswer', value)}
        />
      )}
      {/* Above the text field, where the keyboard does not cover it. */}
      {track === 'ro' && (!answer.isOnPaper || isWordCountDeclared) && (
        <WordCounter rubric={wordThresholds} wordCount={countAnswerWords(answer) ?? 0} />
      )}
      {hasTextField && (
        <TextField
          multiline
          label={t(track === 'ro' ? 'exercises:yourAnswer' : 'runner.working')}
          value={answer.text}
          autoCorrect={false}
          errorText={
            refusedField === 'text'
              ? t('exercises:structured.problems.tooLong', { limit: maxLengths.text })
              : undefined
          }
          onFocus={() => setIsWorkingOpen(true)}
          onChangeText={(value) => editText('text', value)}
          style={styles.textField}
        />
      )}
      {answerFormat && !hasTextField && !answer.isOnPaper && (
        <ListRow
          title={t('runner.addWorking')}
          subtitle={t('runner.addWorkingHint')}
          leading={<Icon icon={PenLine} color="primaryText" />}
          onPress={() => setIsWorkingOpen(true)}
        />
      )}
      <SwitchRow
        title={t('runner.onPaper')}
        subtitle={t('runner.onPaperHint')}
        leading={<Icon icon={ClipboardList} color="primaryText" />}
        isOn={answer.isOnPaper}
        onChange={(isOnPaper) => onChange({ isOnPaper })}
      />
      {isWordCountDeclared && (
        <PaperWordCountField
          wordCount={answer.paperWordCount}
          onChange={(paperWordCount) => onChange({ paperWordCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  textField: { minHeight: 180, maxHeight: 240, lineHeight: TYPOGRAPHY.reading.lineHeight },
});
