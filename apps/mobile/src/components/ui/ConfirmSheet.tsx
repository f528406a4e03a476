import { Button } from './Button'
import { ButtonStack } from './ButtonStack'
import { ErrorText } from './ErrorText'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmSheetProps {
  isOpen: boolean
  title: string
  /** Names the consequence. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  error?: string | null
  onConfirm: () => void
  onClose: () => void
  onDismiss?: () => void
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  error,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <ErrorText message={error} />
      <ButtonStack>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
      </ButtonStack>
    </Sheet>
  )
}
