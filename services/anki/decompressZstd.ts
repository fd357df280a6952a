import { Decompress } from 'fzstd';

import { assertWithinLimit } from '../../domain/anki/importLimits';
import { CollectionBuffer } from './CollectionBuffer';
import type { Checkpoint } from '../createCheckpoint';

/** Small, because repetitive input expands to megabytes between two checkpoints. */
const INPUT_CHUNK_BYTES = 512;

// The frame header, from section 3.1.1.1 of RFC 8878.
const MAGIC_NUMBER = 0xfd2fb528;
const DESCRIPTOR_OFFSET = 4;
const WINDOW_OFFSET = 5;
const SINGLE_SEGMENT_FLAG = 0b0010_0000;
const WIDE_CONTENT_SIZE_FLAG = 0b1000_0000;
const MIN_WINDOW_EXPONENT = 10;

/** Returns about how much fzstd allocates before it decodes a block, or 0 for at most 64 KB. */
function getWindowBytes(frame: Uint8Array): number {
  const view = new DataView(frame.buffer, frame.byteOffset, frame.byteLength);
  if (view.getUint32(0, true) !== MAGIC_NUMBER) throw new Error('frame has no zstd magic number');

  const descriptor = view.getUint8(DESCRIPTOR_OFFSET);
  if (descriptor & SINGLE_SEGMENT_FLAG) {
    return descriptor & WIDE_CONTENT_SIZE_FLAG ? view.getUint32(WINDOW_OFFSET, true) : 0;
  }
  return 2 ** (MIN_WINDOW_EXPONENT + (view.getUint8(WINDOW_OFFSET) >> 3));
}

/** Decodes as a stream, because a frame need not declare its decompressed size. */
export async function decompressZstd(
  frame: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  assertWithinLimit('collectionBytes', getWindowBytes(frame));
  const buffer = new CollectionBuffer();
  const decoder = new Decompress((chunk) => buffer.appendChunk(chunk));
  for (let offset = 0; offset < frame.length; offset += INPUT_CHUNK_BYTES) {
    await checkpoint(offset / frame.length);
    const endOffset = offset + INPUT_CHUNK_BYTES;
    decoder.push(frame.subarray(offset, endOffset), endOffset >= frame.length);
  }
  return buffer.getBytes();
}
