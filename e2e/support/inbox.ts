import type { Locator, Page } from '@playwright/test'

/** Presses a row and drags it sideways. `page.mouse.up()` completes the swipe. */
export async function dragRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  await row.hover()
  const box = await row.boundingBox()
  if (!box) throw new Error('row has no bounding box')
  const { mouse } = row.page()
  const targetX = box.x + box.width * (direction === 'left' ? 0.1 : 0.9)
  await mouse.down()
  await mouse.move(targetX, box.y + box.height / 2, { steps: 12 })
}

export async function selectFilter(page: Page, title: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${title} filter` }).click()
  await page.getByRole('radio', { name: option }).click()
}
