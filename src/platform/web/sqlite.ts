import sqlite3InitModule from '@sqlite.org/sqlite-wasm';

export const DATABASE = '/journal.db';

/** The pool of OPFS files that holds the database. Only one worker can have it at a time. */
export async function openPool() {
  const sqlite3 = await sqlite3InitModule();
  // Without `preserveOnInitFailure`, one failed attempt deletes the whole database.
  const options = { preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite3.installOpfsSAHPoolVfs(options);
    } catch (error) {
      // A tab that has just closed holds its files for a moment longer than its lock.
      if (attempt === 8) throw error;
      await new Promise((resume) => setTimeout(resume, 50 * attempt));
    }
  }
}
