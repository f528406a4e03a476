import { randomUUID } from 'node:crypto'

import { getBubbles, getConversationRow, sendReply } from '../support/app'
import { expect, test } from '../support/fixtures'
import {
  buildNumberedTexts,
  createHumanChat,
  getMessageText,
  listStoredMessages,
  longPressMessage,
  openNoteComposer,
} from '../support/human-chat'
import { captureScreen } from './capture-screen'

const SAVED_REPLIES = [
  { shortcut: 'hello', body: 'Hi {name}, thanks for writing. How can I help?' },
  {
    shortcut: 'hours',
    body: 'We’re open 7:30 to 18:00 on weekdays and 8:00 to 16:00 on Saturdays.',
  },
  {
    shortcut: 'returns',
    body: 'Sorry about that, {name}. You can return anything unopened within 30 days, and we pay the postage. Shall I send you a label?',
  },
]
const FORMATTED_TEXT = [
  '> Which beans would you like?',
  '- *2 bags* of House blend',
  '- ~1 kg~ _500 g_ of decaf',
  'My code is `SPRING-24`, from https://example.com/offers/spring_sale?source=newsletter',
].join('\n')

test('Bot Mode and handoff', async ({ openApp, workspace, simulator }) => {
  const page = await openApp('admin')
  await workspace.receiveText('When are you open?')
  await getConversationRow(page).click()
  await getBubbles(page, 'bot').waitFor()
  await captureScreen(page, 'conversation-bot-mode')

  await simulator.put('/assistant', { data: { mode: 'handoff' } })
  await workspace.receiveText('Can I speak to someone about a wholesale order?')
  await getMessageText(page, 'Assistant unavailable').waitFor()
  await captureScreen(page, 'conversation-handoff')
})

test('quotes and notes', async ({ openApp, workspace, adminApi }) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await longPressMessage(getBubbles(page, 'customer'))
  await captureScreen(page, 'conversation-message-menu')

  await page.getByRole('button', { name: 'Reply', exact: true }).click()
  await page.getByRole('textbox', { name: 'Message' }).fill('Sorry about that, Priya.')
  await adminApi.post(`${chatPath}/typing`)
  await captureScreen(page, 'conversation-quote-and-typing')

  const note = { id: randomUUID(), type: 'note', body: '@Jonas spare lids are in stock.' }
  await adminApi.post(`${chatPath}/messages`, { data: note })
  await sendReply(page, 'Sorry about that, Priya. A new lid goes out today.')
  await captureScreen(page, 'conversation-human-mode')

  await (await openNoteComposer(page)).pressSequentially('Can you pack it @')
  await captureScreen(page, 'conversation-note')
})

test('offline and failed sends', async ({ openApp, workspace, adminApi, simulator }) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await simulator.put('/whatsapp/send-errors', { data: [131026] })
  await sendReply(page, 'Could you send a photo?')
  await page.getByRole('button', { name: 'Retry' }).waitFor()
  await page.context().setOffline(true)
  await sendReply(page, 'A new lid goes out today.')
  await captureScreen(page, 'conversation-offline')

  const reply = { id: randomUUID(), type: 'text', body: 'We’ll replace it for free.' }
  await adminApi.post(`${chatPath}/messages`, { data: reply })
  await page.context().setOffline(false)
  await page.getByRole('button', { name: 'Send anyway' }).waitFor()
  await captureScreen(page, 'conversation-send-anyway')
})

test('a send after the window closed', async ({ openApp, workspace, adminApi }) => {
  await createHumanChat({ workspace, adminApi }, ['Is order 4821 ready?'], 25 * 3600)
  const page = await openApp('admin')
  await page.clock.setSystemTime(Date.now() - 2 * 3600_000)
  await getConversationRow(page).click()
  await sendReply(page, 'Yes, it’s ready to collect.')
  await page.clock.setSystemTime(Date.now())
  await page.getByRole('button', { name: 'Choose template' }).waitFor()
  await captureScreen(page, 'conversation-window-closed-send')
})

test('long, formatted and right-to-left text', async ({ openApp, workspace, adminApi }) => {
  const longText = 'We are planning a wedding for 120 guests and would like a coffee bar. '
  await createHumanChat({ workspace, adminApi }, [
    longText.repeat(58),
    FORMATTED_TEXT,
    'مرحبا، هل يمكنني تغيير عنوان التوصيل للطلب رقم 4821؟ شكرا 🙏',
  ])
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await getBubbles(page, 'customer').first().waitFor()
  await captureScreen(page, 'conversation-long-text')

  await sendReply(page, 'نعم، بكل سرور.')
  await captureScreen(page, 'conversation-formatted-text')
})

test('a long history', async ({ openApp, workspace, adminApi }) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, buildNumberedTexts(60))
  const [message] = await listStoredMessages(adminApi, chatPath, 'Question 20')
  const page = await openApp('admin')
  await page.goto(`${chatPath}?messageId=${message?.id}`)
  await page.getByTestId('message-highlight').waitFor()
  await captureScreen(page, 'conversation-linked-message')

  await page.route(/messages\?cursor=/, (route) => route.abort())
  await page.getByTestId('message-list').hover()
  await page.mouse.wheel(0, -5000)
  await page.getByText('Couldn’t load older messages.').scrollIntoViewIfNeeded()
  await captureScreen(page, 'conversation-older-page-error')
})

test('saved replies', async ({ openApp, workspace, adminApi }) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const page = await openApp('admin')
  await page.goto('/settings/saved-replies')
  await page.getByRole('button', { name: 'New saved reply' }).waitFor()
  await captureScreen(page, 'saved-replies-empty')

  await Promise.all(SAVED_REPLIES.map((data) => adminApi.post('/saved-replies', { data })))
  await expect(page.getByRole('button', { name: /^\// })).toHaveCount(SAVED_REPLIES.length)
  await captureScreen(page, 'saved-replies')

  await page.getByRole('button', { name: '/returns' }).click()
  await page.getByRole('textbox', { name: 'Shortcut' }).fill('hours')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await page.getByText('Another saved reply has this shortcut').waitFor()
  await captureScreen(page, 'saved-reply-editor')

  await page.goto(chatPath)
  await page.getByRole('textbox', { name: 'Message' }).fill('/')
  await captureScreen(page, 'conversation-saved-replies')
})

test('menus', async ({ openApp, workspace, adminApi }) => {
  await createHumanChat({ workspace, adminApi })
  const page = await openApp('agent')
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'More actions' }).click()
  await captureScreen(page, 'conversation-menu')

  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: /^Status:/ }).click()
  await captureScreen(page, 'conversation-status-menu')

  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: /^Assignee/ }).click()
  await page.getByRole('button', { name: 'Claim for me' }).click()
  await page.getByRole('button', { name: 'Take it anyway' }).waitFor()
  await captureScreen(page, 'assign-already-claimed')
})
