import { correctAnswer } from '@/functions/src/corrections/correctAnswer';
import { createChatCompletionsModel } from '@/functions/src/languageModel/chatCompletionsModel';
import type { CallableDefinition } from '@/functions/src/platform/defineCallable';

import { SUBMISSION } from '../correctionFixtures';
import { startHttpServer } from '../startHttpServer';
import { callHandler, createTestServerServices } from './testServer';
import { createTestUser } from './testUsers';

export type CorrectionServer = Awaited<ReturnType<typeof startCorrectionServer>>;

/** A Premium student on an empty project, whose real model client calls a loopback server. */
export async function startCorrectionServer() {
  const modelServer = await startHttpServer();
  const settings = { baseUrl: modelServer.url, modelName: 'grader', apiKey: '' };
  const languageModel = createChatCompletionsModel(() => settings);
  const services = createTestServerServices({ languageModel });
  const { uid } = await createTestUser({ services, isPremium: true });

  function setModelReply(reply: string | object, finishReason = 'stop') {
    const message = { content: typeof reply === 'string' ? reply : JSON.stringify(reply) };
    modelServer.setResponse(200, { choices: [{ finish_reason: finishReason, message }] });
  }

  function callFunction<Output>(definition: CallableDefinition<Output>, input: object) {
    return callHandler(definition, services, { uid, input });
  }

  return {
    services,
    uid,
    modelServer,
    setModelReply,
    callFunction,
    setModelPoints: (...requirementPoints: number[]) =>
      setModelReply({
        grades: requirementPoints.map((points, index) => {
          return { requirementNumber: index + 1, comment: 'Lipsește un pas.', points };
        }),
      }),
    getLastPrompt: () => modelServer.requests.at(-1)?.body,
    submitAnswer: (fields = {}) => callFunction(correctAnswer, { ...SUBMISSION, ...fields }),
    getDocumentReference: (path: string) => services.firestore.doc(`users/${uid}/${path}`),
    readDocument: async (path: string) =>
      (await services.firestore.doc(`users/${uid}/${path}`).get()).data(),
  };
}
