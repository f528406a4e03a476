import PhoneOff from 'lucide-react-native/icons/phone-off'

import type { CallResponse, ContactSummary } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { Text } from '@/components/ui/Text'
import { getFirstName } from '@/lib/format/names'

import { formatCallTitle } from './call-texts'
import { CallHeading } from './CallHeading'
import { CallSteps } from './CallSteps'

interface CallProgressViewProps {
  contact: ContactSummary
  callbackPhone: string | null
  /** Undefined until the server has accepted the call. */
  call: CallResponse | undefined
  isOnline: boolean
  isEnding: boolean
  endError: string | null
  onEnd: (callId: string) => void
  onClose: () => void
}

export function CallProgressView({
  contact,
  callbackPhone,
  call,
  isOnline,
  isEnding,
  endError,
  onEnd,
  onClose,
}: CallProgressViewProps) {
  const firstName = getFirstName(contact.name)
  const state = call?.state ?? 'dialing_agent'
  const isCancelled = call?.failure === 'cancelled'
  return (
    <>
      <CallHeading
        contact={contact}
        title={isCancelled ? 'Call cancelled' : formatCallTitle(state, firstName)}
        phone={state === 'dialing_agent' ? callbackPhone : contact.phone}
      />
      {!isCancelled && <CallSteps call={call} firstName={firstName} />}
      {call?.ended_at ? (
        <Button label="Done" onPress={onClose} />
      ) : (
        <>
          {!isOnline && (
            <Text variant="label" color="warning" isCentered>
              You’re offline. The call goes on, and this updates when you reconnect.
            </Text>
          )}
          <ErrorText message={endError} />
          <Button
            label="End call"
            icon={PhoneOff}
            variant="destructive"
            isLoading={isEnding || !call}
            onPress={() => call && onEnd(call.id)}
          />
        </>
      )}
    </>
  )
}
