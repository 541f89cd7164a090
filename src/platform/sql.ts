import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/core/ports';

/** Only a browser can have the library open elsewhere, so a phone never waits. */
export async function openSql(_onWaiting: () => void): Promise<Sql> {
  const folder = new Directory(Paths.document, 'library');
  folder.create({ idempotent: true });
  // Finalizing every open statement before closing would free those of FTS5 twice.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const database = await openDatabaseAsync('journal.db', options, folder.uri);
  return {
    query: (sql, params) => database.getAllAsync(sql, [...params]),
    close: () => database.closeAsync(),
  };
}
