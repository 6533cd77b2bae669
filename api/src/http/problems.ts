import { STATUS_CODES } from 'node:http';
import type { Problem } from '@pacemark/domain/contract/fields';
import { Refusal, unknown } from '@pacemark/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function sendProblem(reply: FastifyReply, { status, message, errors }: Refusal) {
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    detail: message,
    errors,
  };
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.status(status).type('application/problem+json').send(problem);
}

function fromValidation({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return unknown('record');
  const errors = validation.map(({ instancePath, message = 'This is not valid.' }) => ({
    field: instancePath.slice(1).replaceAll('/', '.'),
    message,
  }));
  const [first] = errors;
  const detail = first?.field ? `${first.field}: ${first.message}` : first?.message;
  return new Refusal(400, detail ?? 'The request is not valid.', errors);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof Refusal) return sendProblem(reply, error);
  if (error.validation) return sendProblem(reply, fromValidation(error));
  if (error.statusCode && error.statusCode < 500) {
    return sendProblem(reply, new Refusal(error.statusCode, error.message));
  }
  request.log.error(error);
  return sendProblem(reply, new Refusal(500, 'Something went wrong on the server. Try again.'));
}
