import { sumBy } from '../numbers/sumBy';
import { getPlainText } from './getPlainText';
import type { BlockNode } from './markdownTypes';

const CHARACTERS_PER_LINE = 40;
const MIN_LINE_COUNTS: Partial<Record<BlockNode['type'], number>> = {
  heading: 2,
  displayFormula: 3,
  figure: 8,
};

function estimateLineCount(block: BlockNode): number {
  const lines = getPlainText([block]).split('\n');
  const textLineCount = sumBy(lines, (line) => Math.ceil(line.length / CHARACTERS_PER_LINE));
  return Math.max(textLineCount, MIN_LINE_COUNTS[block.type] ?? 1);
}

/** Returns how many blocks from the start of `blocks` fill about `lineCount` lines on a phone. */
export function countLeadingBlocks(blocks: readonly BlockNode[], lineCount: number): number {
  let filledLineCount = 0;
  for (const [index, block] of blocks.entries()) {
    filledLineCount += estimateLineCount(block);
    if (filledLineCount >= lineCount) return index + 1;
  }
  return blocks.length;
}
