import MarkdownIt from 'markdown-it';
import type { DocumentNode } from '../document/document';

type Token = ReturnType<typeof parser.parse>[number];
type Mark = NonNullable<DocumentNode['marks']>[number];

// Tables and blocks of HTML have no home in a page, so they are left as the text that they are.
const parser = new MarkdownIt({ html: true }).disable(['table', 'html_block']);
parser.validateLink = () => true;
parser.normalizeLink = (link) => link;
parser.inline.ruler.before('image', 'embed', (state, silent) => {
  const embed =
    state.src.startsWith('![[', state.pos) &&
    /^!\[\[([^\]|#\n]+)[^\]\n]*\]\]/.exec(state.src.slice(state.pos, state.pos + 500));
  if (!embed) return false;
  if (!silent) state.push('image', 'img', 0).attrSet('src', embed[1]!);
  state.pos += embed[0].length;
  return true;
});

const MARK_OF: Record<string, string> = {
  strong: 'bold',
  b: 'bold',
  em: 'italic',
  i: 'italic',
  s: 'strike',
  del: 'strike',
};
const CONTAINERS: Record<string, string> = {
  blockquote: 'blockquote',
  ul: 'bulletList',
  ol: 'orderedList',
  li: 'listItem',
};

/** The blocks of a Markdown text. An image is a `photo` with its `src` and `alt`, yet to be fetched. */
export function fromMarkdown(markdown: string): DocumentNode[] {
  const stack: DocumentNode[] = [{ type: 'doc', content: [] }];
  const add = (...nodes: DocumentNode[]) => stack.at(-1)!.content!.push(...nodes);
  const tokens = parser.parse(markdown, {});

  for (const [at, token] of tokens.entries()) {
    const container = CONTAINERS[token.tag];
    if (container && token.nesting === 1) {
      const attrs =
        token.tag === 'ol' ? { attrs: { start: Number(token.attrGet('start') ?? 1) } } : {};
      stack.push({ type: container, ...attrs, content: [] });
    } else if (container) add(...close(stack.pop()!));
    else if (token.type === 'hr') add({ type: 'horizontalRule' });
    else if (token.type === 'inline') {
      const { tag } = tokens[at - 1]!;
      const box =
        tokens[at - 2]?.type === 'list_item_open' && /^\[([ xX])\](?: |$)/.exec(token.content);
      if (box)
        Object.assign(stack.at(-1)!, { type: 'taskItem', attrs: { checked: box[1] !== ' ' } });
      const block =
        tag === 'p' ? { type: 'paragraph' } : { type: 'heading', attrs: { level: Number(tag[1]) } };
      const inline = box ? fromInline(token.content.slice(4)) : readInline(token.children ?? []);
      add(...splitAtPhotos(block, inline));
    } else if (token.tag === 'code') {
      const text = token.content.replace(/\n$/, '');
      add({
        type: 'codeBlock',
        attrs: { language: token.info.trim() || null },
        ...(text && { content: [{ type: 'text', text }] }),
      });
    }
  }
  return stack[0]!.content!;
}

export const fromInline = (markdown: string) =>
  readInline(parser.parseInline(markdown, {})[0]?.children ?? []);

/** Makes a container fit the editor: an item begins with a paragraph, and a list holds one kind. */
function close(node: DocumentNode): DocumentNode[] {
  const content = node.content!;
  if (!node.type.endsWith('List')) {
    const fits = node.type === 'blockquote' ? content.length > 0 : content[0]?.type === 'paragraph';
    return [fits ? node : { ...node, content: [{ type: 'paragraph' }, ...content] }];
  }
  const lists: DocumentNode[] = [];
  for (const item of content) {
    const list = item.type === 'taskItem' ? { type: 'taskList' } : node;
    if (lists.at(-1)?.type !== list.type) lists.push({ ...list, content: [] });
    lists.at(-1)!.content!.push(item);
  }
  return lists;
}

function readInline(tokens: Token[]): DocumentNode[] {
  const nodes: DocumentNode[] = [];
  let marks: Mark[] = [];
  const toggle = (mark: Mark, on: boolean) =>
    (marks = [...marks.filter(({ type }) => type !== mark.type), ...(on ? [mark] : [])].sort(
      byType,
    ));
  function addText(text: string, own = marks) {
    const last = nodes.at(-1);
    if (last?.text !== undefined && JSON.stringify(last.marks ?? []) === JSON.stringify(own))
      last.text += text;
    else if (text) nodes.push({ type: 'text', text, ...(own.length > 0 && { marks: own }) });
  }

  for (const token of tokens) {
    const html =
      token.type === 'html_inline' ? /^<(\/?)(\w+)/.exec(token.content.toLowerCase()) : null;
    const tag = html?.[2] ?? token.tag;
    const opens = html ? !html[1] : token.nesting === 1;
    const src = html ? /\ssrc=["']([^"']+)/.exec(token.content)?.[1] : token.attrGet('src');
    if (Object.hasOwn(MARK_OF, tag)) toggle({ type: MARK_OF[tag]! }, opens);
    else if (tag === 'br') nodes.push({ type: 'hardBreak' });
    else if (tag === 'img' && src)
      nodes.push({ type: 'photo', attrs: { src, alt: html ? '' : token.content } });
    else if (token.type === 'code_inline') addText(token.content, [{ type: 'code' }]);
    else if (token.type.startsWith('link_'))
      toggle({ type: 'link', attrs: { href: token.attrGet('href') } }, opens);
    else addText(token.content);
  }
  return nodes;
}

export const byType = (a: Mark, b: Mark) => (a.type < b.type ? -1 : 1);

/** A photo is a block of its own, so it parts the paragraph that it was in. */
function splitAtPhotos(block: DocumentNode, inline: DocumentNode[]): DocumentNode[] {
  // A no-break space alone is how Markdown spells an empty line.
  if (inline.length === 0 || (inline.length === 1 && inline[0]!.text === '\u00A0')) return [block];
  if (!inline.some(({ type }) => type === 'photo')) return [{ ...block, content: inline }];
  const blocks: DocumentNode[] = [];
  for (const node of inline) {
    const open = blocks.at(-1)?.content;
    if (node.type === 'photo') {
      if (open?.at(-1)?.type === 'hardBreak') open.pop();
      blocks.push(node);
    } else if (open) open.push(node);
    else if (node.text?.trim()) blocks.push({ ...block, content: [node] });
  }
  return blocks;
}
