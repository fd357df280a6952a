import type { BundledCard } from '@/domain/content/contentTypes';

import { checkMaximum } from './countRules';
import { countMarkdownWords } from './markdownNodes';
import { checkMarkdown } from './markdownRules';

const MAX_BACK_WORD_COUNT = 30;

export function checkCard({ front, back }: BundledCard): string[] {
  return [
    ...checkMarkdown(front),
    ...checkMarkdown(back),
    ...checkMaximum('word count of back', countMarkdownWords(back), MAX_BACK_WORD_COUNT),
  ];
}
