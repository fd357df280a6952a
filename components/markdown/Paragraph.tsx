import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';

import { getInlineText } from '@/domain/markdown/getPlainText';
import type { InlineNode } from '@/domain/markdown/markdownTypes';

import { useMarkdownContext } from './markdownContext';
import { MAX_UNSCROLLED_FORMULA_WIDTH, type ParagraphLayoutProps } from './paragraphLayout';
import { type FormulaSpan, getSpans } from './spans';
import { TextFlow } from './TextFlow';
import { getFormulaSize, getLineOverflow, type TextMetrics, useTextMetrics } from './textMetrics';
import { WordFlow } from './WordFlow';

/** About the empty padding around a formula, which may extend into the next line. */
const MAX_LINE_OVERFLOW = 0.6;

type Props = Partial<Pick<ParagraphLayoutProps, 'variant' | 'color' | 'align'>> & {
  nodes: readonly InlineNode[];
  isHeading?: boolean;
};

function canNestInText({ formula }: FormulaSpan, metrics: TextMetrics): boolean {
  // Android applies the font scale a second time to the space that it reserves for a view in a Text.
  if (metrics.fontScale !== 1) return false;

  const size = getFormulaSize(formula, metrics);
  const { top, bottom } = getLineOverflow(size, metrics);
  return Math.max(top, bottom) <= MAX_LINE_OVERFLOW && size.width <= MAX_UNSCROLLED_FORMULA_WIDTH;
}

/** Inline nodes in the text style of the enclosing `Markdown`, unless the props override it. */
export function Paragraph({ nodes, isHeading = false, ...overrides }: Props): ReactElement {
  const context = useMarkdownContext();
  const { variant = context.variant, color = context.color, align = context.align } = overrides;
  const metrics = useTextMetrics(variant);

  const spans = getSpans(nodes, context.renderFormula);
  const formulaSpans = spans.filter((span) => span.type === 'formula');
  const hasText = formulaSpans.length < spans.length;
  const isTextFlow = hasText && formulaSpans.every((span) => canNestInText(span, metrics));
  const Flow = isTextFlow ? TextFlow : WordFlow;

  // One label lets a screen reader read the sentence without a stop at each formula.
  const labelProps: AccessibilityProps =
    hasText && formulaSpans.length > 0
      ? { accessible: true, role: 'group', 'aria-label': getInlineText(nodes) }
      : {};

  return (
    <Flow
      spans={spans}
      variant={variant}
      color={color}
      align={align}
      metrics={metrics}
      accessibilityProps={isHeading ? { ...labelProps, role: 'heading' } : labelProps}
    />
  );
}
