import { millisecondsInDay } from 'date-fns/constants';

import { getPhotoKey, MAX_PHOTO_BYTE_COUNT } from '@/domain/media/mediaKeys';
import { buildCorrection, SUBMISSION } from '@/test/correctionFixtures';
import { TEST_NOW_MS } from '@/test/createTestServices';
import { type CorrectionServer, startCorrectionServer } from '@/test/emulator/correctionServer';
import { callHandler } from '@/test/emulator/testServer';
import { createTestUser } from '@/test/emulator/testUsers';

import { generateCards } from '../flashcards/generateCards';
import type { CallableDefinition } from '../platform/defineCallable';
import { askTutor } from './askTutor';
import { correctAnswer } from './correctAnswer';
import { deletePhotoPage } from './deletePhotoPage';
import { transcribePhotoPage } from './transcribePhotoPage';

jest.mock('@/generated/server/correctionTasks', () => ({
  CORRECTION_TASKS: [jest.requireActual('@/test/correctionFixtures').CORRECTION_TASK],
}));

const PAGE = { correctionId: SUBMISSION.id, pageId: 'page-1' };
const QUESTION = { correctionId: SUBMISSION.id, messageId: 'message-1', text: 'De ce x<2?' };

let server: CorrectionServer;

beforeEach(async () => {
  server = await startCorrectionServer();
});

afterEach(() => server.modelServer.close());

async function callAsOtherStudent(definition: CallableDefinition<unknown>, input: object) {
  const { uid } = await createTestUser({ services: server.services, isPremium: true });
  return callHandler(definition, server.services, { uid, input });
}

describe.each<[string, CallableDefinition<unknown>, object]>([
  ['correctAnswer', correctAnswer, SUBMISSION],
  ['transcribePhotoPage', transcribePhotoPage, PAGE],
  ['askTutor', askTutor, QUESTION],
  ['generateCards', generateCards, { notes: 'Notițe' }],
])('access to %s', (_name, definition, input) => {
  it('is refused to a guest', async () => {
    const call = callHandler(definition, server.services, { input });

    await expect(call).rejects.toMatchObject({ refusalCode: 'signedOut' });
  });

  it('is refused to a free user', async () => {
    const call = callHandler(definition, server.services, { uid: 'free-user', input });

    await expect(call).rejects.toMatchObject({ refusalCode: 'premiumRequired' });
  });

  it('is refused to an expired user', async () => {
    server.services.clock.setNowMs(TEST_NOW_MS + 366 * millisecondsInDay);

    const call = server.callFunction(definition, input);

    await expect(call).rejects.toMatchObject({ refusalCode: 'premiumRequired' });
  });
});

describe('a photo page', () => {
  let photosByKey: Map<string, Buffer>;

  beforeEach(() => {
    photosByKey = new Map([[getPhotoKey(server.uid, PAGE.pageId), Buffer.from('jpeg')]]);
    server.services.objectStore = {
      ...server.services.objectStore,
      getObject: async (key) => photosByKey.get(key) ?? null,
      deleteObject: async (key) => void photosByKey.delete(key),
    };
    server.setModelReply({ transcript: 'Scris de mână' });
  });

  it('is transcribed once, however often it is requested', async () => {
    await server.callFunction(transcribePhotoPage, PAGE);
    server.modelServer.setResponse(500);

    const response = await server.callFunction(transcribePhotoPage, PAGE);

    expect(response).toEqual({ transcript: 'Scris de mână' });
  });

  it('is not readable by another student', async () => {
    await server.callFunction(transcribePhotoPage, PAGE);

    const call = callAsOtherStudent(transcribePhotoPage, PAGE);

    await expect(call).rejects.toMatchObject({ refusalCode: 'photoNotFound' });
  });

  it('is refused above 5 MB', async () => {
    photosByKey.set(getPhotoKey(server.uid, PAGE.pageId), Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1));

    const call = server.callFunction(transcribePhotoPage, PAGE);

    await expect(call).rejects.toMatchObject({ refusalCode: 'photoTooLarge' });
  });

  it('is deleted with its transcript', async () => {
    await server.callFunction(transcribePhotoPage, PAGE);

    await server.callFunction(deletePhotoPage, PAGE);

    expect(photosByKey.size).toBe(0);
    expect(await server.readDocument('photoPages/page-1')).toBeUndefined();
  });
});

describe('askTutor', () => {
  beforeEach(async () => {
    await server.getDocumentReference(`corrections/${SUBMISSION.id}`).set(buildCorrection());
    server.setModelReply('Prima explicație');
  });

  it.each(['Enunțul', SUBMISSION.answerText, 'Punctaj: 1 din 3. Lipsește un pas.', QUESTION.text])(
    'tells the model %p',
    async (expectedText) => {
      await server.callFunction(askTutor, QUESTION);

      expect(server.getLastPrompt()).toContain(expectedText);
    },
  );

  it('returns the conversation in order', async () => {
    await server.callFunction(askTutor, QUESTION);
    server.setModelReply('A doua explicație');

    const input = { ...QUESTION, messageId: 'message-0', text: 'Și apoi?' };
    const { messages } = await server.callFunction(askTutor, input);

    const expectedTexts = [QUESTION.text, 'Prima explicație', 'Și apoi?', 'A doua explicație'];
    expect(messages.map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('answers a repeated messageId once', async () => {
    const firstResponse = await server.callFunction(askTutor, QUESTION);

    await expect(server.callFunction(askTutor, QUESTION)).resolves.toEqual(firstResponse);
  });

  it("refuses another student's correction", async () => {
    const call = callAsOtherStudent(askTutor, QUESTION);

    await expect(call).rejects.toMatchObject({ refusalCode: 'correctionNotFound' });
  });

  it('refuses 2,001 characters', async () => {
    const call = server.callFunction(askTutor, { ...QUESTION, text: 'a'.repeat(2_001) });

    await expect(call).rejects.toMatchObject({ refusalCode: 'invalidInput' });
  });
});

describe('generateCards', () => {
  it("returns the model's cards", async () => {
    const reply = { cards: [{ front: 'Ce este celula?', back: 'Unitatea vieții' }] };
    server.setModelReply(reply);

    await expect(server.callFunction(generateCards, { notes: 'Celula' })).resolves.toEqual(reply);
  });

  it('refuses 20,001 characters', async () => {
    const call = server.callFunction(generateCards, { notes: 'a'.repeat(20_001) });

    await expect(call).rejects.toMatchObject({ refusalCode: 'invalidInput' });
  });
});
