export const CALLOUT_KINDS = ['DEFINITION', 'EXAMPLE', 'WARNING', 'TIP', 'SOURCE'] as const;

export type CalloutKind = (typeof CALLOUT_KINDS)[number];

export type TextAlignment = 'left' | 'center' | 'right';

export type InlineNode =
  /** A line break is a `\n` in `text`. */
  | { type: 'text'; text: string }
  | { type: 'strong'; children: InlineNode[] }
  | { type: 'emphasis'; children: InlineNode[] }
  | { type: 'inlineCode'; text: string }
  | { type: 'inlineFormula'; tex: string }
  | { type: 'blank'; blankNumber: number }
  /** An HTML tag. The app shows it as text, and the content check rejects it. */
  | { type: 'html'; text: string };

export type ListNode = {
  type: 'list';
  /** The number of the first item, or null for a bulleted list. */
  startNumber: number | null;
  items: BlockNode[][];
};

export type TableNode = {
  type: 'table';
  alignments: TextAlignment[];
  header: InlineNode[][];
  rows: InlineNode[][][];
};

export type CalloutNode = {
  type: 'callout';
  /** The kind as written, which can be outside `CALLOUT_KINDS`. */
  kind: string;
  title: InlineNode[];
  children: BlockNode[];
};

export type BlockNode =
  | { type: 'paragraph'; children: InlineNode[] }
  | { type: 'heading'; level: number; children: InlineNode[] }
  | { type: 'displayFormula'; tex: string }
  | { type: 'codeBlock'; language: string; text: string }
  | { type: 'quote'; children: BlockNode[] }
  | { type: 'figure'; path: string; caption: string }
  | { type: 'divider' }
  | ListNode
  | TableNode
  | CalloutNode;

export type MarkdownNode = BlockNode | InlineNode;

export function isCalloutKind(kind: string): kind is CalloutKind {
  return CALLOUT_KINDS.some((calloutKind) => calloutKind === kind);
}
