import { expect, it } from 'vitest'

import { ApiError } from '../api/errors'
import { describeFailure } from './failures'

it.each([
  ['widget_message', 42, 'Too many messages. Try again in a minute.'],
  ['widget_upload', 601, 'Too many files. Try again in 11 minutes.'],
  ['widget_visitor', 3600, 'Too many new chats from your network. Try again in 60 minutes.'],
])('describes the limit %s', (limit_name, retry_after_seconds, expectedText) => {
  const error = new ApiError(429, { details: { limit_name, retry_after_seconds } })

  expect(describeFailure(error).text).toBe(expectedText)
})

it.each([
  [new TypeError('Failed to fetch'), 'outage'],
  [new ApiError(502, {}), 'outage'],
  [new ApiError(429, {}), 'temporary'],
  [new ApiError(413, {}), 'permanent'],
  [new ApiError(415, { code: 'unsupported_media_type' }), 'permanent'],
])('classifies %s as %s', (error, expectedKind) => {
  expect(describeFailure(error).kind).toBe(expectedKind)
})
