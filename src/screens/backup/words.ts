// What the app and the command line both say about an import.
import type { ImportRefusal, ImportReport } from '@/core';
import type { Translate } from '@/i18n';

export function describeCounts(
  t: Translate,
  counts: Record<'books' | 'bookmarks' | 'pages' | 'photos', number>,
): string {
  return (['books', 'bookmarks', 'pages', 'photos'] as const)
    .map((name) => t(name, { count: counts[name] }))
    .join(' · ');
}

/** A headline, and the cause to go beneath it. */
export function describeRefusal(t: Translate, refusal: ImportRefusal): [string, string] {
  if (refusal.reason === 'bad-file')
    return [t('invalidBackup'), t(refusal.why, { where: refusal.where })];
  return [t('importLibrary'), t(refusal.reason === 'no-space' ? 'diskFull' : 'cancelled')];
}

export function describeReport(
  t: Translate,
  { added, skipped, trashed, problems }: ImportReport,
): string[] {
  const what = describeCounts(t, {
    books: added.book,
    bookmarks: added.bookmark,
    pages: added.page,
    photos: added.photo,
  });
  return [
    t('cameIn', { what }),
    ...(skipped > 0 ? [t('skipped', { count: skipped })] : []),
    ...(trashed > 0 ? [t('wentToTrash', { what: t('pages', { count: trashed }) })] : []),
    ...problems.map(({ kind, name }) => t(kind, { name })),
  ];
}
