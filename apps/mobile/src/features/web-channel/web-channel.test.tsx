import { fireEvent, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import type { WebChannelResponse } from '@/api/generated'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const SCRIPT_TAG = '<script src="https://baton.example.com/widget.js" async></script>'

function buildChannel(...origins: string[]): WebChannelResponse {
  return {
    script_tag: SCRIPT_TAG,
    allowed_origins: origins.map((origin, index) => ({ id: `origin-${index}`, origin })),
  }
}

async function addWebsite(address: string) {
  await pressButton('Add a website')
  fireEvent.changeText(screen.getByLabelText('Website address'), address)
  await pressButton('Allow website')
}

it('copies the script tag', async () => {
  stubApi({ 'GET /channels/web': () => buildChannel() })
  await renderApp('/settings/channels')

  await pressButton('Copy script tag')

  await screen.findByText('Script tag copied')
  expect(setStringAsync).toHaveBeenCalledWith(SCRIPT_TAG)
})

it('lists an added website', async () => {
  stubApi({
    'GET /channels/web': () => buildChannel(),
    'POST /channels/web/allowed-origins': ({ body }) => buildChannel(`https://${body.origin}`),
  })
  await renderApp('/settings/channels')

  await addWebsite('fernhill.example')

  expect(await screen.findByText('fernhill.example')).toBeOnTheScreen()
})

it('keeps an invalid address beside its error', async () => {
  stubApi({
    'GET /channels/web': () => buildChannel(),
    'POST /channels/web/allowed-origins': () => createErrorResponse(422, 'invalid_request'),
  })
  await renderApp('/settings/channels')

  await addWebsite('my shop')

  await screen.findByText('Enter one website’s full address, like shop.example.com')
  expect(screen.getByLabelText('Website address')).toHaveDisplayValue('my shop')
})

it('warns that removing the last website allows every website', async () => {
  stubApi({ 'GET /channels/web': () => buildChannel('https://fernhill.example') })
  await renderApp('/settings/channels')

  await pressButton('Remove fernhill.example')

  expect(screen.getByText(/Without it, the chat works on any website/)).toBeOnTheScreen()
})

it('removes a website after confirmation', async () => {
  stubApi({
    'GET /channels/web': () => buildChannel('https://fernhill.example'),
    'DELETE /channels/web/allowed-origins/origin-0': () => buildChannel(),
  })
  await renderApp('/settings/channels')

  await pressButton('Remove fernhill.example')
  await pressButton('Remove website')

  expect(await screen.findByText(/Add yours to limit it/)).toBeOnTheScreen()
})
