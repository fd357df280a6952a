import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IsInsideControlContext } from '@/components/ui/Touchable';
import { getFormulaText } from '@/domain/markdown/getFormulaText';

import { FormulaViewer } from './FormulaViewer';
import { useMarkdownContext } from './markdownContext';
import { Paragraph } from './Paragraph';
import { ScrollableFormula } from './ScrollableFormula';
import { getFormulaSize, useTextMetrics } from './textMetrics';

export function DisplayFormula({ tex }: { tex: string }): ReactElement {
  const { variant, color, renderFormula } = useMarkdownContext();
  const { t } = useTranslation('markdown');
  const isInsideControl = useContext(IsInsideControlContext);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const metrics = useTextMetrics(variant);
  const formula = renderFormula(tex, true);

  if (formula.status === 'loading') {
    return <Paragraph nodes={[{ type: 'inlineFormula', tex }]} align="center" />;
  }
  if (formula.status === 'failed') {
    return <Paragraph nodes={[{ type: 'inlineCode', text: tex }]} align="center" />;
  }
  const size = getFormulaSize(formula, metrics);
  const openAction = {
    label: t('viewer.open', { formula: getFormulaText(tex) }),
    onPress: () => setIsViewerOpen(true),
  };
  return (
    <>
      <ScrollableFormula
        tex={tex}
        svg={formula.svg}
        color={color}
        size={size}
        action={isInsideControl ? undefined : openAction}
        style={styles.row}
      />
      {isViewerOpen && (
        <FormulaViewer
          tex={tex}
          svg={formula.svg}
          widthEm={formula.width}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignSelf: 'stretch' } });
