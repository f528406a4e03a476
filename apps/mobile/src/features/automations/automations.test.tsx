import { fireEvent, screen } from '@testing-library/react-native'

import type { Automations } from '@/api/generated'
import { renderApp } from '@/testing/render-app'
import { listRequestBodies, stubApi } from '@/testing/stub-api'

const automations: Automations = {
  away_message_enabled: true,
  away_message: 'We are closed.',
  time_zone: 'Europe/London',
  business_hours: [{ weekday: 0, opens_at: '09:00', closes_at: '17:00' }],
  assignment_enabled: false,
  reminder_enabled: true,
  reminder_minutes: 15,
  window_warning_enabled: false,
  idle_close_enabled: false,
  idle_close_hours: 24,
}

async function saveField(label: string, text: string) {
  const requests = stubApi({
    'GET /automations': () => automations,
    'PUT /automations': ({ body }) => body,
  })
  await renderApp('/settings/automations')
  fireEvent.changeText(await screen.findByLabelText(label), text)
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  return requests
}

it('saves a typed time in 24-hour form', async () => {
  const requests = await saveField('Monday closes', '6 pm')

  await screen.findByText('Automations saved')
  expect(listRequestBodies(requests, 'PUT /automations')[0]).toEqual({
    ...automations,
    business_hours: [{ weekday: 0, opens_at: '09:00', closes_at: '18:00' }],
  })
})

it.each([
  ['Monday opens', 'early', 'Monday: Enter a time like 9:00 or 17:30'],
  ['Minutes of waiting', '0', 'Enter a whole number from 1 to 1440'],
  ['Message', ' ', 'Enter the message that customers get'],
])('refuses %s = %j with "%s"', async (label, text, expectedError) => {
  await saveField(label, text)

  expect(await screen.findByText(expectedError)).toBeOnTheScreen()
})
