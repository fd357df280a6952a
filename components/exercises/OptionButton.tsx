import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

import { getSpokenText } from './getSpokenText';

const OPTION_LETTERS = 'ABCDEFGH';

const STATUS_COLORS = {
  idle: { border: 'border', fill: 'surface', letterFill: 'surfaceMuted', letter: 'textSecondary' },
  selected: {
    border: 'primaryText',
    fill: 'primaryContainer',
    letterFill: 'primaryText',
    letter: 'surface',
  },
  correct: {
    border: 'successText',
    fill: 'successContainer',
    letterFill: 'successText',
    letter: 'surface',
  },
  incorrect: {
    border: 'errorText',
    fill: 'errorContainer',
    letterFill: 'errorText',
    letter: 'surface',
  },
} as const;

type OptionStatus = keyof typeof STATUS_COLORS;

/** Returns the status of `option` in a question with instant feedback. */
export function getOptionStatus<Option>(
  option: Option,
  correctOption: Option,
  chosenOption: Option | undefined,
): OptionStatus {
  if (chosenOption === undefined) return 'idle';
  if (option === correctOption) return 'correct';
  return option === chosenOption ? 'incorrect' : 'idle';
}

type Props = {
  /** Markdown. */
  text: string;
  /** Selects the letter: 0 is A. Omitted: no letter. */
  index?: number;
  status?: OptionStatus;
  isDisabled?: boolean;
  onPress?: () => void;
  trailing?: ReactNode;
  figuresByPath?: Record<string, string>;
  ref?: Ref<View>;
};

export function OptionButton({
  text,
  index,
  status = 'idle',
  isDisabled = false,
  onPress,
  trailing,
  figuresByPath,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { colors } = useTheme();
  const tokens = STATUS_COLORS[status];
  const letter = index === undefined ? undefined : OPTION_LETTERS[index];
  const statusLabel = status === 'idle' ? undefined : t(`optionStatus.${status}`);

  return (
    <View ref={ref} collapsable={false}>
      <Touchable
        aria-label={[letter, getSpokenText(text), statusLabel].filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={() => onPress?.()}
        style={[
          styles.option,
          { backgroundColor: colors[tokens.fill], borderColor: colors[tokens.border] },
        ]}
      >
        {letter !== undefined && (
          <View style={[styles.letter, { backgroundColor: colors[tokens.letterFill] }]}>
            <AppText
              variant="label"
              color={tokens.letter}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {letter}
            </AppText>
          </View>
        )}
        <View style={styles.text}>
          <Markdown
            source={text}
            align={letter ? 'left' : 'center'}
            figuresByPath={figuresByPath}
          />
        </View>
        {status === 'correct' && <Icon icon={Check} color="successText" strokeWidth={3} />}
        {status === 'incorrect' && <Icon icon={X} color="errorText" strokeWidth={3} />}
        {trailing}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.medium,
    borderWidth: 2,
  },
  letter: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.sm,
    borderRadius: 10,
  },
  text: { flex: 1 },
});
