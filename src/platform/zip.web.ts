import { cache } from './files';
import { streamZip } from './streamZip';

export const zip = streamZip(cache);
