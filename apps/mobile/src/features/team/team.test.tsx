import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'

import type { InvitationResponse, MemberResponse } from '@/api/generated'
import { account, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { renderApp } from '@/testing/render-app'
import { createErrorResponse, type RouteHandlers, stubApi } from '@/testing/stub-api'

const MAYA: MemberResponse = { ...account.member, open_conversation_count: 0 }
const JONAS: MemberResponse = {
  ...MAYA,
  id: 'member-jonas',
  display_name: 'Jonas Lind',
  role: 'agent',
  open_conversation_count: 3,
}
const INVITATION: InvitationResponse = {
  id: 'invitation-erin',
  email: 'erin@example.com',
  role: 'agent',
  has_failed_delivery: false,
  expires_at: '2027-01-08T12:00:00Z',
}
const LINK = 'https://baton.example.com/join?token=secret'

async function renderTeam(handlers: RouteHandlers = {}) {
  stubApi({
    'GET /members': () => buildPage([JONAS, MAYA]),
    'GET /invitations': () => buildPage([INVITATION]),
    ...handlers,
  })
  await renderApp('/settings/team')
}

async function submitInvitation(email: string) {
  await pressButton('Invite a teammate')
  fireEvent.changeText(await screen.findByLabelText('Email'), email)
  await pressButton('Invite')
}

it('tells an agent that the screen is for admins', async () => {
  await renderApp('/settings/team', {
    account: { ...account, member: { ...account.member, role: 'agent' } },
  })

  expect(await screen.findByText('Only admins can manage the team.')).toBeOnTheScreen()
})

describe('members', () => {
  it('changes a role after confirmation', async () => {
    const updateMember = jest.fn()
    await renderTeam({ 'PATCH /members/member-jonas': ({ body }) => updateMember(body) })

    await pressButton(/Jonas Lind/)
    await pressButton('Make admin')
    await pressButton('Change role')

    await waitFor(() => expect(updateMember).toHaveBeenCalledWith({ role: 'admin' }))
  })

  it('names the chats that a removal releases', async () => {
    await renderTeam()

    await pressButton(/Jonas Lind/)
    await pressButton('Remove from team')

    expect(await screen.findByText(/3 open chats will be unassigned/)).toBeOnTheScreen()
  })

  it('reports waiting chats after a removal', async () => {
    await renderTeam({ 'DELETE /members/member-jonas': () => ({ waiting_conversation_count: 2 }) })

    await pressButton(/Jonas Lind/)
    await pressButton('Remove from team')
    await pressButton('Remove')

    expect(await screen.findByText(/2 chats waiting for a reply/)).toBeOnTheScreen()
  })

  it('gives the reason why the last admin cannot leave', async () => {
    await renderTeam()

    await pressButton(/Maya Okafor/)

    expect(
      await screen.findByRole('button', {
        name: 'Leave the team, Make someone else an admin first.',
      }),
    ).toBeDisabled()
  })
})

describe('invitations', () => {
  it('keeps a refused email, with its error', async () => {
    await renderTeam({ 'POST /invitations': () => createErrorResponse(409, 'already_member') })

    await submitInvitation('agent@example.com')

    await screen.findByText('This person is already on your team')
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('agent@example.com')
  })

  it('shares the link when the server has no mail', async () => {
    const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    await renderTeam({ 'POST /invitations': () => ({ ...INVITATION, link: LINK }) })

    await submitInvitation('erin@example.com')
    await pressButton('Share link')

    expect(shareContent).toHaveBeenCalledWith({ message: expect.stringContaining(LINK) })
  })

  it('shows the new link after a resend without mail', async () => {
    await renderTeam({
      'POST /invitations/invitation-erin/resend': () => ({ ...INVITATION, link: LINK }),
    })

    await pressButton(/erin@example.com/)
    await pressButton(/Resend invitation/)

    expect(await screen.findByText(LINK)).toBeOnTheScreen()
  })

  it('revokes an invitation after confirmation', async () => {
    await renderTeam({
      'DELETE /invitations/invitation-erin': () => new Response(null, { status: 204 }),
    })

    await pressButton(/erin@example.com/)
    await pressButton('Revoke invitation')
    await pressButton('Revoke')

    expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen()
  })
})
