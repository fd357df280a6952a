import type { InlineNode } from '@/domain/markdown/markdownTypes';

import type { RenderedFormula } from './renderFormula';
import type { FormulaRenderer } from './useFormulaRenderer';

export type SpanStyle = 'regular' | 'strong' | 'emphasis' | 'code' | 'blank' | 'placeholder';

export type TextSpan = { type: 'text'; text: string; style: SpanStyle };

export type FormulaSpan = { type: 'formula'; tex: string; formula: RenderedFormula };

/** An inline node without nesting and with its formula typeset. */
export type Span = TextSpan | FormulaSpan;

/** Spans between which a line never breaks, such as a formula and the comma after it. */
export type Word = Span[];

const NO_BREAK_SPACE = '\u00A0';
const BLANK_PADDING = NO_BREAK_SPACE.repeat(4);
const MAX_PLACEHOLDER_LENGTH = 30;
const NEWLINE_OR_WORD = /\n|[^ \n]+ ?| /g;

function getFormulaSpan(tex: string, renderFormula: FormulaRenderer): Span {
  const formula = renderFormula(tex, false);
  if (formula.status === 'rendered') return { type: 'formula', tex, formula };
  if (formula.status === 'failed') return { type: 'text', text: tex, style: 'code' };

  const text = NO_BREAK_SPACE.repeat(Math.min(2 * tex.length, MAX_PLACEHOLDER_LENGTH));
  return { type: 'text', text, style: 'placeholder' };
}

export function getSpans(
  nodes: readonly InlineNode[],
  renderFormula: FormulaRenderer,
  style: SpanStyle = 'regular',
): Span[] {
  return nodes.flatMap((node): Span | Span[] => {
    switch (node.type) {
      case 'strong':
      case 'emphasis':
        return getSpans(node.children, renderFormula, node.type);
      case 'inlineFormula':
        return getFormulaSpan(node.tex, renderFormula);
      case 'inlineCode':
        return { type: 'text', text: node.text, style: 'code' };
      case 'blank':
        return {
          type: 'text',
          text: `${BLANK_PADDING}(${node.blankNumber})${BLANK_PADDING}`,
          style: 'blank',
        };
      default:
        return { type: 'text', text: node.text, style };
    }
  });
}

function splitSpan(span: Span): Span[] {
  if (span.type === 'formula') return [span];
  return (span.text.match(NEWLINE_OR_WORD) ?? []).map((text) => ({ ...span, text }));
}

/** Returns the words of each line. A word's trailing space is a no-break one, so it is measured. */
export function splitIntoLines(spans: readonly Span[]): Word[][] {
  let word: Word = [];
  let line: Word[] = [word];
  const lines = [line];

  for (const span of spans.flatMap(splitSpan)) {
    if (span.type === 'text' && span.text === '\n') {
      word = [];
      line = [word];
      lines.push(line);
    } else if (span.type === 'text' && span.text.endsWith(' ')) {
      word.push({ ...span, text: span.text.replace(' ', NO_BREAK_SPACE) });
      word = [];
      line.push(word);
    } else {
      word.push(span);
    }
  }
  return lines.map((words) => words.filter(({ length }) => length > 0));
}
