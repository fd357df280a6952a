import { z } from 'zod';

import { PHOTO_CONTENT_TYPE } from '@/domain/media/mediaKeys';

import {
  type LanguageModel,
  LanguageModelError,
  type ModelMessage,
  type ModelRequest,
} from './languageModel';

/** Below `MODEL_FUNCTION_TIMEOUT_SECONDS`, so that the function can still record the failure. */
const DEFAULT_TIMEOUT_MS = 120_000;

/** Low, so that the same answer gets nearly the same points each time. */
const TEMPERATURE = 0.2;

type ChatCompletionsSettings = {
  /** The URL before `/chat/completions`, such as `https://model.example.com/v1`. */
  baseUrl: string;
  modelName: string;
  /** Empty for a server that needs none. */
  apiKey: string;
  timeoutMs?: number;
};

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function formatMessage({ role, text, jpegBytes }: ModelMessage): object {
  if (!jpegBytes) return { role, content: text };
  // Ollama rejects a remote image URL.
  const url = `data:${PHOTO_CONTENT_TYPE};base64,${Buffer.from(jpegBytes).toString('base64')}`;
  return {
    role,
    content: [
      { type: 'text', text },
      { type: 'image_url', image_url: { url } },
    ],
  };
}

function getResponseFormat({ task, replyFormat, replySchema }: ModelRequest): object | undefined {
  if (replyFormat === 'text') return undefined;
  const schema = z.toJSONSchema(replySchema, { io: 'input' });
  return { type: 'json_schema', json_schema: { name: task, schema } };
}

async function fetchCompletion(
  { baseUrl, modelName, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: ChatCompletionsSettings,
  request: ModelRequest,
): Promise<{ status: number; body: string }> {
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey !== '' && { Authorization: `Bearer ${apiKey}` }),
  };
  const body = JSON.stringify({
    model: modelName,
    messages: request.messages.map(formatMessage),
    max_tokens: request.maxTokenCount,
    temperature: TEMPERATURE,
    response_format: getResponseFormat(request),
  });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    throw new LanguageModelError(signal.aborted ? 'timeout' : 'unreachable', String(error));
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new LanguageModelError('malformed', `a text of length ${text.length} is not JSON`);
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new LanguageModelError('malformed', z.prettifyError(result.error));
  return result.data;
}

/** A client of the chat-completions protocol, as llama.cpp, vLLM and Ollama serve it. */
export function createChatCompletionsModel(
  getSettings: () => ChatCompletionsSettings,
): LanguageModel {
  return {
    async generateReply(request) {
      const { status, body } = await fetchCompletion(getSettings(), request);
      if (status >= 300) throw new LanguageModelError('httpError', `status is ${status}`);

      const [choice] = parseValue(completionSchema, parseJson(body)).choices;
      if (choice.finish_reason === 'length') {
        throw new LanguageModelError('truncated', `maxTokenCount is ${request.maxTokenCount}`);
      }
      const content = choice.message.content ?? '';
      const reply = request.replyFormat === 'json' ? parseJson(content) : content;
      return parseValue(request.replySchema, reply);
    },
  };
}
