// The layout of a central directory header, from section 4.3.12 of the ZIP specification.
const SIGNATURE = 0x02014b50;
const CRC32_OFFSET = 16;
const SIZE_OFFSET = 24;
const NAME_LENGTH_OFFSET = 28;
const NAME_OFFSET = 46;
const ZIP64_SIZE_MARKER = 0xffffffff;

type ZipEntryHeader = {
  /** A signed 32-bit integer. */
  crc32: number;
  /** Null for a ZIP64 entry, which stores its size elsewhere. */
  uncompressedBytes: number | null;
};

/**
 * Reads the two values that JSZip does not expose. Its own `checkCRC32` option inflates every media
 * file, without a size limit.
 */
export function readZipEntryHeader(archive: Uint8Array, entryName: string): ZipEntryHeader {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  for (let offset = archive.length - NAME_OFFSET; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) !== SIGNATURE) continue;
    if (view.getUint16(offset + NAME_LENGTH_OFFSET, true) !== entryName.length) continue;
    const nameBytes = archive.subarray(offset + NAME_OFFSET).subarray(0, entryName.length);
    if (String.fromCharCode(...nameBytes) !== entryName) continue;

    const size = view.getUint32(offset + SIZE_OFFSET, true);
    return {
      crc32: view.getInt32(offset + CRC32_OFFSET, true),
      uncompressedBytes: size === ZIP64_SIZE_MARKER ? null : size,
    };
  }
  throw new Error(`entryName ${entryName} is not in the central directory`);
}
