#!/usr/bin/env node
import { isNodeRecent, OLDEST_NODE } from './node-version.js';

// Checked before the server is loaded: on an old Node its SQLite module crashes without a word.
if (!isNodeRecent) {
  console.error(
    `Pacemark needs Node ${OLDEST_NODE} or later, and this is Node ${process.versions.node}. Get it from https://nodejs.org.`,
  );
  process.exit(1);
}
import('../dist/cli/main.js');
