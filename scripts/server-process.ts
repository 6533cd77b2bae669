import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ROOT } from './run.ts';

export interface ProcessOptions {
  /** Node's arguments before the command's own; by default the checkout's server. */
  entry?: string[];
  env?: Record<string, string>;
  cwd?: string;
}

/** Runs `pacemark` with these arguments, untouched by the caller's own settings for it. */
export function spawnPacemark(args: string[], { entry, env, cwd }: ProcessOptions = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(PACEMARK_|SMTP_URL$)/.test(name),
  );
  const child = spawn(
    process.execPath,
    [...(entry ?? [join(ROOT, 'api/src/cli/main.ts')]), ...args],
    {
      cwd,
      env: { ...Object.fromEntries(inherited), ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => (printed[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...printed,
  }));

  /** Waits for a line of standard output, and gives the pattern's first group. */
  async function waitFor(pattern: RegExp, from = 0): Promise<string> {
    for (;;) {
      const found = pattern.exec(printed.stdout.slice(from))?.[1];
      if (found !== undefined) return found;
      const more = once(child.stdout, 'data').then(() => true);
      if (!(await Promise.race([more, ended.then(() => false)]))) {
        throw new Error(`The server ended: ${printed.stderr}`);
      }
    }
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { pid: child.pid, printed, ended, waitFor, stop };
}

/** A real server in a process of its own, on loopback and a free port. */
export async function startServerProcess(flags: string[], options?: ProcessOptions) {
  const server = spawnPacemark(['serve', '--host', '127.0.0.1', '--port', '0', ...flags], options);
  const port = await server.waitFor(/running at \S+:(\d+)\//);
  return {
    ...server,
    url: `http://127.0.0.1:${port}`,
    /** Runs `ask`, and gives the sign-in code that the server then prints. */
    async codeFrom(ask: () => Promise<unknown>): Promise<string> {
      const from = server.printed.stdout.length;
      await ask();
      return server.waitFor(/Sign-in code for \S+: (\d{6})/, from);
    },
    [Symbol.asyncDispose]: async () => void (await server.stop()),
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
