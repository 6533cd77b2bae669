import { STATUS_CODES } from 'node:http';
import type { Problem } from '@pacemark/domain/contract/fields';
import { limits } from '@pacemark/domain/limits';
import { Refusal } from '@pacemark/domain/refusal';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageOf, type Outage } from '../db/outage.ts';

const RETRY_AFTER_SECONDS = 5;
const LOG_OUTAGE_EVERY_MS = 10_000;

const OUTAGES: Record<Outage, string> = {
  full: 'The server’s disk is full, so this could not be saved. Tell whoever runs it, and try again later.',
  unavailable: 'The server cannot use its database just now. Try again in a moment.',
};

/** What Fastify and its plugins refuse, by their code for it. */
const MALFORMED: Partial<Record<string, string>> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request’s body is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request’s body as application/json.',
  FST_ERR_CTP_BODY_TOO_LARGE: `A request can hold at most ${limits.bodyBytes / 1024} KB.`,
  FST_ERR_BAD_URL: 'This address is not valid.',
  FST_ERR_MAX_PARAM_LENGTH: 'This address is too long.',
};

export function sendProblem(reply: FastifyReply, { status, message, errors }: Refusal) {
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    detail: message,
    errors,
  };
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  return reply.status(status).type('application/problem+json').send(problem);
}

let outageLoggedAt = -Infinity;

/** Logs the message and stack alone: an error's other fields can hold a request or a row. */
export function logFailure(log: FastifyBaseLogger, error: unknown, route?: string): void {
  const { message, stack } = error instanceof Error ? error : new Error(String(error));
  const outage = outageOf(error);
  if (!outage) return log.error({ route, stack }, message);
  // An outage fails every request alike.
  if (performance.now() - outageLoggedAt < LOG_OUTAGE_EVERY_MS) return;
  outageLoggedAt = performance.now();
  log.error(`Storage is ${outage}: ${message}`);
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, MALFORMED[error.code] ?? 'The request could not be read.');
  }
  logFailure(request.log, error, `${request.method} ${request.routeOptions.url}`);
  const outage = outageOf(error);
  return outage
    ? new Refusal(503, OUTAGES[outage])
    : new Refusal(500, 'Something went wrong on the server. Try again.');
}

export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) =>
  sendProblem(reply, refusalFor(error, request));
