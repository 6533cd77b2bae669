import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const CLI = join(import.meta.dirname, '../../api/src/cli/main.ts');

/** Calls the API as one person. `get`, `post` and the rest expect 200 and give the body. */
export function clientOf(url: string, token?: string) {
  async function send(method: string, path: string, payload?: unknown) {
    const response = await fetch(url + path, {
      method,
      body: payload === undefined ? undefined : JSON.stringify(payload),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && { 'content-type': 'application/json' }),
      },
    });
    return { status: response.status, body: (await response.json()) as any };
  }
  const expectOk = (method: string) => async (path: string, payload?: unknown) => {
    const { status, body } = await send(method, path, payload);
    assert.equal(status, 200, `${method} ${path}: ${body.detail}`);
    return body;
  };
  const [get, post, put, patch] = ['GET', 'POST', 'PUT', 'PATCH'].map(expectOk);
  return { token, send, get, post, put, patch };
}

/** Runs the real command, on a free port of this machine. */
export async function launchServer(args = ['serve', '--stand-in'], port = 0) {
  const child = spawn(
    process.execPath,
    [CLI, ...args, '--host', '127.0.0.1', '--port', String(port)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const printed: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start.')));
    createInterface(child.stdout).on('line', (line) => {
      printed.push(line);
      const [, listening] = /http:\/\/[^/]+:(\d+)\/app\//.exec(line) ?? [];
      if (listening) resolve(`http://127.0.0.1:${listening}`);
    });
  });
  const anonymous = clientOf(url);
  return {
    url,
    printed,
    anonymous,
    /** Sets the stand-in's `latencyMs`, `offline`, `forbid` or `now`. */
    switchTo: (switches: object) => anonymous.put('/stand-in', switches),
    async signIn(email: string) {
      const { token, user } = await anonymous.post('/auth/verify', { email, code: '000000' });
      return { ...clientOf(url, token), id: user.id, email };
    },
    async stop() {
      if (child.exitCode === null && child.kill()) await once(child, 'exit');
    },
  };
}
