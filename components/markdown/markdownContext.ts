import { createContext, useContext } from 'react';

import type { ColorToken, TextVariant } from '@/constants/theme';

import type { FormulaRenderer } from './useFormulaRenderer';

export type MarkdownOptions = {
  variant: TextVariant;
  color: ColorToken;
  align: 'left' | 'center';
  /** SVG source by the path that the Markdown uses. */
  figuresByPath?: Readonly<Record<string, string>>;
};

type MarkdownContextValue = MarkdownOptions & { renderFormula: FormulaRenderer };

export const MarkdownContext = createContext<MarkdownContextValue | null>(null);

export function useMarkdownContext(): MarkdownContextValue {
  const value = useContext(MarkdownContext);
  if (value === null) throw new Error('useMarkdownContext requires a MarkdownProvider');
  return value;
}
