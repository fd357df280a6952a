import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import type { TableNode } from '@/domain/markdown/markdownTypes';
import { sumBy } from '@/domain/numbers/sumBy';

import { estimateColumnWidths } from './estimateColumnWidths';
import { HorizontalScroll } from './HorizontalScroll';
import { useMarkdownContext } from './markdownContext';
import { Paragraph } from './Paragraph';
import { getSpans } from './spans';
import { useTextMetrics } from './textMetrics';

const CELL_PADDING = SPACING.sm;

export function Table({ table }: { table: TableNode }): ReactElement {
  const styles = useStyles();
  const { renderFormula } = useMarkdownContext();
  const metrics = useTextMetrics('body');

  const rows = [table.header, ...table.rows];
  const columnStyles = table.header.map((_cell, columnIndex) => {
    const cells = rows.map((row) => getSpans(row[columnIndex] ?? [], renderFormula));
    const { minWidth, unwrappedWidth } = estimateColumnWidths(cells, metrics);
    return { width: minWidth + 2 * CELL_PADDING, flexGrow: unwrappedWidth };
  });
  const minTableWidth = sumBy(columnStyles, ({ width }) => width);

  return (
    <HorizontalScroll isFramed>
      <View role="table" style={{ width: minTableWidth, flexGrow: 1 }}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={rowIndex === 0 ? styles.header : styles.row}>
            {cells.map((nodes, columnIndex) => (
              <View
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, columnStyles[columnIndex]]}
              >
                <Paragraph
                  nodes={nodes}
                  variant={rowIndex === 0 ? 'label' : 'body'}
                  color="textPrimary"
                  align={table.alignments[columnIndex]}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', borderTopColor: colors.border, borderTopWidth: 1 },
  cell: { justifyContent: 'center', padding: CELL_PADDING },
}));
