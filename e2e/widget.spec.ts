import { getBubbles, getConversationRow, sendReply } from './support/app'
import { expect } from './support/fixtures'
import { attachFile, confirmAttachment, MEGABYTE, readSampleFile } from './support/media'
import {
  attachVisitorFile,
  getLauncher,
  getStoredMessages,
  listComputedStyles,
  openWidget,
  sendVisitorText,
  submitVisitorText,
  test,
} from './support/widget'

const THUMBNAIL_WIDTH = 720
const MARKUP = '<img src=x onerror="alert(1)"><b>bold</b>'

test('a visitor gets an answer, then an agent, and keeps the chat after a reload', async ({
  page,
  shopUrl,
  openApp,
}) => {
  const agentPage = await openApp('agent')
  await openWidget(page, shopUrl)

  await test.step('the assistant answers', async () => {
    await sendVisitorText(page, 'When are you open?')
    await expect(getStoredMessages(page).last()).toContainText('Monday to Friday')
  })

  await test.step('the visitor leaves details at the handoff', async () => {
    await sendVisitorText(page, 'Can I talk to a person?')
    await page.getByRole('button', { name: 'Leave details' }).click()
    await page.getByLabel('Name').fill('Ana Silva')
    await page.getByLabel('Phone number').fill('+44 7700 900321')
    await page.getByRole('button', { name: 'Save' }).click()
    await expect(getConversationRow(agentPage, 'Ana Silva')).toHaveAccessibleName(
      /Human, unassigned/,
    )
  })

  await test.step('the agent takes over by replying', async () => {
    await getConversationRow(agentPage, 'Ana Silva').click()
    await sendReply(agentPage, 'Hi Ana, how can I help?')
    await expect(agentPage.getByText(/took over/)).toBeVisible()
    await expect(getBubbles(agentPage, 'agent').getByRole('img', { name: 'Read' })).toBeVisible()
  })

  await test.step('each side sends a photo', async () => {
    await attachVisitorFile(page, readSampleFile('photo.jpg', 9 * MEGABYTE))
    await page.getByRole('button', { name: 'Send', exact: true }).click()
    const visitorPhoto = getBubbles(agentPage, 'customer').locator('img')
    await expect(visitorPhoto).toHaveJSProperty('naturalWidth', THUMBNAIL_WIDTH)
    await attachFile(agentPage, 'Gallery', readSampleFile('photo.jpg'))
    await confirmAttachment(agentPage)
    const agentPhoto = getStoredMessages(page).filter({ hasText: 'Jonas' }).locator('img')
    await expect(agentPhoto).toHaveJSProperty('naturalWidth', THUMBNAIL_WIDTH)
  })

  await test.step('the history persists across a reload', async () => {
    const expectedTexts = await getStoredMessages(page).allTextContents()
    await page.reload()
    await expect(getStoredMessages(page)).toHaveText(expectedTexts)
    await expect(getStoredMessages(page).locator('img')).toHaveCount(2)
  })
})

test('markup typed by either side shows as text', async ({ page, shopUrl, openApp }) => {
  const agentPage = await openApp('agent')
  await openWidget(page, shopUrl)

  await sendVisitorText(page, MARKUP)
  await agentPage.getByRole('button', { name: /^Visitor / }).click()
  await sendReply(agentPage, MARKUP)

  await expect(getStoredMessages(page).getByText(MARKUP)).toHaveCount(2)
  await expect(getBubbles(agentPage, 'customer')).toContainText(MARKUP)
})

test.describe('without the assistant', () => {
  test.beforeEach(({ adminApi }) =>
    adminApi.patch('/workspace', { data: { assistant_enabled: false } }),
  )

  test('unsent input persists after closing the panel', async ({ page, shopUrl }) => {
    await openWidget(page, shopUrl)
    await sendVisitorText(page, 'Hello')
    await page.getByRole('button', { name: 'Leave details' }).click()
    await page.getByLabel('Name').fill('Ana')
    const buffer = Buffer.from('Order 4821')
    await attachVisitorFile(page, { name: 'order.txt', mimeType: 'text/plain', buffer })

    await page.getByRole('button', { name: 'Close chat' }).click()
    await getLauncher(page).click()

    await expect(page.getByLabel('Name')).toHaveValue('Ana')
    await expect(page.getByText('order.txt')).toBeVisible()
  })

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
    await page.getByText('Would you like a call?').waitFor()
    const expectedStyles = await listComputedStyles(page)

    await page.addStyleTag({
      content: `* { color: red !important; font: italic 40px serif !important; padding: 9px !important;
        letter-spacing: 4px !important; text-transform: uppercase !important; direction: rtl }`,
    })

    expect(await listComputedStyles(page)).toEqual(expectedStyles)
  })
})
