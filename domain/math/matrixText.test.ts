import fc from 'fast-check';

import { getMatrixSize, joinMatrixCells, splitMatrixCells } from './matrixText';

const SIZE = { rowCount: 2, columnCount: 2 };

it('reads the size of a matrix key', () => {
  const size = getMatrixSize({ kind: 'matrix', value: '[[1, sqrt(2), 3], [4, 5, 6]]' });

  expect(size).toEqual({ rowCount: 2, columnCount: 3 });
});

it('gives no size for another kind', () => {
  expect(getMatrixSize({ kind: 'tuple', value: '1; 2' })).toBeUndefined();
});

it('joins a blank grid to empty text', () => {
  expect(joinMatrixCells(['', '', '', ''], SIZE)).toBe('');
});

it('keeps delimiters out of a cell', () => {
  expect(joinMatrixCells(['[1]', '2;', '3', '4'], SIZE)).toBe('[[(1); 2]; [3; 4]]');
});

it('restores unfinished cells exactly', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'1,-(/√ ') });

  fc.assert(
    fc.property(fc.tuple(cell, cell, cell, cell), (cells) => {
      expect(splitMatrixCells(joinMatrixCells(cells, SIZE), SIZE)).toEqual(cells);
    }),
    { seed: 1 },
  );
});
