import { pick } from 'es-toolkit';
import { stringify } from 'yaml';
import type { Photos } from '../photos/photos';
import type { FileWriter } from '../ports';
import type { Job } from '../result';
import type { Context } from '../write/context';
import { OWN_KEY } from './markdownFile';
import { toMarkdown } from './toMarkdown';
import { eachPage, type Scope } from './walk';

/** A name that every file system takes, and that is never a path or hidden. */
export function safeName(title: string): string {
  const plain = title
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, ' ')
    .replace(/^[\s.]+/, '');
  const name = Array.from(plain)
    .slice(0, 50)
    .join('')
    .replace(/[\s.]+$/, '');
  return /^(con|prn|aux|nul|com\d|lpt\d|__macosx|)(\.|$)/i.test(name) ? `_${name}` : name;
}

/** Writes `Book/Bookmark/date title.md` with `photos/` beside. Gives the number of pages left out. */
export function writeMarkdown(
  context: Context,
  photos: Photos,
  scope: Scope,
  files: FileWriter,
  job: Job,
): Promise<number> {
  const paths = new Map<string, string>();
  const taken = new Set<string>();
  let photoCount = 0;

  /** Two things of one title get different names, also where case is ignored. */
  function pathOf(id: string, folder: string, title: string): string {
    for (let copy = 1; !paths.has(id); copy++) {
      const path = `${folder}${safeName(title)}${copy > 1 ? ` ${copy}` : ''}`;
      if (!taken.has(path.toLowerCase())) paths.set(id, path);
      taken.add(path.toLowerCase());
    }
    return paths.get(id)!;
  }

  return eachPage(context, scope, job, async ({ book, bookmark, page, blocks, photoIds }) => {
    const folder = `${pathOf(bookmark.id, `${pathOf(book.id, '', book.title)}/`, bookmark.title)}/`;
    const photoPaths = new Map<string, string>();
    for (const id of photoIds) {
      const photo = await photos.read(id);
      if (!photo.ok) continue;
      photoPaths.set(id, `photos/${page.entryDate}-${++photoCount}.jpg`);
      await files.add(folder + photoPaths.get(id), photo.value.bytes);
    }
    const placed = ['id', 'sortIndex', 'pinned'] as const;
    const own = {
      book: pick(book, ['title', 'color', ...placed]),
      bookmark: pick(bookmark, ['title', 'sort', ...placed]),
      page: pick(page, placed),
    };
    const frontMatter = stringify(
      { title: page.title, date: page.entryDate, [OWN_KEY]: own },
      { lineWidth: 0, blockQuote: false },
    );
    const text = `---\n${frontMatter}---\n\n${toMarkdown(blocks, (id) => photoPaths.get(id))}\n`;
    await files.add(
      `${pathOf(page.id, folder, `${page.entryDate} ${page.title}`)}.md`,
      context.ports.codec.encodeUtf8(text),
    );
  });
}
