import type { MathAnswer } from '../exercises/answerKeySchemas';
import { areExpressionsEqual } from './compareExpressions';
import { hasLongDecimal, isQuantityEqual } from './compareNumbers';
import { areRealSetsEqual } from './compareRealSets';
import type { Chain, MathValue } from './mathTypes';
import { listLinks, listResults } from './mathValue';

type Comparator<Item> = (actual: Item, expected: Item) => boolean;

function areListsEqual<Item>(actual: Item[], expected: Item[], isEqual: Comparator<Item>): boolean {
  return (
    actual.length === expected.length &&
    actual.every((item, index) => {
      const expectedItem = expected[index];
      return expectedItem !== undefined && isEqual(item, expectedItem);
    })
  );
}

function areSetsEqual<Item>(actual: Item[], expected: Item[], isEqual: Comparator<Item>): boolean {
  return (
    actual.every((item) => expected.some((expectedItem) => isEqual(item, expectedItem))) &&
    expected.every((expectedItem) => actual.some((item) => isEqual(item, expectedItem)))
  );
}

/** Compares by value. Every link of a chain in `actual` must equal the expected result. */
export function areValuesEqual(
  actual: MathValue,
  expected: MathValue,
  answer: MathAnswer,
): boolean {
  const isRounded =
    listResults(actual).some(hasLongDecimal) && !listResults(expected).some(hasLongDecimal);
  if (isRounded && answer.tolerance === undefined) return false;

  const isChainEqual: Comparator<Chain> = (chain, { result }) =>
    listLinks(chain).every((link) => isQuantityEqual(link, result.expression, answer));
  const isRowEqual: Comparator<Chain[]> = (row, expectedRow) =>
    areListsEqual(row, expectedRow, isChainEqual);

  switch (actual.kind) {
    case 'number':
      return expected.kind === 'number' && isChainEqual(actual.chain, expected.chain);
    case 'expression':
      return (
        expected.kind === 'expression' &&
        listLinks(actual.chain).every(({ expression }) =>
          areExpressionsEqual(expression, expected.chain.result.expression),
        )
      );
    case 'solutionSet':
      return (
        expected.kind === 'solutionSet' &&
        areSetsEqual(actual.elements, expected.elements, isChainEqual)
      );
    case 'tuple':
      return expected.kind === 'tuple' && isRowEqual(actual.elements, expected.elements);
    case 'interval':
      return (
        expected.kind === 'interval' && areRealSetsEqual(actual.set, expected.set, answer.tolerance)
      );
    case 'matrix':
      return expected.kind === 'matrix' && areListsEqual(actual.rows, expected.rows, isRowEqual);
  }
}
