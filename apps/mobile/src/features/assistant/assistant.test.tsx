import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { account, buildPage } from '@/testing/fixtures'
import { pressButton } from '@/testing/press-button'
import { receiveEvent, renderApp } from '@/testing/render-app'
import { CONVERSATION_PATH, renderConversation } from '@/testing/render-conversation'
import {
  createErrorResponse,
  listRequestBodies,
  type RouteHandlers,
  stubApi,
} from '@/testing/stub-api'

const QUESTION_PATH = '/assistant/unanswered-questions/question-1'
const ANSWER_ROUTE = `POST ${QUESTION_PATH}/answer`
const workspace = {
  ...account.workspace,
  assistant_knowledge: 'We open at 9.',
  handoff_notice: 'One moment.',
}
const question = { id: 'question-1', text: 'Gift cards?', ask_count: 6, agent_reply: 'Yes, Priya.' }

async function renderAssistant(handlers: RouteHandlers = {}) {
  const requests = stubApi({
    'GET /workspace': () => workspace,
    'PATCH /workspace': ({ body }) => ({ ...workspace, ...body }),
    'GET /assistant/unanswered-questions': () => buildPage([question]),
    'GET /assistant/answers': () => buildPage([{ title: null, answer: 'We open at 9.' }]),
    [`GET ${QUESTION_PATH}`]: () => question,
    [ANSWER_ROUTE]: () => ({ ...workspace, assistant_knowledge: 'Taught' }),
    ...handlers,
  })
  await renderApp('/settings/assistant')
  await screen.findByText('Asked 6 times')
  return requests
}

describe('Assistant screen', () => {
  it('saves edited knowledge with the text that the edit started from', async () => {
    const requests = await renderAssistant()

    fireEvent.changeText(screen.getByLabelText('Knowledge'), 'We open at 8.')
    await pressButton('Save')

    await screen.findByText('Saved')
    expect(listRequestBodies(requests, 'PATCH /workspace')).toEqual([
      { assistant_knowledge: 'We open at 8.', expected_assistant_knowledge: 'We open at 9.' },
    ])
  })

  it('keeps unsaved knowledge when the assistant is turned off', async () => {
    await renderAssistant()
    fireEvent.changeText(screen.getByLabelText('Knowledge'), 'Unsaved')

    fireEvent.press(screen.getByRole('switch', { name: 'Answer customers' }))

    await screen.findByText('Your team is notified of every new chat.')
    expect(screen.getByLabelText('Knowledge')).toHaveDisplayValue('Unsaved')
  })

  it('says how much of too long a text to remove', async () => {
    await renderAssistant()

    fireEvent.changeText(screen.getByLabelText('Knowledge'), '😀'.repeat(20_002))

    expect(screen.getByText('Too long to save. Remove 2 characters.')).toBeOnTheScreen()
  })

  it('keeps the text when saving fails', async () => {
    await renderAssistant({ 'PATCH /workspace': () => createErrorResponse(500, 'internal') })

    fireEvent.changeText(screen.getByLabelText('Handoff notice'), 'Back soon.')
    await pressButton('Save')

    await screen.findByText('Something went wrong. Try again.')
    expect(screen.getByLabelText('Handoff notice')).toHaveDisplayValue('Back soon.')
  })

  it('applies another admin’s save only to unedited inputs', async () => {
    await renderAssistant()
    fireEvent.changeText(screen.getByLabelText('Knowledge'), 'Mine')
    const changes = { assistant_knowledge: 'Theirs', handoff_notice: 'Their notice' }
    stubApi({ 'GET /workspace': () => ({ ...workspace, ...changes }) })

    receiveEvent({ type: 'workspace.updated' })

    await screen.findByDisplayValue('Their notice')
    expect(screen.getByLabelText('Knowledge')).toHaveDisplayValue('Mine')
  })

  it('tries a question on the unsaved knowledge', async () => {
    const requests = await renderAssistant({ 'POST /assistant/preview': () => ({ reply: null }) })
    fireEvent.changeText(screen.getByLabelText('Knowledge'), 'Unsaved')

    fireEvent.changeText(screen.getByLabelText('Question to try'), 'Open?')
    await pressButton('Ask')

    await screen.findByText('The assistant would pass this chat to your team.')
    expect(listRequestBodies(requests, 'POST /assistant/preview')).toEqual([
      { question: 'Open?', knowledge: 'Unsaved' },
    ])
  })

  it('saves edited knowledge before it opens a question', async () => {
    const requests = await renderAssistant()
    fireEvent.changeText(screen.getByLabelText('Knowledge'), 'Mine')

    await pressButton('Add answer: Gift cards?')
    await pressButton('Save and continue')

    await screen.findByDisplayValue('Yes, Priya.')
    expect(listRequestBodies(requests, 'PATCH /workspace')).toMatchObject([
      { assistant_knowledge: 'Mine' },
    ])
  })
})

describe('Add answer screen', () => {
  async function renderAddAnswer(handlers: RouteHandlers = {}) {
    const requests = await renderAssistant(handlers)
    await pressButton('Add answer: Gift cards?')
    await screen.findByDisplayValue('Yes, Priya.')
    return requests
  }

  it('returns to the updated knowledge after saving', async () => {
    await renderAddAnswer()

    fireEvent.changeText(screen.getByLabelText('Answer'), 'Yes.')
    await pressButton('Save')

    expect(await screen.findByDisplayValue('Taught')).toBeOnTheScreen()
  })

  it('requires an answer', async () => {
    await renderAddAnswer()

    fireEvent.changeText(screen.getByLabelText('Answer'), ' ')
    await pressButton('Save')

    expect(screen.getByText('Write the answer')).toBeOnTheScreen()
  })

  it('attaches the question to an existing answer', async () => {
    const requests = await renderAddAnswer()

    fireEvent.press(screen.getByRole('radio', { name: 'Existing answer' }))
    fireEvent.press(await screen.findByText('We open at 9.'))
    await pressButton('Save')

    await screen.findByDisplayValue('Taught')
    expect(listRequestBodies(requests, ANSWER_ROUTE)).toEqual([
      { question: 'Gift cards?', answer: 'We open at 9.' },
    ])
  })

  it('dismisses the question after confirmation', async () => {
    await renderAddAnswer({ [`DELETE ${QUESTION_PATH}`]: () => ({}) })

    await pressButton('Dismiss question')
    await pressButton('Dismiss it')

    expect(await screen.findByText('Question dismissed')).toBeOnTheScreen()
  })
})

describe('draft button', () => {
  async function requestDraft(reply: string | null) {
    await renderConversation({
      conversation: { mode: 'human' },
      handlers: { [`POST ${CONVERSATION_PATH}/draft`]: () => ({ reply }) },
    })
    fireEvent.press(await screen.findByLabelText('Draft with assistant'))
  }

  it('fills an empty composer without sending', async () => {
    await requestDraft('We open at 9.')

    await waitFor(() =>
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('We open at 9.'),
    )
    expect(screen.queryByTestId('agent-bubble')).toBeNull()
  })

  it.each([
    ['Add to my text', 'Hi!\nWe open at 9.'],
    ['Replace my text', 'We open at 9.'],
    ['Cancel', 'Hi!'],
  ])('applies “%s” to text typed during the request', async (choice, expectedText) => {
    await requestDraft('We open at 9.')
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hi!')

    fireEvent.press(await screen.findByText(choice))

    expect(screen.getByLabelText('Message').props.value).toBe(expectedText)
  })

  it('says when the assistant has no answer', async () => {
    await requestDraft(null)

    expect(await screen.findByText('The assistant has no answer for this one.')).toBeOnTheScreen()
  })
})
