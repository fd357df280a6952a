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

type Deck = { id: string; path: string[] };

type ParseOptions = ProgressOptions & {
  /** The source of the title when the decks have no common name. */
  fileName?: string;
};

function queryValue(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): SqlValue | undefined {
  return database.exec(sql, parameters)[0]?.values[0]?.[0];
}

function readDecks(database: Database): Deck[] {
  if (Number(queryValue(database, 'select ver from col')) >= FIRST_SCHEMA_WITH_DECKS_TABLE) {
    // Filtering or sorting this table in SQL needs Anki's `unicase` collation.
    const rows = database.exec('select id, name from decks')[0]?.values ?? [];
    return rows.map(([id, name]) => ({ id: String(id), path: String(name).split('\u001F') }));
  }
  const decksJson = String(queryValue(database, 'select decks from col'));
  const decksById: Record<string, { name: string }> = JSON.parse(decksJson);
  return Object.entries(decksById).map(([id, { name }]) => ({ id, path: name.split('::') }));
}

/** Returns false for an empty deck, and for a filtered one, whose cards have a nonzero `odid`. */
function hasOwnCards(database: Database, deck: Deck): boolean {
  return queryValue(database, 'select odid from cards where did = ? limit 1', [deck.id]) === 0;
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
    const deckPaths = readDecks(database)
      .filter((deck) => hasOwnCards(database, deck))
      .map(({ path }) => path);
    return { title: getPackTitle(deckPaths, options.fileName), ...notes };
  } finally {
    database.close();
  }
}
