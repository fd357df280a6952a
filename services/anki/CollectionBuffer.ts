import { assertWithinLimit } from '../../domain/anki/importLimits';

/** Accumulates decompressed chunks, and throws as soon as they exceed the collection limit. */
export class CollectionBuffer {
  byteLength = 0;
  private readonly chunks: Uint8Array[] = [];

  appendChunk(chunk: Uint8Array): void {
    this.byteLength += chunk.length;
    assertWithinLimit('collectionBytes', this.byteLength);
    this.chunks.push(chunk);
  }

  getBytes(): Uint8Array {
    const bytes = new Uint8Array(this.byteLength);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}
