import { files } from '@/platform/files.web';
import { DATABASE, openPool } from '@/platform/web/sqlite';

self.onmessage = async ({ data }) => {
  const pool = await openPool();
  await pool.importDb(DATABASE, Uint8Array.fromBase64(data.database));
  pool.pauseVfs();
  for (const [name, bytes] of data.photos)
    await files.write(`photos/${name}`, Uint8Array.fromBase64(bytes));
  self.postMessage('done');
};
