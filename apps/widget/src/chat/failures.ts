import { ApiError } from '../api/errors'

export interface Failure {
  /** `outage` is retried automatically, `temporary` by the visitor and `permanent` never. */
  kind: 'outage' | 'temporary' | 'permanent'
  text: string
}

export const UNSUPPORTED_FILE_TEXT =
  'Send a photo, an MP4 video, or a PDF, Word, Excel or text file.'
export const UNREADABLE_FILE_TEXT = 'This file is empty or damaged.'

const REFUSALS_BY_CODE: Record<string, Failure> = {
  origin_not_allowed: { kind: 'temporary', text: 'Chat isn’t available on this website.' },
  unsupported_media_type: { kind: 'permanent', text: UNSUPPORTED_FILE_TEXT },
  unreadable_media: { kind: 'permanent', text: UNREADABLE_FILE_TEXT },
}
const TEXTS_BY_LIMIT_NAME: Record<string, string> = {
  widget_visitor: 'Too many new chats from your network.',
  widget_upload: 'Too many files.',
  widget_address_upload: 'Too many files from your network.',
  widget_address_message: 'Too many messages from your network.',
}

function describeRateLimit(details: Record<string, unknown> = {}): string {
  const cause = TEXTS_BY_LIMIT_NAME[String(details.limit_name)] ?? 'Too many messages.'
  const minuteCount = Math.ceil(Number(details.retry_after_seconds) / 60)
  return `${cause} Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`
}

export function describeFailure(error: unknown): Failure {
  if (!(error instanceof ApiError)) return { kind: 'outage', text: 'Check your connection.' }
  const { status, body } = error
  if (status >= 500) return { kind: 'outage', text: 'Something went wrong on our side.' }
  if (status === 429) return { kind: 'temporary', text: describeRateLimit(body.details) }
  if (status === 413) return { kind: 'permanent', text: 'This file is too large.' }
  return REFUSALS_BY_CODE[body.code ?? ''] ?? { kind: 'temporary', text: 'Please try again.' }
}
