import { sourceOf } from '@test/support/backups';
import { DAY_ONE, dayOneZip, zipOf } from '@test/support/exports';
import { closeLibraries, openLibrary, value, type Library } from '@test/support/journal';
import { inspect, seascape } from '@test/support/pictures';
import { sampleLibrary } from '@test/support/sample';
import { digest } from '../document/document';

afterEach(closeLibraries);

const prepare = ({ exchange }: Library, source: string, file: string | Uint8Array) =>
  exchange.prepareFile(sourceOf(file), { source, bookmark: 'General' });
const bringIn = async (library: Library, source: string, file: string | Uint8Array) =>
  value(await value(await prepare(library, source, file)).apply('merge'));
const problemsOf = ({ problems }) => problems.map(({ kind, name }) => `${kind} ${name}`);

async function contents(library: Library) {
  const all = [];
  for (const book of await library.library.books().read()) {
    for (const bookmark of await library.library.bookmarks(book.id).read()) {
      for (const { id, title, entryDate, pinned } of await library.pages
        .rows(bookmark.id, 0, 99)
        .read()) {
        const { bodyJson } = value(await library.readPage(id));
        const { plainText: text, photoIds } = digest(bodyJson);
        const body = JSON.parse(bodyJson, (key, part) => (key === 'id' ? 'photo' : part));
        all.push({
          where: `${book.title}/${bookmark.title}`,
          color: book.color,
          sort: bookmark.sort,
          title,
          entryDate,
          pinned,
          text,
          photos: photoIds.length,
          body,
        });
      }
    }
  }
  return all;
}

test.each([{}, { zip64: true }, { useUnicodeFileNames: false }])(
  'a Day One zip made with %j comes in once, with every entry accounted for',
  async (options) => {
    const library = await openLibrary();
    const zip = await dayOneZip(options);
    expect(problemsOf(await bringIn(library, 'export.zip', zip))).toEqual([
      'text-absent 여행 2024-05-01 #3',
      'file-absent 여행 2024-05-01 #3: dayone-moment://P3',
      'entry-unreadable 여행 #4',
      'file-left-out videos/cc.mov',
    ]);
    expect(await contents(library)).toMatchObject([
      {
        where: '여행/2025',
        entryDate: '2025-01-01',
        pinned: true,
        text: '初詣 ',
        photos: 1,
        sort: 'newest',
      },
      { where: '여행/2024', entryDate: '2024-05-01', text: '[dayone-moment://P3]' },
      {
        title: '해운대',
        entryDate: '2024-04-17',
        text: 'C:\\trip was good.\n#바다\n해운대, Korea',
        photos: 2,
      },
    ]);
    const photos = await library.ports.sql.query('select id from photos order by width', []);
    const looks = await Promise.all(
      photos.map(async ({ id }) => inspect(value(await library.photos.read(id as string)).bytes)),
    );
    expect(looks.map(({ corner, hasExif }) => [corner, hasExif])).toEqual([
      ['white', false],
      ['red', false],
      ['red', false],
    ]);

    for (const [name, again] of [
      ['export.zip', zip],
      ['여행.json', DAY_ONE],
    ] as const) {
      expect((await bringIn(library, name, again)).added).toEqual({
        book: 0,
        bookmark: 0,
        page: 0,
        photo: 0,
      });
    }
  },
);

test('Markdown comes in as Obsidian and Joplin write it', async () => {
  const library = await openLibrary();
  const photo = await seascape('red', 40, 30);
  const zip = await zipOf({
    'Vault/.obsidian/notes.md': 'hidden',
    'Vault/2024-03-09.md': `# 雨\r\n\r\n![[비 1.jpg|300]]\r\n[[Other#Part]] #tag`,
    ['Vault/files/비 1.jpg'.normalize('NFD')]: photo,
    'Joplin/Trips/a.md':
      '\uFEFF---\nTitle: 001\ncreated: 2021-05-01 16:40:00+09:00\ntags: [a, b]\n---\n![sea](../../_resources/my%20sea.png)',
    'Joplin/Trips/b.md': '---\ncreated: 02-01-2024 04:56 AM\n---\n![](https://example.com/x.png)',
    'Joplin/old.md': new Uint8Array([0xb0, 0xa1]),
    '_resources/my sea.png': photo,
    'empty.md': '',
  });
  expect(problemsOf(await bringIn(library, 'notes.zip', zip))).toEqual([
    'file-not-utf8 Joplin/old.md',
    'date-unclear Joplin/Trips/b.md',
    'file-absent Joplin/Trips/b.md: https://example.com/x.png',
  ]);
  expect(await contents(library)).toMatchObject([
    { where: 'notes/General', title: 'empty', text: '' },
    { where: 'Joplin/Trips', title: '001', entryDate: '2021-05-01', text: 'tags: a, b', photos: 1 },
    { title: 'b', text: '[https://example.com/x.png]\ncreated: 02-01-2024 04:56 AM' },
    {
      where: 'Vault/General',
      title: '雨',
      entryDate: '2024-03-09',
      text: '[[Other#Part]] #tag',
      photos: 1,
    },
  ]);
  expect((await bringIn(library, 'one.md', '{braces} first')).added.page).toBe(1);
});

test('a zip that is cut short, escapes its folder or holds nothing known is refused', async () => {
  const library = await openLibrary();
  const files = [
    (await dayOneZip()).slice(0, 900),
    await zipOf({ '../a.md': 'x' }),
    await zipOf({ 'a.pdf': 'x' }),
  ];
  for (const file of files)
    expect(await prepare(library, 'a.zip', file)).toMatchObject({ reason: 'bad-file' });
  const huge = {
    files: [{ key: '', path: 'a.md', size: 2 ** 40 }],
    open: jest.fn(),
    close: jest.fn(),
  };
  expect(await library.exchange.prepareFolder(huge, { source: '', bookmark: '' })).toMatchObject({
    why: 'zip-too-large',
  });
  expect(huge.open).not.toHaveBeenCalled();
});

test('the library goes out as Markdown and comes back the same, locked pages only if asked for', async () => {
  const library = await openLibrary();
  const { letter, bookmarkId } = await sampleLibrary(library);
  for (const title of ['a: "b"\n--- ../c', 'Twin', 'twin'])
    await library.addPage(bookmarkId, { title, text: '# not a heading' });
  await library.lock.createPassword('password');
  await library.lock.lockPages([letter]);
  expect(value(await library.exchange.markdownToCache('All', {})).leftOut).toBe(1);

  const { path } = value(await library.exchange.markdownToCache('All', { withLocked: true }));
  const fresh = await openLibrary();
  expect(problemsOf(await bringIn(fresh, 'All.zip', await library.ports.cache.read(path)))).toEqual(
    [],
  );
  expect(await contents(fresh)).toEqual(await contents(library));
});

test("in print the writer's text stays text, and a locked page is left out", async () => {
  const library = await openLibrary();
  const { bookId, bookmarkId } = await library.addBook('<b>Book');
  await library.addPage(bookmarkId, { title: '</title><script>', text: '<img src=x> & "more"' });
  await library.lock.createPassword('password');
  await library.lock.lockPages([await library.addPage(bookmarkId, { text: 'Dear harbor' })]);
  const { html, leftOut } = value(
    await library.exchange.printable(
      { bookId },
      { contents: 'Contents', untitled: '', date: String, languageOf: () => 'en' },
    ),
  );
  expect(html).not.toMatch(/<b>|<script|<img|Dear harbor/);
  expect([leftOut, html]).toEqual([
    1,
    expect.stringContaining('&lt;img src=x&gt; &amp; &quot;more&quot;'),
  ]);
});
