/** A list's lines, each holding `columns` items. */
export interface Grid {
  count: number;
  columns: number;
  width: number;
  /** The top of each line, then the bottom of the last. */
  tops: number[];
}

export function topsOf(lines: number, heightOf: (line: number) => number): number[] {
  const tops = [0];
  for (let line = 0; line < lines; line++) tops.push(tops[line]! + heightOf(line));
  return tops;
}

/** The item at a point of the content, or the nearest one. */
export function itemAt({ count, columns, width, tops }: Grid, x: number, y: number): number {
  const below = tops.findIndex((top) => top > y);
  if (below < 0) return count - 1;
  const column = Math.min(columns - 1, Math.max(0, Math.floor((x / width) * columns)));
  return Math.min(count - 1, Math.max(0, below - 1) * columns + column);
}

export function boxOf({ columns, width, tops }: Grid, index: number) {
  const line = Math.floor(index / columns);
  return {
    left: ((index % columns) * width) / columns,
    top: tops[line]!,
    width: width / columns,
    height: tops[line + 1]! - tops[line]!,
  };
}
