import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { MathAnswerKind, MathInputReason } from '@/domain/math/mathTypes';
import { joinMatrixCells, type MatrixSize, splitMatrixCells } from '@/domain/math/matrixText';

import { MathHint } from './MathHint';
import { MathPreview } from './MathPreview';
import { MatrixGrid } from './MatrixGrid';
import { SymbolRow } from './SymbolRow';
import { useCellInputs } from './useCellInputs';

/** The height of Paper's outlined input. */
const INPUT_HEIGHT = 56;

/** The `caretClearance` that shows a symbol row and the preview, or two symbol rows. */
export const MATH_CARET_CLEARANCE = 120;

const STATUS_APPEARANCES = {
  correct: { icon: CircleCheck, color: 'successText' },
  incorrect: { icon: CircleX, color: 'errorText' },
} as const;

type Props = {
  label: string;
  kind: MathAnswerKind;
  unit?: string;
  /** Shows a grid of cells. `getMatrixSize` derives it from a key. */
  matrixSize?: MatrixSize;
  /** The text for `checkMathAnswer`. A grid has its cells as `[[1; 2]; [3; 4]]`. */
  value: string;
  onChangeText: (value: string) => void;
  onSubmit?: () => void;
  isEditable?: boolean;
  status?: 'correct' | 'incorrect';
  /** The `reason` of an unparseable result. */
  errorReason?: MathInputReason;
};

/** The input for a mathematical answer, with its symbol row, preview and hint. */
export function MathAnswerField({
  label,
  kind,
  unit,
  matrixSize,
  value,
  onChangeText,
  onSubmit,
  isEditable = true,
  status,
  errorReason,
}: Props): ReactElement {
  const { t } = useTranslation('mathInput');
  const { colors } = useTheme();
  const styles = useStyles();
  const { getInputProps, insertSymbol } = useCellInputs(
    matrixSize ? splitMatrixCells(value, matrixSize) : [value],
    (cells) => onChangeText(matrixSize ? joinMatrixCells(cells, matrixSize) : cells.join('')),
    onSubmit,
  );

  function renderCell(cellIndex: number, cellLabel: string): ReactElement {
    return (
      <TextField
        {...getInputProps(cellIndex)}
        label={cellLabel}
        isLabelHidden={matrixSize !== undefined}
        editable={isEditable}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        outlineColor={status && colors[STATUS_APPEARANCES[status].color]}
        contentStyle={matrixSize && styles.cellContent}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.inputRow}>
        <View style={styles.input}>
          {matrixSize ? (
            <MatrixGrid label={label} size={matrixSize} renderCell={renderCell} />
          ) : (
            renderCell(0, label)
          )}
        </View>
        {unit !== undefined && (
          <View style={styles.suffix}>
            <AppText variant="reading" color="textSecondary">
              {unit}
            </AppText>
          </View>
        )}
        {status && (
          <View accessible role="img" aria-label={t(`status.${status}`)} style={styles.suffix}>
            <Icon {...STATUS_APPEARANCES[status]} size={24} />
          </View>
        )}
      </View>
      {errorReason && (
        <View accessible role="alert" aria-live="polite" style={styles.hint}>
          <MathHint kind={kind} reason={errorReason} color="warningText" />
        </View>
      )}
      {isEditable && <SymbolRow kind={kind} onInsert={insertSymbol} />}
      <View style={isEditable && styles.preview}>
        <MathPreview
          input={value}
          kind={kind}
          unit={unit}
          isHintShown={isEditable && !errorReason}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: { flex: 1 },
  cellContent: {
    minWidth: 0,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs,
    textAlign: 'center',
  },
  suffix: { minHeight: INPUT_HEIGHT, justifyContent: 'center' },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningContainer,
    borderRadius: RADII.small,
  },
  // Two lines are reserved, so that the content below stays still while hint and preview alternate.
  preview: { minHeight: 2 * TYPOGRAPHY.caption.lineHeight, justifyContent: 'center' },
}));
