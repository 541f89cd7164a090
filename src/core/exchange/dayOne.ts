import { memoize } from 'es-toolkit';
import * as v from 'valibot';
import { cutObject, textChunks } from '../backup/cutter';
import type { DocumentNode } from '../document/document';
import type { Ports, Tree, TreeFile } from '../ports';
import { fromMarkdown } from './fromMarkdown';
import { paragraph, takeHeading, type Intake } from './intake';

/** A field of the wrong type is taken as absent, so that it costs only itself. */
const lenient = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);
const text = lenient(v.string());

const EntrySchema = v.object({
  uuid: text,
  creationDate: text,
  modifiedDate: text,
  timeZone: text,
  text,
  richText: text,
  tags: lenient(v.array(v.string())),
  starred: lenient(v.boolean()),
  isPinned: lenient(v.boolean()),
  pinned: lenient(v.boolean()),
  photos: lenient(
    v.array(v.object({ identifier: text, md5: text, orderInEntry: lenient(v.number()) })),
  ),
  location: lenient(
    v.object({ placeName: text, localityName: text, administrativeArea: text, country: text }),
  ),
  weather: lenient(
    v.object({ conditionsDescription: text, temperatureCelsius: lenient(v.number()) }),
  ),
});
type Entry = v.InferOutput<typeof EntrySchema>;

const PHOTO_LINK = 'dayone-moment://';

const dayFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Undefined for a zone that this device does not know. */
function dayIn(timeZone: string | undefined, time: number): string | undefined {
  try {
    return (
      timeZone &&
      dayFormat(timeZone)
        .format(time)
        .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2')
    );
  } catch {
    return undefined;
  }
}

/** Reads one journal of a Day One export. False if the file is not one. */
export async function readDayOne(
  file: TreeFile,
  tree: Tree,
  intake: Intake,
  ports: Ports,
  onStep: (done: number, total: number) => Promise<void>,
): Promise<boolean> {
  const source = await tree.open(file);
  let isJournal = false;
  let total = 0;
  const eachEntry = (take: (entry: unknown, index: number) => Promise<void>) =>
    cutObject(
      textChunks(source, ports.codec, ports.clock.breathe),
      async ({ key, index, value }) => {
        isJournal ||= key === 'entries' && Array.isArray(value);
        if (key === 'entries' && index !== undefined) await take(value, index);
      },
    );

  // A file is named by its hash, and an entry may link a photo that another entry lists.
  const files = new Map(
    tree.files.map((one) => [/([^/]*?)(\.\w+)?$/.exec(one.path)![1]!.toLowerCase(), one]),
  );
  const photos = new Map<string, TreeFile>();
  const journal = /([^/]*?)(\.json)?$/i.exec(file.path)![1]!;

  async function listPhotos(value: unknown) {
    total += 1;
    for (const { identifier = '', md5 = identifier } of (v.is(v.object({}), value) &&
      v.parse(EntrySchema, value).photos) ||
      []) {
      const found = files.get(md5.toLowerCase());
      if (found) photos.set(PHOTO_LINK + identifier, found);
    }
  }

  async function addEntry(value: unknown, index: number) {
    await onStep(index, total);
    const parsed = v.safeParse(EntrySchema, value);
    if (!parsed.success) return intake.report('entry-unreadable', `${journal} #${index + 1}`);
    const entry = parsed.output;
    const created = Date.parse(entry.creationDate ?? '');
    const time = Number.isNaN(created) ? ports.clock.now() : created;
    const entryDate = dayIn(entry.timeZone, time) ?? ports.clock.localDay(time);
    const name = `${journal} ${entryDate} #${index + 1}`;
    if (Number.isNaN(created)) intake.report('date-unclear', name);

    const blocks =
      entry.text === undefined
        ? fromRichText(entry.richText)
        : fromMarkdown(entry.text.replaceAll('\u200B', ''));
    if (entry.text === undefined)
      intake.report(blocks.length > 0 ? 'text-reformatted' : 'text-absent', name);
    const linked = JSON.stringify(blocks);
    const listed = [...(entry.photos ?? [])].sort(
      (a, b) => (a.orderInEntry ?? 0) - (b.orderInEntry ?? 0),
    );
    for (const src of listed.map(({ identifier = '' }) => PHOTO_LINK + identifier)) {
      if (!linked.includes(JSON.stringify(src)))
        blocks.push({ type: 'photo', attrs: { src, alt: '' } });
    }

    const year = entryDate.slice(0, 4);
    await intake.addPage({
      name,
      book: { title: journal },
      bookmark: { title: year, sort: 'newest', sortIndex: -Number(year) },
      page: {
        id: await intake.idFor(
          'Day One',
          entry.uuid ?? '',
          entry.uuid ? '' : JSON.stringify(value),
        ),
        title: takeHeading(blocks) ?? '',
        entryDate,
        pinned: entry.isPinned ?? entry.pinned,
        sortIndex: time / 1000,
        createdAt: new Date(time).toISOString(),
        updatedAt: new Date(Date.parse(entry.modifiedDate ?? '') || time).toISOString(),
      },
      blocks,
      notes: notesOf(entry),
      findImage: (src) => photos.get(src),
    });
  }

  try {
    await eachEntry(listPhotos);
    if (isJournal) await eachEntry(addEntry);
    return isJournal;
  } finally {
    await source.close();
  }
}

function notesOf({ tags = [], starred, location = {}, weather = {} }: Entry): string[] {
  const degrees =
    weather.temperatureCelsius === undefined ? '' : `${Math.round(weather.temperatureCelsius)} °C`;
  const lines = [
    [starred && '★', ...tags.map((tag) => `#${tag}`)].filter(Boolean).join(' '),
    [...new Set(Object.values(location))].filter(Boolean).join(', '),
    [weather.conditionsDescription, degrees].filter(Boolean).join(', '),
  ];
  return lines.filter(Boolean);
}

const PartsSchema = v.array(
  v.object({ text, embeddedObjects: lenient(v.array(v.object({ type: text, identifier: text }))) }),
);
const RichTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ contents: lenient(PartsSchema), nodes: lenient(PartsSchema) }),
);

/** The words and photos of an entry that has no Markdown. */
function fromRichText(richText: string | undefined): DocumentNode[] {
  const parsed = v.safeParse(RichTextSchema, richText);
  const parts = (parsed.success && (parsed.output.contents ?? parsed.output.nodes)) || [];
  const words = parts.map((part) => part.text ?? '\n').join('');
  const embedded = parts
    .flatMap(({ embeddedObjects = [] }) => embeddedObjects)
    .filter(({ identifier }) => identifier);
  return [
    ...words.split('\n').filter(Boolean).map(paragraph),
    ...embedded.map(({ identifier }) => ({
      type: 'photo',
      attrs: { src: PHOTO_LINK + identifier, alt: '' },
    })),
  ];
}
