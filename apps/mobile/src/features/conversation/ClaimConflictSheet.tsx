import { useState } from 'react'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { useDeferredAction } from '@/components/ui/use-deferred-action'
import { getFirstName } from '@/lib/format/names'

import type { ClaimControl } from './use-claim'

function ClaimConfirmation({ claim, name }: { claim: ClaimControl; name: string }) {
  const [isOpen, setIsOpen] = useState(true)
  const { deferAction, runDeferredAction } = useDeferredAction()

  function confirmClaim(): void {
    setIsOpen(false)
    // A successful claim closes the assign sheet below this one.
    deferAction(claim.confirmClaim)
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Already claimed by ${name}`}
      message={`If you take this chat, ${getFirstName(name)} will stop getting its notifications.`}
      confirmLabel="Take it anyway"
      onConfirm={confirmClaim}
      onClose={claim.dismissConflict}
      onDismiss={runDeferredAction}
    />
  )
}

export function ClaimConflictSheet({ claim }: { claim: ClaimControl }) {
  const assignee = claim.conflictingAssignee
  return assignee && <ClaimConfirmation key={assignee.id} claim={claim} name={assignee.name} />
}
