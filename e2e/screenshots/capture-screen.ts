import path from 'node:path'

import type { Page } from '@playwright/test'

import { REPOSITORY_DIRECTORY } from '../support/environment'

const ANIMATION_DURATION_MS = 350
// The last variant restores the default viewport and theme.
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const

/** Saves `screenshots/<name>.png`: the page in dark and light, at 390 and 320 pt, side by side. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const imageTags: string[] = []
  for (const { colorScheme, ...viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize(viewport)
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    imageTags.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    )
  }

  const boardPage = await page.context().newPage()
  const style = 'display: flex; align-items: start; gap: 12px; width: max-content; background: #888'
  await boardPage.setContent(`<main style="${style}">${imageTags.join('')}</main>`)
  await boardPage
    .getByRole('main')
    .screenshot({ path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.png`) })
  await boardPage.close()
}
