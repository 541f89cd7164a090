import { escape } from 'es-toolkit';
import type { DocumentNode } from '../document/document';
import type { Photos } from '../photos/photos';
import { ok, refuse, type Job } from '../result';
import type { Context } from '../write/context';
import { eachPage, type Scope } from './walk';

/** The words of a printed book that are not the writer's. */
export interface PrintWords {
  contents: string;
  untitled: string;
  date(day: string): string;
  languageOf(text: string): string;
}

/** A phone's engine holds a string of about twice this. */
const MOST_CHARACTERS = 120_000_000;
const PRINTED_PHOTO = { maxEdge: 1200, quality: 0.75 };

const TAGS = new Map(
  Object.entries({
    paragraph: 'p',
    bulletList: 'ul',
    orderedList: 'ol',
    listItem: 'li',
    taskList: 'ul',
    taskItem: 'li',
    blockquote: 'blockquote',
    codeBlock: 'pre',
    bold: 'b',
    italic: 'i',
    strike: 's',
    code: 'code',
    link: 'u',
  }),
);

const CSS = `
@page { size: A5; margin: 18mm 16mm 20mm; @bottom-center { content: counter(page); font: 8pt Georgia, serif; color: #6A6257; } }
@page cover { margin: 0; @bottom-center { content: none; } }
body { margin: 0; color: #26221C; font: 10.5pt/1.65 Charter, 'Iowan Old Style', Georgia, 'Times New Roman', serif; line-break: strict; overflow-wrap: anywhere;
  print-color-adjust: exact; -webkit-print-color-adjust: exact; }
:lang(ko) { word-break: keep-all; }
.cover { page: cover; box-sizing: border-box; height: 100vh; padding: 48mm 18mm 0; border-left: 12mm solid rgb(0 0 0 / 0.2); color: white; text-align: center; break-after: page; }
.cover h1 { padding: 9mm 6mm; border: 1pt solid; font-size: 22pt; }
h1, h2, h3 { margin: 0 0 4mm; font-weight: 600; line-height: 1.3; break-after: avoid; }
h3 { margin: 5mm 0 2mm; font-size: 12pt; }
nav a { display: flex; justify-content: space-between; gap: 6mm; padding: 1mm 0; color: inherit; text-decoration: none; break-inside: avoid; }
small { flex: none; color: #6A6257; font-size: 8.5pt; }
nav + article, article + article { break-before: page; }
article > small { display: block; margin-bottom: 2mm; }
p { min-height: 1.65em; margin: 0 0 2mm; white-space: pre-wrap; orphans: 2; widows: 2; }
li p { margin: 0; }
ul, ol { margin: 0 0 2mm; padding-left: 6mm; }
img { display: block; max-width: 100%; max-height: 120mm; margin: 4mm auto; break-inside: avoid; }
blockquote { margin: 0; padding-left: 4mm; border-left: 2pt solid #E0D8C8; }
pre { font-size: 9pt; white-space: pre-wrap; }
hr { margin: 6mm 30%; }
.open { list-style: '☐  '; } .done { list-style: '☑  '; color: #6A6257; }`;

/** Every tag is this module's own, and every word of the writer's is escaped. */
function toHtml(node: DocumentNode, images: Map<unknown, string>): string {
  const { type, attrs = {}, content = [], marks = [], text } = node;
  const wrap = (inner: string, tag = 'span', more = '') => `<${tag}${more}>${inner}</${tag}>`;
  if (text !== undefined)
    return marks.reduce((inner, mark) => wrap(inner, TAGS.get(mark.type)), escape(text));
  if (type === 'photo')
    return images.has(attrs.id) ? `<img alt="" src="${images.get(attrs.id)}">` : '';
  if (type === 'hardBreak' || type === 'horizontalRule')
    return type === 'hardBreak' ? '<br>' : '<hr>';
  const more =
    type === 'taskItem'
      ? ` class="${attrs.checked ? 'done' : 'open'}"`
      : type === 'orderedList'
        ? ` start="${Number(attrs.start ?? 1)}"`
        : '';
  return wrap(
    content.map((child) => toHtml(child, images)).join(''),
    type === 'heading' ? 'h3' : (TAGS.get(type) ?? 'div'),
    more,
  );
}

/** A page, or a book with its cover and contents, as one HTML document that loads nothing. */
export async function printable(
  context: Context,
  photos: Photos,
  scope: Scope,
  words: PrintWords,
  job: Job,
) {
  const { images: converter, codec } = context.ports;
  let [front, contents, pages, title, lastBookmark, count] = ['', '', '', '', '', 0];
  const days: string[] = [];

  const leftOut = await eachPage(
    context,
    scope,
    job,
    async ({ book, bookmark, page, blocks, photoIds }) => {
      if (pages.length > MOST_CHARACTERS) return;
      const images = new Map<unknown, string>();
      for (const id of photoIds) {
        const photo = await photos.read(id);
        const small = photo.ok && (await converter.toJpeg(photo.value.bytes, PRINTED_PHOTO));
        if (small) images.set(id, `data:image/jpeg;base64,${codec.toBase64(small.bytes)}`);
      }
      const [name, date] = [
        escape(page.title.trim() || words.untitled),
        escape(words.date(page.entryDate)),
      ];
      const lang = ` lang="${words.languageOf(page.title + JSON.stringify(blocks).slice(0, 2000))}"`;
      title = scope.pageId ? name : escape(book.title);
      front = `<section class="cover" style="background: ${escape(book.color)}"><h1>${title}</h1>`;
      days.push(page.entryDate);
      if (bookmark.id !== lastBookmark) contents += `<h3>${escape(bookmark.title)}</h3>`;
      lastBookmark = bookmark.id;
      contents += `<a href="#p${++count}"><span${lang}>${name}</span><small>${date}</small></a>`;
      const heading = page.title.trim() ? `<h2>${name}</h2>` : '';
      pages += `<article id="p${count}"${lang}><small>${escape(bookmark.title)} · ${date}</small>${heading}${blocks.map((block) => toHtml(block, images)).join('')}</article>`;
    },
  );
  if (pages.length > MOST_CHARACTERS) return refuse('too-long-to-print');
  if (count === 0) return refuse('nothing-to-take');

  days.sort();
  const years = [...new Set([days[0]!.slice(0, 4), days.at(-1)!.slice(0, 4)])].join(' – ');
  const opening = scope.pageId
    ? ''
    : `${front}${years}</section><nav><h2>${escape(words.contents)}</h2>${contents}</nav>`;
  const html = `<!doctype html><html lang="${words.languageOf(title)}"><meta charset="utf-8"><title>${title}</title><style>${CSS}</style>${opening}${pages}</html>`;
  return ok({ html, leftOut });
}
