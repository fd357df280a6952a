import { convertHtmlToText } from '../text/convertHtmlToText';

/** The tags that leave no trace in text. */
const INLINE_TAG_PATTERN = /<\/?(?:[abiu]|em|strong|span|font|img)(?: [\w-]+="[^"<]*")* ?\/?>/g;
/** A `div` tag starts no new line directly after a line break. */
const LINE_BREAK_PATTERN = /(?:<br ?\/?>|<\/?div>) ?(?:<\/?div> ?)*/;
const OTHER_MARKUP_PATTERN = /<(?!br ?\/?>|\/?div>)|&(?!nbsp;)|[\t\r\n\u00A0]| {2}/;

/**
 * Returns the same text as `convertHtmlToText`, apart from line breaks at unbalanced tags. A field
 * typed in Anki's editor has only line breaks and inline tags, which patterns convert faster than
 * the HTML parser.
 */
export function convertFieldHtml(html: string): string {
  if (!html.includes('<')) return convertHtmlToText(html);
  const blockHtml = html.replace(INLINE_TAG_PATTERN, '');
  if (OTHER_MARKUP_PATTERN.test(blockHtml)) return convertHtmlToText(html);

  return blockHtml
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replaceAll('&nbsp;', ' ').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
