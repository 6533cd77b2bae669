import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { routes } from '@pacemark/domain/contract/index';
import { expect, onTestFinished } from 'vitest';
import { createServices } from '../../src/core/services.ts';
import { buildServer } from '../../src/http/server.ts';
import { newStore } from './database.ts';

/** A Monday, in the middle of the plans that the tests make. */
export const START = '2027-02-15T12:00:00.000Z';

const patterns = Object.entries(routes).map(([key, route]) => ({
  pattern: new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}(\\?.*)?$`),
  route,
}));

/** An answer must be exactly what its schema describes, so that no stray column leaks. */
function checkAgainstContract(line: string, body: unknown) {
  const { route } = patterns.find(({ pattern }) => pattern.test(line)) ?? {};
  if (route) expect(route.response.parse(body)).toEqual(body);
}

/** Calls the API as one person. `get`, `post` and the rest expect 200 and give the body. */
export function clientOf(app, token?: string) {
  async function send(method: string, url: string, payload?: unknown, headers = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = /^application\/(problem\+)?json/.test(response.headers['content-type'] ?? '');
    const body = isJson ? response.json() : response.body;
    if (response.statusCode === 200 && isJson) checkAgainstContract(`${method} ${url}`, body);
    return { status: response.statusCode, body, headers: response.headers };
  }
  const expectOk =
    (method: string) =>
    async (url: string, payload?: unknown, headers = {}) => {
      const { status, body } = await send(method, url, payload, headers);
      expect(status, `${method} ${url}: ${body.detail}`).toBe(200);
      return body;
    };
  return {
    token,
    send,
    get: expectOk('GET'),
    post: expectOk('POST'),
    put: expectOk('PUT'),
    patch: expectOk('PATCH'),
    delete: expectOk('DELETE'),
    status: async (method: string, url: string, payload?: unknown) =>
      (await send(method, url, payload)).status,
  };
}

/** A stand-in (unless `settings` say otherwise) on a new database, with its clock held. */
export async function startServer({ now = START, store = undefined, ...settings }: any = {}) {
  const attachmentsDir = await mkdtemp(join(tmpdir(), 'pacemark-test-'));
  const codes: { email: string; code: string }[] = [];
  const services = createServices(store ?? (await newStore()), {
    standIn: true,
    openSignup: false,
    attachmentsDir,
    sampleAccounts: [],
    codeSender: {
      channel: 'console',
      send: async (email, code) => void codes.push({ email, code }),
    },
    ...settings,
  });
  const app = await buildServer(services);
  onTestFinished(async () => {
    await app.close();
    await rm(attachmentsDir, { recursive: true, force: true });
  });
  const anonymous = clientOf(app);
  const setNow = (instant: string) => void (services.clock.heldAt = Date.parse(instant));
  setNow(now);

  async function signIn(email: string) {
    await anonymous.post('/auth/code', { email });
    const code = codes.at(-1)?.code ?? '000000';
    const { token, user } = await anonymous.post('/auth/verify', { email, code });
    return { ...clientOf(app, token), id: user.id, email };
  }
  return { app, services, anonymous, codes, setNow, signIn };
}
