import type { ErrorResponse } from './generated'

/** A response with an error status. Any other request failure means that there was no response. */
export class ApiError extends Error {
  readonly code: string
  readonly details: Record<string, unknown>

  constructor(
    readonly status: number,
    body: Partial<ErrorResponse> | undefined,
  ) {
    super(body?.message ?? `request failed with status=${status}`)
    this.code = body?.code ?? `http_${status}`
    this.details = body?.details ?? {}
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null
}

/** Whether repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500 || error.status === 429
}

/** Returns text for the user. `messagesByCode` has the wording of the codes that a caller expects. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (!(error instanceof ApiError)) return 'Can’t reach Baton. Check your connection and try again.'
  const messages: Record<string, string> = {
    forbidden: 'You don’t have permission to do that.',
    not_found: 'This is no longer available.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    ...messagesByCode,
  }
  return messages[error.code] ?? 'Something went wrong. Try again.'
}
