import { buildServerBundle } from './build-server.ts';
import { buildWeb } from './build-web.ts';

// `npm pack` prints the file's name on standard output, for scripts to read.
console.log = console.error;

await Promise.all([buildServerBundle(), buildWeb()]);
