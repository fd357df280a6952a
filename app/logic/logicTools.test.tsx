import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@/test/renderApp';

function renderTool(path, subjectId = 'logic') {
  return renderApp({ subjects: [{ id: subjectId, syllabusVariants: [] }], path });
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('offers no Logic tool to a student who did not choose Logic', async () => {
  await renderTool('subjects', 'biology');
  await screen.findByText('Clasa a IX-a');

  expect(screen.queryByText('Verifică un silogism')).not.toBeOnTheScreen();
});

describe('syllogism checker', () => {
  it('acceptance 10: AAA-1 is valid, with a Venn diagram', async () => {
    await renderTool('subjects');

    await pressButton(/Verifică un silogism/);

    expect(await screen.findByText('Valid · aaa-1, Barbara')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Diagramă Venn/)).toBeOnTheScreen();
  });

  it('acceptance 10: AAA-2 is invalid because the middle term is undistributed', async () => {
    await renderTool('logic/syllogism');

    await pressControl('radio', 'Figura 2');

    expect(screen.getByText('Nevalid · aaa-2')).toBeOnTheScreen();
    expect(screen.getByText(/Termen mediu nedistribuit/)).toBeOnTheScreen();
  });

  it('marks the existence assumption of a mood chosen by name', async () => {
    await renderTool('logic/syllogism');

    await pressButton(/Cele 24 de moduri valide/);
    await pressControl('radio', /Darapti/);

    expect(screen.getByText(/Presupunem că M nu este vid/)).toBeOnTheScreen();
  });

  it("writes a premise with the student's terms", async () => {
    await renderTool('logic/syllogism');
    await pressButton(/Termenii tăi/);

    await typeText(/^M, la plural articulat/, 'mamiferele');
    await pressControl('radio', 'Toate mamiferele');
    await typeText(/^P, la plural/, 'vertebrate');
    await pressButton('Gata');

    expect(screen.getByText('Toate mamiferele sunt vertebrate')).toBeOnTheScreen();
  });
});

describe('conversion and obversion', () => {
  async function convertSentence(sentence) {
    await renderTool('logic/conversion');
    await typeText('Propoziția sau formula', sentence);
    await pressButton('Conversiune');
  }

  it("writes the converse in letters until it knows the new subject's gender", async () => {
    await convertSentence('nicio pasare nu e mamifer');

    expect(screen.getByText('PeS · Niciun P nu este S')).toBeOnTheScreen();
  });

  it('writes the converse in words with the gender that the student chose', async () => {
    await convertSentence('Niciun mamifer nu e pasăre');

    await pressControl('radio', 'Nicio pasăre');

    expect(screen.getByText('PeS · Nicio pasăre nu este mamifer')).toBeOnTheScreen();
  });

  it('says that SoP has no converse', async () => {
    await convertSentence('Unii elevi nu sunt sportivi');

    expect(screen.getByText('SoP nu are conversă')).toBeOnTheScreen();
  });

  it('opens the builder with a hint for a sentence that it cannot parse', async () => {
    await convertSentence('Unii elevi aleargă');

    expect(await screen.findByText(/Lipsește copula/)).toBeOnTheScreen();
  });
});

it('leaves the contrary of a false proposition undetermined', async () => {
  await renderTool('logic/square');

  await pressControl('radio', 'Falsă');

  expect(screen.getByText('SeP · nedeterminată')).toBeOnTheScreen();
});

describe('sentence builder', () => {
  async function buildSentence() {
    await renderTool('logic/builder');
    await pressControl('radio', 'Unele');
    await typeText(/^Subiectul/, 'păsări');
    await pressControl('radio', 'nu sunt');
    await typeText(/^Predicatul/, 'răpitoare');
  }

  it('shows the distribution of the terms', async () => {
    await buildSentence();

    expect(screen.getByText('P este distribuit')).toBeOnTheScreen();
  });

  it('keeps the type of a sentence whose subject contains a copula', async () => {
    await buildSentence();
    await typeText(/^Subiectul/, 'păsări care sunt mari');

    await pressButton(/pătratul logic/);

    expect(await screen.findByText('Dacă „Unii S nu sunt P” este:')).toBeOnTheScreen();
  });

  it('passes the sentence to the syllogism checker', async () => {
    await buildSentence();

    await pressButton(/concluzie/);

    expect(await screen.findByText('Deci: Unele păsări nu sunt răpitoare')).toBeOnTheScreen();
  });
});
