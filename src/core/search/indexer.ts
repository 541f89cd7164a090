import { uniq } from 'es-toolkit';
import { CompiledQuery, sql } from 'kysely';
import { topics } from '../db/changes';
import { listOf, literal, type Db } from '../db/connect';
import { localValue } from '../db/local';
import { DAY } from '../limits';
import type { Job } from '../result';
import { fold } from '../text/fold';
import { tokenize } from '../text/tokens';
import type { Context } from '../write/context';
import type { Write } from '../write/writer';

/** Raise it whenever folding, tokens or the tables change: the index is then rebuilt. */
const INDEX_VERSION = 1;
const builtVersion = localValue('searchVersion', 0);

const OPTIONS = `content = '', contentless_delete = 1, tokenize = ascii, prefix = 2`;
const TABLES = { searchTitles: 'title', searchTexts: 'title, text' };

/** One segment a step and fewer merges: most of indexing's time is otherwise spent on those. */
const TUNING = { hashsize: 16_000_000, automerge: 8, pgsz: 8000 };

/** Bytes of text a transaction: little behind a writer's back, more when someone waits for it. */
const STEP = { background: 100_000, awaited: 1_200_000 };
const MOST_PAGES = 2000;

const IDS_A_DAY = 2 ** 20;
export const INDEX_PROGRESS = 'indexProgress';

/** A page's row id follows its entry date, so that the latest hits are found first. */
export function firstIdOf(day: string): number {
  return ((Date.parse(day) - Date.parse('0000-01-01')) / DAY) * IDS_A_DAY;
}

export type Indexer = ReturnType<typeof createIndexer>;

