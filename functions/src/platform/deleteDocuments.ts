import type { Query } from 'firebase-admin/firestore';

export async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  const deletions = docs.map((document) => writer.delete(document.ref));
  await Promise.all([...deletions, writer.close()]);
}
