import type { ErrorCode, FieldErrorCode, Schemas } from '../../types';

/** The server's codes, and two for a request that received no response from it. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'network';

type ApiErrorBody = Omit<Schemas['Error'], 'code'> & { code: ApiErrorCode };

/** The only error with which the API client rejects. It holds no request data. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fieldErrors: Partial<Record<string, FieldErrorCode>>;
  readonly attemptsLeft: number | undefined;
  readonly lockedUntil: string | undefined;

  constructor(body: ApiErrorBody, status?: number) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? {};
    this.attemptsLeft = body.attemptsLeft;
    this.lockedUntil = body.lockedUntil;
  }

  /** True when the request may or may not have been applied, so a retry must reuse its requestId. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A body that is not ours comes from a proxy in front of an unreachable server. */
export function createResponseError(status: number, body: unknown): ApiError {
  return isErrorBody(body)
    ? new ApiError(body, status)
    : new ApiError(
        {
          code: 'unavailable',
          message: `HTTP ${status} without an error body`,
        },
        status
      );
}
