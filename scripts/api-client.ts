import type { RequestOf, ResponseOf, RouteKey } from '@pacemark/domain/contract/index';
import type { ServerProcess } from './server-process.ts';

export interface Caller {
  token?: string;
  idempotencyKey?: string;
}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

/** The server answered, and not with 200. */
export class Refused extends Error {}

export function partsOf<Key extends RouteKey>(route: Key, request: RequestOf<Key>) {
  const { params, query, body } = request as Parts;
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) => params?.[name] ?? '');
  return { method, path: `${path}?${new URLSearchParams(query).toString()}`, body };
}

export async function call<Key extends RouteKey>(
  { url }: { url: string },
  { token, idempotencyKey }: Caller,
  route: Key,
  request: RequestOf<Key>,
): Promise<ResponseOf<Key>> {
  const { method, path, body } = partsOf(route, request);
  const response = await fetch(url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Refused(`${route}: ${await response.text()}`);
  return (await response.json()) as ResponseOf<Key>;
}

export async function signIn(server: ServerProcess, email: string) {
  const code = await server.codeFrom(() =>
    call(server, {}, 'POST /auth/code', { body: { email } }),
  );
  const { token, user } = await call(server, {}, 'POST /auth/verify', { body: { email, code } });
  return { token, id: user.id };
}
