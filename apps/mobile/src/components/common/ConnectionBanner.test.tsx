import { onlineManager } from '@tanstack/react-query'
import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { renderConversation } from '@/testing/render-conversation'

it('announces a lost connection once, in the words of the focused screen', async () => {
  await renderConversation()
  await screen.findByRole('button', { name: 'Take over' })
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  act(() => onlineManager.setOnline(false))

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['You’re offline. Replies send when you reconnect.'],
  ])
})
