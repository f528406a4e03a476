import type { ErrorResponse } from './generated'

/** The server answered with an error status. Other failures mean that no response arrived. */
export class ApiError extends Error {
  readonly name = 'ApiError'

  constructor(
    readonly status: number,
    readonly body: Partial<ErrorResponse>,
  ) {
    super(body.message ?? `request failed with status=${status}`)
  }
}

/** Whether the network or the server failed, as opposed to the server refusing the request. */
export function isOutage(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500
}
