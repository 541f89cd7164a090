import { Fragment, Slice, type Node } from '@tiptap/pm/model';
import type { EditorProps, EditorView } from '@tiptap/pm/view';
import { LIMITS } from '@/core/limits';
import { photoIdsIn } from './blocks';
import type { Host } from './photo';

/** Pasted and dropped images become photos, and photos from another page are copied to this one. */
export function pasteHandlers(host: Host): EditorProps {
  function takeFiles(data: DataTransfer | null): boolean {
    // A word processor offers a picture of the copied text beside the text itself.
    if (
      !data?.files.length ||
      (data.types.includes('text/html') && data.getData('text/plain').trim())
    )
      return false;
    void Promise.all([...data.files].map(base64Of)).then((images) =>
      host().onPasteImages?.(images),
    );
    return true;
  }

  async function pasteWithPhotos(view: EditorView, slice: Slice, ids: string[]) {
    const { doc, selection } = view.state;
    const staying = photoIdsIn(doc).length - photoIdsIn(selection.content().content).length;
    const taken = ids.slice(0, Math.max(0, LIMITS.photosPerPage - staying));
    if (taken.length < ids.length) host().onLimit?.('photos');
    const adopted = (await host().adoptPhotos?.(taken)) ?? [];
    if (view.isDestroyed) return;
    const content = withPhotoIds(slice.content, adopted);
    view.dispatch(view.state.tr.replaceSelection(Slice.maxOpen(content)).scrollIntoView());
  }

  function take(view: EditorView, data: DataTransfer | null, slice: Slice): boolean {
    const ids = photoIdsIn(slice.content);
    if (ids.length > 0) void pasteWithPhotos(view, slice, ids);
    return ids.length > 0 || takeFiles(data);
  }

  return {
    handlePaste: (view, event, slice) => take(view, event.clipboardData, slice),
    handleDrop: (view, event, slice, moved) => !moved && take(view, event.dataTransfer, slice),
  };
}

/** Takes the new ids from the front of the list, and leaves out photos that have none. */
function withPhotoIds(fragment: Fragment, ids: (string | null)[]): Fragment {
  const renamed = fragment.content.flatMap((node): Node[] => {
    if (node.type.name !== 'photo')
      return [node.isTextblock || node.isLeaf ? node : node.copy(withPhotoIds(node.content, ids))];
    const id = ids.shift();
    return id ? [node.type.create({ id })] : [];
  });
  return Fragment.from(renamed);
}

function base64Of(file: File): Promise<string> {
  // A file that cannot be read, or is too large, comes out as no image.
  if (file.size > LIMITS.recordBytes) return Promise.resolve('');
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      resolve(typeof reader.result === 'string' ? (reader.result.split(',')[1] ?? '') : '');
    reader.readAsDataURL(file);
  });
}
