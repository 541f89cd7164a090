import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/design/Screen';
import { useApp, useLive } from '../common/app';
import { Missing } from '../common/navigation';
import { BookPane } from './BookPane';

export function BookScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { journal, places } = useApp();
  const book = useLive(journal.library.book(id));
  const isHere = useIsFocused() && !!book;
  useEffect(() => {
    if (isHere) places.enter(id);
  }, [isHere, places, id]);

  if (book === undefined) return <Screen />;
  return book ? <BookPane key={id} book={book} canGoBack /> : <Missing message="noSuchBook" />;
}
