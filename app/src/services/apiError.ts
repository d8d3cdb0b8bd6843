export type ApiErrorKind = 'unreachable' | 'timeout' | 'http' | 'signInRequired';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    /** The JSON body of an HTTP error. Its `code` is a name such as `quotaExceeded`. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(`Request failed: kind=${kind}, status=${status}`);
  }
}

export function hasHttpStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
