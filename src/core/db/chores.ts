import type { Ports } from '../ports';
import type { Changes, Topic } from './changes';

/** Background work that follows writes. It commits in short steps, and is safe to run again. */
export interface Chore {
  after: readonly Topic[];
  /** How long its topics must be quiet before it runs, in milliseconds. */
  delay: number;
  /** `stopping` turns true when the library is closing: return at the next step. */
  run(stopping: () => boolean): Promise<void>;
}

export type Chores = ReturnType<typeof createChores>;

export function createChores(changes: Changes, { clock, report }: Pick<Ports, 'clock' | 'report'>) {
  const all: { run(): Promise<void>; stop(): Promise<void> }[] = [];
  let stopping = false;

  /** Returns a function that runs the chore now, after any run under way. */
  function add(chore: Chore): () => Promise<void> {
    let last = Promise.resolve();
    let cancel = () => {};

    function run() {
      cancel();
      const next = last.then(() => (stopping ? undefined : chore.run(() => stopping)));
      last = next.catch(() => {});
      return next;
    }

    const unsubscribe = changes.subscribe(chore.after, () => {
      cancel();
      cancel = clock.after(chore.delay, () => void run().catch(report));
    });
    all.push({
      run,
      stop() {
        unsubscribe();
        cancel();
        return last;
      },
    });
    return run;
  }

  /** Runs every chore in the order added, which also resumes any that a kill cut short. */
  async function runAll(): Promise<void> {
    const failures: unknown[] = [];
    for (const chore of all) await chore.run().catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
  }

  async function stop(): Promise<void> {
    stopping = true;
    await Promise.all(all.map((chore) => chore.stop()));
  }

  return { add, runAll, stop };
}
