import { buildSvg } from '@/test/contentSourceBuilders';

import { checkFigure } from './figureRules';

describe('checkFigure', () => {
  it('accepts a label that inherits its fill and size', () => {
    const svg = buildSvg('<g fill="#1A1A2E" font-size="12"><text>membrană</text></g>');

    expect(checkFigure(svg)).toEqual([]);
  });

  it('rejects a root without the SVG namespace', () => {
    expect(checkFigure('<svg viewBox="0 0 320 9"/>')).toEqual([expect.stringContaining('xmlns')]);
  });

  it('rejects a viewBox of another width', () => {
    const svg = buildSvg().replace('320', '400');

    expect(checkFigure(svg)).toEqual(['viewBox width must be 320, received 400']);
  });

  it.each([
    ['<g>', 'invalid XML'],
    ['<image/>', 'element <image> is not supported'],
    ['<g style="fill:red"/>', 'attribute style is not supported'],
    ['<g font-family="Arial"/>', 'attribute font-family is not supported'],
    ['<line stroke="#000000"/>', 'color #000000 is not in the figure palette'],
    ['<rect/>', '<rect> needs a fill'],
    ['<marker orient="auto-start-reverse"/>', 'marker orient must be "auto"'],
    ['<text fill="#1A1A2E" font-size="11">a</text>', 'at least 12, received 11'],
    ['<text fill="#1A1A2E">a</text>', 'at least 12'],
    ['<text fill="#1A1A2E" font-size="12">&#945;</text>', 'Poppins has no "α"'],
  ])('rejects %s', (children, expectedMessage) => {
    expect(checkFigure(buildSvg(children))).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
