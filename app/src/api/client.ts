import type { Problem } from '@pacemark/domain/contract/fields';
import type { RequestOf, ResponseOf, RouteKey } from '@pacemark/domain/contract/index';
import type { FieldError } from '@pacemark/domain/refusal';
import { endSession, sessionStore } from './session';

const TIMEOUT_MS = 15_000;

export class ApiError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly errors: FieldError[];

  constructor(status: number, message: string, errors: FieldError[] = []) {
    super(message);
    this.status = status;
    this.errors = errors;
  }

  /** Whether the same request might succeed later. */
  get isPassing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

interface CallOptions {
  idempotencyKey?: string;
  /** Another server than the session's. It is sent no token. */
  server?: string;
}

function pathOf(pattern: string, { params = {}, query = {} }: AnyRequest): string {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

async function refusalFrom(response: Response): Promise<ApiError> {
  const problem = (await response.json().catch(() => ({}))) as Partial<Problem>;
  const { detail = `The server answered with error ${response.status}.`, errors = [] } = problem;
  return new ApiError(response.status, errors[0]?.message ?? detail, errors);
}

async function exchange<Result>(
  key: RouteKey,
  request: AnyRequest,
  options: CallOptions,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const [method, pattern = ''] = key.split(' ');
  const session = sessionStore.get();
  const token = options.server ? undefined : session.account?.token;
  const hasBody = request.body !== undefined;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${options.server ?? session.server}${pathOf(pattern, request)}`, {
      method,
      signal: timeout.signal,
      body: hasBody ? JSON.stringify(request.body) : undefined,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(hasBody && { 'content-type': 'application/json' }),
        ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
      },
    });
    if (response.ok) return await read(response);
    const tokenHasEnded = response.status === 401 && token;
    if (tokenHasEnded && sessionStore.get().account?.token === token) void endSession();
    throw await refusalFrom(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      0,
      timeout.signal.aborted
        ? 'The server took too long to answer. Try again.'
        : 'The server cannot be reached. Check your connection.',
    );
  } finally {
    clearTimeout(timer);
  }
}

export const call = <Key extends RouteKey>(
  key: Key,
  request: RequestOf<Key>,
  options: CallOptions = {},
) =>
  exchange(
    key,
    request as AnyRequest,
    options,
    (response) => response.json() as Promise<ResponseOf<Key>>,
  );

/** The bytes of a route that answers with a file, such as a CSV export. */
export const download = <Key extends RouteKey>(key: Key, request: RequestOf<Key>) =>
  exchange(
    key,
    request as AnyRequest,
    {},
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
