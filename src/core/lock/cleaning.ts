import { sql } from 'kysely';
import { topics } from '../db/changes';
import type { Photos } from '../photos/photos';
import type { Indexer } from '../search/indexer';
import type { Context } from '../write/context';
import { sealingKey } from '../write/sealing';
import { traces } from '../write/traces';
import type { Reformer } from './reform';

/**
 * Removes what is left readable after pages are locked or deleted forever. It runs behind the
 * writer's back, and starts over at the next launch if it is cut short.
 */
export function addCleaning(
  context: Context,
  photos: Photos,
  reformer: Reformer,
  indexer: Indexer,
) {
  const { db, write, ports, chores } = context;

  async function clean(stopping: () => boolean) {
    const noted = await traces.read(db);
    if (noted === 0) return;

    const { rows } = await sql<{ id: string }>`
      select id from records indexed by lockedPages where locked = 1 and exists (
        select 1 from photos where pageId = records.id and keyId is null and localPath is not null)`.execute(
      db,
    );
    for (const { id } of rows) {
      if (!stopping()) await reformer.sealPhotos(id, await sealingKey(db, id));
    }
    await photos.sweep();
    await ports.cache.remove('shared');
    await indexer.scrub(stopping);
    if (stopping()) return;
    await sql`pragma wal_checkpoint(truncate)`.execute(db);

    await write(async (write) => {
      if ((await traces.read(write.db)) === noted) await traces.write(write, 0);
    });
  }

  return chores.add({ after: [topics.traces], delay: 200, run: clean });
}
