import { type PropsWithChildren, useEffect } from 'react'
import { StyleSheet } from 'react-native'

import { ErrorText } from '@/components/ui/ErrorText'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { StackHeader } from '@/components/ui/StackHeader'
import { navigateBack } from '@/lib/navigation'
import { spacing } from '@/theme/tokens'

import { DiscardChangesGuard } from './DiscardChangesGuard'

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
    <Screen>
      <StackHeader
        title={title}
        action={{
          label: submitLabel,
          isDisabled: !canSubmit,
          isLoading: isSubmitting,
          onPress: onSubmit,
        }}
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ErrorText message={error} />
        {children}
      </ScreenScrollView>
      <DiscardChangesGuard hasChanges={hasChanges && !isComplete} />
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } })
