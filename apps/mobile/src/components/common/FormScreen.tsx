import { type PropsWithChildren, useEffect } from 'react'

import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { navigateBack } from '@/lib/navigation'

import { DiscardChangesGuard } from './DiscardChangesGuard'
import { StackScreen } from './StackScreen'

interface FormScreenProps extends PropsWithChildren {
  title: string
  submitLabel?: string
  hasChanges: boolean
  /** Defaults to `hasChanges`. A prefilled form can be submitted without changes. */
  canSubmit?: boolean
  isSubmitting: boolean
  /** Returns to the previous screen. */
  isComplete: boolean
  /** An error that belongs to no field. */
  error?: string
  onSubmit: () => void
}

export function FormScreen({
  title,
  submitLabel = 'Save',
  hasChanges,
  canSubmit = hasChanges,
  isSubmitting,
  isComplete,
  error,
  onSubmit,
  children,
}: FormScreenProps) {
  // An effect, so that the guard has rendered without changes before the navigation starts.
  useEffect(() => {
    if (isComplete) navigateBack()
  }, [isComplete])

  return (
    <StackScreen
      title={title}
      action={{
        label: submitLabel,
        isDisabled: !canSubmit,
        isLoading: isSubmitting,
        onPress: onSubmit,
      }}
      error={error}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesGuard hasChanges={hasChanges && !isComplete} />
    </StackScreen>
  )
}
