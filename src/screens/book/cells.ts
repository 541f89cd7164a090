import type { Outline } from '@/core';

export type Cell = { position: number } | { month: string } | null;

/**
 * Lays a bookmark's pages into a grid, each month under its heading on a line of its own. It works
 * from the outline alone, so its cost follows the number of months, not of pages.
 */
export function layOut({ total, pinned, months, sort }: Outline, columns: number) {
  const groups =
    sort === 'manual'
      ? [{ month: null, count: total }]
      : [{ month: null, count: pinned }, ...months];
  let count = 0;
  let position = 0;
  const sections = groups.map((group) => {
    const heading = count;
    const start = heading + (group.month ? columns : 0);
    const section = { ...group, heading, start, position };
    count = start + Math.ceil(group.count / columns) * columns;
    position += group.count;
    return section;
  });

  function sectionAt(index: number) {
    let [low, high] = [0, sections.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (sections[middle]!.heading <= index) low = middle;
      else high = middle - 1;
    }
    return sections[low]!;
  }

  return {
    count: sort === 'manual' ? total : count,
    isHeading: (index: number) => index < sectionAt(index).start,

    cellAt(index: number): Cell {
      const { month, heading, start, count, position } = sectionAt(index);
      if (index < start) return index === heading && month ? { month } : null;
      return index - start < count ? { position: position + index - start } : null;
    },

    indexOf(position: number): number {
      const section = sections.findLast((one) => one.position <= position)!;
      return section.start + position - section.position;
    },

    indexOfYear: (year: string) => sections.find(({ month }) => month?.startsWith(year))?.heading,
  };
}
