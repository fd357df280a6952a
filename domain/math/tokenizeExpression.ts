import { MathInputError } from './MathInputError';

export type Token =
  | { type: 'number' | 'function' | 'operator' | 'postfix'; text: string }
  | { type: 'symbol'; text: string; isAfterSpace: boolean }
  | GroupToken;

/** The tokens between a pair of brackets or modulus bars. `text` is the opening character. */
interface GroupToken {
  type: 'group';
  text: string;
  tokens: Token[];
}

const SPACED_THOUSANDS = String.raw`[1-9]\d{0,2}(?: \d{3})+(?!\d)`;
const DECIMAL_PART = String.raw`[.,](?:\d*\(\d+\)|\d+)`;
const NUMBER = String.raw`(?:${SPACED_THOUSANDS}|\d+)(?:${DECIMAL_PART})?|\.\d+`;
const FUNCTION =
  '(?:arc)?(?:sin|cos|ctg|cot|tg|tan)|a(?:sin|cos|tan)(?=\\()|sqrt|root|abs|exp|ln|lg|log|√';
const SYMBOL = String.raw`pi|π|∞|[a-z](?:_\d+|_\(\d+\))?`;
const TOKEN_PATTERN = new RegExp(`( ?)(?:(${NUMBER})|(${FUNCTION})|(${SYMBOL})|(\\S))`, 'gi');

/** Points group thousands only where they cannot be decimal: `1.000.000` and `1.250,5`. */
const DOTTED_THOUSANDS_PATTERN = /\b[1-9]\d{0,2}(?:(?:\.\d{3}){2,}(?!\d)|\.\d{3}(?=,\d))/g;

const CANONICAL_NAMES: Record<string, string> = {
  '√': 'sqrt',
  tan: 'tg',
  cot: 'ctg',
  asin: 'arcsin',
  acos: 'arccos',
  atan: 'arctg',
  arctan: 'arctg',
  arccot: 'arcctg',
  π: 'pi',
  '∞': 'inf',
};
const POSTFIX_FUNCTIONS: Record<string, string> = {
  '!': 'factorial',
  '°': 'degrees',
  '%': 'percent',
};
const CLOSING_CHARACTERS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '|': '|' };

function getCanonicalName(name: string): string {
  const lowerCaseName = name.toLowerCase().replace(/[()]/g, '');
  return CANONICAL_NAMES[lowerCaseName] ?? lowerCaseName;
}

function isClosingCharacter(character: string, group: GroupToken): boolean {
  if (character !== CLOSING_CHARACTERS[group.text]) return false;
  // A bar that follows no operand opens a nested modulus, as in |1-|x||.
  const lastType = group.tokens.at(-1)?.type ?? 'operator';
  return character !== '|' || (lastType !== 'operator' && lastType !== 'function');
}

function createPunctuationToken(character: string): Token {
  const postfixFunction = POSTFIX_FUNCTIONS[character];
  if (postfixFunction) return { type: 'postfix', text: postfixFunction };
  if (CLOSING_CHARACTERS[character]) return { type: 'group', text: character, tokens: [] };
  if ('+-*/^_'.includes(character)) return { type: 'operator', text: character };
  if (character === ',') throw new MathInputError('ambiguousComma');
  if (')]}'.includes(character)) throw new MathInputError('unbalancedBrackets');
  if (';=<>≤≥≠±∈∪∩∅∨∧'.includes(character)) throw new MathInputError('wrongShape');
  throw new MathInputError('unknownSymbol');
}

/** Splits one expression into tokens, nested by brackets. A comma between digits is decimal. */
export function tokenizeExpression(text: string): Token[] {
  const rootGroup: GroupToken = { type: 'group', text: '', tokens: [] };
  const openGroups: GroupToken[] = [];
  const source = text.replace(DOTTED_THOUSANDS_PATTERN, (digits) => digits.replace(/\./g, ''));

  for (const match of source.matchAll(TOKEN_PATTERN)) {
    const [, space, number, functionName, symbol, character = ''] = match;
    const group = openGroups.at(-1) ?? rootGroup;
    if (number) {
      group.tokens.push({ type: 'number', text: number.replace(/ /g, '').replace(',', '.') });
    } else if (functionName) {
      group.tokens.push({ type: 'function', text: getCanonicalName(functionName) });
    } else if (symbol) {
      group.tokens.push({
        type: 'symbol',
        text: getCanonicalName(symbol),
        isAfterSpace: space === ' ',
      });
    } else if (isClosingCharacter(character, group)) {
      openGroups.pop();
    } else {
      const token = createPunctuationToken(character);
      group.tokens.push(token);
      if (token.type === 'group') openGroups.push(token);
    }
  }

  if (openGroups.length > 0) throw new MathInputError('unbalancedBrackets');
  return rootGroup.tokens;
}
