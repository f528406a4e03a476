import { getConversationRow, sendReply } from '../support/app'
import { test } from '../support/fixtures'
import { createHumanChat, openNoteComposer } from '../support/human-chat'
import { signInWithEmail } from '../support/workspace'
import { captureScreen } from './capture-screen'
import { emulateFontScale } from './font-scale'
import { SAMPLE_CHATS } from './sample-screens'

const SETTINGS_SCREENS = [
  { name: 'assistant', loadedText: 'Add answer' },
  { name: 'automations', loadedText: 'Away message' },
  { name: 'channels', loadedText: 'Connected' },
  { name: 'reports', loadedText: 'Per day' },
  { name: 'saved-replies', loadedText: 'Your team shares this list' },
  { name: 'team', loadedText: 'Jonas Lind' },
]

test.beforeEach(({ page }) => emulateFontScale(page, 2))

test('sign-in and inbox', async ({ page }) => {
  await page.goto('/')
  await page.getByLabel('Email').waitFor()
  await captureScreen(page, 'large-text-sign-in')

  await signInWithEmail(page, 'admin@example.com')
  await getConversationRow(page).waitFor()
  await captureScreen(page, 'large-text-inbox')

  await page.getByRole('searchbox').fill('espresso machine')
  await page.getByText('No results').waitFor()
  await captureScreen(page, 'large-text-no-search-results')
})

test('sample chats', async ({ page }) => {
  await signInWithEmail(page, 'agent2@example.com')
  for (const { name, contactName } of SAMPLE_CHATS.slice(0, 3)) {
    await page.goto('/')
    await getConversationRow(page, contactName).click()
    await page
      .getByTestId(/-bubble$/)
      .first()
      .waitFor()
    await captureScreen(page, `large-text-${name}`)
  }

  await page.getByRole('link', { name: 'Omar Aziz' }).click()
  await page.getByText('First seen').waitFor()
  await captureScreen(page, 'large-text-contact')

  await page.getByRole('button', { name: /^Where is your shop/ }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'large-text-contact-history')
})

test('composer and sheets', async ({ page, workspace, adminApi, simulator }) => {
  await createHumanChat({ workspace, adminApi })
  await signInWithEmail(page, workspace.getEmail('admin'))
  await getConversationRow(page).click()
  await simulator.put('/whatsapp/send-errors', { data: [131026] })
  await sendReply(page, 'Could you send a photo?')
  await page.getByRole('button', { name: 'Retry' }).waitFor()
  await captureScreen(page, 'large-text-failed-send')

  await (await openNoteComposer(page)).fill('Spare lids are in stock.')
  await captureScreen(page, 'large-text-note')

  await page.getByRole('button', { name: /^Assignee/ }).click()
  await captureScreen(page, 'large-text-assign')

  await page.goBack()
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('button', { name: 'Snooze' }).click()
  await captureScreen(page, 'large-text-snooze')
})

test('call', async ({ page, workspace, simulator }) => {
  await simulator.put('/calls', { data: { outcome: 'connected' } })
  await workspace.receiveText('When are you open?')
  await signInWithEmail(page, workspace.getEmail('admin'))
  await getConversationRow(page).click()
  await page.getByRole('button', { name: 'Call', exact: true }).click()
  await page.getByRole('timer').waitFor()
  await captureScreen(page, 'large-text-call')
})

test('business hours', async ({ page, workspace }) => {
  await signInWithEmail(page, workspace.getEmail('admin'))
  await page.goto('/settings/automations')
  await page.getByRole('switch', { name: 'Away message' }).click()
  await page.getByLabel('Friday closes').scrollIntoViewIfNeeded()
  await captureScreen(page, 'large-text-business-hours')
})

test('templates', async ({ page, workspace }) => {
  await workspace.receiveText('Is order 4821 ready?', { ageSeconds: 25 * 3600 })
  await signInWithEmail(page, workspace.getEmail('agent'))
  await getConversationRow(page).click()
  await captureScreen(page, 'large-text-expired-window')

  await page.getByRole('button', { name: 'Send template' }).click()
  await page
    .getByRole('button', { name: /English/ })
    .first()
    .waitFor()
  await captureScreen(page, 'large-text-template-list')

  await page.getByPlaceholder('Search templates').fill('continue')
  await page
    .getByRole('button', { name: /^Continue conversation/ })
    .first()
    .click()
  await captureScreen(page, 'large-text-template-form')
})

test('settings', async ({ page }) => {
  await signInWithEmail(page, 'admin@example.com')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'large-text-settings')

  for (const { name, loadedText } of SETTINGS_SCREENS) {
    await page.goto(`/settings/${name}`)
    await page.getByText(loadedText).first().waitFor()
    await captureScreen(page, `large-text-${name}`)
  }
})
