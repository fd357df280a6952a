import 'fake-indexeddb/auto';

import { downloadRecording, getDownloadUri } from './recordingDownloads.web';

function downloadResponse(workId, response) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  return downloadRecording(workId, 'http://127.0.0.1/recording.m4a');
}

function createInterruptedBody() {
  return new ReadableStream({
    start: (controller) => controller.enqueue(new Uint8Array(100)),
    pull: (controller) => controller.error(new Error('Connection reset')),
  });
}

it('stores a complete response', async () => {
  await downloadResponse('work-complete', new Response('audio'));

  expect(await getDownloadUri('work-complete')).toMatch(/^blob:/);
});

it.each([
  ['an interrupted body', () => new Response(createInterruptedBody())],
  ['status 403', () => new Response('Request has expired', { status: 403 })],
])('stores nothing after %s', async (_description, createResponse) => {
  await expect(downloadResponse('work-failed', createResponse())).rejects.toThrow();

  expect(await getDownloadUri('work-failed')).toBeNull();
});
