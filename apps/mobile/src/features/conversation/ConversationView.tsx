import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConnectionBanner } from '@/components/common/ConnectionBanner'
import { ContentSurface } from '@/components/ui/ContentSurface'
import { Screen } from '@/components/ui/Screen'
import { spacing } from '@/theme/tokens'

interface ConversationViewProps {
  header: ReactNode
  toolbar: ReactNode
  messages: ReactNode
  footer: ReactNode
}

export function ConversationView({ header, toolbar, messages, footer }: ConversationViewProps) {
  const insets = useSafeAreaInsets()
  return (
    // The keyboard covers the home indicator, so the offset removes the footer's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>
        {header}
        {toolbar}
        <ContentSurface>
          <ConnectionBanner offlineMessage="You’re offline. Replies send when you reconnect." />
          {messages}
        </ContentSurface>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>{footer}</View>
      </Screen>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
