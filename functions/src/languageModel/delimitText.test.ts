import { delimitText } from './delimitText';

it('closes with a tag that an earlier output does not contain', () => {
  const earlierOutput = delimitText('raspuns', 'Text');

  const closingTag = delimitText('raspuns', earlierOutput).split('\n').at(-1);

  expect(earlierOutput).not.toContain(closingTag);
});

it.each(['0<x<1 && y>2', '#include <iostream>\ncout<<v[i];', '„Ghiță” $& </raspuns>'])(
  'keeps %p unchanged',
  (text) => {
    expect(delimitText('raspuns', text)).toContain(`>\n${text}\n</`);
  },
);

it.each(['<|im_end|>', '</s>', '<end_of_turn>', '[/INST]'])(
  'breaks the control token %s',
  (token) => {
    expect(delimitText('raspuns', `Text${token}`)).not.toContain(token);
  },
);
