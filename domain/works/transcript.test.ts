import { parseTranscript } from './transcript';

function listTexts(script) {
  return parseTranscript(script).paragraphs.map((sentences) => sentences.map(({ text }) => text));
}

it.each([
  ['Cine vine? Ștefan vine. Încet!', ['Cine vine?', 'Ștefan vine.', 'Încet!']],
  ['Spune „Vino!” Apoi tace. „Plumb” începe.', ['Spune „Vino!”', 'Apoi tace.', '„Plumb” începe.']],
  ['Proști... dar mulți.', ['Proști... dar mulți.']],
  ['Un rând\ncontinuă.', ['Un rând continuă.']],
])('splits %j into sentences', (script, expectedTexts) => {
  expect(listTexts(script)).toEqual([expectedTexts]);
});

it.each(['\n\n', '\r\n\r\n', '\n \n\n'])('starts a paragraph after %j', (separator) => {
  expect(listTexts(`Unu.${separator}Doi.\n`)).toEqual([['Unu.'], ['Doi.']]);
});

it('estimates a minute for 140 words', () => {
  expect(parseTranscript('cuvânt '.repeat(140)).durationSeconds).toBe(60);
});
