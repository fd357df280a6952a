import type { BlockNode } from '../markdown/markdownTypes';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { parsePlainText } from '../markdown/parsePlainText';
import type { CardContent } from '../records/cardSchema';

export function parseCardText(source: string, textFormat: CardContent['textFormat']): BlockNode[] {
  return textFormat === 'plain' ? parsePlainText(source) : parseMarkdown(source);
}
