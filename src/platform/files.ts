import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files, Sink, Source } from '@/core/ports';

export const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export function createFile(file: File): Sink {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export function openFile(file: File): Source {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? 0;
  return {
    size,
    uri: file.uri,
    async read(offset, length) {
      if (offset >= size) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    close: async () => handle.close(),
  };
}

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** `root` is asked each time, and no path is stored whole: iOS moves the folder on updates. */
function folderFiles(root: () => Directory): Files {
  const fileAt = (path: string) => new File(root(), 'library', path);
  const folderAt = (path: string) => new Directory(root(), 'library', path);
  return {
    read: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : null),
    async write(path, bytes) {
      const file = fileAt(path);
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
    },
    remove: async (path) => removeIfThere(fileAt(path).exists ? fileAt(path) : folderAt(path)),
    async list(path) {
      const folder = folderAt(path);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    },
    create: async (path) => createFile(fileAt(path)),
    open: async (path) => (fileAt(path).exists ? openFile(fileAt(path)) : null),
    freeSpace: async () => Paths.availableDiskSpace,
  };
}

export const cachedFile = (path: string) => new File(Paths.cache, 'library', path);
export const files = folderFiles(() => Paths.document);
export const cache = folderFiles(() => Paths.cache);
