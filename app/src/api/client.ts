import type { RequestOf, ResponseOf, RouteKey } from '@pacemark/domain/contract/index';
import { checkConnection } from './connection';
import { ApiError, exchange, type AnyRequest, type Sending } from './http';
import { endSession, sessionStore } from './session';

export { ApiError };

/** Lets 20 MB through at 300 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface CallOptions {
  idempotencyKey?: string;
  /** Another server than the session's. It is sent no token. */
  server?: string;
}

export function currentSending(): Sending {
  const { server, account } = sessionStore.get();
  return { server, token: account?.token };
}

/** Draws the conclusions from a failed request: the token has ended, or the server may be gone. */
export async function watched<Result>(
  { token }: Sending,
  answer: Promise<Result>,
): Promise<Result> {
  try {
    return await answer;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.status === 401 && token && currentSending().token === token) void endSession();
    if (error.isPassing) checkConnection();
    throw error;
  }
}

export function call<Key extends RouteKey>(
  key: Key,
  request: RequestOf<Key>,
  { server, idempotencyKey }: CallOptions = {},
): Promise<ResponseOf<Key>> {
  const sending = { ...(server ? { server } : currentSending()), idempotencyKey };
  return watched(sending, exchange(key, request as AnyRequest, sending));
}

/** The bytes of a route that answers with a file, such as a CSV export. */
export function download<Key extends RouteKey>(key: Key, request: RequestOf<Key>) {
  const sending = { ...currentSending(), timeoutMs: DOWNLOAD_TIMEOUT_MS };
  const read = async (response: Response) => new Uint8Array(await response.arrayBuffer());
  return watched(sending, exchange(key, request as AnyRequest, sending, read));
}
