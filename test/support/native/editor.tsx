// In place of the webview: two fields that speak the editor's side of the bridge. The real editor
// is tested in a browser, from the phones' own bundle too.
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { digest } from '@/core';
import { doc } from '../documents';

export default function Editor({ load, onTitle, onBlocks, look }) {
  const [opened, setOpened] = useState(null);
  const [first] = useState(() => load);
  useEffect(() => void first().then(setOpened), [first]);
  if (!opened) return null;
  const type = (text) =>
    onBlocks({
      start: 0,
      removed: null,
      blocks: JSON.parse(doc(text)).content.map((block) => JSON.stringify(block)),
    });
  return (
    <>
      <TextInput
        aria-label={look.labels.title}
        defaultValue={opened.title}
        onChangeText={onTitle}
      />
      <TextInput
        aria-label={look.labels.pageText}
        defaultValue={digest(opened.bodyJson).plainText}
        onChangeText={type}
      />
    </>
  );
}
