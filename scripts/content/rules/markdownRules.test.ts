import { checkMarkdown } from './markdownRules';

describe('checkMarkdown', () => {
  it.each([
    ['Romanian letters and quotation marks', '„Învață” și țintește – până la capăt…'],
    ['inline and display formulas', 'Fie $x^2$.\n\n$$\\frac{1}{2}$$'],
    ['a symbol in a formula', '$α$'],
    ['a symbol in code', '`a ← 1`\n\n```pseudocode\nb ← 2\n```'],
    ['an escaped dollar sign', 'Costă 5 \\$.'],
    ['a comparison that resembles a tag', 'a<b și c>d'],
  ])('accepts %s', (_name, source) => {
    expect(checkMarkdown(source)).toEqual([]);
  });

  it.each([
    ['a cedilla', 'ştiu', 'has a cedilla'],
    ['a character that Poppins lacks', 'A → B', 'Poppins has no "→" (U+2192)'],
    ['such a character in a caption', '![CO₂](figures/a.svg)', 'Poppins has no "₂"'],
    ['an unknown TeX command', '$\\tg x$', 'does not render'],
    ['a broken formula in a table', '| a |\n| - |\n| $\\frac{1}$ |', 'does not render'],
    ['a TeX command that YAML read as an escape', '$2\times 3$', 'control character'],
    ['an unclosed formula', 'Fie $x+1 un număr', 'unbalanced $'],
    ['unclosed bold text', 'Un **termen', 'unbalanced **'],
    ['an unknown callout kind', '> [!NOTE]\n> Text', 'received "NOTE"'],
    ['an unknown code language', '```python\nx\n```', 'received "python"'],
    ['HTML', 'a<br>b', 'HTML is not supported'],
    ['a figure without a caption', '![](figures/a.svg)', 'has no caption'],
  ])('rejects %s', (_name, source, expectedMessage) => {
    expect(checkMarkdown(source)).toContainEqual(expect.stringContaining(expectedMessage));
  });
});
