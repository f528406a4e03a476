import { router } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FormScreen } from '@/components/common/FormScreen'
import { Avatar } from '@/components/ui/Avatar'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { TextField } from '@/components/ui/TextField'
import { showToast } from '@/components/ui/toast-store'
import { useAccount } from '@/features/session/account-context'

import { describeProfileError, useProfileUpdate } from './use-profile-update'

export function ProfileContainer() {
  const { member } = useAccount()
  const [name, setName] = useState(member.display_name)
  const profileUpdate = useProfileUpdate()
  const errors = describeProfileError(profileUpdate.error, 'Enter your name, up to 100 characters')

  function saveName(): void {
    profileUpdate.mutate(
      { body: { display_name: name } },
      { onSuccess: () => showToast('Profile saved') },
    )
  }

  return (
    <FormScreen
      title="Profile"
      hasChanges={name !== member.display_name}
      isSubmitting={profileUpdate.isPending}
      isComplete={profileUpdate.isSuccess}
      error={errors.form}
      onSubmit={saveName}
    >
      <View style={styles.avatar}>
        <Avatar name={name} size={72} isInverted />
      </View>
      <TextField
        label="Name"
        hint="Shown on your replies and on the chats assigned to you."
        value={name}
        error={errors.field}
        onChangeText={setName}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <ListGroup title="Sign-in">
        <ListRow title="Email" subtitle={member.email} icon={Mail} />
        <ListRow
          title="Change password"
          icon={KeyRound}
          hasChevron
          onPress={() => router.navigate('/settings/password')}
        />
      </ListGroup>
    </FormScreen>
  )
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center' } })
