import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { countLeadingBlocks } from '@/domain/markdown/countLeadingBlocks';
import { parseMarkdown } from '@/domain/markdown/parseMarkdown';

import { Block } from './Block';
import type { MarkdownOptions } from './markdownContext';
import { MarkdownProvider } from './MarkdownProvider';

const SCREEN_LINE_COUNT = 22;

type Props = Pick<MarkdownOptions, 'figuresByPath'> & {
  source: string;
  /** Shown after the last block. */
  footer?: ReactNode;
};

/** A long text. The first screenful renders at once, and the rest in an interruptible render. */
export function MarkdownArticle({ source, figuresByPath, footer }: Props): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  const isComplete = useDeferredValue(true, false);
  const blockCount = isComplete ? blocks.length : countLeadingBlocks(blocks, SCREEN_LINE_COUNT);

  return (
    <MarkdownProvider blocks={blocks} figuresByPath={figuresByPath}>
      <View style={styles.article}>
        {blocks.slice(0, blockCount).map((block, index) => (
          <View key={index} style={block.type === 'heading' && index > 0 && styles.sectionStart}>
            <Block block={block} isFramed />
          </View>
        ))}
        {isComplete && footer}
      </View>
    </MarkdownProvider>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.md },
  sectionStart: { marginTop: SPACING.md },
});
