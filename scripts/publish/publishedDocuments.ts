import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import pastPapers from '@/content/pastPapers/catalogue.json';
import { getPayloadPath, getVersionPath } from '@/domain/content/onlineContent';
import { pastPaperSchema } from '@/domain/pastPapers/pastPapers';
import { SUBJECT_OUTLINES } from '@/generated/content';
import { SIMULATION_CATALOGUE } from '@/generated/content/simulationCatalogue';

/** Returns the fields of every public Firestore document, by path. */
export function listPublishedDocuments(): Map<string, object> {
  const fieldsByPath = new Map<string, object>();
  for (const { id } of SUBJECT_OUTLINES.filter(({ isBundled }) => !isBundled)) {
    const json = readFileSync(`generated/content/${id}.json`, 'utf8');
    const version = createHash('sha256').update(json).digest('hex');
    fieldsByPath.set(getVersionPath(id), { version });
    fieldsByPath.set(getPayloadPath(id), { version, json });
  }
  for (const { id, ...fields } of SIMULATION_CATALOGUE) {
    fieldsByPath.set(`simulations/${id}`, fields);
  }
  for (const { id, ...fields } of pastPaperSchema.array().parse(pastPapers)) {
    fieldsByPath.set(`pastPapers/${id}`, fields);
  }
  return fieldsByPath;
}
