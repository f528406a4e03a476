import { createContext, use } from 'react'

import type { ColorName } from '@/theme/tokens'

export type BubbleVariant = 'customer' | 'bot' | 'agent' | 'system' | 'note'

interface BubbleAppearance {
  fill: ColorName
  isTinted?: boolean
  textColor: ColorName
  secondaryColor: ColorName
  labelColor: ColorName
}

const NEUTRAL_APPEARANCE: BubbleAppearance = {
  fill: 'surfaceFill',
  textColor: 'text',
  secondaryColor: 'textSecondary',
  labelColor: 'textSecondary',
}

export const BUBBLE_APPEARANCES: Record<BubbleVariant, BubbleAppearance> = {
  customer: NEUTRAL_APPEARANCE,
  system: NEUTRAL_APPEARANCE,
  bot: { ...NEUTRAL_APPEARANCE, fill: 'assistant', isTinted: true, labelColor: 'assistant' },
  note: { ...NEUTRAL_APPEARANCE, fill: 'warning', isTinted: true, labelColor: 'warning' },
  agent: {
    fill: 'inverseFill',
    textColor: 'textInverse',
    secondaryColor: 'textInverseSecondary',
    labelColor: 'textInverseSecondary',
  },
}

export const BubbleAppearanceContext = createContext(NEUTRAL_APPEARANCE)

/** Returns the colors of the enclosing `Bubble`. */
export function useBubbleAppearance(): BubbleAppearance {
  return use(BubbleAppearanceContext)
}
