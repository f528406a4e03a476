import path from 'node:path'

import type { Page } from '@playwright/test'

import { REPOSITORY_DIRECTORY } from '../support/environment'

const ANIMATION_DURATION_MS = 350
const MONTAGE_STYLE =
  'main { display: flex; align-items: start; gap: 12px; width: max-content; background: #888 }'
// The last variant restores the default viewport and theme.
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const

export async function captureImageTag(page: Page): Promise<string> {
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`
}

/** Lays out the HTML `elements` with the CSS `style`, and saves `screenshots/<name>.png`. */
export async function saveMontage(
  page: Page,
  name: string,
  elements: string[],
  style: string,
): Promise<void> {
  const montagePage = await page.context().newPage()
  await montagePage.setContent(`<style>${style}</style><main>${elements.join('')}</main>`)
  await montagePage
    .getByRole('main')
    .screenshot({ path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.png`) })
  await montagePage.close()
}

/** Saves a montage of the page in dark and light, at 390 and 320 pt, side by side. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const imageTags: string[] = []
  for (const { colorScheme, ...viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize(viewport)
    imageTags.push(await captureImageTag(page))
  }
  await saveMontage(page, name, imageTags, MONTAGE_STYLE)
}
