import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { FormulaImage } from './FormulaImage';
import type { ParagraphLayoutProps } from './paragraphLayout';
import { StyledSpan } from './StyledSpan';
import { getFormulaSize } from './textMetrics';

/** A paragraph as one `Text`. Its formulas must fit the line box, whose height is fixed. */
export function TextFlow({
  spans,
  metrics,
  accessibilityProps,
  ...textProps
}: ParagraphLayoutProps): ReactElement {
  // A view in a Text rests on the baseline, except on iOS, where it is lower by the half-leading.
  const baselineOffset = Platform.OS === 'ios' ? metrics.halfLeading : 0;

  return (
    <AppText {...textProps} {...accessibilityProps}>
      {spans.map((span, index) => {
        if (span.type === 'text') {
          return <StyledSpan key={index} span={span} variant={textProps.variant} />;
        }
        const { width, height, depth } = getFormulaSize(span.formula, metrics);
        return (
          <View key={index} style={[styles.anchor, { width, height: metrics.fontSize }]}>
            <FormulaImage
              tex={span.tex}
              svg={span.formula.svg}
              color={textProps.color}
              style={[styles.formula, { height, bottom: baselineOffset - depth }]}
            />
          </View>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%' },
  formula: { position: 'absolute', left: 0, right: 0 },
});
