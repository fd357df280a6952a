import { MAX_CARD_SIDE_LENGTH } from '../records/cardSchema';
import { convertNote } from './convertNote';

const convertFields = (...fields) => convertNote(fields.join('\u001F'));

it.each([
  ['unu<br>doi<div>trei</div>', 'unu\ndoi\ntrei'],
  ['<div>unu</div>\r\n<div><br></div><div>doi</div>', 'unu\n\ndoi'],
  ['<b>ț</b>ară', 'țară'],
  ['a &lt; b,&nbsp;e&#x301', 'a < b, e\u0301'],
  ['a < b', 'a < b'],
  ['&lt;b&gt;', '<b>'],
  ['2*3*4, a_1_b, 5$ sau 6$', '2*3*4, a_1_b, 5$ sau 6$'],
  ['\\(x^2\\) \\[x^2\\]', '\\(x^2\\) \\[x^2\\]'],
  ['[$]x^2[/$] [$$]x^2[/$$]', '\\(x^2\\) \\[x^2\\]'],
  ['[latex]aria $l^2$[/latex]', 'aria \\(l^2\\)'],
  ['a <img src="a.png"> [sound:a.mp3]<style>b { color: red }</style>c', 'a c'],
  ['H<sub>2</sub>O, 10<sup>-3</sup>, e<sup>x+1</sup>', 'H₂O, 10⁻³, e^(x+1)'],
  ['<ul><li><p>a</p></li></ul><ol><li>b</li><li>c</li></ol>', '• a\n1. b\n2. c'],
  ['<table><tr><td>1</td><td>2</td></tr><tr><td>3</td></tr></table>', '1 | 2\n3'],
  ['<pre>if (a)\n  b();</pre>', 'if (a)\n  b();'],
])('converts the field %j', (field, expectedText) => {
  expect(convertFields(field, 'verso').card.front).toBe(expectedText);
});

it.each([
  ['În {{c1::1859::an}}', 'În [an]', 'În 1859'],
  ['{{c1::a}} și {{c2::b}}', '[…] și […]', 'a și b'],
  ['{{c1::\\(\\frac{a}{b}\\)}}', '[…]', '\\(\\frac{a}{b}\\)'],
  ['{{c1::\\(x^{a^{b}}\\)}}', '[…]', '\\(x^{a^{b}}\\)'],
  ['{{c1::a {{c2::b}} c}}.', '[…].', 'a b c.'],
  ['Începe cu {{c1::{}}', 'Începe cu […]', 'Începe cu {'],
])('hides and reveals the cloze %j', (field, front, back) => {
  expect(convertFields(field, '')).toEqual({ card: { front, back } });
});

it('appends the second field to a revealed cloze', () => {
  expect(convertFields('{{c1::1859}}', 'Mica Unire').card.back).toBe('1859\n\nMica Unire');
});

it('ignores fields after the second', () => {
  expect(convertFields('a', 'b', 'c')).toEqual({ card: { front: 'a', back: 'b' } });
});

it.each([
  ['emptySide', ['<img src="a.png">', 'b']],
  ['emptySide', ['a', '[sound:a.mp3]&nbsp;<br>']],
  ['emptySide', ['a']],
  ['emptySide', ['Harta: {{c1::<img src="a.png">}}', '']],
  ['imageOcclusion', ['{{c1::image-occlusion:rect:left=.1}}', 'b']],
  ['tooLong', ['a', 'b'.repeat(MAX_CARD_SIDE_LENGTH + 1)]],
])('skips a note as %s, case %#', (skipReason, fields) => {
  expect(convertFields(...fields)).toEqual({ skipReason });
});

it('measures a side after its markup is removed', () => {
  expect(convertFields('a', `<b>${'b'.repeat(MAX_CARD_SIDE_LENGTH)}</b>`)).toHaveProperty('card');
});
