import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { MathSymbol } from './mathSymbols';

type Cursor = { cellIndex: number; start: number; end: number };

type CellInputProps = Pick<
  TextInputProps,
  | 'value'
  | 'selection'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'onChangeText'
  | 'onFocus'
  | 'onSelectionChange'
  | 'onSubmitEditing'
> & { ref: (input: TextInput | null) => void };

type CellInputs = {
  getInputProps: (cellIndex: number) => CellInputProps;
  insertSymbol: (symbol: MathSymbol) => void;
};

/** Tracks the cursor across the inputs of one answer: a single cell, or the cells of a matrix. */
export function useCellInputs(
  cells: string[],
  onChangeCells: (cells: string[]) => void,
  onSubmit?: () => void,
): CellInputs {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const selectionsRef = useRef<{ start: number; end: number }[]>([]);
  const focusedIndexRef = useRef(0);
  // The selection is controlled only after an insertion: while typing, it would lag and jump.
  const [forcedCursor, setForcedCursor] = useState<Cursor>();

  function changeCell(cellIndex: number, text: string): void {
    onChangeCells(cells.map((cell, index) => (index === cellIndex ? text : cell)));
  }

  function insertSymbol({ text, closingText = '' }: MathSymbol): void {
    const cellIndex = focusedIndexRef.current;
    const cell = cells[cellIndex] ?? '';
    const { start, end } = selectionsRef.current[cellIndex] ?? {
      start: cell.length,
      end: cell.length,
    };
    const enclosedText = closingText ? cell.slice(start, end) : '';
    const textBeforeCursor = cell.slice(0, start) + text + enclosedText;
    const selection = { start: textBeforeCursor.length, end: textBeforeCursor.length };

    inputsRef.current[cellIndex]?.focus();
    selectionsRef.current[cellIndex] = selection;
    setForcedCursor({ cellIndex, ...selection });
    changeCell(cellIndex, textBeforeCursor + closingText + cell.slice(end));
  }

  function getInputProps(cellIndex: number): CellInputProps {
    const isLastCell = cellIndex === cells.length - 1;
    return {
      ref: (input) => {
        inputsRef.current[cellIndex] = input;
      },
      value: cells[cellIndex],
      selection: forcedCursor?.cellIndex === cellIndex ? forcedCursor : undefined,
      returnKeyType: isLastCell ? 'done' : 'next',
      submitBehavior: isLastCell ? 'blurAndSubmit' : 'submit',
      onChangeText: (text) => {
        setForcedCursor(undefined);
        changeCell(cellIndex, text);
      },
      onFocus: () => {
        focusedIndexRef.current = cellIndex;
      },
      onSelectionChange: ({ nativeEvent }) => {
        selectionsRef.current[cellIndex] = nativeEvent.selection;
        setForcedCursor(undefined);
      },
      onSubmitEditing: () =>
        isLastCell ? onSubmit?.() : inputsRef.current[cellIndex + 1]?.focus(),
    };
  }

  return { getInputProps, insertSymbol };
}
