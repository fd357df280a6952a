import { renderFormula } from '@/components/markdown/renderFormula';
import type { MarkdownNode } from '@/domain/markdown/markdownTypes';

/** What YAML makes of `\frac`, `\times` or `\beta` between double quotes. */
const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Cc}/u;

/** Single-line keys of the formulas that are known to render. Rendering is most of a run's time. */
export const renderedFormulaKeys = new Set<string>();

export function checkFormula(node: MarkdownNode): string[] {
  if (!('tex' in node)) return [];
  const { type, tex } = node;
  if (CONTROL_CHARACTER_PATTERN.test(tex)) {
    return [`formula ${JSON.stringify(tex)} has a control character; use single quotes in YAML`];
  }
  const key = JSON.stringify([type, tex]);
  if (renderedFormulaKeys.has(key)) return [];

  const result = renderFormula(tex, type === 'displayFormula');
  if (result.status === 'failed') return [`formula $${tex}$ does not render: ${result.message}`];
  renderedFormulaKeys.add(key);
  return [];
}
