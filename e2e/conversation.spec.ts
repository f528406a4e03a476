import { randomUUID } from 'node:crypto'

import { getBubbles, getConversationRow, sendReply } from './support/app'
import { expect, test } from './support/fixtures'
import {
  buildNumberedTexts,
  createHumanChat,
  getMessageText,
  listStoredMessages,
  markChatRead,
  openNoteComposer,
  swipeMessage,
} from './support/human-chat'

test('an older page loads without moving the visible messages', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, buildNumberedTexts(45))
  await markChatRead(adminApi, chatPath)
  const page = await openApp('admin')
  let continueRequest = async () => {}
  await page.route(/messages\?cursor=/, (route) => (continueRequest = () => route.continue()))
  await getConversationRow(page).click()
  await getMessageText(page, 'Question 45').hover()
  const olderPageRequest = page.waitForRequest(/messages\?cursor=/)
  const spinner = page.getByLabel('Loading older history')
  await expect(async () => {
    await page.mouse.wheel(0, -5000)
    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible({
      timeout: 2000,
    })
  }).toPass()
  await olderPageRequest
  const expectedBox = await getMessageText(page, 'Question 20').boundingBox()

  await continueRequest()
  await spinner.waitFor({ state: 'detached' })

  await expect.poll(() => getMessageText(page, 'Question 20').boundingBox()).toEqual(expectedBox)
})

test('a link opens an old message, and a reply returns to the latest', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, buildNumberedTexts(70))
  const [message] = await listStoredMessages(adminApi, chatPath, 'Question 20')
  const page = await openApp('admin')

  await page.goto(`${chatPath}?messageId=${message?.id}`)
  await expect(getMessageText(page, 'Question 20')).toBeInViewport()

  await sendReply(page, 'All answered by email.')
  await expect(getMessageText(page, 'All answered by email.')).toBeInViewport()
})

test('messages below the screen stay unread until the jump to the latest', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, buildNumberedTexts(25))
  const getUnreadCount = async () => (await (await adminApi.get(chatPath)).json()).unread_count
  const page = await openApp('admin')

  await getConversationRow(page).click()
  await expect(page.getByRole('heading', { name: 'Unread messages' })).toBeInViewport()

  await page.getByRole('button', { name: /Jump to latest, 1\d new/ }).click()
  await expect(getMessageText(page, 'Question 25')).toBeInViewport()
  await expect.poll(getUnreadCount).toBe(0)
})

test('a chat with several unread pages opens at the first unread message', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi }, buildNumberedTexts(45))
  const page = await openApp('admin')

  await getConversationRow(page).click()

  await expect(page.getByRole('button', { name: /Jump to latest, 3\d new/ })).toBeVisible()
  await expect(getMessageText(page, 'Question 1')).toBeInViewport()
})

test('the list follows tall messages that arrive together', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi }, ['Hello'])
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await getMessageText(page, 'Hello').waitFor()
  const tallTexts = buildNumberedTexts(3).map((text) => `${text}\n`.repeat(20))

  await Promise.all(tallTexts.map((text) => workspace.receiveText(text)))
  await workspace.receiveText('That is all')

  await expect(getMessageText(page, 'That is all')).toBeInViewport()
})

test('a swiped message is quoted on WhatsApp', async ({ openApp, workspace, adminApi }) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, ['Blue or green?'])
  const [question] = await listStoredMessages(adminApi, chatPath, 'Blue or green?')
  const page = await openApp('admin')
  await getConversationRow(page).click()

  await swipeMessage(getBubbles(page, 'customer'))
  await sendReply(page, 'Green')

  await expect
    .poll(() => workspace.listOutboundMessages())
    .toMatchObject([{ text: { body: 'Green' }, context: { message_id: question?.external_id } }])
})

test('a tapped quote shows its original, which stays in view when a message arrives', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi }, buildNumberedTexts(35))
  await markChatRead(adminApi, chatPath)
  const [question] = await listStoredMessages(adminApi, chatPath, 'Question 15')
  const data = { id: randomUUID(), type: 'text', body: 'Yes', quoted_message_id: question?.id }
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await adminApi.post(`${chatPath}/messages`, { data })

  await page.getByRole('button', { name: 'Question 15' }).click()
  await workspace.receiveText('Thank you')
  await page.getByRole('button', { name: 'Jump to latest, 1 new' }).waitFor()

  await expect(getBubbles(page, 'customer').getByText('Question 15')).toBeInViewport()
})

test('a colleague sees who is typing, and then the note', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi })
  const [mayaPage, jonasPage] = await Promise.all([openApp('admin'), openApp('agent')])
  await getConversationRow(mayaPage).click()
  await getConversationRow(jonasPage).click()

  await (await openNoteComposer(jonasPage)).pressSequentially('Lids are in stock @ma')
  await expect(mayaPage.getByText('Jonas is typing')).toBeVisible()

  await jonasPage.getByRole('button', { name: /^Maya Okafor/ }).click()
  await jonasPage.getByRole('button', { name: 'Add note' }).click()
  await expect(getBubbles(mayaPage, 'note')).toContainText('Lids are in stock @Maya Okafor')
})
