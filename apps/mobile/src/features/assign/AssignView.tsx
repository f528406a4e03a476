import Hand from 'lucide-react-native/icons/hand'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ErrorText } from '@/components/ui/ErrorText'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme/tokens'

interface ButtonState {
  isLoading: boolean
  onPress: () => void
}

interface AssignViewProps extends PropsWithChildren {
  /** Null hides the button. */
  claimButton: ButtonState | null
  releaseButton: ButtonState | null
  isOnline: boolean
  /** Why the teammates cannot be chosen. */
  restriction: string | null
  error: string | null
}

export function AssignView({
  claimButton,
  releaseButton,
  isOnline,
  restriction,
  error,
  children,
}: AssignViewProps) {
  return (
    <>
      <View style={styles.controls}>
        {claimButton && (
          <Button label="Claim for me" icon={Hand} isDisabled={!isOnline} {...claimButton} />
        )}
        {releaseButton && (
          <Button
            label="Unassign"
            variant="secondary"
            icon={UserMinus}
            isDisabled={!isOnline}
            {...releaseButton}
          />
        )}
        {!isOnline && (
          <Text variant="label" color="warning">
            You’re offline. Assigning needs a connection.
          </Text>
        )}
        <ErrorText message={error} />
        <View style={styles.listHeader}>
          <Text role="heading" variant="label" color="textSecondary">
            Teammates
          </Text>
          {restriction && (
            <Text variant="caption" color="textSecondary">
              {restriction}
            </Text>
          )}
        </View>
      </View>
      {children}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: 14 },
  listHeader: { gap: 2, marginTop: spacing.sm },
})
