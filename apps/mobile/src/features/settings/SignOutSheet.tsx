import { useMutation } from '@tanstack/react-query'

import { getErrorMessage } from '@/api/errors'
import { deleteSessionMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { useSendQueueStore } from '@/features/send-queue/send-queue-store'
import { endSession } from '@/features/session/session-store'
import { formatCount } from '@/lib/format/counts'
import { useServices } from '@/lib/services/services-context'

function describeConsequence(unsentCount: number): string {
  if (unsentCount === 0)
    return 'This phone will stop getting notifications, and its saved chats will be removed.'
  return `You have ${formatCount(unsentCount, 'unsent message')}. Signing out deletes anything unsent.`
}

/** Sign-out needs the server: otherwise customer messages would keep arriving as pushes. */
export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const services = useServices()
  const unsentCount = useSendQueueStore((state) => state.entries.length)
  const signOutMutation = useMutation({
    ...deleteSessionMutation(),
    onSuccess: () => endSession(services),
  })
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message={describeConsequence(unsentCount)}
      confirmLabel="Sign out"
      isDestructive
      isLoading={signOutMutation.isPending}
      error={signOutMutation.error && getErrorMessage(signOutMutation.error)}
      onConfirm={() => signOutMutation.mutate({})}
      onClose={onClose}
    />
  )
}
