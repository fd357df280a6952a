import { Parser } from 'htmlparser2';

const BLOCK_TAG_PATTERN = /^(?:div|p|li|ul|ol|dl|dt|dd|tr|table|pre|blockquote|h[1-6r]|section)$/;
const HIDDEN_TAGS = new Set(['style', 'script', 'head', 'audio', 'video', 'object', 'svg']);
const COLLAPSIBLE_SPACE_PATTERN = /[ \t\r\n]{2,}|[\t\r\n]/g;
const MARKUP_PATTERN = /[<&\t\r\n\u00A0]| {2}/;

const BASELINE_CHARACTERS = '0123456789+-−=()';
const SCRIPT_STYLES = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', operator: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', operator: '_' },
};

/** Keeps `10<sup>3</sup>` distinct from `103`. */
function formatScript(tagName: keyof typeof SCRIPT_STYLES, text: string): string {
  if (text.trim() === '') return text;
  const { characters, operator } = SCRIPT_STYLES[tagName];
  const converted = [...text].map(
    (character) => characters[BASELINE_CHARACTERS.indexOf(character)],
  );
  return converted.includes(undefined) ? `${operator}(${text})` : converted.join('');
}

/** An htmlparser2 handler, which sets the method names. */
class TextCollector {
  private readonly lines: string[] = [];
  private line = '';
  private hiddenDepth = 0;
  private preformattedDepth = 0;
  private readonly scriptStartIndices: number[] = [];
  /** The next item number of each open list, or null for a bulleted one. */
  private readonly itemNumbers: (number | null)[] = [];
  private pendingListMarker = '';

  onopentagname(tagName: string): void {
    if (HIDDEN_TAGS.has(tagName)) this.hiddenDepth += 1;
    if (tagName === 'br' || (this.line && BLOCK_TAG_PATTERN.test(tagName))) this.endLine();

    if (tagName === 'pre') this.preformattedDepth += 1;
    if (tagName === 'sup' || tagName === 'sub') this.scriptStartIndices.push(this.line.length);
    if (tagName === 'ol' || tagName === 'ul') this.itemNumbers.push(tagName === 'ol' ? 1 : null);
    if (tagName === 'li') this.startListItem();
    if ((tagName === 'td' || tagName === 'th') && this.line)
      this.line = `${this.line.trimEnd()} | `;
  }

  onclosetag(tagName: string): void {
    if (HIDDEN_TAGS.has(tagName)) this.hiddenDepth -= 1;
    if (this.line && BLOCK_TAG_PATTERN.test(tagName)) this.endLine();

    if (tagName === 'pre') this.preformattedDepth -= 1;
    if (tagName === 'ol' || tagName === 'ul') this.itemNumbers.pop();
    if (tagName === 'li') this.pendingListMarker = '';
    if (tagName === 'sup' || tagName === 'sub') {
      const startIndex = this.scriptStartIndices.pop();
      this.line =
        this.line.slice(0, startIndex) + formatScript(tagName, this.line.slice(startIndex));
    }
  }

  ontext(source: string): void {
    if (this.hiddenDepth > 0) return;
    const text = this.preformattedDepth > 0 ? source : this.collapseSpaces(source);
    if (text === '') return;
    this.line += this.pendingListMarker + text;
    this.pendingListMarker = '';
  }

  getText(): string {
    this.endLine();
    return this.lines
      .join('\n')
      .replace(/\u00A0/g, ' ')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
  }

  private collapseSpaces(source: string): string {
    const text = source.replace(COLLAPSIBLE_SPACE_PATTERN, ' ');
    const isSpaceRedundant = text.startsWith(' ') && (this.line === '' || this.line.endsWith(' '));
    return isSpaceRedundant ? text.slice(1) : text;
  }

  private startListItem(): void {
    const itemNumber = this.itemNumbers.pop() ?? null;
    this.itemNumbers.push(itemNumber === null ? null : itemNumber + 1);
    this.pendingListMarker = itemNumber === null ? '• ' : `${itemNumber}. `;
  }

  private endLine(): void {
    this.lines.push(this.line.trimEnd());
    this.line = '';
  }
}

/** Returns the text that a browser would show for `html`, with a line per block. */
export function convertHtmlToText(html: string): string {
  if (!MARKUP_PATTERN.test(html)) return html.trim();
  const collector = new TextCollector();
  new Parser(collector).end(html);
  return collector.getText();
}
