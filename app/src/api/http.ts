import type { Problem } from '@pacemark/domain/contract/fields';
import type { RouteKey } from '@pacemark/domain/contract/index';
import type { FieldError } from '@pacemark/domain/refusal';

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
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export interface Sending {
  server: string;
  token?: string | undefined;
  idempotencyKey?: string | undefined;
  timeoutMs?: number | undefined;
}

export const headersFor = ({ token, idempotencyKey }: Sending): Record<string, string> => ({
  ...(token && { authorization: `Bearer ${token}` }),
  ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
});

function pathOf(pattern: string, { params = {}, query = {} }: AnyRequest): string {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/**
 * Only a problem document is our server's word. A proxy's or a hotel portal's 401 or 404 counts as
 * no answer, so that it cannot sign anyone out, empty the cache or fail a queued report.
 */
export function refusalFrom(status: number, body: string): ApiError {
  try {
    const { detail, errors } = JSON.parse(body) as Problem;
    return new ApiError(status, errors[0]?.message ?? detail, errors);
  } catch {
    if (status === 413) return new ApiError(413, 'This is too large for the server’s proxy.');
    return new ApiError(0, `The server cannot be reached (error ${status}).`);
  }
}

/** Runs `attempt`, which can put its deadline off. Every failure becomes an `ApiError`. */
export async function withDeadline<Result>(
  timeoutMs: number,
  attempt: (signal: AbortSignal, extend: () => void) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function extend() {
    clearTimeout(timer);
    timer = setTimeout(() => deadline.abort(), timeoutMs);
  }
  extend();
  try {
    return await attempt(deadline.signal, extend);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      0,
      deadline.signal.aborted
        ? 'The server took too long to answer. Try again.'
        : 'The server cannot be reached. Check your connection.',
    );
  } finally {
    clearTimeout(timer);
  }
}

export function exchange<Result>(
  key: RouteKey,
  request: AnyRequest,
  sending: Sending,
  read = (response: Response) => response.json() as Promise<Result>,
): Promise<Result> {
  const [method, pattern = ''] = key.split(' ');
  const hasBody = request.body !== undefined;
  return withDeadline(sending.timeoutMs ?? TIMEOUT_MS, async (signal) => {
    const response = await fetch(`${sending.server}${pathOf(pattern, request)}`, {
      method,
      signal,
      body: hasBody ? JSON.stringify(request.body) : undefined,
      headers: { ...headersFor(sending), ...(hasBody && { 'content-type': 'application/json' }) },
    });
    if (!response.ok) throw refusalFrom(response.status, await response.text());
    return read(response);
  });
}
