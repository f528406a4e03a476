import type { ConversationResponse } from '@/api/generated'
import { ComposerContainer } from '@/features/composer/ComposerContainer'
import { useClockValue } from '@/lib/clock'

import { ClosedWindowPrompt } from './ClosedWindowPrompt'
import { isWindowOpen } from './reply-window'
import { TakeOverPrompt } from './TakeOverPrompt'

export function ConversationFooter({ conversation }: { conversation: ConversationResponse }) {
  const canSendText = useClockValue((now) => isWindowOpen(conversation, now))
  if (!canSendText) return <ClosedWindowPrompt conversation={conversation} />
  if (conversation.mode === 'bot') return <TakeOverPrompt conversation={conversation} />
  return <ComposerContainer conversation={conversation} />
}
