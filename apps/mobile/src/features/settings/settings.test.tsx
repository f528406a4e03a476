import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { account } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

function stubProfileUpdate() {
  const updateProfile = jest.fn((body) => ({ ...account.member, ...body }))
  stubApi({ 'PATCH /me': ({ body }) => updateProfile(body) })
  return updateProfile
}

async function saveField(rowName: RegExp, label: string, text: string) {
  await renderApp('/settings')
  await pressButton(rowName)
  fireEvent.changeText(await screen.findByLabelText(label), text)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
}

it('shows a saved name in Settings', async () => {
  stubProfileUpdate()

  await saveField(/Maya Okafor/, 'Name', 'Maya Lind')

  expect(await screen.findByRole('button', { name: /Maya Lind/ })).toBeOnTheScreen()
})

describe('callback phone', () => {
  it.each([
    ['001 (202) 555-0143', 'Callback phone, +1 202 555 0143'],
    ['', 'Callback phone, Not set'],
  ])('saves "%s" and returns to the previous screen', async (text, expectedRowName) => {
    stubProfileUpdate()

    await saveField(/Callback phone/, 'Phone number', text)

    expect(await screen.findByRole('button', { name: expectedRowName })).toBeOnTheScreen()
  })

  it('keeps a refused number, with its error', async () => {
    stubApi({ 'PATCH /me': () => createErrorResponse(422, 'invalid_request') })

    await saveField(/Callback phone/, 'Phone number', '0770')

    await screen.findByText(/Enter the full number with its country code/)
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0770')
  })
})

describe('switches', () => {
  it.each([
    [/Available/, { available: false }],
    [/New messages/, { notify_messages: false }],
    [/Assignments/, { notify_assignments: false }],
  ])('%s saves only its field', async (name, expectedBody) => {
    const updateProfile = stubProfileUpdate()
    await renderApp('/settings')

    fireEvent.press(await screen.findByRole('switch', { name }))

    await waitFor(() => expect(updateProfile).toHaveBeenCalledWith(expectedBody))
  })

  it('returns to the stored value when saving fails', async () => {
    stubApi({ 'PATCH /me': () => Promise.reject(new TypeError('Network request failed')) })
    await renderApp('/settings')

    fireEvent.press(await screen.findByRole('switch', { name: 'New messages' }))

    await screen.findByText(/Not saved/)
    expect(
      await screen.findByRole('switch', { name: 'New messages', checked: true }),
    ).toBeOnTheScreen()
  })
})

it.each([
  [401, 'invalid_credentials', 'That isn’t your current password'],
  [422, 'invalid_request', 'Use 10 to 200 characters'],
  [429, 'rate_limited', 'Too many attempts. Wait a few minutes and try again.'],
])('explains a password change refused with %i %s', async (status, code, expectedMessage) => {
  stubApi({ 'PUT /me/password': () => createErrorResponse(status, code) })
  await renderApp('/settings/password')

  fireEvent.changeText(await screen.findByLabelText('New password'), 'short')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})
