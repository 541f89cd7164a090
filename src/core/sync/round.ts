// One whole exchange with the cloud. A kill at any point leaves a state that the next one finishes.
import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { isFault, type CloudError } from '../cloud';
import { literal, type Db } from '../db/connect';
import { loadKeys } from '../lock/keys';
import { doomedBatches, noteReplaced, removeReplaced, resend, thinBatches } from './compaction';
import { pullAll } from './pull';
import { pendingKeys, pushAll } from './push';
import { syncState, updateState, type Run } from './state';
import { openPlans, removePhotos, transfer } from './transfers';

const RECHECK_MS = 10 * 60 * 1000;
const CLOUD_TABLES = ['Batches', 'Copies', 'Keys', 'Photos', 'Waiting'] as const;

/** Starts from nothing known of the cloud: all of the library is offered to it again. */
export async function begin({ cloud, write }: Run, account: string): Promise<string> {
  const cursor = await cloud.begin();
  await write(async (write) => {
    for (const name of CLOUD_TABLES) await write.db.deleteFrom(`cloud${name}`).execute();
    await sql`
      update records set pending = pending + 1, remoteChangeTag = null
      where pending = 0 or remoteChangeTag is not null`.execute(write.db);
    await updateState(write, { account, cursor, recheckAt: write.now + RECHECK_MS });
  });
  return cursor;
}

export async function exchange(run: Run, account: string, thorough: boolean): Promise<void> {
  const { db, write, ports } = run;
  const { cursor, recheckAt } = await syncState.read(db);
  const isDue = recheckAt !== null && ports.clock.now() >= recheckAt;
  try {
    await pullAll(run, cursor ?? (await begin(run, account)), thorough || isDue);
  } catch (error) {
    if (!isFault(error, 'expired')) throw error;
    await pullAll(run, await begin(run, account), false);
  }
  if (isDue) await write((write) => updateState(write, { recheckAt: null }));
  await followKeyOrder(run);

  // A full cloud takes nothing more, but still gives and removes.
  const refusal = await send(run).catch((error: unknown) => {
    if (isFault(error, 'quota')) return error;
    throw error;
  });
  const plans = await openPlans(run);
  await removePhotos(run, plans);
  const error = (await transfer(run, plans, 'downloads')) ?? refusal;
  if (error) throw error;
  await write((write) => updateState(write, { lastSyncAt: write.now }));
}

/**
 * Which encrypted form of a text wins depends on the order of the keys. When that has changed,
 * earlier merges may have chosen differently on each device, so locked pages are offered again.
 */
async function followKeyOrder({ db, write }: Run): Promise<void> {
  const keyOrder = (await loadKeys(db)).map(({ id }) => id);
  if (keyOrder.length < 2 || isEqual(keyOrder, (await syncState.read(db)).keyOrder)) return;
  await write(async (write) => {
    await sql`update records set pending = pending + 1 where locked = 1`.execute(write.db);
    await updateState(write, { keyOrder });
  });
}

/** Whether the library has anything that the cloud lacks. */
export async function hasNews(db: Db): Promise<boolean> {
  const records = db.selectFrom('records').select('id').where('pending', '>', literal(0));
  return !!(await records.limit(1).executeTakeFirst()) || (await pendingKeys(db)).length > 0;
}

/** Text goes first. The pages that wait for their photos go after those. */
async function send(run: Run): Promise<CloudError | undefined> {
  const isEdited = await hasNews(run.db);
  const thin = await resend(run, isEdited ? await thinBatches(run.db) : []);
  let report = await pushAll(run);
  const refusal = await transfer(run, await openPlans(run), 'uploads');
  if (report.unsent.size > 0) report = await pushAll(run);
  await noteReplaced(run, thin, report.unsent);

  const doomed = await resend(run, await doomedBatches(run.db));
  if (doomed.size > 0) await noteReplaced(run, doomed, (await pushAll(run)).unsent);
  await removeReplaced(run, isEdited);
  return report.error ?? refusal;
}
