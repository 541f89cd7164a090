import { sql } from 'kysely';
import type { CloudError, Outgoing, Pushed } from '../cloud';
import { BATCH, listOf, literal, type Db } from '../db/connect';
import { upsert } from '../db/upsert';
import { loadKeys } from '../lock/keys';
import { toStored } from '../write/change';
import type { Write } from '../write/writer';
import { doomCopies, idOf, noteBatch, noteCopies } from './copies';
import { checkPages, planPhotos } from './photoPlan';
import { receive, setTags } from './receive';
import type { Run } from './state';
import { withBodies, writeItem, type Item } from './wire';

/** A record that keeps meeting newer copies waits for the next run. */
const MOST_ROUNDS = 3;

interface Parcel extends Outgoing {
  item: Item;
  /** The record's count of changes when it was read: a later change keeps it pending. */
  pending?: number;
}

export interface PushReport {
  /** What is still not in the cloud, by the ids of its copies. */
  unsent: Set<string>;
  /** Why, if the cloud refused any of it. */
  error?: CloudError;
}

export async function pendingKeys(db: Db): Promise<Parcel[]> {
  const sent = await db.selectFrom('cloudKeys').selectAll().execute();
  return (await loadKeys(db)).flatMap((key) => {
    const payload = writeItem({ key });
    const theirs = sent.find(({ id }) => id === key.id);
    if (theirs?.payload === payload) return [];
    return { id: key.id, kind: 'key', payload, tag: theirs?.tag ?? undefined, item: { key } };
  });
}

/** Sends all that is pending, key records first, except pages whose photos have yet to go. */
export async function pushAll(run: Run): Promise<PushReport> {
  for (let round = 1; ; round++) {
    const { conflicts, ...report } = await pushOnce(run);
    if (conflicts === 0 || round === MOST_ROUNDS) return report;
  }
}

async function pushOnce(run: Run) {
  const { cloud, db, write } = run;
  const report: PushReport & { conflicts: number } = { unsent: new Set(), conflicts: 0 };
  const pending = await db
    .selectFrom('records')
    .select('id')
    .where('pending', '>', literal(0))
    .orderBy('kind')
    .orderBy('id')
    .execute();
  let parcels: Parcel[] = [];
  let characters = 0;

  async function send() {
    const sent = parcels;
    [parcels, characters] = [[], 0];
    if (sent.length === 0) return;
    const pushed = await cloud.push(sent);
    await write((write) => settle(write, sent, pushed));
    pushed.outcomes.forEach((outcome, index) => {
      if (outcome.is !== 'saved') report.unsent.add(idOf(sent[index]!.item));
      if (outcome.is === 'conflict') report.conflicts += 1;
      if (outcome.is === 'failed') report.error = outcome.error;
    });
    if (report.error && report.error.fault !== 'unfit') throw report.error;
  }

  async function add(parcel: Parcel) {
    characters += parcel.payload.length;
    const { records, characters: most } = cloud.pushLimit;
    if (parcels.push(parcel) >= records || characters >= most) await send();
  }

  for (const parcel of await pendingKeys(db)) await add(parcel);
  for (let done = 0; done < pending.length;) {
    const ids = pending.slice(done, done + BATCH).map(({ id }) => id);
    const { ready, held, count } = await write((write) => pack(write, ids, cloud.pushLimit));
    for (const id of held) report.unsent.add(id);
    for (const parcel of ready) await add(parcel);
    done += count;
    await run.pause({ step: 'sending', done, total: pending.length });
  }
  await send();
  return report;
}

/** Reads the first of these records, as many as one push could hold, and at least one. */
async function pack({ db }: Write, ids: string[], limit: { characters: number }) {
  const { rows: sizes } = await sql<{ size: number }>`
    select (select coalesce(sum(octet_length(data)), 0) from bodies where pageId = value) as size
    from json_each(${JSON.stringify(ids)}) order by key`.execute(db);
  let count = 0;
  for (let room = limit.characters; room > 0 && count < ids.length; count++) {
    room -= sizes[count]!.size;
  }
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('id', 'in', listOf(ids.slice(0, count)))
    .execute();
  const stored = rows.map(toStored);
  const plans = await planPhotos(db, stored);
  await checkPages(db, plans);
  const held = plans.filter(({ blocksPush }) => blocksPush).map(({ pageId }) => pageId);
  const free = stored.filter(({ row }) => !held.includes(row.id));
  const records = await withBodies(
    db,
    free.map(({ record }) => record),
  );
  const ready = records.map((record, index): Parcel => {
    const { id, kind, pending, remoteChangeTag } = free[index]!.row;
    const item = { record };
    return { id, kind, pending, item, payload: writeItem(item), tag: remoteChangeTag ?? undefined };
  });
  return { ready, held, count };
}

async function settle(write: Write, parcels: Parcel[], { batch, outcomes }: Pushed) {
  const { db } = write;
  const saved: [string, number][] = [];
  const tags = new Map<string, string | null>();
  for (const [index, outcome] of outcomes.entries()) {
    const { id, kind, payload, pending } = parcels[index]!;
    const isGone = outcome.is === 'conflict' && !outcome.theirs;
    if (outcome.is !== 'saved' && !isGone) continue;
    const tag = (outcome.is === 'saved' && outcome.tag) || null;
    if (kind === 'key') {
      await upsert(db, 'cloudKeys', ['id'], [{ id, tag, payload: isGone ? null : payload }]);
      continue;
    }
    if (!batch) tags.set(id, tag);
    if (!isGone) saved.push([id, pending!]);
  }
  await sql`
    update records set pending = 0 from json_each(${JSON.stringify(saved)})
    where records.id = value ->> 0 and pending = value ->> 1`.execute(db);
  await setTags(db, tags);

  if (batch) {
    const copies = parcels.map(({ item, payload }) => ({ item, weight: payload.length }));
    await noteCopies(db, batch, copies);
    await noteBatch(db, batch);
    await doomCopies(
      db,
      parcels.map(({ item }) => item),
    );
  }
  await receive(
    write,
    outcomes.flatMap((outcome) => (outcome.is === 'conflict' && outcome.theirs) || []),
  );
}
