import type { BlockNode, InlineNode } from './markdownTypes';

/** What a run of text can contain: inline nodes, and the blocks that interrupt a paragraph. */
export type FlowNode = InlineNode | Extract<BlockNode, { type: 'displayFormula' | 'figure' }>;

function isBlockNode(node: FlowNode | undefined): node is Exclude<FlowNode, InlineNode> {
  return node?.type === 'displayFormula' || node?.type === 'figure';
}

function trimAroundBlocks(nodes: FlowNode[]): FlowNode[] {
  return nodes.flatMap((node, index): FlowNode[] => {
    if (node.type !== 'text') return [node];
    let { text } = node;
    if (isBlockNode(nodes[index - 1])) text = text.trimStart();
    if (isBlockNode(nodes[index + 1])) text = text.trimEnd();
    return text === '' ? [] : [{ type: 'text', text }];
  });
}

/** Wraps each run of inline nodes in a paragraph, and drops the whitespace next to a block. */
export function groupParagraphs(nodes: FlowNode[]): BlockNode[] {
  const blocks: BlockNode[] = [];
  for (const node of trimAroundBlocks(nodes)) {
    const lastBlock = blocks.at(-1);
    if (isBlockNode(node)) blocks.push(node);
    else if (lastBlock?.type === 'paragraph') lastBlock.children.push(node);
    else blocks.push({ type: 'paragraph', children: [node] });
  }
  return blocks;
}
