import { Cancelled } from '../backup/fault';
import type { DocumentNode } from '../document/document';
import { createPages, type PageRow } from '../library/pages';
import { readTexts } from '../library/reader';
import { createShelf, type Book, type Bookmark } from '../library/shelf';
import type { Job } from '../result';
import type { Context } from '../write/context';

/** A page, a book, or with neither, the library. */
export interface Scope {
  pageId?: string;
  bookId?: string;
  /** Without it locked pages are left out, even while they are unlocked. */
  withLocked?: boolean;
}

export interface Leaf {
  book: Book & { sortIndex: number };
  bookmark: Bookmark & { sortIndex: number };
  page: PageRow & { sortIndex: number };
  blocks: DocumentNode[];
  photoIds: string[];
}

const WINDOW = 50;

/** The live pages of a scope in library order, a window at a time, without their texts. */
export async function eachWindow(
  { db }: Context,
  scope: Scope,
  take: (leaves: Pick<Leaf, 'book' | 'bookmark' | 'page'>[], total: number) => Promise<void> | void,
) {
  const [shelf, pages] = [createShelf(db), createPages(db)];
  const only = scope.pageId ? await pages.page(scope.pageId).read() : undefined;
  if (only === null) return;
  const bookId = only?.book.id ?? scope.bookId;
  const books = (await shelf.books().read())
    .map((book, sortIndex) => ({ ...book, sortIndex }))
    .filter(({ id }) => id === (bookId ?? id));
  const total = only ? 1 : books.reduce((sum, { pageCount }) => sum + pageCount, 0);

  for (const book of books) {
    for (const [sortIndex, one] of (await shelf.bookmarks(book.id).read()).entries()) {
      const bookmark = { ...one, sortIndex };
      if (only?.bookmark.id === bookmark.id)
        await take([{ book, bookmark, page: { ...only, sortIndex: 0 } }], total);
      for (let offset = 0; !only && offset < bookmark.pageCount; offset += WINDOW) {
        const rows = await pages.rows(bookmark.id, offset, WINDOW).read();
        await take(
          rows.map((page, at) => ({ book, bookmark, page: { ...page, sortIndex: offset + at } })),
          total,
        );
      }
    }
  }
}

/** Hands over each page that can be read, and gives the number left out. */
export async function eachPage(
  context: Context,
  scope: Scope,
  job: Job,
  take: (leaf: Leaf) => Promise<void>,
): Promise<number> {
  let [done, leftOut] = [0, 0];
  await eachWindow(context, scope, async (leaves, total) => {
    const texts = await readTexts(
      context,
      leaves.map(({ page }) => page.id),
    );
    for (const leaf of leaves) {
      job.onProgress?.(done++, total);
      await context.ports.clock.breathe();
      if (job.signal?.aborted) throw new Cancelled();
      const text = texts.get(leaf.page.id);
      if (!text?.body.ok || (leaf.page.locked && !scope.withLocked)) leftOut += 1;
      else
        await take({
          ...leaf,
          blocks: (JSON.parse(text.body.value) as DocumentNode).content ?? [],
          photoIds: text.photoIds,
        });
    }
  });
  return leftOut;
}
