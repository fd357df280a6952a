import { z } from 'zod';

import { BackendError } from '@/domain/backend/BackendError';
import { eraseOwnerData } from '@/store/persistence/ownerData';
import { createSignedInServices, SyncDevice } from '@/test/syncDevice';

import { enqueueRequest, removeRequest, selectRequestState } from './requestQueue';

jest.useFakeTimers();

const contract = {
  name: 'submitAnswer',
  inputSchema: z.object({ answer: z.string() }),
  outputSchema: z.object({ score: z.number(), comment: z.string().optional() }),
};

const handleRequest = jest.fn();
let device: SyncDevice;

beforeEach(async () => {
  device = await new SyncDevice(createSignedInServices()).start();
  handleRequest.mockReset().mockResolvedValue({ score: 7 });
  device.services.functionsClient.setHandler(contract, handleRequest);
});

afterEach(() => device.close());

async function submitAnswer(requestId = 'first') {
  device.store.dispatch(enqueueRequest(contract, requestId, { answer: requestId }));
  await jest.advanceTimersByTimeAsync(0);
}

function getRequestState(requestId = 'first') {
  return selectRequestState(device.store.getState(), contract, requestId);
}

it('sends a request at once and keeps its response across a restart', async () => {
  await submitAnswer();

  await device.restart();

  expect(getRequestState()).toEqual({ status: 'completed', output: { score: 7 } });
});

it('counts an offline request as a waiting change', async () => {
  device.services.networkMonitor.setIsOnline(false);

  await submitAnswer();

  expect(getRequestState()).toEqual({ status: 'waiting', failureReason: 'offline' });
  expect(await device.countPendingChanges()).toBe(1);
});

it('sends offline requests in order after a restart', async () => {
  device.services.networkMonitor.setIsOnline(false);
  for (const requestId of ['c', 'a', 'b']) await submitAnswer(requestId);
  await device.restart();
  device.services.networkMonitor.setIsOnline(true);

  await device.runSync();

  expect(handleRequest.mock.calls.map(([{ answer }]) => answer)).toEqual(['c', 'a', 'b']);
});

it('ignores a repeated requestId', async () => {
  await submitAnswer();
  await submitAnswer();

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('sends a removed requestId again', async () => {
  await submitAnswer();
  device.store.dispatch(removeRequest(contract, 'first'));

  await submitAnswer();

  expect(handleRequest).toHaveBeenCalledTimes(2);
});

it('retries after a server failure', async () => {
  handleRequest.mockRejectedValueOnce(new BackendError('failed'));
  await submitAnswer();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(getRequestState()?.status).toBe('completed');
});

it('stops retrying when the response is too long to store', async () => {
  handleRequest.mockResolvedValue({ score: 7, comment: 'a'.repeat(400_000) });

  await submitAnswer();

  expect(getRequestState()).toEqual({ status: 'refused', refusalCode: 'invalidOutput' });
});

describe('a refused request', () => {
  beforeEach(async () => {
    handleRequest.mockRejectedValueOnce(new BackendError('refused', { refusalCode: 'weekClosed' }));
    await submitAnswer();
  });

  it('shows its refusalCode and is not retried', async () => {
    await device.runSync();

    expect(getRequestState()).toEqual({ status: 'refused', refusalCode: 'weekClosed' });
  });

  it('can be queued again', async () => {
    await submitAnswer();

    expect(getRequestState()?.status).toBe('completed');
  });
});

it('keeps a request waiting while another account is signed in', async () => {
  device.services.auth.setUserId('dan');

  await submitAnswer();

  expect(getRequestState()).toEqual({ status: 'waiting', failureReason: 'unauthenticated' });
});

it('discards a response that arrives after sign-out', async () => {
  handleRequest.mockImplementation(async () => {
    await device.close();
    await eraseOwnerData(device.services, 'ana');
    return { score: 7 };
  });

  await submitAnswer();

  expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
});
