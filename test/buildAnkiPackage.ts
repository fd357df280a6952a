import JSZip from 'jszip';

import { openDatabase } from '@/generated/vendor/sqlite';

type CollectionFormat = 'anki2' | 'anki21' | 'anki21b';

type PackageOptions = {
  /** The fields of each note. */
  notes?: string[][];
  format?: CollectionFormat;
  deckPath?: string[];
  compression?: 'STORE' | 'DEFLATE';
};

const DECK_ID = 2;
const NOTE_TYPE_ID = 3;
const FIRST_NOTE_ID = 1_700_000_000_000;
const ZSTD_BLOCK_BYTES = 128 * 1024;
/** The magic number, no content size and a window of 128 KB. */
const ZSTD_FRAME_HEADER = Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd, 0x00, 0x38);
const ZSTD_BLOCK_TYPES = { raw: 0, runLength: 1 };

export const PLACEHOLDER_NOTE = ['Please update to the latest Anki version, then retry.', ''];

function buildZstdBlock(type: keyof typeof ZSTD_BLOCK_TYPES, size: number, content: Uint8Array) {
  const header = Buffer.alloc(3);
  header.writeUIntLE((size << 3) | (ZSTD_BLOCK_TYPES[type] << 1), 0, 3);
  return Buffer.concat([header, content]);
}

function buildZstdFrame(blocks: Uint8Array[]) {
  const emptyLastBlock = Uint8Array.of(1, 0, 0);
  return new Uint8Array(Buffer.concat([ZSTD_FRAME_HEADER, ...blocks, emptyLastBlock]));
}

/** Uses uncompressed blocks, because Node 20 has no zstd encoder. */
function encodeZstd(bytes: Uint8Array) {
  const blocks = [];
  for (let offset = 0; offset < bytes.length; offset += ZSTD_BLOCK_BYTES) {
    const content = bytes.subarray(offset, offset + ZSTD_BLOCK_BYTES);
    blocks.push(buildZstdBlock('raw', content.length, content));
  }
  return buildZstdFrame(blocks);
}

/** Returns a small frame that expands to at least `byteCount` zeros. */
export function encodeZstdZeros(byteCount: number) {
  const block = buildZstdBlock('runLength', ZSTD_BLOCK_BYTES, Uint8Array.of(0));
  return buildZstdFrame(Array(Math.ceil(byteCount / ZSTD_BLOCK_BYTES)).fill(block));
}

async function buildCollection(notes: string[][], deckPath: string[], schemaVersion: 11 | 18) {
  const database = await openDatabase();
  database.run(`
    create table col (id integer primary key, ver, conf, models, decks);
    create table notes (id integer primary key, guid, mid, mod, usn, tags, flds, sfld);
    create table cards (id integer primary key, nid integer, did integer, ord, mod, usn, type,
      queue, due, ivl, factor, reps, lapses, left, odue, odid, flags, data);
    create index ix_cards_sched on cards (did, queue, due);
    create index ix_cards_nid on cards (nid);
    begin;
  `);
  const noteType = { id: NOTE_TYPE_ID, flds: [{ name: 'Front' }, { name: 'Back' }], tmpls: [] };
  const deck = { id: DECK_ID, name: deckPath.join('::') };
  database.run("insert into col values (1, ?, '{}', ?, ?)", [
    schemaVersion,
    JSON.stringify({ [NOTE_TYPE_ID]: noteType }),
    schemaVersion === 11 ? JSON.stringify({ [DECK_ID]: deck }) : '',
  ]);
  if (schemaVersion === 18) {
    database.run('create table decks (id integer primary key, name)');
    database.run("insert into decks values (1, 'Default'), (?, ?)", [
      DECK_ID,
      deckPath.join('\u001F'),
    ]);
  }

  const insertNote = database.prepare(
    "insert into notes values (?1, hex(?1), ?2, ?1, -1, '', ?3, ?4)",
  );
  const insertCard = database.prepare(
    "insert into cards values (?1, ?1, ?2, 0, ?1, -1, 0, 0, ?3, 0, 0, 0, 0, 0, 0, 0, 0, '')",
  );
  notes.forEach((fields, index) => {
    const noteId = FIRST_NOTE_ID + index;
    insertNote.run([noteId, NOTE_TYPE_ID, fields.join('\u001F'), fields[0] ?? '']);
    insertCard.run([noteId, DECK_ID, index]);
  });
  database.run('commit');
  const bytes = database.export();
  database.close();
  return bytes;
}

export function buildZipArchive(
  entries: Record<string, Uint8Array | string>,
  compression: PackageOptions['compression'] = 'DEFLATE',
) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression });
}

/** Builds a package with the tables that importers read. Newer formats get a placeholder too. */
export async function buildAnkiPackage({
  notes = [['Anul Micii Uniri', '1859']],
  format = 'anki21b',
  deckPath = ['Date istorice'],
  compression,
}: PackageOptions = {}) {
  const collection =
    format === 'anki21b'
      ? encodeZstd(await buildCollection(notes, deckPath, 18))
      : await buildCollection(notes, deckPath, 11);
  const entries = {
    'collection.anki2': await buildCollection([PLACEHOLDER_NOTE], ['Default'], 11),
    [`collection.${format}`]: collection,
    media: '{}',
  };
  return buildZipArchive(entries, compression);
}

/** Returns equal numbers of plain, HTML, formula and cloze notes. */
export function buildSampleNotes(noteCount: number): string[][] {
  return Array.from({ length: noteCount / 4 }).flatMap((_, index) => [
    [
      `În ce an a avut loc Mica Unire? (${index})`,
      'În 1859, prin unirea Moldovei cu Țara Românească.',
    ],
    [
      `Ce rol are <b>mitocondria</b>? (${index})`,
      `<div>Produce&nbsp;<span style="color: red">ATP</span></div><div>prin respirație celulară</div><img src="${index}.png">`,
    ],
    [`Derivata lui \\(x^{${index + 3}}\\)`, `[$]${index + 3}x^{${index + 2}}[/$]`],
    [`Numărul ${index} este urmat de {{c1::${index + 1}::succesor}}.`, ''],
  ]);
}
