import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { FormulaImage } from './FormulaImage';
import { HorizontalScroll } from './HorizontalScroll';
import type { FormulaSize } from './textMetrics';

const MIN_SCALE = 0.8;

type Props = ComponentProps<typeof FormulaImage> & { size: FormulaSize };

/** A formula that shrinks to fit the column, down to `MIN_SCALE`, and then scrolls sideways. */
export function ScrollableFormula({ size, style, ...imageProps }: Props): ReactElement {
  const { width, height } = size;
  return (
    <HorizontalScroll style={style} contentStyle={styles.content}>
      <FormulaImage
        {...imageProps}
        style={{ flexGrow: 1, width: width * MIN_SCALE, maxWidth: width, height }}
      />
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingVertical: SPACING.xs },
});
