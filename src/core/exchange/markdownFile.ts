import * as v from 'valibot';
import { parseDocument } from 'yaml';
import { isDay } from '../document/day';
import type { Ports, Tree, TreeFile } from '../ports';
import { fromMarkdown } from './fromMarkdown';
import { takeHeading, type Intake } from './intake';

/** The front matter key under which this app's own export says where a page belongs. */
export const OWN_KEY = 'book-style-journal';

const number = v.pipe(v.string(), v.transform(Number), v.finite());
const placed = {
  id: v.string(),
  title: v.string(),
  sortIndex: number,
  pinned: v.pipe(
    v.string(),
    v.transform((text) => text === 'true'),
  ),
};
const OwnSchema = v.object({
  book: v.object({ ...placed, color: v.string() }),
  bookmark: v.object({ ...placed, sort: v.picklist(['manual', 'newest', 'oldest']) }),
  page: v.omit(v.object(placed), ['title']),
});

const DATE_KEYS = ['date', 'created', 'created_at', 'creation date'];
const UPDATE_KEYS = ['updated', 'updated_at', 'modified'];

/** Keys in lower case, and every value as the text that was written: `001` stays `001`. */
function splitFrontMatter(text: string): { fields: Map<string, unknown>; body: string } {
  const match = /^---[ \t]*\n([^]*?\n)?(?:---|\.\.\.)[ \t]*(?:\n|$)/.exec(text);
  const yaml = match && parseDocument(match[1] ?? '', { schema: 'failsafe', uniqueKeys: false });
  const value: unknown = yaml?.errors.length === 0 ? (yaml.toJS() ?? {}) : null;
  if (!match || typeof value !== 'object' || !value || Array.isArray(value))
    return { fields: new Map(), body: text };
  return {
    fields: new Map(Object.entries(value).map(([key, one]) => [key.toLowerCase(), one])),
    body: text.slice(match[0].length),
  };
}

/** Only a date that begins with its year is taken: `02-01-2024` could be either of two days. */
function readDate(value: unknown, { clock }: Ports): { day: string; time: number } | undefined {
  const parts =
    typeof value === 'string' &&
    /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?/.exec(
      value.trim(),
    );
  if (!parts) return undefined;
  const [, year, month, date, clockTime = '12:00', zone] = parts;
  const day = `${year}-${month!.padStart(2, '0')}-${date!.padStart(2, '0')}`;
  const time = Date.parse(`${day}T${clockTime}${zone ?? 'Z'}`);
  // A time in UTC says nothing of where it was written, so its day is taken here.
  return isDay(day) && !Number.isNaN(time)
    ? { day: zone === 'Z' ? clock.localDay(time) : day, time }
    : undefined;
}

const asText = (value: unknown): string =>
  typeof value === 'string'
    ? value
    : Array.isArray(value)
      ? value.map(asText).join(', ')
      : JSON.stringify(value);

/** Returns the reader of a tree's Markdown files. `names` are for files that lie in no folder. */
export function markdownReader(
  tree: Tree,
  intake: Intake,
  ports: Ports,
  names: { book: string; bookmark: string },
) {
  const byPath = new Map(tree.files.map((file) => [file.path.toLowerCase(), file]));
  // Obsidian links an image by its name alone, wherever it is.
  const byName = new Map(
    tree.files.map((file) => [file.path.toLowerCase().split('/').at(-1)!, file]),
  );

  function findImage(folders: string[], src: string): TreeFile | undefined {
    if (/^[a-z][a-z0-9+.-]+:/i.test(src)) return undefined;
    const spellings = [
      src,
      src.replace(/(%[0-9a-f]{2})+/gi, (run) => new URLSearchParams(`x=${run}`).get('x')!),
    ];
    const paths = spellings.map((spelling) => {
      const steps = [...folders];
      for (const step of spelling.split(/[/\\]/)) {
        if (step === '..') steps.pop();
        else if (step !== '.') steps.push(step);
      }
      return steps.join('/').normalize('NFC').toLowerCase();
    });
    return [
      ...paths.map((path) => byPath.get(path)),
      ...paths.map((path) => byName.get(path.split('/').at(-1)!)),
    ].find(Boolean);
  }

  function decode(bytes: Uint8Array<ArrayBuffer>): string | null {
    try {
      const text = ports.codec.decodeUtf8(bytes);
      return text.includes('\0') ? null : text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
    } catch {
      return null;
    }
  }

  return async function readMarkdownFile(file: TreeFile): Promise<void> {
    const name = file.path;
    const bytes = await intake.readFile(file);
    const text = bytes && decode(bytes);
    if (text === null) return intake.report(bytes ? 'file-not-utf8' : 'entry-unreadable', name);

    const folders = name.split('/');
    const stem = folders.pop()!.replace(/\.\w+$/, '');
    const { fields, body } = splitFrontMatter(text);
    const take = <T>(keys: string[], read: (value: unknown) => T | undefined) => {
      const key = keys.find((one) => read(fields.get(one)) !== undefined);
      const value = key === undefined ? undefined : read(fields.get(key));
      if (key) fields.delete(key);
      return value;
    };
    const blocks = fromMarkdown(body);
    const own = take([OWN_KEY], (value) =>
      v.is(OwnSchema, value) ? v.parse(OwnSchema, value) : undefined,
    );
    const title =
      take(['title'], (value) => (typeof value === 'string' ? value : undefined)) ??
      takeHeading(blocks) ??
      stem;
    const written = take(DATE_KEYS, (value) => readDate(value, ports));
    const updated = take(UPDATE_KEYS, (value) => readDate(value, ports));
    if (!written && DATE_KEYS.some((key) => fields.get(key))) intake.report('date-unclear', name);
    const { day, time = file.modifiedAt ?? ports.clock.now() } =
      written ?? readDate(stem, ports) ?? {};

    await intake.addPage({
      name,
      book: own?.book ?? { title: folders[0] ?? names.book },
      bookmark: own?.bookmark ?? { title: folders.slice(1).join(' / ') || names.bookmark },
      page: {
        ...(own?.page ?? { id: await intake.idFor('Markdown', name, text) }),
        title,
        entryDate: day,
        createdAt: new Date(time).toISOString(),
        updatedAt: new Date(updated?.time ?? time).toISOString(),
      },
      blocks,
      notes: [...fields]
        .filter(([, value]) => value)
        .map(([key, value]) => `${key}: ${asText(value)}`),
      findImage: (src) => findImage(folders, src),
    });
  };
}
