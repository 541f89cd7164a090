/** A document of one paragraph a line, then its photos. */
export function doc(text: string, photoIds: string[] = []): string {
  const lines = text
    .split('\n')
    .map((line) => ({
      type: 'paragraph',
      ...(line && { content: [{ type: 'text', text: line }] }),
    }));
  return JSON.stringify({
    type: 'doc',
    content: [...lines, ...photoIds.map((id) => ({ type: 'photo', attrs: { id } }))],
  });
}
