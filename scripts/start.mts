import { pathToFileURL } from 'node:url';
import { buildCommandLine, buildWeb } from './builds.mts';

await buildWeb();
await import(pathToFileURL(await buildCommandLine()).href);
