import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { BlockNode } from '@/domain/markdown/markdownTypes';
import { walkMarkdown } from '@/domain/markdown/walkMarkdown';

import { MarkdownContext, type MarkdownOptions } from './markdownContext';
import { useFormulaRenderer } from './useFormulaRenderer';

type Props = Partial<MarkdownOptions> & { blocks: readonly BlockNode[]; children: ReactNode };

/** Provides the options to the views of `blocks`, and loads MathJax if they contain a formula. */
export function MarkdownProvider({
  blocks,
  variant = 'reading',
  color = 'textPrimary',
  align = 'left',
  figuresByPath,
  children,
}: Props): ReactElement {
  const hasFormula = useMemo(() => walkMarkdown(blocks).some((node) => 'tex' in node), [blocks]);
  const renderFormula = useFormulaRenderer(hasFormula);
  const value = useMemo(
    () => ({ variant, color, align, figuresByPath, renderFormula }),
    [variant, color, align, figuresByPath, renderFormula],
  );

  return <MarkdownContext value={value}>{children}</MarkdownContext>;
}
