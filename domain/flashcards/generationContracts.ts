import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';
import { MODEL_FUNCTION_TIMEOUT_SECONDS } from '../corrections/correctionContracts';

export const MAX_NOTES_LENGTH = 20_000;

/** The cards are plain text. There are none when `notes` holds nothing to learn. */
export const GENERATE_CARDS = {
  name: 'generateCards',
  inputSchema: z.object({ notes: z.string().trim().min(1).max(MAX_NOTES_LENGTH) }),
  outputSchema: z.object({ cards: z.array(z.object({ front: z.string(), back: z.string() })) }),
  timeoutSeconds: MODEL_FUNCTION_TIMEOUT_SECONDS,
} satisfies CallableContract;
