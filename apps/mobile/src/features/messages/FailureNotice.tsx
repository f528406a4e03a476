import { router } from 'expo-router'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { ATTACHMENT_FAILURE_TEXTS } from '@/features/attachments/attachment-failure-texts'

import { describeSendFailure } from './failure-texts'
import { useMessageListContext } from './message-list-context'
import { UnsentNotice } from './UnsentNotice'

interface FailureNoticeProps {
  conversationId: string
  failureCode: string
  onRetry: () => void
  onDiscard?: () => void
}

export function FailureNotice({
  conversationId,
  failureCode,
  onRetry,
  onDiscard,
}: FailureNoticeProps) {
  const { isWindowOpen } = useMessageListContext()
  // A retry would send the same file, and be refused for the same reason.
  const isPermanent = failureCode in ATTACHMENT_FAILURE_TEXTS
  const retryAction = isPermanent ? undefined : { label: 'Retry', icon: RotateCw, onPress: onRetry }
  const templateAction = {
    label: 'Choose template',
    icon: LayoutTemplate,
    onPress: () => router.navigate({ pathname: '/sheets/template', params: { conversationId } }),
  }
  const isWindowFailure = failureCode === 'window_closed'
  return (
    <UnsentNotice
      reason={describeSendFailure(
        isWindowFailure && isWindowOpen ? 'window_reopened' : failureCode,
      )}
      color="error"
      action={isWindowFailure && !isWindowOpen ? templateAction : retryAction}
      onDiscard={onDiscard}
    />
  )
}
