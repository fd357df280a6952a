import type { MarkdownNode } from '@/domain/markdown/markdownTypes';
import { parseMarkdown } from '@/domain/markdown/parseMarkdown';
import { walkMarkdown } from '@/domain/markdown/walkMarkdown';
import { sumBy } from '@/domain/numbers/sumBy';
import { countWords } from '@/domain/text/countWords';

const nodesBySource = new Map<string, MarkdownNode[]>();

/** Returns every node of `source`. Several rules read each text, so the result is cached. */
export function getMarkdownNodes(source: string): MarkdownNode[] {
  const nodes = nodesBySource.get(source) ?? walkMarkdown(parseMarkdown(source));
  nodesBySource.set(source, nodes);
  return nodes;
}

export function getFormulas(source: string): string[] {
  return getMarkdownNodes(source).flatMap((node) => ('tex' in node ? node.tex : []));
}

export function getFigurePaths(source: string): string[] {
  return getMarkdownNodes(source).flatMap((node) => (node.type === 'figure' ? node.path : []));
}

/** Returns the text outside formulas and code, a line per run of text. */
export function getProse(source: string): string {
  return getMarkdownNodes(source)
    .flatMap((node) => {
      if (node.type === 'figure') return node.caption;
      return node.type === 'text' ? node.text : [];
    })
    .join('\n');
}

function countNotationWords(node: MarkdownNode): number {
  if (node.type === 'codeBlock') return node.text.split('\n').filter((line) => line.trim()).length;
  return node.type === 'inlineCode' || 'tex' in node ? 1 : 0;
}

/** A formula, a code span and a line of a code block each count as one word. */
export function countMarkdownWords(source: string): number {
  return countWords(getProse(source)) + sumBy(getMarkdownNodes(source), countNotationWords);
}
