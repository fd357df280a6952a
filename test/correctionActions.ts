import { fireEvent, screen } from '@testing-library/react-native';

import {
  ASK_TUTOR,
  CORRECT_ANSWER,
  TRANSCRIBE_PHOTO_PAGE,
} from '@/domain/corrections/correctionContracts';
import type { Correction, TutorMessage } from '@/domain/corrections/correctionSchemas';
import type { EntitlementStatus } from '@/domain/subscription/entitlement';

import { buildCorrection } from './correctionFixtures';
import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { mockSignInPage, TEST_ACCOUNT } from './signInActions';
import { mockSubscription } from './subscriptionActions';

export const TUTOR_REPLY = 'Ai sărit un pas.';

export function storeCorrection({ remoteStore }: TestServices, correction: Correction) {
  const path = `users/${TEST_ACCOUNT.uid}/corrections/${correction.id}`;
  remoteStore.documentsByPath.set(path, correction);
  return correction;
}

/** Returns services on which every paid call succeeds. The nth transcript is `Textul n`. */
export function mockCorrectionServer(status: EntitlementStatus = 'premium') {
  const services = mockSubscription(status);
  const { functionsClient } = services;
  let transcriptCount = 0;

  mockSignInPage(services);
  functionsClient.setHandler(CORRECT_ANSWER, (submission) =>
    storeCorrection(services, buildCorrection(submission)),
  );
  functionsClient.setHandler(TRANSCRIBE_PHOTO_PAGE, () => {
    transcriptCount += 1;
    return { transcript: `Textul ${transcriptCount}` };
  });
  functionsClient.setHandler(ASK_TUTOR, ({ correctionId, messageId, text }) => {
    const messages: TutorMessage[] = [
      { id: messageId, correctionId, role: 'user', text, sentAt: 1 },
      { id: 'reply', correctionId, role: 'tutor', text: TUTOR_REPLY, sentAt: 2 },
    ];
    return { messages };
  });
  return services;
}

/** Starts the app for a Romanian student, signed in unless `options` says otherwise. */
export function renderStudentApp(options: Parameters<typeof renderApp>[0]) {
  return renderApp({
    account: TEST_ACCOUNT,
    subjects: [{ id: 'romanian', syllabusVariants: ['real'] }],
    ...options,
  });
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function listCallInputs({ functionsClient }: TestServices, contract: { name: string }) {
  return functionsClient.calls
    .filter(({ name }) => name === contract.name)
    .map(({ input }) => input);
}
