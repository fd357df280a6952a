import { groupParagraphs, type FlowNode } from './groupParagraphs';
import type { BlockNode } from './markdownTypes';

/** The capture group makes `split` return the formulas at the odd indices. */
const DELIMITED_FORMULA = /(\\\([^]+?\\\)|\\\[[^]+?\\\])/;
const DELIMITER_LENGTH = 2;

function convertSegment(segment: string, index: number): FlowNode {
  const tex = segment.slice(DELIMITER_LENGTH, -DELIMITER_LENGTH).trim();
  if (index % 2 === 0 || tex === '') return { type: 'text', text: segment };
  return { type: segment.startsWith('\\[') ? 'displayFormula' : 'inlineFormula', tex };
}

/** Parses a student's text: everything is literal except formulas in `\(…\)` and `\[…\]`. */
export function parsePlainText(source: string): BlockNode[] {
  return groupParagraphs(source.split(DELIMITED_FORMULA).map(convertSegment));
}
