/** In the order of the capture groups of a language's pattern. */
const HIGHLIGHTED_KINDS = ['comment', 'literal', 'keyword', 'bracket'] as const;

export type CodeToken = { kind: (typeof HIGHLIGHTED_KINDS)[number] | 'plain'; text: string };

const CPP_KEYWORDS =
  '#define #include bool break case char const continue default do double else false float for ' +
  'if int long namespace return short sizeof struct switch true typedef unsigned using void while';
const PSEUDOCODE_KEYWORDS =
  'altfel atunci când cât citește dacă execută not până pentru repetă sau scrie sfârșit timp și';

const WORD_CHARACTER = String.raw`[\wăâîșțĂÂÎȘȚ]`;
const COMMENT = String.raw`//.*|/\*[^]*?\*/`;
const LITERAL = String.raw`"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*'|\d+(?:\.\d+)?`;
/** Box-drawing characters and the square that closes a pseudocode block. */
const BRACKET = String.raw`[\u2500-\u25AA]+`;

function createPattern(keywords: string): RegExp {
  const keyword = `(?:${keywords.replaceAll(' ', '|')})(?!${WORD_CHARACTER})`;
  return new RegExp(
    `(${COMMENT})|(${LITERAL})|(${keyword})|(${BRACKET})|${WORD_CHARACTER}+|[^]`,
    'g',
  );
}

const PATTERNS_BY_LANGUAGE = new Map([
  ['cpp', createPattern(CPP_KEYWORDS)],
  ['pseudocode', createPattern(PSEUDOCODE_KEYWORDS)],
]);

/** Splits `code` into tokens that concatenate to `code`. Other languages give one plain token. */
export function highlightCode(code: string, language: string): CodeToken[] {
  const pattern = PATTERNS_BY_LANGUAGE.get(language);
  if (!pattern) return [{ kind: 'plain', text: code }];

  const tokens: CodeToken[] = [];
  for (const [text, ...groups] of code.matchAll(pattern)) {
    const kind = HIGHLIGHTED_KINDS[groups.indexOf(text)] ?? 'plain';
    const lastToken = tokens.at(-1);
    if (lastToken?.kind === kind) lastToken.text += text;
    else tokens.push({ kind, text });
  }
  return tokens;
}
