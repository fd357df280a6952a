import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/theme';
import { RADII, SPACING } from '@/constants/theme';
import type { MatrixSize } from '@/domain/math/matrixText';

const MAX_COLUMN_WIDTH = 112;

type Props = {
  label: string;
  size: MatrixSize;
  renderCell: (cellIndex: number, cellLabel: string) => ReactElement;
};

/** Lays out cells in row-major order, between the round brackets of a matrix. */
export function MatrixGrid({ label, size, renderCell }: Props): ReactElement {
  const { t } = useTranslation('mathInput');
  const styles = useStyles();
  const { rowCount, columnCount } = size;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.matrix, { maxWidth: columnCount * MAX_COLUMN_WIDTH }]}>
        {Array.from({ length: rowCount }, (_row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Array.from({ length: columnCount }, (_column, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {renderCell(
                  rowIndex * columnCount + columnIndex,
                  t('cellLabel', { label, rowNumber: rowIndex + 1, columnNumber: columnIndex + 1 }),
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  matrix: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderColor: colors.textSecondary,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderRadius: RADII.card,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
}));
