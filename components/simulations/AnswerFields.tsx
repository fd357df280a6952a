import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WordCounter } from '@/components/exercises/structured/WordCounter';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TYPOGRAPHY } from '@/constants/theme';
import { countAnswerWords, getMaxTextLength } from '@/domain/simulations/answers';
import type { AnswerContent } from '@/domain/simulations/attemptSchemas';
import type { SimulationTrack } from '@/domain/simulations/paper';
import type { Question } from '@/domain/simulations/paperSchemas';

import { FinalAnswerField } from './FinalAnswerField';
import { PaperWordCountField } from './PaperWordCountField';

type Props = {
  question: Question;
  track: SimulationTrack;
  answer: AnswerContent;
  /** Must keep its identity, so that a keystroke renders only the field that it changes. */
  onChange: (changes: Partial<AnswerContent>) => void;
};

type PaperSwitchProps = Pick<Props, 'onChange'> & { isOn: boolean };

const PaperSwitch = memo(function PaperSwitch({ isOn, onChange }: PaperSwitchProps): ReactElement {
  const { t } = useTranslation('simulations');
  return (
    <SwitchRow
      title={t('runner.onPaper')}
      subtitle={t('runner.onPaperHint')}
      leading={<Icon icon={ClipboardList} color="primaryText" />}
      isOn={isOn}
      onChange={(isOnPaper) => onChange({ isOnPaper })}
    />
  );
});

export function AnswerFields({ question, track, answer, onChange }: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'exercises']);
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  const [isTextRefused, setIsTextRefused] = useState(false);

  const { answerFormat, wordThresholds } = question;
  const maxTextLength = getMaxTextLength(track);
  const hasTextField = isWorkingOpen || answer.text !== '' || (!answerFormat && !answer.isOnPaper);
  const isWordCountDeclared = answer.isOnPaper && wordThresholds.length > 0;

  function editText(text: string): void {
    const isTooLong = text.length > maxTextLength;
    setIsTextRefused(isTooLong);
    if (!isTooLong) onChange({ text });
  }

  return (
    <>
      {answerFormat && (
        <FinalAnswerField
          answerFormat={answerFormat}
          value={answer.finalAnswer}
          onChange={onChange}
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
            isTextRefused
              ? t('exercises:structured.problems.tooLong', { limit: maxTextLength })
              : undefined
          }
          onFocus={() => setIsWorkingOpen(true)}
          onChangeText={editText}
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
      <PaperSwitch isOn={answer.isOnPaper} onChange={onChange} />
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
