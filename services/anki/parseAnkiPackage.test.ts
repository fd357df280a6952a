import { IMPORT_LIMITS } from '@/domain/anki/importLimits';
import {
  buildAnkiPackage,
  buildSampleNotes,
  buildZipArchive,
  encodeZstdZeros,
  PLACEHOLDER_NOTE,
} from '@/test/buildAnkiPackage';

import { parseAnkiPackage } from './parseAnkiPackage';

it.each(['anki2', 'anki21', 'anki21b'])('reads the %s format', async (format) => {
  const bytes = await buildAnkiPackage({
    format,
    deckPath: ['Bac', 'Română'],
    notes: [['țară', 'stat']],
  });

  expect(await parseAnkiPackage(bytes)).toMatchObject({
    title: 'Bac · Română',
    cards: [{ front: 'țară', back: 'stat' }],
    skippedNoteCount: 0,
  });
});

it.each(['anki2', 'anki21b'])('reads a large %s collection in order', async (format) => {
  const notes = Array.from({ length: 3_001 }, (_, index) => [`față ${index}`, 'verso']);

  const { cards } = await parseAnkiPackage(await buildAnkiPackage({ format, notes }));

  expect(cards.map(({ front, back }) => [front, back])).toEqual(notes);
});

it('keeps two notes with the same front', async () => {
  const bytes = await buildAnkiPackage({
    notes: [
      ['a', 'b'],
      ['a', 'c'],
    ],
  });

  expect((await parseAnkiPackage(bytes)).cards).toHaveLength(2);
});

it('counts skipped notes by reason', async () => {
  const bytes = await buildAnkiPackage({ notes: [['a', '']] });

  expect(await parseAnkiPackage(bytes)).toMatchObject({
    skippedNoteCount: 1,
    skippedCountsByReason: { emptySide: 1 },
  });
});

it('does not fall back to the placeholder when the collection is empty', async () => {
  const bytes = await buildAnkiPackage({ notes: [] });

  expect(await parseAnkiPackage(bytes)).toMatchObject({ cards: [], skippedNoteCount: 0 });
});

it.each([
  ['an empty file', async () => new Uint8Array()],
  ['a web page', async () => Uint8Array.from(Buffer.from('<!doctype html><title>404</title>'))],
  ['a truncated file', async () => (await buildAnkiPackage()).subarray(0, 600)],
  ['an archive without a collection', () => buildZipArchive({ media: '{}' })],
  [
    'a collection that is not SQLite',
    () => buildZipArchive({ 'collection.anki2': 'a'.repeat(999) }),
  ],
  ['a collection that is not zstd', () => buildZipArchive({ 'collection.anki21b': 'plain text' })],
  ['a placeholder alone', () => buildAnkiPackage({ format: 'anki2', notes: [PLACEHOLDER_NOTE] })],
])('rejects %s', async (_description, buildBytes) => {
  await expect(parseAnkiPackage(await buildBytes())).rejects.not.toHaveProperty('limitName');
});

it('rejects a collection with one changed bit', async () => {
  const bytes = await buildAnkiPackage({ notes: [['an', '1859']], compression: 'STORE' });
  bytes[Buffer.from(bytes).indexOf('1859')] ^= 1;

  await expect(parseAnkiPackage(bytes)).rejects.toThrow('crc32');
});

it('rejects after the signal is aborted', async () => {
  const abortController = new AbortController();
  const bytes = await buildAnkiPackage({ notes: buildSampleNotes(4) });

  const result = parseAnkiPackage(bytes, { signal: abortController.signal });
  abortController.abort();

  await expect(result).rejects.toThrow('aborted');
});

async function buildOversizedZipEntry() {
  const bytes = Buffer.from(await buildZipArchive({ 'collection.anki2': 'a' }));
  const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(IMPORT_LIMITS.collectionBytes + 1, sizeOffset);
  return bytes;
}

it.each([
  ['fileBytes', async () => new Uint8Array(IMPORT_LIMITS.fileBytes + 1)],
  ['collectionBytes', buildOversizedZipEntry],
  [
    'collectionBytes',
    () =>
      buildZipArchive({
        'collection.anki21b': encodeZstdZeros(10 * IMPORT_LIMITS.collectionBytes),
      }),
  ],
  [
    'noteCount',
    () =>
      buildAnkiPackage({
        notes: Array(IMPORT_LIMITS.noteCount + 1).fill(['a', 'b']),
        compression: 'STORE',
      }),
  ],
])('names the exceeded limit %s, case %#', async (limitName, buildBytes) => {
  await expect(parseAnkiPackage(await buildBytes())).rejects.toMatchObject({ limitName });
});
