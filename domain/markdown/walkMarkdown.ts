import type { MarkdownNode } from './markdownTypes';

function getChildNodes(node: MarkdownNode): MarkdownNode[] {
  switch (node.type) {
    case 'list':
      return node.items.flat();
    case 'table':
      return [node.header, ...node.rows].flat(2);
    case 'callout':
      return [...node.title, ...node.children];
    default:
      return 'children' in node ? node.children : [];
  }
}

/** Returns `nodes` and all their descendants, in reading order. */
export function walkMarkdown(nodes: readonly MarkdownNode[]): MarkdownNode[] {
  return nodes.flatMap((node) => [node, ...walkMarkdown(getChildNodes(node))]);
}
