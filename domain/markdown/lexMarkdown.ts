import { Marked, type Token, type TokenizerExtension } from 'marked';

const DISPLAY_FORMULA = /\$\$((?:\\[^]|[^\\$])+)\$\$|\\\[([^]+?)\\\]/;
/** No whitespace follows the opening `$` or precedes the closing one, so prices stay text. */
const INLINE_FORMULA = /\$(?!\s)((?:\\.|[^\\$\n])*(?:\\.|[^\\$\s]))\$|\\\((.+?)\\\)/;
const ANY_FORMULA = new RegExp(`${DISPLAY_FORMULA.source}|${INLINE_FORMULA.source}`, 'g');
const BLANK_MARKER = /\{\{(\d+)\}\}/;
/** Stricter than CommonMark, which reads `a<b and c>d` and `vector<int>` as tags. */
const HTML_TAG =
  /(<\/?(?:a|b|br|code|div|em|h[1-6]|hr|i|img|li|ol|p|pre|script|span|strong|style|sub|sup|svg|table|td|th|tr|u|ul)(?:\s+[\w-]+=(?:"[^"]*"|'[^']*'))*\s*\/?>|<!--.*?-->)/;
const OPERAND_END = /[\p{L}\p{N})\]]/u;

/** Creates a tokenizer whose token has the matched group of `pattern` as its `text`. */
function createExtension(
  name: string,
  level: TokenizerExtension['level'],
  startPattern: RegExp,
  pattern: RegExp,
): TokenizerExtension {
  const anchoredPattern = new RegExp(`^(?:${pattern.source})`);
  return {
    name,
    level,
    start: (source) => source.search(startPattern),
    tokenizer(source) {
      const match = anchoredPattern.exec(source);
      return match ? { type: name, raw: match[0], text: match[1] ?? match[2] } : undefined;
    },
  };
}

/** In a tokenizer override, `undefined` disables the rule and `false` runs marked's own. */
const skipRule = (): undefined => undefined;

const marked = new Marked({
  gfm: true,
  breaks: true,
  extensions: [
    createExtension('displayFormula', 'block', /\n(?:\$\$|\\\[)/, DISPLAY_FORMULA),
    createExtension('displayFormula', 'inline', /\$\$/, DISPLAY_FORMULA),
    createExtension('inlineFormula', 'inline', /\$/, INLINE_FORMULA),
    createExtension('blank', 'inline', /\{\{/, BLANK_MARKER),
    createExtension('htmlTag', 'inline', /</, HTML_TAG),
  ],
  hooks: {
    // Without the mask, a `*` or `_` in a formula closes the emphasis around the formula.
    emStrongMask: (source) => source.replace(ANY_FORMULA, (match) => 'a'.repeat(match.length)),
  },
  tokenizer: {
    autolink: skipRule,
    code: skipRule,
    def: skipRule,
    del: skipRule,
    html: skipRule,
    lheading: skipRule,
    reflink: skipRule,
    tag: skipRule,
    url: skipRule,
    link: (source) => (source.startsWith('![') ? false : undefined),
    emStrong(source, _maskedSource, previousCharacter = '') {
      const isMultiplication = /^\*[^*]/.test(source) && OPERAND_END.test(previousCharacter);
      return isMultiplication ? undefined : false;
    },
  },
});

/** Returns marked's tokens for the dialect that docs/content.md describes. */
export function lexMarkdown(source: string): Token[] {
  return marked.lexer(source);
}

/** Like `lexMarkdown`, for a single line in which block syntax is text. */
export function lexInlineMarkdown(source: string): Token[] {
  return marked.Lexer.lexInline(source, marked.defaults);
}
