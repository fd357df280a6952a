import { sortMessages } from '@/domain/corrections/correction';
import { ASK_TUTOR } from '@/domain/corrections/correctionContracts';
import {
  correctionSchema,
  type TutorMessage,
  tutorMessageSchema,
} from '@/domain/corrections/correctionSchemas';
import { getCollectionPath, getRecordPath } from '@/domain/sync/syncProtocol';

import { assertNotDeleted } from '../account/deletedUsers';
import { buildTutoringRequest } from '../languageModel/prompts/tutoringPrompt';
import { defineCallable } from '../platform/defineCallable';
import { RefusalError } from '../platform/errors';
import { assertPremium } from '../subscription/assertPremium';
import { loadTaskContext } from './loadTaskContext';

/** A question is stored together with its reply, so a failed call leaves nothing to clean up. */
export const askTutor = defineCallable(
  ASK_TUTOR,
  async ({ uid, input: { correctionId, messageId, text } }, services) => {
    const { firestore, languageModel, clock } = services;
    await assertPremium(uid, services);
    const document = await firestore.doc(getRecordPath(uid, 'corrections', correctionId)).get();
    if (document.get('status') !== 'done') throw new RefusalError('correctionNotFound');
    const correction = correctionSchema.parse(document.data());

    const collection = firestore.collection(getCollectionPath(uid, 'tutorMessages'));
    const { docs } = await collection.where('correctionId', '==', correctionId).get();
    const history = sortMessages(docs.map((message) => tutorMessageSchema.parse(message.data())));
    if (history.some(({ id }) => id === messageId)) return { messages: history };

    // `sentAt` orders the conversation, so it must grow with every message.
    const sentAt = Math.max(clock.getNowMs(), (history.at(-1)?.sentAt ?? 0) + 1);
    const question: TutorMessage = { id: messageId, correctionId, role: 'user', text, sentAt };
    const { task } = await loadTaskContext(firestore, uid, correction);
    const request = buildTutoringRequest(task, correction, [...history, question]);
    const reply: TutorMessage = {
      id: `${messageId}.reply`,
      correctionId,
      role: 'tutor',
      text: await languageModel.generateReply(request),
      sentAt: sentAt + 1,
    };

    await assertNotDeleted(firestore, uid);
    await firestore
      .batch()
      .set(collection.doc(question.id), question)
      .set(collection.doc(reply.id), reply)
      .commit();
    return { messages: [...history, question, reply] };
  },
);
