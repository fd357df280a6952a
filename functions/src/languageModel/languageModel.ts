import type { z } from 'zod';

export type ModelTask = 'correction' | 'transcription' | 'tutoring' | 'cardGeneration';

export type ModelMessage = {
  role: 'system' | 'user' | 'assistant';
  text: string;
  jpegBytes?: Uint8Array;
};

export type ModelRequest<Reply = unknown> = {
  task: ModelTask;
  messages: ModelMessage[];
  replyFormat: 'json' | 'text';
  replySchema: z.ZodType<Reply>;
  maxTokenCount: number;
};

export type LanguageModel = {
  /** Rejects with a `LanguageModelError` unless a complete reply matches `replySchema`. */
  generateReply<Reply>(request: ModelRequest<Reply>): Promise<Reply>;
};

type FailureReason = 'timeout' | 'unreachable' | 'httpError' | 'truncated' | 'malformed';

/** Holds no part of the prompt or the reply, because errors are logged. */
export class LanguageModelError extends Error {
  constructor(
    readonly reason: FailureReason,
    detail: string,
  ) {
    super(`The language model failed with reason ${reason}: ${detail}`);
    this.name = 'LanguageModelError';
  }
}
