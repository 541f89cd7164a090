import { buildCommandLine, buildWeb, exportPhone } from './builds.mts';

const targets = process.argv.slice(2);
if (targets.length === 0) await Promise.all([buildCommandLine(), buildWeb()]);
for (const target of targets) {
  if (target !== 'ios' && target !== 'android') throw new Error(`Unknown target: ${target}`);
  await exportPhone(target);
}
