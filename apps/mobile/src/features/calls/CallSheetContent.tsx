import { useMutation, useQuery } from '@tanstack/react-query'

import { ApiError, getErrorCode, getErrorMessage } from '@/api/errors'
import type { ContactSummary } from '@/api/generated'
import { endCallMutation } from '@/api/generated/@tanstack/react-query.gen'
import { useAccount } from '@/features/session/account-context'
import { useIsOnline } from '@/lib/connectivity'
import { getFirstName } from '@/lib/format/names'
import { openConversation } from '@/lib/navigation'

import { cacheCall, getCallQuery } from './call-cache'
import { describeCallFailure, describeStartError } from './call-texts'
import { CallbackPhoneForm } from './CallbackPhoneForm'
import { CallFailureView } from './CallFailureView'
import { CallProgressView } from './CallProgressView'

interface CallSheetContentProps {
  contact: ContactSummary
  /** Null until the server has accepted the call. */
  callId: string | null
  startError: unknown
  onRetry: () => void
  onClose: () => void
}

export function CallSheetContent({
  contact,
  callId,
  startError,
  onRetry,
  onClose,
}: CallSheetContentProps) {
  const { member } = useAccount()
  const isOnline = useIsOnline()
  const { data: call } = useQuery({
    ...getCallQuery(callId ?? ''),
    enabled: callId !== null,
    // The socket is closed while the phone's own call screen covers the app.
    refetchOnWindowFocus: 'always',
  })
  const endMutation = useMutation({ ...endCallMutation(), onSuccess: cacheCall })
  const retryAction = { label: 'Try again', onPress: onRetry }

  function renderFailure(reason: string, action = retryAction) {
    return <CallFailureView contact={contact} reason={reason} action={action} onClose={onClose} />
  }

  if (getErrorCode(startError) === 'callback_phone_missing') {
    return <CallbackPhoneForm onSaved={onRetry} />
  }
  if (startError instanceof ApiError && startError.code === 'call_in_progress') {
    return renderFailure(describeStartError(startError), {
      label: 'Open that chat',
      onPress: () => {
        onClose()
        openConversation(String(startError.details.conversation_id))
      },
    })
  }
  if (startError) return renderFailure(describeStartError(startError))
  if (call?.failure && call.failure !== 'cancelled') {
    return renderFailure(describeCallFailure(call.failure, getFirstName(contact.name)))
  }
  return (
    <CallProgressView
      contact={contact}
      callbackPhone={member.callback_phone}
      call={call}
      isOnline={isOnline}
      isEnding={endMutation.isPending}
      endError={endMutation.error && getErrorMessage(endMutation.error)}
      onEnd={(id) => endMutation.mutate({ path: { call_id: id } })}
      onClose={onClose}
    />
  )
}
