import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { signIn } from '../../../scripts/api-client.ts';
import { startServerProcess } from '../../../scripts/server-process.ts';
import { approve, planInput } from '../support/company.ts';
import { clientOf } from '../support/server.ts';

export const PATIENTLY = { timeout: 20_000, interval: 20 };

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'pacemark-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The same client as other tests use, for a server that is reached over HTTP. */
export function remoteClient(origin: string, token?: string) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(origin + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await response.text();
    const answer = { statusCode: response.status, headers: Object.fromEntries(response.headers) };
    return { ...answer, body, json: () => JSON.parse(body) };
  }
  return clientOf({ inject }, token);
}

/** `pacemark serve` in a process of its own, ended with the test. */
export async function runServer(flags: string[], options?) {
  const server = await startServerProcess(flags, options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return {
    ...server,
    anonymous: remoteClient(server.url),
    as: ({ token }) => remoteClient(server.url, token),
    async signIn(email: string) {
      const { token, id } = await signIn(server, email);
      return { ...remoteClient(server.url, token), id, email };
    },
  };
}

/** A plan that its owner, the organisation's owner, has approved for themselves. */
export async function ownActivePlan(owner, indicators?) {
  const plan = await owner.post(
    '/plans',
    planInput(owner.id, indicators, { endDate: '2199-12-31' }),
  );
  await owner.post(`/plans/${plan.id}/submit`);
  await approve(owner, plan.id);
  return plan;
}

export const listen = (app) => app.listen({ host: '127.0.0.1', port: 0 });

/** Opens `/live` and sends `greeting` as the first message. */
export function openSocket(origin: string, greeting: string) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const messages: any[] = [];
  socket.on('open', () => socket.send(greeting));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  const closed = new Promise((resolve) => socket.on('close', resolve));
  return {
    messages,
    closed,
    /** Settles once the server has read it, since a pong follows whatever was sent before. */
    async send(message: unknown) {
      socket.send(JSON.stringify(message));
      socket.ping();
      await once(socket, 'pong');
    },
    toldIds: () => messages.flatMap((message) => message.ids),
    timesReady: () => messages.filter(({ type }) => type === 'ready').length,
  };
}

export async function watch(origin: string, { token }) {
  const live = openSocket(origin, JSON.stringify({ token }));
  await expect.poll(live.timesReady, PATIENTLY).toBeGreaterThan(0);
  return live;
}

export const untilTold = (live, id: string) => expect.poll(live.toldIds, PATIENTLY).toContain(id);
