import { describeInvitationState } from './team-texts'

it.each([
  ['2027-01-01T12:00:00Z', false, 'Expires in 7 days'],
  ['2027-01-08T12:00:00Z', false, 'Expired'],
  ['2027-01-01T12:00:00Z', true, 'Email not delivered'],
])('at %s with has_failed_delivery=%s reads "%s"', (now, hasFailedDelivery, expectedText) => {
  const invitation = {
    id: 'invitation-erin',
    email: 'erin@example.com',
    role: 'agent',
    has_failed_delivery: hasFailedDelivery,
    expires_at: '2027-01-08T12:00:00Z',
  } as const

  expect(describeInvitationState(invitation, new Date(now))).toBe(expectedText)
})
