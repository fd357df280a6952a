import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { sortMessages } from '@/domain/corrections/correction';
import { ASK_TUTOR } from '@/domain/corrections/correctionContracts';
import { type TutorMessage, tutorMessageSchema } from '@/domain/corrections/correctionSchemas';
import { getRequestFailure, type RequestFailure } from '@/domain/corrections/requestFailure';
import type { TutorDraft } from '@/domain/records/correctionDraftSchemas';
import { getCollectionPath } from '@/domain/sync/syncProtocol';
import { usePremiumAction } from '@/hooks/subscription/usePremiumAction';
import { usePersistedQuery } from '@/hooks/sync/usePersistedQuery';
import { useSaveQueryData } from '@/hooks/sync/useSaveQueryData';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectTutorDraft, updateTutorDraft } from '@/store/corrections/tutorDrafts';

import { useEntitlementRefresh } from './useEntitlementRefresh';

const messagesSchema = z.array(tutorMessageSchema);

type Question = NonNullable<TutorDraft['unansweredQuestion']>;

type TutorChat = {
  messages: TutorMessage[];
  /** A question with no reply. Without `failure`, the reply is on its way. */
  unansweredQuestion: { text: string; failure: RequestFailure | undefined } | undefined;
  composerText: string;
  setComposerText: (text: string) => void;
  sendComposerText: () => void;
  sendStarter: (text: string) => void;
  retryQuestion: () => void;
  dismissQuestion: () => void;
};

export function useTutorChat(uid: string, correctionId: string): TutorChat {
  const dispatch = useAppDispatch();
  const { functionsClient, remoteStore } = useServices();
  const saveQueryData = useSaveQueryData();
  const draft = useAppSelector((state) => selectTutorDraft(state, correctionId));
  const queryKey = ['tutorMessages', correctionId];
  const { data: messages = [] } = usePersistedQuery({
    queryKey,
    schema: messagesSchema,
    queryFn: () =>
      remoteStore.listDocuments(getCollectionPath(uid, 'tutorMessages'), {
        where: [['correctionId', '==', correctionId]],
      }),
  });

  function updateDraft(changes: Partial<TutorDraft>): void {
    dispatch(updateTutorDraft(correctionId, changes));
  }

  const request = useMutation({
    mutationFn: (question: Question) =>
      functionsClient.callFunction(ASK_TUTOR, { correctionId, ...question }),
    onSuccess: async (response) => {
      await saveQueryData(queryKey, response.messages);
      updateDraft({ unansweredQuestion: null });
    },
  });

  function askQuestion(text: string): void {
    const unansweredQuestion = { messageId: randomUUID(), text: text.trim() };
    updateDraft({ unansweredQuestion });
    request.mutate(unansweredQuestion);
  }

  // The reply can arrive with `messages` alone, when the app closed during the request.
  const isAnswered = messages.some(({ id }) => id === draft.unansweredQuestion?.messageId);
  const question = isAnswered ? null : draft.unansweredQuestion;
  const failure = request.isPending ? undefined : getRequestFailure(request.error);
  useEntitlementRefresh([failure]);

  return {
    messages: sortMessages(messages),
    unansweredQuestion: question ? { text: question.text, failure } : undefined,
    composerText: draft.text,
    setComposerText: (text) => updateDraft({ text }),
    sendComposerText: usePremiumAction('sendComposerText', () => {
      askQuestion(draft.text);
      updateDraft({ text: '' });
    }),
    sendStarter: usePremiumAction('sendStarter', askQuestion),
    retryQuestion: usePremiumAction('retryQuestion', () => {
      if (question) request.mutate(question);
    }),
    dismissQuestion: () => updateDraft({ unansweredQuestion: null }),
  };
}
