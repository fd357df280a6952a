import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import type { MatchingExercise } from '@/domain/exercises/exerciseSchema';
import { gradeMatching } from '@/domain/exercises/gradeExercise';
import { shuffleOptions } from '@/domain/exercises/shuffleOptions';

import { getSpokenText } from './getSpokenText';
import { OptionButton } from './OptionButton';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './questionProps';

/** Drops an input that is no longer among the right sides, as after a correction of the content. */
function restoreMatches(
  { pairs }: MatchingExercise,
  inputs: readonly string[] = [],
): (string | undefined)[] {
  return pairs.map((_pair, index) => pairs.find(({ right }) => right === inputs[index])?.right);
}

/** Each left side is a card. The open card lists the right sides, so both get the full width. */
export function MatchingQuestion(props: QuestionProps<MatchingExercise>): ReactElement {
  const {
    exercise,
    figuresByPath,
    attemptCount = 0,
    initialInputs,
    result,
    onInputsChange,
    onResult,
    onSelectionChange,
  } = props;
  const { id, pairs } = exercise;
  const { t } = useTranslation('exercises');
  const [matches, setMatches] = useState(() => restoreMatches(exercise, initialInputs));
  const [openIndex, setOpenIndex] = useState(matches.indexOf(undefined));
  const visiblePairRef = useRef<View>(null);

  const options = shuffleOptions(
    pairs.map(({ right }) => right),
    id,
    attemptCount,
  );
  const chosenOptions = matches.filter((match) => match !== undefined);
  const firstMistakeIndex = pairs.findIndex(({ right }, index) => matches[index] !== right);
  const visiblePairIndex = result ? firstMistakeIndex : openIndex;

  function chooseOption(option: string): void {
    const nextMatches = matches.map((match) => (match === option ? undefined : match));
    nextMatches[openIndex] = option;
    setMatches(nextMatches);
    setOpenIndex(nextMatches.indexOf(undefined));
    onInputsChange?.(nextMatches.map((match) => match ?? ''));
    onSelectionChange?.();
  }

  function renderOpenOption(option: string, index: number): ReactElement {
    const pairIndex = matches.indexOf(option);
    const isUsedInOtherPair = pairIndex !== -1 && pairIndex !== openIndex;
    return (
      <OptionButton
        key={option}
        text={option}
        index={index}
        status={pairIndex === openIndex ? 'selected' : 'idle'}
        trailing={
          isUsedInOtherPair && (
            <Badge tone="neutral" label={t('matching.usedAt', { number: pairIndex + 1 })} />
          )
        }
        onPress={() => chooseOption(option)}
      />
    );
  }

  function renderMatch(
    { left, right }: MatchingExercise['pairs'][number],
    pairIndex: number,
  ): ReactElement {
    const match = matches[pairIndex];
    if (result) {
      return (
        <>
          {match !== undefined && match !== right && (
            <OptionButton
              text={match}
              index={options.indexOf(match)}
              status="incorrect"
              isDisabled
            />
          )}
          <OptionButton text={right} index={options.indexOf(right)} status="correct" isDisabled />
        </>
      );
    }
    if (pairIndex === openIndex) return <>{options.map(renderOpenOption)}</>;
    if (match === undefined) {
      return (
        <Button
          variant="secondary"
          size="compact"
          label={t('matching.choose')}
          accessibilityLabel={`${t('matching.choose')}: ${getSpokenText(left)}`}
          trailingIcon={ChevronDown}
          onPress={() => setOpenIndex(pairIndex)}
        />
      );
    }
    return (
      <OptionButton
        text={match}
        index={options.indexOf(match)}
        status="selected"
        trailing={<Icon icon={ChevronDown} color="primaryText" />}
        onPress={() => setOpenIndex(pairIndex)}
      />
    );
  }

  return (
    <QuestionFrame
      {...props}
      answerRef={visiblePairRef}
      stepKey={`pair-${openIndex}`}
      isAutoScrollEnabled={chosenOptions.length > 0 && openIndex !== -1}
      actions={
        <Button
          label={t('check')}
          isDisabled={chosenOptions.length < pairs.length}
          onPress={() => onResult(gradeMatching(exercise, chosenOptions))}
        />
      }
    >
      {pairs.map((pair, index) => (
        <View
          key={pair.left}
          ref={index === visiblePairIndex ? visiblePairRef : undefined}
          collapsable={false}
        >
          <Card style={styles.card}>
            <View style={styles.leftSide}>
              <AppText variant="subheading" color="primaryText">{`${index + 1}.`}</AppText>
              <View style={styles.leftText}>
                <Markdown source={pair.left} figuresByPath={figuresByPath} />
              </View>
            </View>
            {renderMatch(pair, index)}
          </Card>
        </View>
      ))}
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  leftSide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  leftText: { flex: 1 },
});
