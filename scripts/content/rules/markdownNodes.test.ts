import { countMarkdownWords } from './markdownNodes';

describe('countMarkdownWords', () => {
  it.each([
    ['a formula as one word', 'Fie $a + b = c$ dat', 3],
    ['a line of code as one word', '```cpp\nint a = 1;\n\ncout << a;\n```', 2],
    ['no markup', '> [!TIP] Un titlu\n> - **primul** punct', 4],
  ])('counts %s', (_name, source, expectedCount) => {
    expect(countMarkdownWords(source)).toBe(expectedCount);
  });
});
