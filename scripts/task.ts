import { buildWeb } from './build-web.ts';
import { expo, run } from './run.ts';
import { runChecks } from './test.ts';

const [task, ...flags] = process.argv.slice(2);

if (task === 'test') {
  await runChecks(flags);
} else if (task === 'phone') {
  await expo(['start', ...flags]);
} else if (task === 'bench') {
  await buildWeb();
  await run('node', ['bench/main.ts', ...flags]);
} else {
  await buildWeb();
  // `serve` and `demo` are the server's own commands, and it reads them from the same arguments.
  await import('../api/src/cli/main.ts');
}
