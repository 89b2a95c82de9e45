const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A request that failed. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }

  /** Whether the same request can succeed later. A 401 can, after the next sign-in. */
  get isRetryable(): boolean {
    const { status } = this;
    return status === null || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
