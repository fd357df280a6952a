import { getPlainText } from '@/domain/markdown/getPlainText';
import { parseMarkdown } from '@/domain/markdown/parseMarkdown';

/** Returns the Markdown `source` as text for an accessibility label. */
export function getSpokenText(source: string): string {
  return getPlainText(parseMarkdown(source));
}
