import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { PROPOSITION_TYPES, type PropositionType } from '@/domain/logic/proposition';
import type { TruthValue } from '@/domain/logic/squareOfOpposition';

export const TRUTH_TONES: Record<TruthValue, Tone> = {
  true: 'success',
  false: 'error',
  undetermined: 'neutral',
};

const SQUARE_HEIGHT = 240;
const CORNER_HEIGHT = 64;
const TOP_Y = CORNER_HEIGHT / 2;
const BOTTOM_Y = SQUARE_HEIGHT - TOP_Y;

const CORNER_CENTERS = {
  A: { x: '19%', y: TOP_Y },
  E: { x: '81%', y: TOP_Y },
  I: { x: '19%', y: BOTTOM_Y },
  O: { x: '81%', y: BOTTOM_Y },
};

const CORNER_PAIRS = PROPOSITION_TYPES.flatMap((type, index) =>
  PROPOSITION_TYPES.slice(index + 1).map(
    (otherType) => [CORNER_CENTERS[type], CORNER_CENTERS[otherType]] as const,
  ),
);

type Props = {
  givenType: PropositionType;
  getFormula: (type: PropositionType) => string;
  getTruthValue: (type: PropositionType) => TruthValue;
  onSelect: (type: PropositionType) => void;
};

export function OppositionSquare({
  givenType,
  getFormula,
  getTruthValue,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('logic');
  const styles = useStyles();
  const { colors } = useTheme();

  function renderCorner(type: PropositionType): ReactElement {
    const truthValue = getTruthValue(type);
    const { text, container } = TONES[TRUTH_TONES[truthValue]];
    const borderColor = type === givenType ? colors[text] : colors[container];
    return (
      <Touchable
        role="radio"
        aria-checked={type === givenType}
        onPress={() => onSelect(type)}
        style={[styles.corner, { backgroundColor: colors[container], borderColor }]}
      >
        <AppText variant="subheading" color={text} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {getFormula(type)}
        </AppText>
        <AppText
          variant="caption"
          color={text}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {t(`square.values.${truthValue}`)}
        </AppText>
      </Touchable>
    );
  }

  function renderEdgeLabel(
    edge: 'contrariety' | 'subcontrariety' | 'subalternation' | 'contradiction',
  ): ReactElement {
    return (
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.edgeLabel}
      >
        {t(`square.edges.${edge}`)}
      </AppText>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('square.given')} style={styles.frame}>
      {renderEdgeLabel('contrariety')}
      <View style={styles.square}>
        <Svg width="100%" height={SQUARE_HEIGHT} style={StyleSheet.absoluteFill}>
          {CORNER_PAIRS.map(([start, end], index) => (
            <Line
              key={index}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.borderStrong}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
        <View style={styles.cornerRow}>
          {renderCorner('A')}
          {renderCorner('E')}
        </View>
        <View style={styles.labelRow}>
          {renderEdgeLabel('subalternation')}
          {renderEdgeLabel('contradiction')}
          {renderEdgeLabel('subalternation')}
        </View>
        <View style={styles.cornerRow}>
          {renderCorner('I')}
          {renderCorner('O')}
        </View>
      </View>
      {renderEdgeLabel('subcontrariety')}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  square: { height: SQUARE_HEIGHT, justifyContent: 'space-between' },
  cornerRow: { flexDirection: 'row', justifyContent: 'space-between' },
  labelRow: { flexDirection: 'row', justifyContent: 'space-around' },
  corner: {
    width: '40%',
    height: CORNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
    borderWidth: 2,
  },
  edgeLabel: { paddingVertical: SPACING.xs, backgroundColor: colors.surface },
}));
