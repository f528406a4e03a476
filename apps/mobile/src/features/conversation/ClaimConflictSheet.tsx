import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { getFirstName } from '@/lib/format/names'

import type { ClaimControl } from './use-claim'

export function ClaimConflictSheet({ claim }: { claim: ClaimControl }) {
  if (!claim.conflictingAssignee) return null
  const { name } = claim.conflictingAssignee
  return (
    <ConfirmSheet
      isOpen
      title={`Already claimed by ${name}`}
      message={`If you take this chat, ${getFirstName(name)} will stop getting its notifications.`}
      confirmLabel="Take it anyway"
      onConfirm={claim.confirmClaim}
      onClose={claim.dismissConflict}
    />
  )
}
