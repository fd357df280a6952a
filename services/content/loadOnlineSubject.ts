import { z } from 'zod';

import type { SubjectContent } from '@/domain/content/contentTypes';
import { coversOutline, getPayloadPath, getVersionPath } from '@/domain/content/onlineContent';
import { exerciseSchema } from '@/domain/exercises/exerciseSchema';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import type { AppServices } from '@/services/appServices';

import { getSubjectOutline } from './contentIndex';

export type ContentServices = Pick<AppServices, 'remoteStore' | 'keyValueStore'>;

type SubjectCopy = { version: string; content: SubjectContent };

const payloadSchema = z.object({ version: z.string(), json: z.string() });

const subjectContentSchema: z.ZodType<SubjectContent> = z.object({
  lessonsById: z.record(
    z.string(),
    z.object({ id: z.string(), version: z.int(), body: z.string() }),
  ),
  summariesByChapterId: z.record(z.string(), z.string()),
  exercisesById: z.record(z.string(), exerciseSchema),
  cardsById: z.record(
    z.string(),
    z.object({ id: z.string(), lessonId: z.string(), front: z.string(), back: z.string() }),
  ),
  figuresByPath: z.record(z.string(), z.string()),
});

/** The content is public, so its key has no owner and survives a sign-out. */
function getStorageKey(subjectId: SubjectId): string {
  return `onlineContent/${subjectId}`;
}

function parsePayload(payload: unknown): SubjectCopy {
  const { version, json } = payloadSchema.parse(payload);
  return { version, content: subjectContentSchema.parse(JSON.parse(json)) };
}

export async function readStoredCopy(
  subjectId: SubjectId,
  { keyValueStore }: ContentServices,
): Promise<SubjectCopy | undefined> {
  try {
    const [value] = await keyValueStore.getMany([getStorageKey(subjectId)]);
    return value ? parsePayload(JSON.parse(value)) : undefined;
  } catch {
    // A download replaces a damaged copy.
    return undefined;
  }
}

async function downloadContent(
  subjectId: SubjectId,
  { remoteStore, keyValueStore }: ContentServices,
): Promise<SubjectContent> {
  const payload = await remoteStore.getDocument(getPayloadPath(subjectId));
  const { content } = parsePayload(payload);
  await keyValueStore.setMany([[getStorageKey(subjectId), JSON.stringify(payload)]]);
  return content;
}

/** Resolves to the published content, or to `copy` when that is current or the server fails. */
async function updateCopy(
  subjectId: SubjectId,
  copy: SubjectCopy,
  services: ContentServices,
): Promise<SubjectContent> {
  try {
    const published = await services.remoteStore.getDocument(getVersionPath(subjectId));
    return published?.version === copy.version
      ? copy.content
      : await downloadContent(subjectId, services);
  } catch {
    return copy.content;
  }
}

/**
 * Downloads the subject the first time. Afterwards it opens from the device without waiting for the
 * network, and published corrections are stored for the next load.
 */
export async function loadOnlineSubject(
  subjectId: SubjectId,
  services: ContentServices,
): Promise<SubjectContent> {
  const copy = await readStoredCopy(subjectId, services);
  if (!copy) return downloadContent(subjectId, services);

  const updatedContent = updateCopy(subjectId, copy, services);
  return coversOutline(copy.content, getSubjectOutline(subjectId)) ? copy.content : updatedContent;
}
