import { router } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { Touchable } from '@/components/ui/Touchable'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'

interface ContactLinkProps extends PropsWithChildren {
  contactId: string
  style?: StyleProp<ViewStyle>
}

export function ContactLink({ contactId, style, children }: ContactLinkProps) {
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the contact’s details"
      onPress={() => router.navigate({ pathname: '/contacts/[contactId]', params: { contactId } })}
      style={[styles.link, style]}
    >
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
