import { countLeadingBlocks } from './countLeadingBlocks';
import { parseMarkdown } from './parseMarkdown';

it('stops at the block that fills lineCount', () => {
  const threeLineParagraphs = parseMarkdown('a\nb\nc\n\n'.repeat(10));

  expect(countLeadingBlocks(threeLineParagraphs, 7)).toBe(3);
});

it('counts every block of a text shorter than lineCount', () => {
  expect(countLeadingBlocks(parseMarkdown('a\n\nb'), 7)).toBe(2);
});
