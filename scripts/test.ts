import { buildWeb } from './build-web.ts';
import { findChromium, findPostgres } from './programs.ts';
import { expo, run } from './run.ts';

type Log = (text: string) => void;

const CHECKS = {
  async lint(log: Log) {
    await run('prettier', ['--check', '--log-level', 'warn', '.'], { log });
    await run('eslint', ['--max-warnings', '0', '.'], { log });
  },
  async types(log: Log) {
    for (const project of ['.', 'app']) await run('tsc', ['--project', project], { log });
  },
  server: (log: Log) => run('vitest', ['run'], { log }),
  app: (log: Log) => run('jest', [], { cwd: 'app', log }),
  bundles(log: Log) {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    // Hermes' compiler ships for x64 only.
    const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
    return expo(['export', ...platforms, ...bytecode, '--output-dir', 'dist/native'], log);
  },
  browser: (log: Log) => run('playwright', ['test'], { log }),
};
type Check = keyof typeof CHECKS;

/** The lanes of a stage run side by side. The browser tests have the machine to themselves. */
const STAGES: Check[][][] = [
  [
    ['types', 'lint', 'server'],
    ['bundles', 'app'],
  ],
  [['browser']],
];

/** Runs the named checks, or all of them. */
export async function runChecks(names: string[]): Promise<void> {
  const unknown = names.find((name) => !(name in CHECKS));
  if (unknown) throw new Error(`No check “${unknown}”. Try: ${Object.keys(CHECKS).join(', ')}.`);
  const isWanted = (check: Check) => names.length === 0 || names.includes(check);
  if (isWanted('server') || isWanted('browser')) findPostgres();
  if (isWanted('browser')) {
    findChromium();
    await buildWeb();
  }

  const failed: Check[] = [];
  async function runLane(lane: Check[]): Promise<void> {
    for (const check of lane.filter(isWanted)) {
      const started = Date.now();
      let output = '';
      await CHECKS[check]((text) => (output += text)).catch(() => failed.push(check));
      const seconds = Math.round((Date.now() - started) / 1000);
      console.log(`\n── ${check}: ${failed.includes(check) ? 'FAILED' : 'ok'} in ${seconds} s`);
      console.log(output.trim());
    }
  }
  for (const lanes of STAGES) await Promise.all(lanes.map(runLane));

  console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nAll checks passed.');
  process.exitCode = failed.length > 0 ? 1 : 0;
}