/** A write only marks a page as unindexed, so that autosave is cheap. This does the rest. */
export function createIndexer({ db, write, chores, changes, ports }: Context) {
  let checked = false;
  const unindexed = (on: Db) => on.selectFrom('records').where('indexed', '=', literal(0));

  async function remakeIfNeeded() {
    const { rows } =
      await sql`select 1 from sqlite_schema where name in ${listOf(Object.keys(TABLES))}`.execute(
        db,
      );
    if (rows.length === 2 && (await builtVersion.read(db)) === INDEX_VERSION) return;
    await write(async (write) => {
      for (const [table, columns] of Object.entries(TABLES)) {
        await sql.raw(`drop table if exists ${table}`).execute(write.db);
        await sql
          .raw(`create virtual table ${table} using fts5 (${columns}, ${OPTIONS})`)
          .execute(write.db);
      }
      for (const [name, value] of Object.entries(TUNING)) {
        await sql
          .raw(`insert into searchTexts (searchTexts, rank) values ('${name}', ${value})`)
          .execute(write.db);
      }
      await write.db
        .updateTable('records')
        .set({ indexed: 0, searchId: null })
        .where('kind', '=', 'page')
        .execute();
      await builtVersion.write(write, INDEX_VERSION);
    });
  }

  async function run(bytes: number, stopping: () => boolean, onStep?: (pages: number) => void) {
    if (!checked) await remakeIfNeeded();
    checked = true;
    while (!stopping() && (await unindexed(db).select('id').limit(1).executeTakeFirst())) {
      const pages = await write((write) => indexSome(write, bytes));
      onStep?.(pages);
      changes.announce([INDEX_PROGRESS]);
      await ports.clock.breathe();
    }
  }

  async function indexSome({ db }: Write, bytes: number) {
    const waiting = unindexed(db)
      .leftJoin('bodies', (on) => on.onRef('pageId', '=', 'id').onRef('origin', '=', 'version'))

      // As they lie on disk, so that a step reads and rewrites few blocks.
      .orderBy(sql`records.rowid`);
    const sizes = await waiting
      .select(sql<number | null>`octet_length(plainText)`.as('size'))
      .limit(Math.min(MOST_PAGES, bytes / 500))
      .execute();
    let total = 0;
    const count = Math.max(1, sizes.filter(({ size }) => (total += size ?? 0) <= bytes).length);
    const pages = await waiting
      .select(['id', 'searchId', 'title', 'entryDate', 'locked', 'plainText'])
      .limit(count)
      .execute();

    const old = listOf(pages.flatMap(({ searchId }) => searchId ?? []));
    for (const table of Object.keys(TABLES)) {
      await sql`delete from ${sql.table(table)} where rowid in ${old}`.execute(db);
    }
    const nextId = await idMaker(
      db,
      pages.flatMap(({ entryDate }) => entryDate ?? []),
    );
    const ids = pages.map(
      ({ id, entryDate, searchId }) => [id, entryDate && nextId(entryDate, searchId)] as const,
    );

    const rows: [number, string, string][] = [];
    for (const [at, page] of pages.entries()) {
      const text = page.locked ? '' : (page.plainText ?? '');
      if (page.entryDate)
        rows.push([ids[at]![1] as number, tokenize(fold(page.title)), tokenize(fold(text))]);
      await ports.clock.breathe();
    }
    // FTS5 starts a new segment whenever a row id is lower than the last.
    rows.sort((a, b) => a[0] - b[0]);
    await insert(
      db,
      'searchTitles',
      rows.map((row) => row.slice(0, 2)),
    );
    await insert(db, 'searchTexts', rows);
    await sql`
      update records set "indexed" = 1, searchId = value ->> 1
      from json_each(${JSON.stringify(ids)}) where records.id = value ->> 0`.execute(db);
    return pages.length;
  }

  /** Deleted tokens stay in the index until its segments are merged. Steps keep each write short. */
  async function scrub(stopping: () => boolean) {
    await run(STEP.background, stopping);
    for (const table of Object.keys(TABLES).map((name) => sql.table(name))) {
      const merge = (pages: number) =>
        write(async ({ db }) => {
          const changes = async () =>
            (await sql<{ n: number }>`select total_changes() as n`.execute(db)).rows[0]!.n;
          const before = await changes();
          await sql`insert into ${table} (${table}, rank) values ('merge', ${literal(pages)})`.execute(
            db,
          );
          return (await changes()) - before > 1;
        });
      // A negative number gathers every segment into one merge; a positive one goes on with it.
      while (!stopping() && (await merge(-64))) {
        while (!stopping() && (await merge(64))) await ports.clock.breathe();
      }
    }
  }

  chores.add({
    after: [topics.unindexed],
    delay: 3000,
    run: (stopping) => run(STEP.background, stopping),
  });

  async function backlog(): Promise<number> {
    return (
      await unindexed(db)
        .select(sql<number>`count(*)`.as('count'))
        .executeTakeFirstOrThrow()
    ).count;
  }

  async function catchUp({ signal, onProgress }: Job = {}): Promise<void> {
    const total = onProgress ? await backlog() : 0;
    let done = 0;
    await run(
      STEP.awaited,
      () => !!signal?.aborted,
      (pages) => onProgress?.((done += pages), total),
    );
  }

  return { catchUp, backlog, scrub };
}

/** Gives a page the next free row id of its day, or the one it has if that is of the day. */
async function idMaker(db: Db, days: string[]) {
  const { rows } = await sql<{ first: number; last: number | null }>`
    select value as first,
      (select max(searchId) from records where searchId >= value and searchId < value + ${IDS_A_DAY}) as last
    from json_each(${JSON.stringify(uniq(days).map(firstIdOf))})`.execute(db);
  const lasts = new Map(rows.map(({ first, last }) => [first, last ?? first]));
  return (day: string, current: number | null) => {
    const first = firstIdOf(day);
    if (current !== null && current >= first && current < first + IDS_A_DAY) return current;
    lasts.set(first, lasts.get(first)! + 1);
    return lasts.get(first)!;
  };
}

async function insert(db: Db, table: keyof typeof TABLES, rows: (string | number)[][]) {
  if (rows.length === 0) return;
  // Some drivers bind every number as a double, which FTS5 does not take for a row id.
  const tuple = `(cast(? as integer)${', ?'.repeat(rows[0]!.length - 1)})`;
  const statement = `insert into ${table} (rowid, ${TABLES[table]}) values ${rows.map(() => tuple).join()}`;
  await db.executeQuery(CompiledQuery.raw(statement, rows.flat()));
}
