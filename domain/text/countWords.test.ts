import { countWords } from './countWords';

it.each([
  ['', 0],
  [' – … , ! ', 0],
  ['Ion este un roman realist.', 5],
  ['Într-o zi s-a dus', 4],
  ['într\u2011o zi', 2],
  ['dom’le', 1],
  ['Ghiță – cârciumarul – cedează', 3],
  ['Ghiță—cârciumarul', 2],
  ['mere,pere.Apoi prune', 4],
  ['primul rând\r\n\r\nal doilea', 4],
  ['în 1920, cu 3,5 lei', 5],
  ['I.L. Caragiale ș.a.m.d.', 3],
  ['s\u0326coala\u0306 ro\u00ADmânească', 2],
  ['„ Luceafărul ”', 1],
])('counts the words of %j as %i', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
