import type { Token, Tokens } from 'marked';

import { groupParagraphs, type FlowNode } from './groupParagraphs';
import { lexInlineMarkdown, lexMarkdown } from './lexMarkdown';
import type { BlockNode, InlineNode, TableNode } from './markdownTypes';

const CALLOUT_HEADER = /^\[!([^\]\n]+)\](.*)\n?/;

function mergeAdjacentTexts<Node extends FlowNode>(nodes: Node[]): Node[] {
  const mergedNodes: Node[] = [];
  for (const node of nodes) {
    const lastNode: FlowNode | undefined = mergedNodes.at(-1);
    if (node.type === 'text' && lastNode?.type === 'text') lastNode.text += node.text;
    else mergedNodes.push(node);
  }
  return mergedNodes;
}

function convertInlineToken(token: Token): InlineNode {
  switch (token.type) {
    case 'strong':
      return { type: 'strong', children: convertInlineTokens(token.tokens) };
    case 'em':
      return { type: 'emphasis', children: convertInlineTokens(token.tokens) };
    case 'codespan':
      return { type: 'inlineCode', text: token.text };
    case 'inlineFormula':
    case 'displayFormula':
      return { type: 'inlineFormula', tex: token.text };
    case 'blank':
      return { type: 'blank', blankNumber: Number(token.text) };
    case 'htmlTag':
      return { type: 'html', text: token.raw };
    case 'br':
      return { type: 'text', text: '\n' };
    case 'escape':
      return { type: 'text', text: token.text };
    default:
      return { type: 'text', text: token.raw };
  }
}

function convertInlineTokens(tokens: Token[] = []): InlineNode[] {
  return mergeAdjacentTexts(tokens.map(convertInlineToken));
}

function convertFlowToken(token: Token): FlowNode {
  if (token.type === 'displayFormula') return { type: 'displayFormula', tex: token.text.trim() };
  if (token.type === 'image') return { type: 'figure', path: token.href, caption: token.text };
  return convertInlineToken(token);
}

function convertFlowTokens(tokens: Token[]): BlockNode[] {
  return groupParagraphs(mergeAdjacentTexts(tokens.map(convertFlowToken)));
}

function convertBlockquote(token: Tokens.Blockquote): BlockNode {
  const match = CALLOUT_HEADER.exec(token.text);
  if (!match) return { type: 'quote', children: token.tokens.flatMap(convertBlockToken) };

  const [header, kind = '', title = ''] = match;
  return {
    type: 'callout',
    kind,
    title: convertInlineTokens(lexInlineMarkdown(title.trim())),
    children: parseMarkdown(token.text.slice(header.length)),
  };
}

function convertList(token: Tokens.List): BlockNode {
  // An answer such as `1918.` or `+` has the syntax of a list with one empty item.
  if (token.items.every((item) => item.text === '')) {
    return { type: 'paragraph', children: [{ type: 'text', text: token.raw.trim() }] };
  }
  return {
    type: 'list',
    startNumber: token.ordered ? Number(token.start) : null,
    items: token.items.map((item) => item.tokens.flatMap(convertBlockToken)),
  };
}

function convertTable(token: Tokens.Table): TableNode {
  const convertRow = (cells: Tokens.TableCell[]): InlineNode[][] =>
    cells.map((cell) => convertInlineTokens(cell.tokens));
  return {
    type: 'table',
    alignments: token.align.map((alignment) => alignment ?? 'left'),
    header: convertRow(token.header),
    rows: token.rows.map(convertRow),
  };
}

function convertBlockToken(token: Token): BlockNode[] {
  switch (token.type) {
    case 'space':
      return [];
    case 'hr':
      return [{ type: 'divider' }];
    case 'heading':
      return [{ type: 'heading', level: token.depth, children: convertInlineTokens(token.tokens) }];
    case 'code':
      return [{ type: 'codeBlock', language: token.lang ?? '', text: token.text }];
    case 'blockquote':
      return [convertBlockquote(token as Tokens.Blockquote)];
    case 'list':
      return [convertList(token as Tokens.List)];
    case 'table':
      return [convertTable(token as Tokens.Table)];
    case 'paragraph':
    case 'text':
      return convertFlowTokens(token.tokens ?? [token]);
    default:
      return convertFlowTokens([token]);
  }
}

/** Parses the dialect that docs/content.md describes. Any other syntax stays literal text. */
export function parseMarkdown(source: string): BlockNode[] {
  return lexMarkdown(source).flatMap(convertBlockToken);
}
