import { Refusal, unknown, type FieldError } from '@pacemark/domain/refusal';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

const MOST_ERRORS = 100;

const KINDS: Partial<Record<string, string>> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

function bounded(bound: string, size: number | bigint, origin: string): string {
  if (origin === 'string') return `Use ${bound} ${size} characters.`;
  return origin === 'array' ? `List ${bound} ${size}.` : `Enter ${bound} ${size}.`;
}

/** For a check that has no message of its own. */
function plainMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'This is required.';
  switch (issue.code) {
    case 'invalid_type':
      return `This must be ${KINDS[issue.expected] ?? 'of another kind'}.`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    case 'too_small':
      return bounded(issue.inclusive ? 'at least' : 'more than', issue.minimum, issue.origin);
    case 'too_big':
      return bounded(issue.inclusive ? 'at most' : 'less than', issue.maximum, issue.origin);
    default:
      return 'This is not valid.';
  }
}

const WORDS: Partial<Record<string, string>> = { q: 'search', perms: 'permissions' };

/** `indicators.0.weight` reads as "Indicator 1, weight", and `ownerId` as "Owner". */
function labelOf(field: string): string {
  const words = field
    .replace(/Id(s?)\b/g, '$1')
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/s?\.(\d+)/g, (_match, index: string) => ` ${Number(index) + 1}`)
    .replace(/\w+/g, (word) => WORDS[word] ?? word)
    .replaceAll('.', ', ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function refusalOf({ issues }: z.ZodError): Refusal {
  const errors = issues
    .slice(0, MOST_ERRORS)
    .map(({ path, message }): FieldError => ({ field: path.join('.'), message }));
  const { field = '', message = '' } = errors[0] ?? {};
  const label = labelOf(field) || 'The request’s body';
  // "Enter a title." needs no "Title:" before it.
  const namesItsField = message.toLowerCase().includes(label.toLowerCase());
  return new Refusal(400, namesItsField ? message : `${label}: ${message}`, errors);
}

/** Parses each request with its route's schemas, and refuses it in words that a person can read. */
export function installValidation(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const parsed = schema.safeParse(input, { error: plainMessage });
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? unknown('record') : refusalOf(parsed.error) };
  });

  // Many clients name the type even when they send no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
}
