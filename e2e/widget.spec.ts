import { getBubbles, getConversationRow, sendReply } from './support/app'
import { expect } from './support/fixtures'
import {
  attachVisitorFile,
  drawPhoto,
  getLauncher,
  getStoredMessages,
  openWidget,
  sendVisitorText,
  submitVisitorText,
  test,
} from './support/widget'

const MARKUP = '<img src=x onerror="alert(1)"><b>bold</b>'

test('markup typed by either side shows as text', async ({ page, shopUrl, openApp, simulator }) => {
  await simulator.put('/assistant', { data: { mode: 'handoff' } })
  const app = await openApp('agent')
  await openWidget(page, shopUrl)

  await sendVisitorText(page, MARKUP)
  await app.getByRole('button', { name: /^Visitor / }).click()
  await sendReply(app, MARKUP)

  await expect(getStoredMessages(page).getByText(MARKUP)).toHaveCount(2)
  await expect(getBubbles(app, 'customer')).toContainText(MARKUP)
})

test.describe('without the assistant', () => {
  test.beforeEach(({ adminApi }) =>
    adminApi.patch('/workspace', { data: { assistant_enabled: false } }),
  )

  test('replies sent during a dropped connection appear once, in order', async ({
    page,
    context,
    shopUrl,
    sendAgentMessage,
  }) => {
    await openWidget(page, shopUrl)
    await sendVisitorText(page, 'Hello')
    await context.setOffline(true)
    await page.getByText('You’re offline.').waitFor()
    await sendAgentMessage({ body: 'First reply' })
    await sendAgentMessage({ body: 'Second reply' })
    await expect(getStoredMessages(page)).toHaveCount(1)

    await context.setOffline(false)

    await expect(getStoredMessages(page)).toHaveText([/Hello/, /First reply/, /Second reply/])
  })

  test('a retry after a lost response stores one message', async ({ page, shopUrl, adminApi }) => {
    await openWidget(page, shopUrl)
    await page.route('**/widget/messages*', async (route) => {
      await route.fetch()
      await route.abort()
    })
    await submitVisitorText(page, 'Hello')
    await page.getByText('Not sent').waitFor()
    await page.unrouteAll({ behavior: 'wait' })

    await page.getByRole('button', { name: 'Retry' }).click()

    await expect(getStoredMessages(page)).toHaveText([/Hello/])
    const { items } = await (await adminApi.get('/conversations')).json()
    expect(items).toMatchObject([{ unread_count: 1 }])
  })

  test('a second tab counts a reply until the first tab reads it', async ({
    page,
    context,
    shopUrl,
    sendAgentMessage,
  }) => {
    const secondTab = await context.newPage()
    await secondTab.goto(shopUrl)
    await openWidget(page, shopUrl)
    await sendVisitorText(page, 'Hello')
    await page.getByRole('button', { name: 'Close chat' }).click()
    await sendAgentMessage({ body: 'Hi there' })
    await expect(getLauncher(secondTab)).toHaveAccessibleName('Chat, 1 unread')

    await getLauncher(page).click()

    await expect(getLauncher(secondTab)).toHaveAccessibleName('Chat')
  })

  test('the keyboard alone opens the chat, sends and closes it', async ({ page, shopUrl }) => {
    await page.setViewportSize({ width: 1280, height: 800 })
    await page.goto(shopUrl)
    await getLauncher(page).press('Enter')

    await page.keyboard.type('Hello\n')
    await expect(getStoredMessages(page)).toHaveText([/Hello/])
    await page.keyboard.press('Escape')

    await expect(getLauncher(page)).toBeFocused()
  })

  test('the styles of the page do not change the widget', async ({ page, shopUrl }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await openWidget(page, shopUrl)
    await sendVisitorText(page, 'Hello')
    const expectedImage = await page.screenshot()

    await page.addStyleTag({
      content: `* { color: red !important; font: italic 40px serif !important; padding: 9px !important;
        letter-spacing: 4px !important; text-transform: uppercase !important; direction: rtl }`,
    })

    expect((await page.screenshot()).equals(expectedImage)).toBe(true)
  })
})
