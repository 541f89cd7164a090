import type { Clock } from '@/core/ports';

/** Long work gives way at most this often, since a timer costs several milliseconds. */
const BREATH_MS = 10;
let lastBreath = 0;

export const clock: Clock = {
  now: () => Date.now(),

  localDay(time) {
    const offset = new Date(time).getTimezoneOffset() * 60_000;
    return new Date(time - offset).toISOString().slice(0, 10);
  },

  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },

  async breathe() {
    if (performance.now() - lastBreath < BREATH_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    lastBreath = performance.now();
  },
};
