import ArrowUp from 'lucide-react-native/icons/arrow-up'

import {
  confirmQueuedMessage,
  type QueuedMessage,
  removeQueuedMessage,
  retryQueuedMessage,
} from '@/features/send-queue/send-queue-store'
import { getFirstName } from '@/lib/format/names'

import { FailureNotice } from './FailureNotice'
import { UnsentNotice } from './UnsentNotice'

export function QueueFailureNotice({ entry }: { entry: QueuedMessage }) {
  const { conversationId, request, failureCode, failureDetails } = entry
  const discardMessage = () => removeQueuedMessage(request.id)

  if (failureCode === null) return null
  if (failureCode === 'unseen_reply') {
    const authorName = getFirstName(String(failureDetails?.member_name ?? 'Someone'))
    return (
      <UnsentNotice
        reason={`${authorName} has replied since you wrote this. Send anyway?`}
        color="warning"
        action={{ label: 'Send anyway', icon: ArrowUp, onPress: () => confirmQueuedMessage(entry) }}
        onDiscard={discardMessage}
      />
    )
  }
  return (
    <FailureNotice
      conversationId={conversationId}
      failureCode={failureCode}
      onRetry={() => retryQueuedMessage(request.id)}
      onDiscard={discardMessage}
    />
  )
}
