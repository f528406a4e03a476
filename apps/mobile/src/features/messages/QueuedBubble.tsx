import { memo } from 'react'

import {
  type QueuedMessage,
  removeQueuedMessage,
  retryQueuedMessage,
} from '@/features/send-queue/send-queue-store'

import { BubbleFrame } from './BubbleFrame'
import { describeSendFailure } from './failure-texts'
import { FailureNotice } from './FailureNotice'
import { MessageText } from './MessageText'

export const QueuedBubble = memo(function QueuedBubble({ entry }: { entry: QueuedMessage }) {
  const { request, failureCode } = entry
  return (
    <BubbleFrame
      variant="agent"
      timestamp={entry.queuedAt}
      delivery={failureCode ? 'failed' : 'pending'}
      footer={
        failureCode && (
          <FailureNotice
            reason={describeSendFailure(failureCode)}
            onRetry={() => retryQueuedMessage(request.id)}
            onDiscard={() => removeQueuedMessage(request.id)}
          />
        )
      }
    >
      <MessageText text={request.body ?? ''} />
    </BubbleFrame>
  )
})
