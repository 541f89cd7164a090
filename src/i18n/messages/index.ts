import { common } from './common';
import { library } from './library';
import { page } from './page';
import { search } from './search';

export const MESSAGES = { ...common, ...library, ...page, ...search };
