import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { filesIn, root, run, sourceHash, whenChanged } from './tools.mts';

const forBrowser = { bundle: true, minify: true, logLevel: 'error' } satisfies BuildOptions;

export function buildWeb() {
  return whenChanged('web', async (output) => {
    run('expo', 'export', '--platform', 'web', '--output-dir', output);
    // These stay out of `public`, which would put them into the phone apps too.
    const entry = (name: string) => [join(root, 'src/platform/web', name)];
    const sqlite = join(output, 'sqlite');
    await build({ ...forBrowser, format: 'esm', entryPoints: entry('worker.ts'), outdir: sqlite });
    const wasm = join(root, 'node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm');
    copyFileSync(wasm, join(sqlite, 'sqlite3.wasm'));

    const paths = filesIn(output).map((file) => file.slice(output.length));
    const files = paths.map((path) => (path === '/index.html' ? '/' : path));
    const define = { BUILD: JSON.stringify({ id: sourceHash(), files }) };
    await build({ ...forBrowser, entryPoints: entry('offline.ts'), outdir: output, define });
  });
}

/** Bundles TypeScript that runs on Node, with its packages, since loading them one by one is slow. */
export async function buildForNode(entry: string, outfile: string) {
  const options = {
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['sharp', 'esbuild', '@playwright/test'],
    // CommonJS packages ask for Node's own modules with `require`.
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
    },
  } satisfies BuildOptions;
  await build({ ...options, entryPoints: [join(root, entry)], outfile, logLevel: 'error' });
}

export async function buildCommandLine(): Promise<string> {
  await whenChanged('cli.mjs', (output) => buildForNode('src/cli/main.ts', output));
  return join(root, 'dist', 'cli.mjs');
}

export function exportPhone(platform: 'ios' | 'android') {
  return whenChanged(platform, (output) =>
    run('expo', 'export', '--platform', platform, '--no-bytecode', '--output-dir', output),
  );
}
