import { expect, type Page } from '@playwright/test'

const DEFAULT_FONT_SCALE_SOURCE = 'fontScale: 1,'

interface ReactFiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
  return: ReactFiber | null
}

/** Runs in the page. Scales each text element as a phone does, within the limits of its props. */
function scaleTextElements(fontScale: number): void {
  const selector = '[dir="auto"], span[style*="font-size"], input, textarea'
  const scaledElements = new WeakSet<Element>()

  // react-native-web does not write the scaling props to the DOM.
  function getMultiplier(fiber: ReactFiber | null | undefined): number {
    if (!fiber) return fontScale
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
    if (allowFontScaling === false) return 1
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier)
    return getMultiplier(fiber.return)
  }

  function scaleElement(element: HTMLElement): void {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))
    const multiplier = getMultiplier(fiberEntry?.[1])
    const { fontSize, lineHeight } = getComputedStyle(element)
    element.style.fontSize = `calc(${fontSize} * ${multiplier})`
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`
    scaledElements.add(element)
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      if (!scaledElements.has(element)) scaleElement(element)
    }
  }).observe(document, { childList: true, subtree: true })
}

/** Emulates the phone's text size setting from the next navigation of `page`. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  // react-native-web reports a constant `fontScale`, and has no API that sets it in a browser.
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch()
    const source = await response.text()
    expect(source.includes(DEFAULT_FONT_SCALE_SOURCE), 'the bundle sets fontScale').toBe(true)
    const body = source.replaceAll(DEFAULT_FONT_SCALE_SOURCE, `fontScale: ${fontScale},`)
    await route.fulfill({ response, body })
  })
  await page.addInitScript(scaleTextElements, fontScale)
}
