import { parseAnswers } from './parseAnswers';

describe('parseAnswers', () => {
  it.each([
    ['cell-01: B', { value: 'B' }],
    ['  cell-01 :6:36  ', { value: '6:36' }],
    ['cell-01: B # C also fits', { value: 'B', comment: 'C also fits' }],
    ['# Chapter 1\n\ncell-01: B', { value: 'B' }],
  ])('parses %j', (text, expectedFields) => {
    const answers = parseAnswers(text, 'answers.txt', []);

    expect(answers).toEqual([{ filePath: 'answers.txt', itemId: 'cell-01', ...expectedFields }]);
  });

  it('reports a malformed line by its number', () => {
    const failures = [];

    parseAnswers('cell-01: B\ncell-02 C', 'answers.txt', failures);

    expect(failures).toMatchObject([{ filePath: 'answers.txt', itemId: 'line 2' }]);
  });
});
