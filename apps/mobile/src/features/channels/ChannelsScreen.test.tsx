import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '@/testing/render-app'
import { createErrorResponse, stubApi } from '@/testing/stub-api'

it('requests both channels again with one Retry when neither has loaded', async () => {
  const refuseWhatsApp = jest.fn(() => createErrorResponse(403, 'forbidden'))
  const refuseWeb = jest.fn(() => createErrorResponse(403, 'forbidden'))
  stubApi({ 'GET /channels/whatsapp': refuseWhatsApp, 'GET /channels/web': refuseWeb })
  await renderApp('/settings/channels')

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }))

  await waitFor(() => expect(refuseWhatsApp).toHaveBeenCalledTimes(2))
  expect(refuseWeb).toHaveBeenCalledTimes(2)
})
