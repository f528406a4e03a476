import { format } from 'date-fns/format'
import AtSign from 'lucide-react-native/icons/at-sign'
import Calendar from 'lucide-react-native/icons/calendar'
import Phone from 'lucide-react-native/icons/phone'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ContactResponse } from '@/api/generated'
import { SOURCE_APPEARANCES } from '@/components/common/conversation-appearance'
import { StackScreen } from '@/components/common/StackScreen'
import { Avatar } from '@/components/ui/Avatar'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { formatContactName } from '@/lib/format/names'
import { formatPhone } from '@/lib/format/phones'
import { spacing } from '@/theme/tokens'

interface ContactViewProps extends PropsWithChildren {
  contact: ContactResponse
  onEdit: () => void
}

export function ContactView({ contact, onEdit, children }: ContactViewProps) {
  const source = SOURCE_APPEARANCES[contact.source]
  const isPhoneUnverified = contact.source === 'web' && contact.phone !== null
  return (
    <StackScreen title="Contact" action={{ label: 'Edit', onPress: onEdit }}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Avatar name={contact.name} size={80} fill="backgroundFill" />
          <Text role="heading" variant="sheetTitle" isCentered selectable>
            {formatContactName(contact.name)}
          </Text>
        </View>
        <ListGroup
          footer={isPhoneUnverified ? 'A web visitor’s number is not verified.' : undefined}
        >
          <ListRow
            icon={Phone}
            title="Phone"
            value={contact.phone ? formatPhone(contact.phone) : 'Not shared'}
          />
          {contact.whatsapp_username && (
            <ListRow icon={AtSign} title="Username" value={contact.whatsapp_username} />
          )}
          <ListRow icon={source.icon} title="Source" value={source.label} />
          <ListRow
            icon={Calendar}
            title="First seen"
            value={format(contact.created_at, 'd MMM yyyy')}
          />
        </ListGroup>
        <ListGroup title="Notes">
          <Touchable accessibilityHint="Edits the notes" onPress={onEdit} style={styles.notes}>
            <Text color={contact.notes ? 'text' : 'textSecondary'}>
              {contact.notes || 'Add notes that only your team can see.'}
            </Text>
          </Touchable>
        </ListGroup>
        {children}
      </ScreenScrollView>
    </StackScreen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  notes: { minHeight: 88, padding: 14 },
})
