import { getFormulaText } from './getFormulaText';
import type { BlockNode, InlineNode } from './markdownTypes';

function getInlineNodeText(node: InlineNode): string {
  switch (node.type) {
    case 'strong':
    case 'emphasis':
      return getInlineText(node.children);
    case 'inlineFormula':
      return getFormulaText(node.tex);
    case 'blank':
      return `(${node.blankNumber}) …`;
    default:
      return node.text;
  }
}

/** Returns the text of `nodes` without markup. */
export function getInlineText(nodes: readonly InlineNode[]): string {
  return nodes.map(getInlineNodeText).join('');
}

function getBlockText(block: BlockNode): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return getInlineText(block.children);
    case 'displayFormula':
      return getFormulaText(block.tex);
    case 'codeBlock':
      return block.text;
    case 'quote':
      return getPlainText(block.children);
    case 'callout':
      return `${getInlineText(block.title)}\n${getPlainText(block.children)}`.trim();
    case 'list':
      return getPlainText(block.items.flat());
    case 'table':
      return [block.header, ...block.rows]
        .map((cells) => cells.map(getInlineText).join(', '))
        .join('\n');
    case 'figure':
      return block.caption;
    case 'divider':
      return '';
  }
}

/** Returns the text of `blocks` without markup, a line per block, for labels and search. */
export function getPlainText(blocks: readonly BlockNode[]): string {
  return blocks.map(getBlockText).join('\n');
}
