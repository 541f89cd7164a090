import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import type { FileWriter, Tree } from '@/core/ports';
import { openFile } from './files';

/** Links are not followed, so nothing outside the folder is read. */
export async function readFolder(root: string): Promise<Tree> {
  const files = [];
  for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const key = join(entry.parentPath, entry.name);
    const { size, mtimeMs } = await stat(key);
    files.push({
      key,
      path: relative(root, key).replaceAll(sep, '/'),
      size,
      modifiedAt: Math.round(mtimeMs),
    });
  }
  return { files, open: ({ key }) => openFile(key), close: async () => {} };
}

/** It never overwrites a file. */
export function folderWriter(root: string): FileWriter {
  return {
    async add(path, bytes) {
      await mkdir(dirname(join(root, path)), { recursive: true });
      await writeFile(join(root, path), bytes, { flag: 'wx' });
    },
    close: async () => {},
  };
}
