import type { Firestore } from 'firebase-admin/firestore';

import { listPublishedDocuments } from './publishedDocuments';

const CATALOGUE_COLLECTIONS = ['simulations', 'pastPapers'];

/** Writes the online subjects and both catalogues in one batch, and deletes withdrawn entries. */
export async function publishDocuments(firestore: Firestore): Promise<number> {
  const fieldsByPath = listPublishedDocuments();
  const batch = firestore.batch();
  fieldsByPath.forEach((fields, path) => batch.set(firestore.doc(path), fields));

  for (const collection of CATALOGUE_COLLECTIONS) {
    const references = await firestore.collection(collection).listDocuments();
    references
      .filter(({ path }) => !fieldsByPath.has(path))
      .forEach((reference) => batch.delete(reference));
  }
  await batch.commit();
  return fieldsByPath.size;
}
