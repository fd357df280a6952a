import { type ReactElement, useMemo } from 'react';

import { parseText } from '@/domain/markdown/parseText';

import { BlockList } from './Block';
import type { MarkdownOptions } from './markdownContext';
import { MarkdownProvider } from './MarkdownProvider';

type Props = Partial<MarkdownOptions> & {
  source: string;
  /** `plain` is for a student's own text, in which only `\(…\)` and `\[…\]` are markup. */
  textFormat?: 'markdown' | 'plain';
};

export function Markdown({ source, textFormat = 'markdown', ...options }: Props): ReactElement {
  const blocks = useMemo(() => parseText(source, textFormat), [source, textFormat]);

  return (
    <MarkdownProvider blocks={blocks} {...options}>
      <BlockList blocks={blocks} />
    </MarkdownProvider>
  );
}
