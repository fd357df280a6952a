import { getMaxTextLength } from '@/domain/simulations/answers';
import { listPaperItems } from '@/domain/simulations/paper';
import { PAPERS } from '@/generated/server/papers';
import { FakeSimulationServer } from '@/test/fakeSimulationServer';
import { ATTEMPT_ID } from '@/test/simulationFixtures';
import { createSignedInServices, SyncDevice } from '@/test/syncDevice';

import { saveAnswer } from './answers';
import { selectAttempts } from './attemptSelectors';
import { startAttempt } from './fetchAttempts';
import { storeQueuedResponses } from './storeResponses';
import { submitAttempt } from './submitAttempt';

jest.useFakeTimers();

it.each(PAPERS)('grades $id with maximum-length answers that JSON doubles', async (paper) => {
  const services = new FakeSimulationServer(paper).connectDevice(createSignedInServices());
  const device = await new SyncDevice(services).start();
  const { dispatch, getState } = device.store;
  const text = '"'.repeat(getMaxTextLength(paper.track));
  await dispatch(startAttempt(paper.id, ATTEMPT_ID));
  listPaperItems(paper.sections).forEach(({ id }) =>
    dispatch(saveAnswer(ATTEMPT_ID, id, { text })),
  );

  await dispatch(submitAttempt(ATTEMPT_ID));
  await device.runSync();
  await dispatch(storeQueuedResponses());

  expect(selectAttempts(getState())).toMatchObject([{ state: 'graded' }]);
});
