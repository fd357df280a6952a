import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

import { FormulaImage } from './FormulaImage';
import { HorizontalScroll } from './HorizontalScroll';
import type { FormulaSize } from './textMetrics';

const MIN_SCALE = 0.8;

type Props = ComponentProps<typeof FormulaImage> & {
  size: FormulaSize;
  /** Makes the formula a button. */
  action?: { label: string; onPress: () => void };
};

/** A formula that shrinks to fit the column, down to `MIN_SCALE`, and then scrolls sideways. */
export function ScrollableFormula({ size, action, style, ...imageProps }: Props): ReactElement {
  const { width, height } = size;
  const widthStyle = { flexGrow: 1, width: width * MIN_SCALE, maxWidth: width };
  return (
    <HorizontalScroll style={style} contentStyle={styles.content}>
      {action ? (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[widthStyle, styles.button]}
        >
          <FormulaImage {...imageProps} style={{ height }} />
        </Touchable>
      ) : (
        <FormulaImage {...imageProps} style={{ ...widthStyle, height }} />
      )}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingVertical: SPACING.xs },
  button: { justifyContent: 'center' },
});
