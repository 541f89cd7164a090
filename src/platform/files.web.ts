import { opfsFiles } from './web/opfs';

export const files = opfsFiles('library');
export const cache = opfsFiles('cache');
