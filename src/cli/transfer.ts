// The commands that bring a library in and take it out.
import { rename, rm } from 'node:fs/promises';
import { PASSWORD_LENGTH, type Journal } from '@/core';
import { createFile, openFile } from '@/platform/node/files';
import { describeRefusal, describeReport } from '@/screens/backup/words';
import { Failure } from './failure';
import { readPassword, t, withJob } from './library';

export async function importFile(journal: Journal, path: string, replace: boolean): Promise<void> {
  const source = await openFile(path);
  const prepared = await withJob('Reading', (job) =>
    journal.backup.prepareBackup(source, job),
  ).finally(source.close);
  if (!prepared.ok) throw new Failure(describeRefusal(t, prepared).join(': '));

  const { needsPassword, apply, discard } = prepared.value;
  if (needsPassword) {
    const made = await journal.lock.createPassword(
      await readPassword('A new password for the locked pages: '),
    );
    if (!made.ok) {
      await discard();
      throw new Failure(
        `The file has pages to lock. Give a new password in JOURNAL_PASSWORD. ${t('passwordLength', PASSWORD_LENGTH)}`,
      );
    }
    console.error(`${t('recoveryCode')}: ${made.value}\n${t('recoveryNote')}`);
  }
  const applied = await withJob('Importing', (job) => apply(replace ? 'replace' : 'merge', job));
  if (!applied.ok) throw new Failure(describeRefusal(t, applied).join(': '));
  await journal.settle();
  console.log(describeReport(t, applied.value).join('\n'));
}

export async function exportFile(journal: Journal, path: string): Promise<void> {
  // An older backup of that name stays until the new one is whole.
  const partial = `${path}.${process.pid}.partial`;
  try {
    const exported = await withJob('Exporting', async (job) =>
      journal.backup.exportTo(await createFile(partial), job),
    );
    if (!exported.ok) throw new Failure(t('cancelled'));
    await rename(partial, path);
    if (exported.value > 0) console.error(t('photosLeftOut', { count: exported.value }));
  } finally {
    await rm(partial, { force: true });
  }
}
