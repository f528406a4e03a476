import { memo } from 'react'

import { QueuedAttachmentContent } from '@/features/attachments/QueuedAttachmentContent'
import { BubbleQuote } from '@/features/quotes/BubbleQuote'
import type { QueuedMessage } from '@/features/send-queue/send-queue-store'

import { BubbleFrame } from './BubbleFrame'
import { useMessageListContext } from './message-list-context'
import { MessageGestures } from './MessageGestures'
import { MessageText } from './MessageText'
import { QueueFailureNotice } from './QueueFailureNotice'
import { getNoteLabel } from './sender-labels'

export const QueuedBubble = memo(function QueuedBubble({ entry }: { entry: QueuedMessage }) {
  const { openMenu } = useMessageListContext()
  const { request, attachment, quotedMessage, failureCode } = entry
  const text = request.body ?? ''
  const isNote = request.type === 'note'
  return (
    <MessageGestures onLongPress={() => openMenu({ text })}>
      <BubbleFrame
        variant={isNote ? 'note' : 'agent'}
        timestamp={entry.queuedAt}
        senderLabel={isNote ? getNoteLabel('you') : undefined}
        delivery={failureCode ? 'failed' : 'pending'}
        hasMedia={attachment !== undefined}
        footer={<QueueFailureNotice entry={entry} />}
        onOpenMenu={() => openMenu({ text })}
      >
        {quotedMessage && <BubbleQuote message={quotedMessage} />}
        {attachment ? (
          <QueuedAttachmentContent entry={entry} attachment={attachment} />
        ) : (
          <MessageText text={text} />
        )}
      </BubbleFrame>
    </MessageGestures>
  )
})
