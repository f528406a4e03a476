import { buildMessage } from '@/testing/fixtures'

import { buildTimeline } from './timeline'

const messages = ['2027-01-09T12:05:00', '2027-01-09T12:00:00', '2027-01-08T12:00:00'].map(
  (timestamp) => buildMessage({ id: timestamp, created_at: timestamp }),
)

it.each([
  [false, ['day', 'message', 'day', 'message', 'message']],
  [true, ['message', 'day', 'message', 'message']],
])('separates days when hasOlderPage=%s', (hasOlderPage, expectedKinds) => {
  const items = buildTimeline({ messages, queuedMessages: [], hasOlderPage })

  expect(items.map(({ kind }) => kind)).toEqual(expectedKinds)
})

it('does not repeat an earlier day above a queued message', () => {
  const entry = {
    conversationId: 'conversation-priya',
    request: { id: 'message-queued', type: 'text', body: 'Hello' } as const,
    queuedAt: '2027-01-08T23:00:00',
    attemptCount: 0,
    failureCode: null,
  }

  const items = buildTimeline({ messages, queuedMessages: [entry], hasOlderPage: false })

  expect(items.slice(-2).map(({ kind }) => kind)).toEqual(['message', 'queued'])
})
