import { backup } from './backup';
import { common } from './common';
import { library } from './library';
import { lock } from './lock';
import { page } from './page';
import { plan } from './plan';
import { search } from './search';
import { sync } from './sync';

export const MESSAGES = {
  ...backup,
  ...common,
  ...library,
  ...lock,
  ...page,
  ...plan,
  ...search,
  ...sync,
};
