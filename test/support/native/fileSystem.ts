// expo-file-system's classes on real files, as strict as the phones' about what must exist.
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

export const sandbox = { root: '' };
export const pathOf = (uri: string) => uri.replace('file://', '');

class Entry {
  path: string;
  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === 'string' ? pathOf(part) : part.path)));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
  get name() {
    return basename(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write = async (content) => fs.writeFileSync(this.path, content);
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  text = async () => fs.readFileSync(this.path, 'utf8');
  copy = async (to: File) => fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL);
  open(mode: string) {
    const fd = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
    const handle = {
      offset: 0,
      size: this.size,
      async readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const read = fs.readSync(fd, bytes, 0, length, handle.offset);
        handle.offset += read;
        return bytes.subarray(0, read);
      },
      async writeBytes(bytes: Uint8Array) {
        handle.offset += fs.writeSync(fd, bytes, 0, bytes.length, handle.offset);
      },
      close: () => fs.closeSync(fd),
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function systemFolder(name: string) {
  fs.mkdirSync(join(sandbox.root, name), { recursive: true });
  return new Directory(sandbox.root, name);
}

export const Paths = {
  get document() {
    return systemFolder('documents');
  },
  get cache() {
    return systemFolder('caches');
  },
  availableDiskSpace: 2 ** 34,
};
