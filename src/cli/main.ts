import { join } from 'node:path';
import { program } from 'commander';
import { Failure } from './failure';
import { serve } from './serve';

program
  .name('book-style-journal')
  .description('With no command, serves the app on this computer.')
  .action(() => serve(join(import.meta.dirname, 'web')));

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Failure ? error.message : error);
  process.exitCode = 1;
});
