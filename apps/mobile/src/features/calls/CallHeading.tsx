import { StyleSheet, View } from 'react-native'

import type { ContactSummary } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { Text } from '@/components/ui/Text'
import { formatPhone } from '@/lib/format/phones'
import { useAnnouncement } from '@/lib/use-announcement'
import { spacing } from '@/theme/tokens'

interface CallHeadingProps {
  contact: ContactSummary
  title: string
  /** The number that `title` refers to. */
  phone: string | null
}

export function CallHeading({ contact, title, phone }: CallHeadingProps) {
  useAnnouncement(title)
  return (
    <View style={styles.heading}>
      <Avatar name={contact.name} size={72} />
      <Text role="heading" variant="sheetTitle" isCentered style={styles.title}>
        {title}
      </Text>
      {phone && (
        <Text color="textSecondary" isCentered>
          {formatPhone(phone)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.sm },
  title: { marginTop: spacing.md },
})
