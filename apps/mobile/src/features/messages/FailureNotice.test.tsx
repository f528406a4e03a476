import { act, screen } from '@testing-library/react-native'

import { useSendQueueStore } from '@/features/send-queue/send-queue-store'
import { renderConversation } from '@/testing/render-conversation'

it.each([
  ['network', 1],
  ['unreadable_media', 0],
  ['attachment_missing', 0],
])(
  'gives a queued message with failureCode=%s %i Retry buttons',
  async (failureCode, expectedCount) => {
    await renderConversation({ conversation: { mode: 'human' } })
    const entry = {
      conversationId: 'conversation-priya',
      request: { id: 'message-queued', type: 'text', body: 'Here it is' } as const,
      queuedAt: new Date().toISOString(),
      attemptCount: 1,
      failureCode,
    }

    act(() => void useSendQueueStore.setState({ entries: [entry] }))

    await screen.findByRole('button', { name: 'Discard' })
    expect(screen.queryAllByRole('button', { name: 'Retry' })).toHaveLength(expectedCount)
  },
)
