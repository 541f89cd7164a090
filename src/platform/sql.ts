import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/core/ports';
import { pathOf } from './files';

/** Only a browser can have the library open elsewhere, so a phone never waits. */
export async function openSql(_onWaiting: () => void): Promise<Sql> {
  const folder = new Directory(Paths.document, 'library');
  folder.create({ idempotent: true });
  // Finalizing every open statement before closing would free those of FTS5 twice.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const database = await openDatabaseAsync('journal.db', options, folder.uri);
  // Android has no folder of its own for SQLite's temporary files.
  const temporary = pathOf(Paths.cache.uri).replaceAll("'", "''");
  await database.getAllAsync(`pragma temp_store_directory = '${temporary}'`, []);
  return {
    query: (sql, params) => database.getAllAsync(sql, [...params]),
    close: () => database.closeAsync(),
  };
}
