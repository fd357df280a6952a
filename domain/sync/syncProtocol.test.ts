import { splitIntoCommits } from './syncProtocol';

function getCommitSizes(entryCount: number, text: string) {
  return splitIntoCommits(Array(entryCount).fill(text)).map(({ length }) => length);
}

it('puts at most 400 records in a commit', () => {
  expect(getCommitSizes(801, 'short')).toEqual([400, 400, 1]);
});

it('puts at most a million characters in a commit', () => {
  expect(getCommitSizes(30, 'a'.repeat(40_000))).toEqual([24, 6]);
});
