import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HorizontalScroll } from '@/components/markdown/HorizontalScroll';
import { Markdown } from '@/components/markdown/Markdown';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { MathAnswerKind } from '@/domain/math/mathTypes';

import { MATH_SYMBOLS, type MathSymbol, SYMBOL_ROWS_BY_KIND } from './mathSymbols';

type Props = { kind: MathAnswerKind; onInsert: (symbol: MathSymbol) => void };

/** Memoized, so that a keystroke does not render the formulas on the buttons again. */
const SymbolFormula = memo(Markdown);

/** Buttons for the symbols that an answer of `kind` needs. Scrolls on a narrow screen. */
export function SymbolRow({ kind, onInsert }: Props): ReactElement {
  const { t } = useTranslation('mathInput');
  const styles = useStyles();

  return (
    <HorizontalScroll>
      <View style={styles.rows}>
        {SYMBOL_ROWS_BY_KIND[kind].map((names) => (
          <View key={names.join()} style={styles.row}>
            {names.map((name) => (
              <Touchable
                key={name}
                aria-label={t(`symbols.${name}`)}
                onPress={() => onInsert(MATH_SYMBOLS[name])}
                style={styles.button}
              >
                <View aria-hidden style={styles.formula}>
                  <SymbolFormula
                    source={`\\(${MATH_SYMBOLS[name].tex}\\)`}
                    textFormat="plain"
                    align="center"
                  />
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

const useStyles = createStyleHook((colors) => ({
  rows: { flexGrow: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.small,
  },
  formula: { pointerEvents: 'none' },
}));
