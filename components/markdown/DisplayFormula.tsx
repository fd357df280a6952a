import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMarkdownContext } from './markdownContext';
import { Paragraph } from './Paragraph';
import { ScrollableFormula } from './ScrollableFormula';
import { getFormulaSize, useTextMetrics } from './textMetrics';

export function DisplayFormula({ tex }: { tex: string }): ReactElement {
  const { variant, color, renderFormula } = useMarkdownContext();
  const metrics = useTextMetrics(variant);
  const formula = renderFormula(tex, true);

  if (formula.status === 'loading') {
    return <Paragraph nodes={[{ type: 'inlineFormula', tex }]} align="center" />;
  }
  if (formula.status === 'failed') {
    return <Paragraph nodes={[{ type: 'inlineCode', text: tex }]} align="center" />;
  }
  const size = getFormulaSize(formula, metrics);
  return (
    <ScrollableFormula tex={tex} svg={formula.svg} color={color} size={size} style={styles.row} />
  );
}

const styles = StyleSheet.create({ row: { alignSelf: 'stretch' } });
