import type { components } from './schema';

export type ErrorBody = components['schemas']['Error'];

/** The server answered with one of its own errors. */
export class ApiError extends Error {
  readonly code: string;
  readonly params: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(`status=${status} code=${body.code}: ${body.reason}`);
    this.code = body.code;
    this.params = body.params;
  }
}

/** No answer came from the server. A write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'timeout',
    cause?: unknown,
  ) {
    super(`request failed: ${kind}`, { cause });
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** The server says that the record is gone or not the user's to see. */
export function isRecordUnavailable(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}
