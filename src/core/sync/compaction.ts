// Replaces batches. One is removed only after this device has itself sent all its records again,
// so two devices that do this at once cannot each rely on what the other removes.
import { sql } from 'kysely';
import { listOf, literal, type Db } from '../db/connect';
import { noteRemoved } from './pull';
import type { Run } from './state';

/** In characters. Each batch costs a new device a request, so few may be thinner than this. */
const THIN = 256 * 1024;
const MOST_THIN = 32;
const MOST_REPLACED = 40;

/** For each batch, the ids of what it holds. */
type Holdings = Map<string, string[]>;

const refsOf = (rows: { ref: string }[]) => rows.map(({ ref }) => ref);

function batches(db: Db, replaced: 0 | 1) {
  return db.selectFrom('cloudBatches').select('ref').where('replaced', '=', replaced);
}

const holdsWaiting = sql<string>`(select batch from cloudWaiting where batch is not null)`;
const holdsDoomed = sql<string>`(select batch from cloudCopies where doomed = ${literal(1)})`;

export async function thinBatches(db: Db): Promise<string[]> {
  const thin = batches(db, 0).where('weight', '<', THIN).where('ref', 'not in', holdsWaiting);
  const refs = refsOf(await thin.execute());
  return refs.length > MOST_THIN ? refs : [];
}

export async function doomedBatches(db: Db): Promise<string[]> {
  const doomed = batches(db, 0).where('ref', 'in', holdsDoomed);
  return refsOf(await doomed.where('ref', 'not in', holdsWaiting).execute());
}

/** Makes all that these batches hold pending. No pull may come between this and the push. */
export async function resend({ write }: Run, refs: string[]): Promise<Holdings> {
  const holdings: Holdings = new Map(refs.map((ref) => [ref, []]));
  if (refs.length === 0) return holdings;
  await write(async ({ db }) => {
    const copies = db.selectFrom('cloudCopies').where('batch', 'in', listOf(refs));
    for (const { batch, id } of await copies.select(['batch', 'id']).execute()) {
      holdings.get(batch)!.push(id);
    }
    const ids = copies.select('id');
    await sql`update records set pending = pending + 1 where id in ${ids}`.execute(db);
    await sql`update cloudKeys set payload = null where 'key ' || id in ${ids}`.execute(db);
  });
  return holdings;
}

export async function noteReplaced({ write }: Run, holdings: Holdings, unsent: Set<string>) {
  const sent = [...holdings].filter(([, ids]) => !ids.some((id) => unsent.has(id)));
  if (sent.length === 0) return;
  const refs = listOf(sent.map(([ref]) => ref));
  await write(({ db }) =>
    db.updateTable('cloudBatches').set({ replaced: 1 }).where('ref', 'in', refs).execute(),
  );
}

/** Doomed batches go at once. The others go one with each edit, so that none pays for them all. */
export async function removeReplaced(run: Run, isEdited: boolean): Promise<void> {
  const replaced = batches(run.db, 1);
  const doomed = refsOf(await replaced.where('ref', 'in', holdsDoomed).execute());
  const others = refsOf(await replaced.where('ref', 'not in', holdsDoomed).execute());
  const due = others.slice(0, Math.max(Number(isEdited), others.length - MOST_REPLACED));
  for (const ref of [...doomed, ...due]) {
    await run.cloud.remove(ref);
    await run.write((write) => noteRemoved(write, [ref]));
    await run.pause();
  }
}
