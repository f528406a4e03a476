import { useEffect } from 'react'

import type { ConversationResponse } from '@/api/generated'
import { ComposerContainer } from '@/features/composer/ComposerContainer'
import { setNoteMode, useIsNoteMode } from '@/features/notes/note-store'
import { NoteComposerContainer } from '@/features/notes/NoteComposerContainer'
import { useClockValue } from '@/lib/clock'

import { ClosedWindowPrompt } from './ClosedWindowPrompt'
import { isWindowOpen } from './reply-window'
import { TakeOverPrompt } from './TakeOverPrompt'

export function ConversationFooter({ conversation }: { conversation: ConversationResponse }) {
  const canSendText = useClockValue((now) => isWindowOpen(conversation, now))
  const isNoteMode = useIsNoteMode(conversation.id)
  useEffect(() => () => setNoteMode(conversation.id, false), [conversation.id])

  if (isNoteMode) return <NoteComposerContainer conversationId={conversation.id} />
  if (!canSendText) return <ClosedWindowPrompt conversation={conversation} />
  if (conversation.mode === 'bot') return <TakeOverPrompt conversation={conversation} />
  return <ComposerContainer conversation={conversation} />
}
