import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_NOTE_HTML_LENGTH } from '@/domain/records/noteSchema';
import { convertHtmlToText } from '@/domain/text/convertHtmlToText';
import { saveRecord } from '@/store/records/recordThunks';
import { pressButton, renderApp, restartApp } from '@/test/renderApp';
import { TEST_ACCOUNT } from '@/test/signInActions';
import { webViewHandle } from '@/test/webViewMock';

jest.mock('@/domain/text/convertHtmlToText', () => ({
  convertHtmlToText: jest.fn(
    jest.requireActual('@/domain/text/convertHtmlToText').convertHtmlToText,
  ),
}));

const LESSON_ID = 'bio-cell';
const SUBJECTS = [{ id: 'biology', syllabusVariants: [] }];

function renderWithNote(path, html = '<p>Ribozomii fac proteine</p>') {
  return renderApp({
    subjects: SUBJECTS,
    path,
    seedStore: (dispatch) => dispatch(saveRecord('notes', { id: LESSON_ID, html })),
  });
}

function findEditor() {
  return screen.findByLabelText('Textul notiței');
}

/** Sends the messages of the editor's page: a content update, then the reply to `get-html`. */
async function typeHtml(content) {
  const { onMessage } = (await findEditor()).props;
  const sendMessage = (message) => onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  await act(async () => {
    sendMessage({ type: 'content-update' });
    const { messageId } = JSON.parse(webViewHandle.postMessage.mock.lastCall[0]).payload.payload;
    sendMessage({ type: 'send-html-back', payload: { messageId, content } });
  });
}

it('saves a note as it is typed, and lists it after a restart', async () => {
  const services = await renderApp({ subjects: SUBJECTS, path: `lesson/${LESSON_ID}` });
  await pressButton('Notițele mele');

  await typeHtml('<p>ADN &lt; <strong>cromozom</strong></p>');
  await restartApp(services, 'notes');

  expect(await screen.findByText('ADN < cromozom')).toBeOnTheScreen();
});

it('opens the editor with the stored note', async () => {
  await renderWithNote(`notes/${LESSON_ID}`);

  expect((await findEditor()).props.injectedJavaScriptBeforeContentLoaded).toContain(
    'Ribozomii fac proteine',
  );
});

it('does not reload the editor for its own change', async () => {
  await renderWithNote(`notes/${LESSON_ID}`);

  await typeHtml('<p>Text nou</p>');

  expect((await findEditor()).props.injectedJavaScriptBeforeContentLoaded).not.toContain(
    'Text nou',
  );
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reopens the editor with the latest text after %s',
  async (eventName) => {
    await renderWithNote(`notes/${LESSON_ID}`);
    await typeHtml('<p>Text nou</p>');

    fireEvent(await findEditor(), eventName);

    expect((await findEditor()).props.injectedJavaScriptBeforeContentLoaded).toContain('Text nou');
  },
);

it('names the limit when a note is too long', async () => {
  await renderWithNote(`notes/${LESSON_ID}`);

  await typeHtml('a'.repeat(MAX_NOTE_HTML_LENGTH + 1));

  expect(screen.getByText(/100.000 de caractere/)).toBeOnTheScreen();
});

it('leaves an emptied note out of the list', async () => {
  await renderWithNote('notes', '<p></p>');

  expect(await screen.findByText('Încă nu ai notițe')).toBeOnTheScreen();
});

it("keeps the account's note when a guest who emptied theirs signs in", async () => {
  const services = await renderWithNote(`notes/${LESSON_ID}`);
  await typeHtml('<p></p>');
  screen.unmount();

  await renderApp({
    services,
    account: TEST_ACCOUNT,
    path: 'notes',
    seedStore: (dispatch) =>
      dispatch(saveRecord('notes', { id: LESSON_ID, html: '<p>Nucleul</p>' })),
  });

  expect(await screen.findByText('Nucleul')).toBeOnTheScreen();
});

it('makes a card from a line of the note', async () => {
  await renderWithNote(`notes/${LESSON_ID}`);
  await pressButton('Fă un card');

  fireEvent.changeText(await screen.findByLabelText(/^Față/), 'Ce fac ribozomii?');
  await pressButton('Ribozomii fac proteine');
  await pressButton('Alege pachetul');
  await pressButton('Salvează');

  expect(await screen.findByText(/1 card.*Din notițele mele/)).toBeOnTheScreen();
});

it('does not parse the note again on a keystroke in the card', async () => {
  await renderWithNote(`notes/${LESSON_ID}`);
  await pressButton('Fă un card');
  const frontField = await screen.findByLabelText(/^Față/);
  convertHtmlToText.mockClear();

  fireEvent.changeText(frontField, 'C');

  expect(convertHtmlToText).not.toHaveBeenCalled();
});
