import { fireEvent, screen } from '@testing-library/react-native'

import type { ContactResponse } from '@/api/generated'
import { INVALID_PHONE_MESSAGE } from '@/components/common/PhoneField'
import { account, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import {
  createErrorResponse,
  listRequestBodies,
  type RouteHandlers,
  stubApi,
} from '@/testing/stub-api'

const CONTACT_PATH = '/contacts/contact-priya'
const UPDATE_ROUTE = `PATCH ${CONTACT_PATH}`

async function openEditScreen(fields: Partial<ContactResponse>, handlers: RouteHandlers = {}) {
  const contact: ContactResponse = {
    id: 'contact-priya',
    workspace_id: account.workspace.id,
    name: 'Priya Nair',
    phone: '+447700900123',
    source: 'whatsapp',
    whatsapp_username: null,
    notes: '',
    created_at: '2026-03-12T12:00:00Z',
    ...fields,
  }
  const requests = stubApi({
    [`GET ${CONTACT_PATH}`]: () => contact,
    [`GET ${CONTACT_PATH}/conversation-periods`]: () => buildPage([]),
    [UPDATE_ROUTE]: ({ body }) => ({ ...contact, ...body }),
    ...handlers,
  })
  await renderApp(CONTACT_PATH)
  await pressButton('Edit')
  await screen.findByLabelText('Name')
  return requests
}

it.each([
  ['Notes', 'Wholesale', { notes: 'Wholesale' }],
  ['Phone', '', { phone: null }],
])('saves only the edited field %s', async (label, text, expectedBody) => {
  const requests = await openEditScreen({ source: 'web' })

  fireEvent.changeText(screen.getByLabelText(label), text)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await screen.findByRole('button', { name: 'Edit' })

  expect(listRequestBodies(requests, UPDATE_ROUTE)[0]).toEqual(expectedBody)
})

it('has no phone field for a WhatsApp contact', async () => {
  await openEditScreen({ source: 'whatsapp' })

  expect(screen.queryByLabelText('Phone')).toBeNull()
})

it('keeps a refused phone number beside its error', async () => {
  const details = { fields: { phone: 'value_error' } }
  await openEditScreen(
    { source: 'web' },
    { [UPDATE_ROUTE]: () => createErrorResponse(422, 'invalid_request', details) },
  )

  fireEvent.changeText(screen.getByLabelText('Phone'), '555')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText(INVALID_PHONE_MESSAGE)).toBeOnTheScreen()
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555')
})

it('asks before leaving with unsaved changes', async () => {
  await openEditScreen({})

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Wholesale')
  fireEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
