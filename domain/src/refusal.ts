export interface FieldError {
  /** A dotted path into the request, such as `indicators.0.weight`. */
  field: string;
  message: string;
}

/** A request that the rules do not allow. Its message can be shown to a person. */
export class Refusal extends Error {
  readonly status: number;
  readonly errors: FieldError[];

  constructor(status: number, message: string, errors: FieldError[] = []) {
    super(message);
    this.status = status;
    this.errors = errors;
  }
}

export const invalid = (field: string, message: string) =>
  new Refusal(400, message, [{ field, message }]);
export const notSignedIn = (message = 'Sign in to continue.') => new Refusal(401, message);
export const notAllowed = (message: string) => new Refusal(403, message);
export const unknown = (what: string) => new Refusal(404, `This ${what} does not exist.`);
export const wrongState = (message: string) => new Refusal(409, message);
export const tooOften = (message: string) => new Refusal(429, message);
