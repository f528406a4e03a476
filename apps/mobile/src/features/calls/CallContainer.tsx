import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { CallingStatus, CallResponse, ConversationResponse } from '@/api/generated'
import { startCallMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Sheet } from '@/components/ui/Sheet'

import { cacheCall, getCallingStatusQuery } from './call-cache'
import { type CallAvailability, CallButton } from './CallButton'
import { CallSheetContent } from './CallSheetContent'

function getAvailability(
  conversation: ConversationResponse,
  status: CallingStatus | undefined,
): CallAvailability {
  if (status?.active_call?.conversation_id === conversation.id) return 'active'
  if (conversation.contact.phone === null) return 'no_phone'
  return status?.is_configured === false ? 'not_configured' : 'available'
}

/** The phone icon and its sheet. The sheet is not a route, so that no link can place a call. */
export function CallContainer({ conversation }: { conversation: ConversationResponse }) {
  const { data: status } = useQuery(getCallingStatusQuery())
  const [isOpen, setIsOpen] = useState(false)
  const [callId, setCallId] = useState<string | null>(null)
  const availability = getAvailability(conversation, status)

  function showCall(call: CallResponse): void {
    cacheCall(call)
    setCallId(call.id)
  }

  const startMutation = useMutation({ ...startCallMutation(), onSuccess: showCall })

  function startCall(): void {
    setCallId(null)
    startMutation.mutate({ path: { conversation_id: conversation.id } })
  }

  function openSheet(): void {
    Keyboard.dismiss()
    setIsOpen(true)
    startMutation.reset()
    if (availability === 'active' && status?.active_call) showCall(status.active_call)
    else startCall()
  }

  return (
    <>
      <CallButton availability={availability} onPress={openSheet} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <CallSheetContent
          contact={conversation.contact}
          callId={callId}
          startError={startMutation.error}
          onRetry={startCall}
          onClose={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  )
}
