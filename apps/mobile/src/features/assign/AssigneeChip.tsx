import { router } from 'expo-router'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { Keyboard, StyleSheet, View } from 'react-native'

import type { ConversationResponse } from '@/api/generated'
import { Avatar } from '@/components/ui/Avatar'
import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { useAccount } from '@/features/session/account-context'
import { getFirstName } from '@/lib/format/names'

interface AssigneeChipProps {
  conversation: ConversationResponse
  isLabelHidden: boolean
}

export function AssigneeChip({ conversation, isLabelHidden }: AssigneeChipProps) {
  const { member } = useAccount()
  const name = conversation.assignee_name
  const isMine = conversation.assignee_member_id === member.id

  function openAssignSheet(): void {
    Keyboard.dismiss()
    router.navigate({ pathname: '/sheets/assign', params: { conversationId: conversation.id } })
  }

  return (
    <View style={styles.container}>
      {name ? (
        <Chip
          label={isMine ? 'You' : getFirstName(name)}
          accessibilityLabel={`Assignee: ${isMine ? 'You' : name}`}
          leading={<Avatar name={name} size={22} fill="selectedFill" isInverted={isMine} />}
          isLabelHidden={isLabelHidden}
          onPress={openAssignSheet}
        />
      ) : (
        <Chip
          label="Assign"
          leading={<Icon icon={UserPlus} size={15} />}
          isLabelHidden={isLabelHidden}
          onPress={openAssignSheet}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginLeft: 'auto', maxWidth: '50%' },
})
