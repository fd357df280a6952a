import { getInlineText, getPlainText } from '../markdown/getPlainText';
import type { BlockNode, InlineNode } from '../markdown/markdownTypes';

export const MAX_EXCERPT_LENGTH = 90;

type ExcerptNode = Extract<InlineNode, { type: 'text' | 'inlineFormula' }>;

function createTextNode(text: string): ExcerptNode {
  return { type: 'text', text: text.replace(/\s+/g, ' ') };
}

function flattenInlineNode(node: InlineNode): ExcerptNode[] {
  if ('children' in node) return node.children.flatMap(flattenInlineNode);
  return [node.type === 'inlineFormula' ? node : createTextNode(getInlineText([node]))];
}

function flattenBlock(block: BlockNode): ExcerptNode[] {
  switch (block.type) {
    case 'paragraph':
      return block.children.flatMap(flattenInlineNode);
    case 'displayFormula':
      return [{ type: 'inlineFormula', tex: block.tex }];
    case 'list':
      return flattenBlocks(block.items.flat());
    default:
      return [createTextNode(getPlainText([block]))];
  }
}

function flattenBlocks(blocks: readonly BlockNode[]): ExcerptNode[] {
  return blocks.flatMap((block) => [createTextNode(' '), ...flattenBlock(block)]).slice(1);
}

/** Returns the start of `blocks` as one paragraph. A formula that starts within it is kept whole. */
export function getExcerpt(blocks: readonly BlockNode[]): ExcerptNode[] {
  const excerpt: ExcerptNode[] = [];
  let remainingLength = MAX_EXCERPT_LENGTH;
  for (const node of flattenBlocks(blocks)) {
    if (remainingLength <= 0) return [...excerpt, createTextNode('…')];
    if (node.type === 'text' && node.text.length > remainingLength) {
      const wholeWords = node.text.slice(0, remainingLength).replace(/ \S*$/, '');
      return [...excerpt, createTextNode(`${wholeWords}…`)];
    }
    excerpt.push(node);
    remainingLength -= getInlineText([node]).length;
  }
  return excerpt;
}
