import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { OptionButton } from '@/components/exercises/OptionButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/TextField';
import { shuffleOptions } from '@/domain/exercises/shuffleOptions';
import { formatQuantity } from '@/domain/geography/climate';
import { getPrecipitationStepMm } from '@/domain/geography/climogramAxes';
import type { ClimogramQuestion, NumberAnswer } from '@/domain/geography/questionTypes';
import {
  getAcceptedRange,
  isReadingAccepted,
  parseReading,
} from '@/domain/geography/readingAnswers';

import { Climogram } from './Climogram';
import { GeographyQuestionFrame, type GeographyQuestionProps } from './GeographyQuestionFrame';
import { MonthPicker } from './MonthPicker';

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

function AcceptedRange({ answer }: { answer: NumberAnswer }): ReactElement {
  const { t } = useTranslation('geography');
  const { min, max } = getAcceptedRange(answer);
  return (
    <AppText variant="caption">
      {t('climograms.acceptedRange', {
        min: formatQuantity(min, answer.unit),
        max: formatQuantity(max, answer.unit),
      })}
    </AppText>
  );
}

type Props = GeographyQuestionProps & { question: ClimogramQuestion };

export function ClimogramQuestionView({ question, ...frameProps }: Props): ReactElement {
  const { attemptCount, result, onAnswer } = frameProps;
  const { answer, stations } = question;
  const { t } = useTranslation(['geography', 'exercises']);
  const [input, setInput] = useState('');
  const [rejectedInput, setRejectedInput] = useState<string>();
  const hasInputError = !result && input === rejectedInput;

  function submitReading(numberAnswer: NumberAnswer): void {
    const reading = parseReading(input, numberAnswer.unit);
    if (reading === undefined) setRejectedInput(input);
    else
      onAnswer(
        isReadingAccepted(reading, numberAnswer),
        formatQuantity(reading, numberAnswer.unit),
      );
  }

  function renderControls(): ReactElement | ReactElement[] {
    if (answer.kind === 'number') {
      return (
        <TextField
          label={t('climograms.answerLabel', { unit: answer.unit })}
          value={input}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          errorText={hasInputError ? t('climograms.numberHint') : undefined}
          onChangeText={setInput}
          onSubmitEditing={() => submitReading(answer)}
        />
      );
    }
    const submitOption = (option: string): void =>
      onAnswer(answer.acceptedOptions.includes(option), option);
    if (answer.kind === 'month') return <MonthPicker onSelect={submitOption} />;
    return shuffleOptions(answer.options, question.id, attemptCount).map((option, index) => (
      <OptionButton key={option} index={index} text={option} onPress={() => submitOption(option)} />
    ));
  }

  const actions = answer.kind === 'number' && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('exercises:blanks.reveal')}
        onPress={() => onAnswer(false, '')}
      />
      <Button label={t('exercises:check')} onPress={() => submitReading(answer)} />
    </ButtonRow>
  );
  const explanation = (
    <>
      <AppText>{question.explanation}</AppText>
      {answer.kind === 'number' && <AcceptedRange answer={answer} />}
    </>
  );

  return (
    <GeographyQuestionFrame
      {...frameProps}
      actions={actions}
      hasInputError={hasInputError}
      explanation={explanation}
    >
      <AppText role="heading" variant="prompt">
        {question.prompt}
      </AppText>
      {stations.map((station) => (
        <Climogram
          key={station.id}
          station={station}
          title={question.isNameHidden && !result ? t('climograms.hiddenStation') : station.name}
          precipitationStepMm={getPrecipitationStepMm(stations)}
          size={stations.length > 1 ? 'compact' : 'regular'}
        />
      ))}
      {!result && renderControls()}
      {result && result.answerText !== '' && (
        <OptionButton
          text={result.answerText}
          status={result.isCorrect ? 'correct' : 'incorrect'}
          isDisabled
        />
      )}
    </GeographyQuestionFrame>
  );
}
