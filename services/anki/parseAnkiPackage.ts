import type { Database, SqlValue } from 'sql.js';

import type { AnkiPackage } from '../../domain/anki/ankiTypes';
import { convertNote } from '../../domain/anki/convertNote';
import { getPackTitle } from '../../domain/anki/getPackTitle';
import { assertWithinLimit } from '../../domain/anki/importLimits';
import type { CardSides } from '../../domain/records/cardSchema';
import { openDatabase } from '../../generated/vendor/sqlite';
import { type Checkpoint, createCheckpoint, type ProgressOptions } from '../createCheckpoint';
import { extractCollection } from './extractCollection';

const EXTRACTION_PROGRESS_SHARE = 0.4;
const NOTES_PER_CHECKPOINT = 25;
const FIRST_SCHEMA_WITH_DECKS_TABLE = 15;
const PLACEHOLDER_NOTE_PATTERN =
  /^(?:Please update to the latest Anki version|This file requires a newer version of Anki)/;

type ParseOptions = ProgressOptions & {
  /** The source of the title when the decks have no common name. */
  fileName?: string;
};

function queryRows(database: Database, sql: string): SqlValue[][] {
  return database.exec(sql)[0]?.values ?? [];
}

function queryValue(database: Database, sql: string): SqlValue | undefined {
  return queryRows(database, sql)[0]?.[0];
}

/** Returns the path of each deck that holds a card. */
function readDeckPaths(database: Database): string[][] {
  // A card in a filtered deck has its home deck in `odid`.
  const deckRows = queryRows(database, 'select distinct iif(odid, odid, did) from cards');
  const usedIds = new Set(deckRows.map(([id]) => String(id)));

  if (Number(queryValue(database, 'select ver from col')) >= FIRST_SCHEMA_WITH_DECKS_TABLE) {
    // Filtering or sorting this table in SQL needs Anki's `unicase` collation.
    return queryRows(database, 'select id, name from decks')
      .filter(([id]) => usedIds.has(String(id)))
      .map(([, name]) => String(name).split('\u001F'));
  }
  const decksJson = String(queryValue(database, 'select decks from col'));
  return Object.entries<{ name: string }>(JSON.parse(decksJson))
    .filter(([id]) => usedIds.has(id))
    .map(([, { name }]) => name.split('::'));
}

async function readNotes(
  database: Database,
  checkpoint: Checkpoint,
): Promise<Omit<AnkiPackage, 'title'>> {
  const noteCount = Number(queryValue(database, 'select count(*) from notes'));
  assertWithinLimit('noteCount', noteCount);

  const cards: CardSides[] = [];
  const skippedCountsByReason = { emptySide: 0, imageOcclusion: 0, tooLong: 0 };
  const statement = database.prepare('select flds from notes order by id');
  for (let noteIndex = 0; statement.step(); noteIndex += 1) {
    if (noteIndex % NOTES_PER_CHECKPOINT === 0) await checkpoint(noteIndex / noteCount);
    const conversion = convertNote(String(statement.get()[0] ?? ''));
    if ('card' in conversion) cards.push(conversion.card);
    else skippedCountsByReason[conversion.skipReason] += 1;
  }
  return { cards, skippedNoteCount: noteCount - cards.length, skippedCountsByReason };
}

/** The placeholder collection is read only when damage has removed or renamed the real one. */
function assertNotPlaceholder(database: Database): void {
  const fields = String(queryValue(database, 'select flds from notes limit 1'));
  if (PLACEHOLDER_NOTE_PATTERN.test(fields))
    throw new Error('database is a placeholder collection');
}

/**
 * Reads an `.apkg` or `.colpkg` file as one plain-text card per note. Rejects with an
 * `ImportLimitError` past a limit, and with another error for an invalid file or after an abort.
 */
export async function parseAnkiPackage(
  bytes: Uint8Array,
  options: ParseOptions = {},
): Promise<AnkiPackage> {
  assertWithinLimit('fileBytes', bytes.length);
  const checkpoint = createCheckpoint(options);
  const collection = await extractCollection(bytes, (progress) =>
    checkpoint(progress * EXTRACTION_PROGRESS_SHARE),
  );

  const database = await openDatabase(collection);
  try {
    assertNotPlaceholder(database);
    const notes = await readNotes(database, (progress) =>
      checkpoint(EXTRACTION_PROGRESS_SHARE + progress * (1 - EXTRACTION_PROGRESS_SHARE)),
    );
    return { title: getPackTitle(readDeckPaths(database), options.fileName), ...notes };
  } finally {
    database.close();
  }
}
