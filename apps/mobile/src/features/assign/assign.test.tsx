import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'

import type { MemberResponse } from '@/api/generated'
import { account, buildConversation, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import {
  CONVERSATION_PATH,
  type ConversationOptions,
  renderConversation,
} from '@/testing/render-conversation'
import { createErrorResponse, listRequestBodies } from '@/testing/stub-api'

const jonas: MemberResponse = {
  ...account.member,
  id: 'member-jonas',
  display_name: 'Jonas Lind',
  online: true,
  available: true,
  open_conversation_count: 4,
}
const ASSIGNED_TO_JONAS = { assignee_member_id: jonas.id, assignee_name: jonas.display_name }
const ASSIGN_ROUTE = `POST ${CONVERSATION_PATH}/assign`

async function openAssignSheet(options: ConversationOptions = {}) {
  const handlers = { 'GET /members': () => buildPage([jonas]), ...options.handlers }
  const requests = await renderConversation({ ...options, handlers })
  await pressButton(/^Assign/)
  await screen.findByText('Online · 4 open chats')
  return requests
}

it('shows the chosen teammate in the toolbar', async () => {
  await openAssignSheet({
    handlers: { [ASSIGN_ROUTE]: () => buildConversation(ASSIGNED_TO_JONAS) },
  })

  fireEvent.press(screen.getByRole('radio', { name: /Jonas Lind/ }))

  expect(await screen.findByRole('button', { name: 'Assignee: Jonas Lind' })).toBeOnTheScreen()
})

it('releases the chat on Unassign', async () => {
  const requests = await openAssignSheet({
    conversation: ASSIGNED_TO_JONAS,
    handlers: { [ASSIGN_ROUTE]: () => buildConversation() },
  })

  fireEvent.press(screen.getByRole('button', { name: 'Unassign' }))
  await screen.findByRole('button', { name: 'Assign' })

  expect(listRequestBodies(requests, ASSIGN_ROUTE)[0]).toEqual({ member_id: null })
})

it('tells an agent why a colleague’s chat cannot be assigned', async () => {
  await openAssignSheet({
    account: { ...account, member: { ...account.member, role: 'agent' } },
    conversation: ASSIGNED_TO_JONAS,
  })

  expect(screen.getByRole('radio', { name: /Jonas Lind/ })).toBeDisabled()
  expect(screen.getByText('Only an admin or Jonas can assign this chat.')).toBeOnTheScreen()
})

it('stays open with the reason when the server refuses', async () => {
  await openAssignSheet({
    handlers: { [ASSIGN_ROUTE]: () => createErrorResponse(404, 'not_found') },
  })

  fireEvent.press(screen.getByRole('radio', { name: /Jonas Lind/ }))

  expect(await screen.findByText('That teammate is no longer on the team.')).toBeOnTheScreen()
})

it('disables claiming while offline', async () => {
  await openAssignSheet()

  act(() => onlineManager.setOnline(false))

  expect(screen.getByRole('button', { name: 'Claim for me' })).toBeDisabled()
})
