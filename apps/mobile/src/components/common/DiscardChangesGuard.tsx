import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { useDeferredAction } from '@/components/ui/use-deferred-action'

/** Asks before any navigation removes a screen that has unsaved input. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const { deferAction, runDeferredAction } = useDeferredAction()
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges(): void {
    setBlockedAction(null)
    if (blockedAction) deferAction(() => navigation.dispatch(blockedAction))
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
      onDismiss={runDeferredAction}
    />
  )
}
