import { range } from 'es-toolkit';
import { SERVICES } from './support/services';
import { simulate } from './support/simulation';

/** `SEEDS=1-10000` runs more, and `SEEDS=17` replays one. */
const [first, last = first] = (process.env.SEEDS ?? '1-8').split('-').map(Number);

describe.each(Object.entries(SERVICES))('three devices on %s', (_name, open) => {
  test.each(range(first, last + 1))(
    'agree, lose nothing and show nothing locked: seed %i',
    async (seed) => {
      await expect(simulate(open, seed)).resolves.toBeUndefined();
    },
  );
});
