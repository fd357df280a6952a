import { checkKeyAccepted, checkPromptRejected } from './answerKeyRules';

const CALCULATIONS = [
  ['\\frac{1}{2}:\\dfrac{3}{4}', '2/3'],
  ['\\frac68', '3/4'],
  ['\\frac{\\sqrt{2^{4}+9}}{\\frac{1}{2}}', '10'],
  ['\\sqrt{12}', '2*sqrt(3)'],
  ['\\sqrt[3]{8}\\cdot 0{,}5', '1'],
  ['\\left(1+i\\right)^2', '2i'],
  ['\\log_{2}8+\\log_3 9', '5'],
  ['\\lg 100', '2'],
  ['\\sin\\frac{\\pi}{6}', '1/2'],
  ['\\operatorname{tg}45^{\\circ}', '1'],
  ['\\lvert 2-5\\rvert', '3'],
  ['a=2^{-1}\\cdot 6', '3'],
];

describe('checkKeyAccepted', () => {
  it.each([
    { kind: 'number', value: '2*(' },
    { kind: 'interval', value: '[1; 2' },
  ])('rejects the key %j', (answer) => {
    expect(checkKeyAccepted(answer)).toEqual([expect.stringContaining(`key "${answer.value}"`)]);
  });
});

describe('checkPromptRejected', () => {
  it.each(CALCULATIONS)('rejects a key that accepts the calculation %s', (tex, value) => {
    const messages = checkPromptRejected(`Calculează $${tex}$.`, { kind: 'number', value });

    expect(messages).toEqual([expect.stringContaining('set form: simplified')]);
  });

  it.each(CALCULATIONS)('accepts the calculation %s with form: simplified', (tex, value) => {
    const answer = { kind: 'number', value, form: 'simplified' };

    expect(checkPromptRejected(`Calculează $${tex}$.`, answer)).toEqual([]);
  });

  it('rejects a matrix that the prompt shows', () => {
    const prompt = '$A=\\begin{pmatrix}1&0\\\\0&1\\end{pmatrix}$';

    expect(checkPromptRejected(prompt, { kind: 'matrix', value: '[[1, 0], [0, 1]]' })).toHaveLength(
      1,
    );
  });

  it.each([
    ['$a=-2$', { kind: 'number', value: '-2' }],
    ['$0{,}5$', { kind: 'number', value: '1/2' }],
    ['$q=\\frac{1}{2}$', { kind: 'number', value: '1/2' }],
    ['$v=2\\ \\mathrm{m/s}$', { kind: 'number', value: '2', unit: 'm/s' }],
    ['$a=2\\ \\mathrm{m/s^2}$', { kind: 'number', value: '2', unit: 'm/s²' }],
    ['$x$', { kind: 'expression', value: 'x' }],
  ])('accepts the given value %s that equals the result', (prompt, answer) => {
    expect(checkPromptRejected(prompt, answer)).toEqual([]);
  });
});
