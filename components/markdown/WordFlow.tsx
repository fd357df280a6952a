import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { FormulaImage } from './FormulaImage';
import { MAX_UNSCROLLED_FORMULA_WIDTH, type ParagraphLayoutProps } from './paragraphLayout';
import { ScrollableFormula } from './ScrollableFormula';
import { type Span, splitIntoLines, type Word } from './spans';
import { StyledSpan } from './StyledSpan';
import { getFormulaSize, getLineOverflow } from './textMetrics';

const FORMULA_MARGIN = 2;
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

type SpanProps = Pick<ParagraphLayoutProps, 'variant' | 'color' | 'metrics'>;

function SpanView({ span, variant, color, metrics }: SpanProps & { span: Span }): ReactElement {
  if (span.type === 'text') {
    return (
      <AppText variant={variant} color={color} style={styles.text}>
        <StyledSpan span={span} variant={variant} />
      </AppText>
    );
  }

  // The row centres its items. Margins that make the formula exceed the line box equally at the top
  // and at the bottom therefore put it on the baseline of the words.
  const size = getFormulaSize(span.formula, metrics);
  const { top, bottom } = getLineOverflow(size, metrics);
  const style = {
    flexShrink: 1,
    width: size.width,
    marginTop: Math.max(0, bottom - top) + FORMULA_MARGIN,
    marginBottom: Math.max(0, top - bottom) + FORMULA_MARGIN,
  };
  const imageProps = { tex: span.tex, svg: span.formula.svg, color };

  if (size.width > MAX_UNSCROLLED_FORMULA_WIDTH) {
    return <ScrollableFormula {...imageProps} size={size} style={style} />;
  }
  return <FormulaImage {...imageProps} style={[style, { height: size.height }]} />;
}

function WordView({ word, ...spanProps }: SpanProps & { word: Word }): ReactElement {
  const spanViews = word.map((span, index) => <SpanView key={index} span={span} {...spanProps} />);
  return word.length === 1 ? <>{spanViews}</> : <View style={styles.word}>{spanViews}</View>;
}

/** A paragraph as wrapping rows of words, in which a line grows to the height of its formulas. */
export function WordFlow({
  spans,
  align,
  accessibilityProps,
  ...spanProps
}: ParagraphLayoutProps): ReactElement {
  const lineStyle = {
    minHeight: spanProps.metrics.lineHeight,
    justifyContent: JUSTIFICATIONS[align],
  };

  return (
    <View {...accessibilityProps}>
      {splitIntoLines(spans).map((words, lineIndex) => (
        <View key={lineIndex} style={[styles.line, lineStyle]}>
          {words.map((word, wordIndex) => (
            <WordView key={wordIndex} word={word} {...spanProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  text: { maxWidth: '100%' },
});
