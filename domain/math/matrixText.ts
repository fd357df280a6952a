import type { MathAnswer } from '../exercises/answerKeySchemas';
import { splitTopLevel, stripBrackets } from './brackets';

export interface MatrixSize {
  rowCount: number;
  columnCount: number;
}

const ROW_SEPARATOR = ']; [';
const CELL_SEPARATOR = '; ';

/** Returns the size of a matrix key, or undefined for another kind. */
export function getMatrixSize({ kind, value }: MathAnswer): MatrixSize | undefined {
  if (kind !== 'matrix') return undefined;
  const rows = splitTopLevel(stripBrackets(value, ['[]']), /[,;]/);
  const cells = splitTopLevel(stripBrackets(rows[0] ?? '', ['[]']), /[,;]/);
  return { rowCount: rows.length, columnCount: cells.length };
}

/** Writes a grid's cells, in row-major order, as `[[1; 2]; [3; 4]]`. A blank grid gives ''. */
export function joinMatrixCells(cells: string[], { rowCount, columnCount }: MatrixSize): string {
  // Square brackets and semicolons delimit the cells, so a cell cannot contain them.
  const safeCells = cells.map((cell) =>
    cell.replace(/\[/g, '(').replace(/\]/g, ')').replace(/;/g, ''),
  );
  if (safeCells.every((cell) => cell === '')) return '';
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    safeCells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).join(CELL_SEPARATOR),
  );
  return `[[${rows.join(ROW_SEPARATOR)}]]`;
}

/** The inverse of `joinMatrixCells`, also for cells that are unfinished. */
export function splitMatrixCells(text: string, { rowCount, columnCount }: MatrixSize): string[] {
  const cells = text
    .replace(/^\[\[|\]\]$/g, '')
    .split(ROW_SEPARATOR)
    .flatMap((row) => row.split(CELL_SEPARATOR));
  return Array.from({ length: rowCount * columnCount }, (_cell, index) => cells[index] ?? '');
}
