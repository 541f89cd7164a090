import { sumBy } from 'es-toolkit';
import type { Backup } from '../backup/backup';
import { BadFile, Cancelled } from '../backup/fault';
import { LIMITS } from '../limits';
import type { Ports, Source, Tree, TreeFile } from '../ports';
import type { Job } from '../result';
import { readDayOne } from './dayOne';
import { createIntake } from './intake';
import { markdownReader } from './markdownFile';

const MARKDOWN = /\.(md|markdown|txt)$/i;
const HIDDEN = /(^|\/)(\.|__MACOSX\/)/;
const UNSAFE = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

export interface Names {
  /** The file's or folder's own name. */
  source: string;
  /** "General" in the writer's language. */
  bookmark: string;
}

/** Stages the Day One journals and Markdown files of a zip or folder, after checking its listing. */
export function prepareTree(backup: Backup, ports: Ports, whole: Tree, names: Names, job: Job) {
  const total = sumBy(whole.files, ({ size }) => size);
  const isTooLarge = whole.files.length > LIMITS.zipFiles || total > LIMITS.zipBytes;

  return backup.prepare(isTooLarge ? 0 : total, async (stage) => {
    if (isTooLarge) throw new BadFile('zip-too-large');
    const unsafe = whole.files.find(({ path }) => UNSAFE.test(path));
    if (unsafe) throw new BadFile('bad-record', unsafe.path);

    const files = whole.files
      .filter(({ path }) => !HIDDEN.test(path))
      .map((file) => ({ ...file, path: file.path.normalize('NFC') }));
    files.sort((a, b) => a.path.localeCompare(b.path, 'en', { numeric: true }));
    const used = new Set<TreeFile>();
    const tree: Tree = { ...whole, files, open: (file) => (used.add(file), whole.open(file)) };
    const intake = createIntake(stage, tree, ports);
    async function step(done: number, of: number) {
      job.onProgress?.(done, of);
      await ports.clock.breathe();
      if (job.signal?.aborted) throw new Cancelled();
    }

    let hasJournal = false;
    let fault: BadFile | undefined;
    for (const file of files.filter(
      ({ path, size }) => /\.json$/i.test(path) && size <= LIMITS.journalBytes,
    )) {
      const isJournal = await readDayOne(file, tree, intake, ports, step).catch(
        (error: unknown) => {
          if (!(error instanceof BadFile)) throw error;
          fault = error;
        },
      );
      if (isJournal) hasJournal = true;
      else used.delete(file);
    }
    const notes = files.filter(({ path }) => MARKDOWN.test(path));
    if (!hasJournal && notes.length === 0) throw fault ?? new BadFile('not-a-backup');

    const read = markdownReader(tree, intake, ports, {
      book: names.source.replace(/\.\w{2,8}$/, ''),
      bookmark: names.bookmark,
    });
    for (const [done, file] of notes.entries()) {
      await step(done, notes.length);
      await read(file);
      used.add(file);
    }
    for (const file of files) {
      if (file.path.includes('\uFFFD')) intake.report('name-not-utf8', file.path);
      if (!used.has(file)) intake.report('file-left-out', file.path);
    }
    return null;
  });
}

/** Tells a backup, a Day One export and Markdown apart, and stages whichever it is. */
export async function prepareFile(
  backup: Backup,
  ports: Ports,
  source: Source,
  names: Names,
  job: Job,
) {
  const head = await source.read(0, 4);
  if (head[0] === 0x50 && head[1] === 0x4b && head[2]! < 9) {
    const tree = await ports.zip.open(source).catch(() => null);
    if (!tree) return { ok: false, reason: 'bad-file', why: 'cut-short', where: '' } as const;
    return prepareTree(backup, ports, tree, names, job).finally(tree.close);
  }
  const isMarkdown = MARKDOWN.test(names.source) && !head.includes(0x7b);
  const asBackup = isMarkdown ? null : await backup.prepareBackup(source, job);
  if (
    asBackup &&
    (asBackup.ok || asBackup.reason !== 'bad-file' || asBackup.why !== 'not-a-backup')
  )
    return asBackup;

  const path = MARKDOWN.test(names.source)
    ? names.source
    : names.source.replace(/(\.json)?$/i, '.json');
  const unclosed = { size: source.size, read: source.read, close: async () => {} };
  const tree = {
    files: [{ path: path.replace(/^\.+/, ''), key: '', size: source.size }],
    open: async () => unclosed,
    close: async () => {},
  };
  return prepareTree(backup, ports, tree, names, job);
}
