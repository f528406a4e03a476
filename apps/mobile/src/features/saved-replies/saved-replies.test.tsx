import { fireEvent, screen } from '@testing-library/react-native'

import { buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

async function submitSavedReply(shortcut: string) {
  await renderApp('/settings/saved-replies')
  await pressButton('Add')
  fireEvent.changeText(await screen.findByLabelText('Shortcut'), shortcut)
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Hi {name}, how can I help?')
  await pressButton('Save')
}

it('lists a reply after Save', async () => {
  const savedReplies: object[] = []
  stubApi({
    'GET /saved-replies': () => buildPage(savedReplies),
    'POST /saved-replies': ({ body }) => {
      savedReplies.push({ id: 'reply-1', ...body })
      return savedReplies[0]
    },
  })

  await submitSavedReply('hello')

  expect(await screen.findByRole('button', { name: /^\/hello/ })).toBeOnTheScreen()
})

it.each([
  ['say hello', 'Enter one word, such as “hours”'],
  ['hello', 'Another saved reply has this shortcut'],
])('refuses shortcut=%j with its reason', async (shortcut, expectedError) => {
  stubApi({ 'POST /saved-replies': () => createErrorResponse(409, 'duplicate_shortcut') })

  await submitSavedReply(shortcut)

  expect(await screen.findByText(expectedError)).toBeOnTheScreen()
})
