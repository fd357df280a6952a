import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { z } from 'zod';

import { type HttpServer, startHttpServer } from '@/test/startHttpServer';

import { createChatCompletionsModel } from './chatCompletionsModel';
import type { ModelRequest } from './languageModel';
import { buildCardGenerationRequest } from './prompts/cardGenerationPrompt';
import { buildTranscriptionRequest } from './prompts/transcriptionPrompt';

const POINTS_REQUEST: ModelRequest = {
  task: 'correction',
  messages: [{ role: 'user', text: 'Corectează.' }],
  replyFormat: 'json',
  replySchema: z.object({ points: z.number() }),
  maxTokenCount: 100,
};

let server: HttpServer;

beforeEach(async () => {
  server = await startHttpServer();
  setReply('{"points": 3}');
});

afterEach(() => server.close());

function setReply(content: string | null, finishReason = 'stop') {
  server.setResponse(200, { choices: [{ finish_reason: finishReason, message: { content } }] });
}

function generateReply(request = POINTS_REQUEST, settings = {}) {
  const defaults = { baseUrl: `${server.url}/v1/`, modelName: 'grader', apiKey: 'secret' };
  return createChatCompletionsModel(() => ({ ...defaults, ...settings })).generateReply(request);
}

function getRequestBody() {
  return JSON.parse(server.requests[0]!.body);
}

it('returns the parsed reply', async () => {
  await expect(generateReply()).resolves.toEqual({ points: 3 });
});

it('posts to the configured address with the key', async () => {
  await generateReply();

  expect(server.requests).toMatchObject([
    { method: 'POST', url: '/v1/chat/completions', headers: { authorization: 'Bearer secret' } },
  ]);
});

it('sends no authorization header without a key', async () => {
  await generateReply(POINTS_REQUEST, { apiKey: '' });

  expect(server.requests[0]!.headers.authorization).toBeUndefined();
});

it('sends the model, the messages, the token limit and the JSON Schema', async () => {
  await generateReply();

  expect(getRequestBody()).toMatchObject({
    model: 'grader',
    messages: [{ role: 'user', content: 'Corectează.' }],
    max_tokens: 100,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'correction', schema: { required: ['points'] } },
    },
  });
});

it('sends a photo as a data URI', async () => {
  setReply('{"transcript": "Text"}');

  await generateReply(buildTranscriptionRequest(Uint8Array.of(0xff, 0xd8, 0xff)));

  expect(getRequestBody().messages[1].content[1]).toEqual({
    type: 'image_url',
    image_url: { url: 'data:image/jpeg;base64,/9j/' },
  });
});

it('returns a text reply without reading it as JSON', async () => {
  setReply(String.raw`$x \neq 0$`);

  const reply = generateReply({ ...POINTS_REQUEST, replyFormat: 'text', replySchema: z.string() });

  await expect(reply).resolves.toBe(String.raw`$x \neq 0$`);
});

it('restores TeX commands that the model escaped with one backslash', async () => {
  setReply(
    String.raw`{"cards": [{"front": "unu\ndoi", "back": "\\(\frac{\beta}{2} \neq \tau\\)"}]}`,
  );

  const reply = await generateReply(buildCardGenerationRequest('Notițe'));

  expect(reply).toEqual({
    cards: [{ front: 'unu\ndoi', back: String.raw`\(\frac{\beta}{2} \neq \tau\)` }],
  });
});

it.each([401, 429, 500])('rejects status %i', async (status) => {
  server.setResponse(status, { error: 'Refused' });

  await expect(generateReply()).rejects.toMatchObject({ reason: 'httpError' });
});

it('rejects a truncated reply even when it parses', async () => {
  setReply('{"points": 3}', 'length');

  await expect(generateReply()).rejects.toMatchObject({ reason: 'truncated' });
});

it.each(['Trei puncte', '{"points": "3"}', '{}', '', null])(
  'rejects the reply %p',
  async (reply) => {
    setReply(reply);

    await expect(generateReply()).rejects.toMatchObject({ reason: 'malformed' });
  },
);

it('rejects a response without choices', async () => {
  server.setResponse(200, { choices: [] });

  await expect(generateReply()).rejects.toMatchObject({ reason: 'malformed' });
});

it('rejects when no response arrives within timeoutMs', async () => {
  const unresponsiveServer = createServer();
  await once(unresponsiveServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(unresponsiveServer.address() as AddressInfo).port}`;

  const reply = generateReply(POINTS_REQUEST, { baseUrl, timeoutMs: 20 }).finally(() =>
    unresponsiveServer.close().closeAllConnections(),
  );

  await expect(reply).rejects.toMatchObject({ reason: 'timeout' });
});
