/** A refused change. `message` is shown to the user, beside `field` when a form has that field. */
export interface Failure {
  ok: false;
  message: string;
  field?: string;
}

export type Result<T> = { ok: true; value: T } | Failure;

export function createSuccess<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function createFailure(message: string, field?: string): Failure {
  return { ok: false, message, field };
}
