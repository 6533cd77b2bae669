import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Receives the output, which otherwise goes to the terminal. */
  log?: (text: string) => void;
}

/** Runs a program to its end, and throws if it fails. */
export async function run(program: string, args: string[], options: RunOptions = {}) {
  const child = spawn(program, args, {
    cwd: join(ROOT, options.cwd ?? '.'),
    env: { ...process.env, ...options.env },
    stdio: options.log ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  for (const output of [child.stdout, child.stderr]) {
    output?.setEncoding('utf8').on('data', (text: string) => options.log?.(text));
  }
  const [code] = (await once(child, 'close')) as [number | null];
  if (code !== 0) throw new Error(`${program} ${args.join(' ')} failed.`);
}

/** Expo's command line, which then asks nothing of Expo's services. Run one at a time. */
export const expo = (args: string[], log?: RunOptions['log']) =>
  run('node', [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: 'app',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    log,
  });
