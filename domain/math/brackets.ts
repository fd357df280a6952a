const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const MASK_CHARACTER = '#';

/** Returns the number of open brackets after each character of `text`. */
export function listBracketDepths(text: string): number[] {
  let depth = 0;
  return text.split('').map((character) => {
    if (OPENING_BRACKETS.includes(character)) depth += 1;
    if (CLOSING_BRACKETS.includes(character)) depth -= 1;
    return depth;
  });
}

/** Any closing bracket closes any opening one, because `(0, 1]` is an interval. */
export function hasBalancedBrackets(text: string): boolean {
  const depths = listBracketDepths(text);
  return depths.every((depth) => depth >= 0) && (depths.at(-1) ?? 0) === 0;
}

/** Replaces each character inside the outermost brackets with `#`: `f(1;2);3` gives `f(###);3`. */
export function maskBrackets(text: string): string {
  let depth = 0;
  let maskedText = '';
  for (const character of text.split('')) {
    if (CLOSING_BRACKETS.includes(character)) depth -= 1;
    maskedText += depth > 0 ? MASK_CHARACTER : character;
    if (OPENING_BRACKETS.includes(character)) depth += 1;
  }
  return maskedText;
}

/** Splits `text` outside brackets and trims the parts. `separator` must match one character. */
export function splitTopLevel(text: string, separator: RegExp | string): string[] {
  let startIndex = 0;
  return maskBrackets(text)
    .split(separator)
    .map(({ length }) => {
      const part = text.slice(startIndex, startIndex + length);
      startIndex += length + 1;
      return part.trim();
    });
}

/** Returns whether one of `bracketPairs`, such as `'()'`, encloses the whole of `text`. */
export function isEnclosed(text: string, bracketPairs: readonly string[]): boolean {
  return bracketPairs.includes(maskBrackets(text).split(MASK_CHARACTER).join(''));
}

/** Removes one enclosing pair of `bracketPairs`, if `text` has one. */
export function stripBrackets(text: string, bracketPairs: readonly string[]): string {
  return isEnclosed(text, bracketPairs) ? text.slice(1, -1).trim() : text;
}
