import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import type { TemplateResponse, TemplateSection } from '@/api/generated'
import { buildConversation, buildMessage, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import { createErrorResponse, listRequestBodies, stubApi } from '@/testing/stub-api'

const SEND_ROUTE = `POST ${CONVERSATION_PATH}/messages`

function buildSection(kind: 'header' | 'body', text: string, names: string[]): TemplateSection {
  return {
    kind,
    text,
    variables: names.map((name) => ({ key: `${kind}.${name}`, name, example: null })),
    max_length: { header: 60, body: 1024 }[kind],
    button_label: null,
    button_index: null,
  }
}

function buildTemplate(name: string, overrides: Partial<TemplateResponse> = {}): TemplateResponse {
  return {
    id: name,
    workspace_id: 'workspace-fernhill',
    name,
    language: 'en_GB',
    category: 'UTILITY',
    body: 'Hi {{1}}',
    variable_count: 2,
    approved: true,
    sections: [
      buildSection('header', 'Order {{1}}', ['1']),
      buildSection('body', 'Hi {{1}}', ['1']),
    ],
    unsupported_reason: null,
    ...overrides,
  }
}

const handlers = {
  'GET /templates': () =>
    buildPage([
      buildTemplate('order_shipped'),
      buildTemplate('seasonal_roast', { unsupported_reason: 'media_header' }),
      buildTemplate('refund_issued', {
        language: 'pt_PT',
        sections: [buildSection('body', 'Olá {{first_name}}', ['first_name'])],
      }),
    ]),
  [SEND_ROUTE]: ({ body }: { body: Record<string, unknown> }) =>
    buildMessage({ id: String(body.id), sender: 'agent', body: String(body.body) }),
}

async function openPicker(extraHandlers = {}) {
  const requests = await renderConversation({
    conversation: { last_customer_message_at: subHours(new Date(), 25).toISOString() },
    handlers: { ...handlers, ...extraHandlers },
  })
  await pressButton('Send template')
  return requests
}

async function fillShippingTemplate(orderNumber: string, customerName: string): Promise<void> {
  await pressButton(/^Order shipped/)
  fireEvent.changeText(await screen.findByLabelText('Header variable 1'), orderNumber)
  fireEvent.changeText(screen.getByLabelText('Variable 1'), customerName)
}

it('sends header and body values under their own keys', async () => {
  const requests = await openPicker()
  await fillShippingTemplate('4821', ' Priya\tNair ')

  await pressButton('Send')

  await waitFor(() =>
    expect(listRequestBodies(requests, SEND_ROUTE)[0]).toMatchObject({
      type: 'template',
      template_id: 'order_shipped',
      variables: { 'header.1': '4821', 'body.1': 'Priya Nair' },
    }),
  )
})

it('previews a named variable as it is typed', async () => {
  await openPicker()
  await pressButton(/^Refund issued/)

  fireEvent.changeText(await screen.findByLabelText('First name'), 'Priya')

  expect(screen.getByTestId('template-preview')).toHaveTextContent('Olá Priya')
})

it('previews formatting without its marks', async () => {
  const sections = [buildSection('body', 'Order *{{1}}* is ready', ['1'])]
  await openPicker({ 'GET /templates': () => buildPage([buildTemplate('ready', { sections })]) })
  await pressButton(/^Ready/)

  expect(await screen.findByTestId('template-preview')).toHaveTextContent('Order {{1}} is ready')
})

it('opens from the menu while the window is open', async () => {
  await renderConversation({ handlers })

  await pressButton('More actions')
  await pressButton(/^Send a template/)

  expect(await screen.findByRole('button', { name: /^Order shipped/ })).toBeOnTheScreen()
})

it('disables Send while a variable is blank', async () => {
  await openPicker()

  await fillShippingTemplate('4821', '  ')

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

it('states by how much the rendered header exceeds its limit', async () => {
  await openPicker()

  await fillShippingTemplate('4'.repeat(56), 'Priya')

  expect(screen.getByText('Too long to send. Remove 2 characters.')).toBeOnTheScreen()
})

it('disables an unsupported template with the reason', async () => {
  await openPicker()

  expect(await screen.findByRole('button', { name: /it needs a photo/ })).toBeDisabled()
})

it('searches template text without accents', async () => {
  await openPicker()

  fireEvent.changeText(await screen.findByPlaceholderText('Search templates'), 'OLA')

  expect(screen.getByText('Refund issued')).toBeOnTheScreen()
  expect(screen.queryByText('Order shipped')).not.toBeOnTheScreen()
})

it('filters templates by language', async () => {
  await openPicker()

  fireEvent.press(await screen.findByLabelText('English (UK)'))

  expect(screen.queryByText('Refund issued')).not.toBeOnTheScreen()
})

it('lists the synchronized templates after a refresh', async () => {
  await openPicker({ 'POST /templates/sync': () => buildPage([buildTemplate('new_menu')]) })
  await screen.findByText('Order shipped')

  await pressButton('Refresh templates')

  expect(await screen.findByText('New menu')).toBeOnTheScreen()
})

it('reports a failed refresh', async () => {
  await openPicker({
    'POST /templates/sync': () => createErrorResponse(424, 'template_sync_failed'),
  })

  await pressButton('Refresh templates')

  expect(await screen.findByText(/Couldn’t get templates from WhatsApp/)).toBeOnTheScreen()
})

it('keeps typed values after going back to the list', async () => {
  await openPicker()
  await fillShippingTemplate('4821', 'Priya')

  await pressButton('Previous step')
  await pressButton(/^Order shipped/)

  expect(await screen.findByLabelText('Variable 1')).toHaveDisplayValue('Priya')
})

it('asks before dismissing typed values', async () => {
  await openPicker()
  await fillShippingTemplate('4821', '')

  await pressButton('Dismiss')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('queues a template while offline', async () => {
  await openPicker()
  await fillShippingTemplate('4821', 'Priya')
  act(() => onlineManager.setOnline(false))

  await pressButton('Send')

  expect(await screen.findByTestId('agent-bubble')).toHaveTextContent(/Order 4821\s*Hi Priya/)
})

describe('New chat', () => {
  async function submitPhone(phone: string): Promise<void> {
    await renderApp('/sheets/new-chat')
    fireEvent.changeText(await screen.findByLabelText('Phone number'), phone)
    await pressButton('Choose template')
  }

  it('asks for the country code of a local number', async () => {
    await submitPhone('07700 900123')

    expect(screen.getByText(/Enter the full number with its country code/)).toBeOnTheScreen()
  })

  it('sends one template after a failed attempt', async () => {
    const createConversation = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(503, 'http_503'))
      .mockReturnValue(buildConversation())
    const requests = stubApi({ ...handlers, 'POST /conversations': createConversation })
    await submitPhone('+44 7700 900123')
    await fillShippingTemplate('4821', 'Priya')
    await pressButton('Send')
    await screen.findByText('Something went wrong. Try again.')

    await pressButton('Send')

    await waitFor(() => expect(listRequestBodies(requests, SEND_ROUTE)).toHaveLength(1))
  })
})
