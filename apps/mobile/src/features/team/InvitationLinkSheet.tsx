import { setStringAsync as copyToClipboard } from 'expo-clipboard'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import ShareIcon from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { Share, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ButtonStack } from '@/components/ui/ButtonStack'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

interface InvitationLinkSheetProps {
  email: string
  link: string
  isOpen: boolean
  onClose: () => void
}

/** Lets the admin pass on an invitation when the server has no mail. */
export function InvitationLinkSheet({ email, link, isOpen, onClose }: InvitationLinkSheetProps) {
  const { colors } = useTheme()
  const [isCopied, setIsCopied] = useState(false)
  const copyLink = () => copyToClipboard(link).then(setIsCopied)
  const shareLink = () =>
    Share.share({ message: `Join our team on Baton: ${link}` }).catch(copyLink)

  return (
    <Sheet title="Share the invitation" isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">
        Your Baton server doesn’t send email, so pass this link to{' '}
        <Text weight="medium">{email}</Text> yourself. It works once, for whoever opens it.
      </Text>
      <View style={[styles.link, { backgroundColor: colors.surfaceFill }]}>
        <Text variant="label" weight="regular" selectable>
          {link}
        </Text>
      </View>
      <ButtonStack>
        <Button label="Share link" icon={ShareIcon} onPress={shareLink} />
        <Button
          label={isCopied ? 'Copied' : 'Copy link'}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          onPress={copyLink}
        />
        <Button label="Done" variant="plain" onPress={onClose} />
      </ButtonStack>
    </Sheet>
  )
}

const styles = StyleSheet.create({ link: { padding: spacing.md, borderRadius: radius.field } })
