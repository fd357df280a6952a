import { buf as calculateCrc32 } from 'crc-32';
import JSZip from 'jszip';

import { assertWithinLimit } from '../../domain/anki/importLimits';
import { CollectionBuffer } from './CollectionBuffer';
import type { Checkpoint } from '../createCheckpoint';
import { decompressZstd } from './decompressZstd';
import { readZipEntryHeader } from './readZipEntryHeader';

const ZSTD_ENTRY_NAME = 'collection.anki21b';
/** Newest first: beside a newer entry, `collection.anki2` holds only a placeholder note. */
const ENTRY_NAMES = [ZSTD_ENTRY_NAME, 'collection.anki21', 'collection.anki2'];

/** JSZip documents `internalStream`, but its type declarations omit it. */
type ZipEntry = JSZip.JSZipObject & {
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
};

type InflatedEntry = { buffer: CollectionBuffer; crc32: number };

function inflateEntry(
  entry: ZipEntry,
  declaredBytes: number | null,
  checkpoint: Checkpoint,
): Promise<InflatedEntry> {
  return new Promise((resolve, reject) => {
    const buffer = new CollectionBuffer();
    let crc32 = 0;
    const stream = entry.internalStream('uint8array');

    // A failure leaves the stream paused.
    async function consumeChunk(chunk: Uint8Array, progress: number): Promise<void> {
      stream.pause();
      buffer.appendChunk(chunk);
      if (declaredBytes !== null && buffer.byteLength > declaredBytes) {
        throw new Error(`${entry.name} is longer than declaredBytes ${declaredBytes}`);
      }
      crc32 = calculateCrc32(chunk, crc32);
      await checkpoint(progress);
      stream.resume();
    }

    stream
      .on('data', (chunk, { percent }) => consumeChunk(chunk, percent / 100).catch(reject))
      .on('error', reject)
      .on('end', () => resolve({ buffer, crc32 }))
      .resume();
  });
}

/** Resolves to the SQLite file inside an Anki package. Media entries are never inflated. */
export async function extractCollection(
  archive: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(archive);
  const [entry] = ENTRY_NAMES.flatMap((name) => zip.file(name) ?? []);
  if (!entry) throw new Error(`archive must contain one of ${ENTRY_NAMES.join(', ')}`);

  const header = readZipEntryHeader(archive, entry.name);
  assertWithinLimit('collectionBytes', header.uncompressedBytes ?? 0);

  const isZstd = entry.name === ZSTD_ENTRY_NAME;
  const { buffer, crc32 } = await inflateEntry(
    entry as ZipEntry,
    header.uncompressedBytes,
    (progress) => checkpoint(isZstd ? 0 : progress),
  );
  const bytes = buffer.getBytes();
  if (crc32 !== header.crc32) {
    throw new Error(`crc32 of ${entry.name} must be ${header.crc32}, received ${crc32}`);
  }
  return isZstd ? decompressZstd(bytes, checkpoint) : bytes;
}
