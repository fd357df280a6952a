import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';

/** Opens `bytes`, or an empty database, without WebAssembly. The caller must `close()` it. */
export async function openDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}
