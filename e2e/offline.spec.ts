import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { getBubbles, getConversationRow, sendReply } from './support/app'
import { API_URL } from './support/environment'
import { expect, test } from './support/fixtures'
import { createHumanChat, listStoredMessages } from './support/human-chat'

const REPLY_TEXT = 'A new lid goes out today.'

async function openChatAndGoOffline(page: Page): Promise<void> {
  await getConversationRow(page).click()
  await getBubbles(page, 'customer').waitFor()
  await page.context().setOffline(true)
  await page.getByText('You’re offline. Replies send when you reconnect.').waitFor()
}

/** The server receives each send, but the app receives neither its response nor its events. */
async function dropSendResponses(page: Page): Promise<void> {
  await page.route(`${API_URL}/conversations/*/messages`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue()
    await route.fetch()
    return route.abort()
  })
  await page.routeWebSocket(/\/ws$/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      if (frame.includes('heartbeat')) socket.send(frame)
    }),
  )
}

function readStorage(page: Page, keyPart: string): Promise<string> {
  return page.evaluate(
    (part) => String(Object.entries(localStorage).filter(([key]) => key.includes(part))),
    keyPart,
  )
}

test('Acceptance check 12: offline send', async ({ openApp, workspace, adminApi }) => {
  await createHumanChat({ workspace, adminApi })
  const page = await openApp('admin')
  const bubble = getBubbles(page, 'agent')
  await openChatAndGoOffline(page)

  await sendReply(page, REPLY_TEXT)
  await expect(bubble.getByRole('img', { name: 'Pending' })).toBeVisible()

  await page.context().setOffline(false)
  await expect(bubble.getByRole('img', { name: /Sent|Delivered|Read/ })).toBeVisible()

  await expect(bubble).toHaveCSS('background-color', 'rgb(38, 38, 38)')
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(bubble).toHaveCSS('background-color', 'rgb(229, 229, 229)')
})

test('a text that was queued before the window closed is kept, and a template is offered', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi }, ['Is my order ready?'], 24 * 3600 + 60)
  const page = await openApp('admin')
  // The app writes at 23 h 59 min. The server's clock is at 24 h 01 min throughout.
  await page.clock.setSystemTime(Date.now() - 120_000)
  await openChatAndGoOffline(page)
  await sendReply(page, REPLY_TEXT)

  await page.clock.setSystemTime(Date.now())
  await page.context().setOffline(false)
  await page.getByRole('button', { name: 'Choose template' }).click()

  await expect(page).toHaveURL(/sheets\/template/)
  await expect(getBubbles(page, 'agent')).toContainText(REPLY_TEXT)
  expect(await workspace.listOutboundMessages()).toEqual([])
})

test('a send whose responses are lost gives one row, one call and one bubble', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const page = await openApp('admin')
  await dropSendResponses(page)
  await page.reload()
  await getConversationRow(page).click()
  await getBubbles(page, 'customer').waitFor()
  await sendReply(page, REPLY_TEXT)
  await page.getByText('Not sent. Check your connection.').waitFor()

  await page.reload()

  await expect.poll(() => readStorage(page, 'send-queue')).toContain('"entries":[]')
  await expect(getBubbles(page, 'agent')).toHaveCount(1)
  expect(await listStoredMessages(adminApi, chatPath, REPLY_TEXT)).toHaveLength(1)
  expect(await workspace.listOutboundMessages()).toHaveLength(1)
})

test('a queued reply waits for "Send anyway" after a colleague has answered', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  const chatPath = await createHumanChat({ workspace, adminApi })
  const page = await openApp('agent')
  await openChatAndGoOffline(page)
  await sendReply(page, REPLY_TEXT)
  const data = { id: randomUUID(), type: 'text', body: 'We will replace it.' }
  await adminApi.post(`${chatPath}/messages`, { data })

  await page.context().setOffline(false)

  await expect(getBubbles(page, 'agent').getByText('We will replace it.')).toBeVisible()
  await expect(page.getByText('Maya has replied since you wrote this. Send anyway?')).toBeVisible()
  await expect.poll(() => workspace.listOutboundMessages()).toHaveLength(1)
  await page.getByRole('button', { name: 'Send anyway' }).click()
  await expect.poll(() => workspace.listOutboundMessages()).toHaveLength(2)
})

test('a cold start shows the inbox, a recent chat and its queue before any response', async ({
  openApp,
  workspace,
  adminApi,
}) => {
  await createHumanChat({ workspace, adminApi })
  const page = await openApp('admin')
  await getConversationRow(page).click()
  await expect.poll(() => readStorage(page, 'listMessages')).toContain('The lid arrived cracked.')
  await page.route(`${API_URL}/**`, () => undefined)
  await sendReply(page, REPLY_TEXT)

  await page.goto('/')
  await getConversationRow(page).click()

  await expect(getBubbles(page, 'customer')).toContainText('The lid arrived cracked.')
  await expect(getBubbles(page, 'agent')).toContainText(REPLY_TEXT)
})
