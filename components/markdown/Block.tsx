import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyleHook } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import type { BlockNode, ListNode } from '@/domain/markdown/markdownTypes';

import { Callout } from './Callout';
import { CodeBlock } from './CodeBlock';
import { DisplayFormula } from './DisplayFormula';
import { Figure } from './Figure';
import { MarkdownContext, useMarkdownContext } from './markdownContext';
import { Paragraph } from './Paragraph';
import { Table } from './Table';
import { useTextMetrics } from './textMetrics';

const BULLET_WIDTH_EM = 0.75;
const NUMBER_WIDTH_EM = 1.2;

function List({ list }: { list: ListNode }): ReactElement {
  const styles = useStyles();
  const context = useMarkdownContext();
  const { fontSize } = useTextMetrics(context.variant);
  const { startNumber, items } = list;
  const minWidth = fontSize * (startNumber === null ? BULLET_WIDTH_EM : NUMBER_WIDTH_EM);

  return (
    <MarkdownContext value={{ ...context, align: 'left' }}>
      <View role="list" style={styles.blocks}>
        {items.map((blocks, index) => (
          <View key={index} role="listitem" style={styles.listItem}>
            <AppText variant={context.variant} color={context.color} style={{ minWidth }}>
              {startNumber === null ? '•' : `${startNumber + index}.`}
            </AppText>
            <View style={styles.listItemContent}>
              <BlockList blocks={blocks} />
            </View>
          </View>
        ))}
      </View>
    </MarkdownContext>
  );
}

type BlockProps = {
  block: BlockNode;
  /** Puts a display formula on a card. */
  isFramed?: boolean;
};

export const Block = memo(function Block({ block, isFramed = false }: BlockProps): ReactElement {
  const styles = useStyles();

  switch (block.type) {
    case 'paragraph':
      return <Paragraph nodes={block.children} />;
    case 'heading': {
      const variant = block.level <= 2 ? 'heading' : 'subheading';
      return <Paragraph nodes={block.children} variant={variant} isHeading />;
    }
    case 'displayFormula': {
      const formula = <DisplayFormula tex={block.tex} />;
      return isFramed ? <Card style={styles.formulaCard}>{formula}</Card> : formula;
    }
    case 'codeBlock':
      return <CodeBlock code={block.text} language={block.language} />;
    case 'list':
      return <List list={block} />;
    case 'table':
      return <Table table={block} />;
    case 'figure':
      return <Figure path={block.path} caption={block.caption} />;
    case 'callout':
      return (
        <Callout callout={block}>
          <BlockList blocks={block.children} />
        </Callout>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <BlockList blocks={block.children} />
        </View>
      );
    case 'divider':
      return <View role="separator" style={styles.divider} />;
  }
});

export function BlockList({ blocks }: { blocks: readonly BlockNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  blocks: { alignSelf: 'stretch', gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.xs },
  listItemContent: { flex: 1 },
  formulaCard: { padding: SPACING.md },
  quote: { paddingLeft: SPACING.md, borderLeftColor: colors.borderStrong, borderLeftWidth: 3 },
  divider: { height: 1, marginVertical: SPACING.xs, backgroundColor: colors.border },
}));
