import { z } from 'zod';

import type { CallableContract } from '../backend/callableContract';

export const FORBIDDEN_KEY_CODE = 'forbiddenStorageKey';

const keyInputSchema = z.object({ storageKey: z.string().max(300) });
const urlOutputSchema = z.object({ url: z.string().nullable() });

export const GET_PHOTO_UPLOAD_URL = {
  name: 'getPhotoUploadUrl',
  inputSchema: z.object({
    pageId: z.string().regex(/^[\w-]{1,128}$/),
    byteCount: z.int().positive(),
  }),
  outputSchema: z.object({ url: z.string(), storageKey: z.string() }),
} satisfies CallableContract;

export const GET_PHOTO_URL = {
  name: 'getPhotoUrl',
  inputSchema: keyInputSchema,
  outputSchema: urlOutputSchema,
} satisfies CallableContract;

export const REMOVE_PHOTO = {
  name: 'removePhoto',
  inputSchema: keyInputSchema,
  outputSchema: z.object({}),
} satisfies CallableContract;

export const GET_AUDIO_URL = {
  name: 'getAudioUrl',
  inputSchema: keyInputSchema,
  outputSchema: urlOutputSchema,
  isPublic: true,
} satisfies CallableContract;
