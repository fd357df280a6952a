import type { BlockNode } from './markdownTypes';
import { parseMarkdown } from './parseMarkdown';
import { parsePlainText } from './parsePlainText';

export function parseText(source: string, textFormat: 'markdown' | 'plain'): BlockNode[] {
  return textFormat === 'plain' ? parsePlainText(source) : parseMarkdown(source);
}
