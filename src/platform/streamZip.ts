// Zip files for browsers and Node, on zip.js and their own compression streams.
import type { Bytes, Files, Source, Zip } from '@/core/ports';

async function load() {
  const zip = await import('@zip.js/zip.js/lib/zip-core-native.js');
  zip.configure({ useWebWorkers: false });
  return zip;
}

function bytesSource(bytes: Bytes): Source {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => {},
  };
}

export function streamZip(cache: Files): Zip {
  return {
    async open(source) {
      const { Reader, ZipReader, Uint8ArrayWriter } = await load();
      const reader = Object.assign(new Reader(undefined), {
        size: source.size,
        readUint8Array: source.read,
      });
      // Many programs write UTF-8 names without saying so.
      const entries = await new ZipReader(reader, {
        filenameEncoding: 'utf-8',
        checkSignature: true,
      }).getEntries();
      const files = entries.filter((entry) => !entry.directory);
      return {
        files: files.map((entry, at) => ({
          key: `${at}`,
          path: entry.filename.replaceAll('\\', '/'),
          size: entry.uncompressedSize,
          modifiedAt: entry.lastModDate.getTime() || undefined,
        })),
        open: async ({ key }) =>
          bytesSource(await files[Number(key)]!.getData(new Uint8ArrayWriter())),
        close: async () => {},
      };
    },

    async create(path) {
      const { ZipWriter, Uint8ArrayReader } = await load();
      const sink = await cache.create(path);
      const writer = new ZipWriter(new WritableStream<Bytes>({ write: sink.write }));
      return {
        async add(name, bytes) {
          await writer.add(
            name,
            new Uint8ArrayReader(bytes),
            name.endsWith('.jpg') ? { level: 0 } : {},
          );
        },
        async close() {
          await writer.close().finally(sink.close);
        },
      };
    },
  };
}
