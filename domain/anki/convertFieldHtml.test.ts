import fc from 'fast-check';

import { convertHtmlToText } from '../text/convertHtmlToText';
import { convertFieldHtml } from './convertFieldHtml';

const LEAF_NODES = [
  'a',
  'ț',
  ' ',
  '&nbsp;',
  '<br>',
  '<br />',
  '<img src="a>b.png" />',
  '>',
  '&lt;',
  '\n',
];
const TAG_PAIRS = [
  ['<div>', '</div>'],
  ['<b>', '</b>'],
  ['<span style="color: red">', '</span>'],
  ['<sup>', '</sup>'],
];

const { html: htmlArbitrary } = fc.letrec((tie) => ({
  html: fc.array(tie('node'), { maxLength: 4 }).map((nodes) => nodes.join('')),
  node: fc.oneof({ maxDepth: 2 }, fc.constantFrom(...LEAF_NODES), tie('element')),
  element: fc
    .tuple(fc.constantFrom(...TAG_PAIRS), tie('html'))
    .map(([[openingTag, closingTag], content]) => `${openingTag}${content}${closingTag}`),
}));

it('returns the same text as the HTML parser', () => {
  const property = fc.property(htmlArbitrary, (html) => {
    const field = `x${html}y`;

    expect(convertFieldHtml(field)).toBe(convertHtmlToText(field));
  });

  fc.assert(property, { seed: 2027, numRuns: 500 });
});
