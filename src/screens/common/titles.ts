import type { Kind } from '@/core';
import type { Translate } from '@/i18n';

export function titleOf(t: Translate, kind: Kind, { title }: { title: string }): string {
  return title.trim() || t(kind === 'page' ? 'untitled' : 'recovered');
}

export function breadcrumb(t: Translate, ...titles: (string | null)[]): string {
  return titles
    .flatMap((title) => (title === null ? [] : titleOf(t, 'book', { title })))
    .join(' › ');
}
