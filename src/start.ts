import { openJournal } from './core';
import { clock } from './platform/clock';
import { codec } from './platform/codec';
import { crypto } from './platform/crypto';
import { device } from './platform/device';
import { cache, files } from './platform/files';
import { images } from './platform/images';
import { openSql } from './platform/sql';
import type { Start } from './screens/shell/Root';

/** Joins this platform's adapters to the core. */
export const start: Start = async ({ onWaiting }) => {
  const sql = await openSql(onWaiting);
  const ports = { sql, files, cache, images, crypto, codec, clock, report: console.error };
  return { journal: await openJournal(ports), device };
};
