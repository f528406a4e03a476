import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import type { MemberRole } from '@/api/generated'
import { createInvitationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { EmailField, INVALID_EMAIL_MESSAGE } from '@/components/common/EmailField'
import { FormScreen } from '@/components/common/FormScreen'
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast-store'

import { InvitationLinkSheet } from './InvitationLinkSheet'
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './roles'
import { refreshTeam } from './team-cache'

const ROLE_SEGMENTS: Segment<MemberRole>[] = [
  { value: 'agent', label: ROLE_LABELS.agent },
  { value: 'admin', label: ROLE_LABELS.admin },
]
const ERROR_MESSAGES = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  already_member: 'This person is already on your team',
  already_invited: 'Already invited. You can resend it from the Team screen',
}

export function InviteContainer() {
  const [email, setEmail] = useState('')
  const [role, setRole] = useState<MemberRole>('agent')
  const [isComplete, setIsComplete] = useState(false)
  const {
    mutate,
    data: invitation,
    error,
    isPending,
  } = useMutation({
    ...createInvitationMutation(),
    onSuccess: (response) => {
      void refreshTeam()
      if (response.link) return
      showToast(`Invitation sent to ${response.email}`)
      setIsComplete(true)
    },
  })
  const sendInvitation = () => mutate({ body: { email, role } })

  return (
    <FormScreen
      title="Invite a teammate"
      submitLabel="Invite"
      hasChanges={email !== ''}
      isSubmitting={isPending}
      isComplete={isComplete}
      onSubmit={sendInvitation}
    >
      <EmailField
        label="Email"
        placeholder="name@example.com"
        hint="They get a link to set up their account."
        value={email}
        error={error && getErrorMessage(error, ERROR_MESSAGES)}
        onChangeText={setEmail}
        autoComplete="off"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={sendInvitation}
      />
      <View style={styles.role}>
        <Text variant="label" aria-hidden>
          Role
        </Text>
        <SegmentedControl label="Role" segments={ROLE_SEGMENTS} value={role} onChange={setRole} />
        <Text variant="caption" color="textSecondary">
          {ROLE_DESCRIPTIONS[role]}
        </Text>
      </View>
      {invitation?.link && (
        <InvitationLinkSheet
          email={invitation.email}
          link={invitation.link}
          isOpen={!isComplete}
          onClose={() => setIsComplete(true)}
        />
      )}
    </FormScreen>
  )
}

const styles = StyleSheet.create({ role: { gap: 2 } })
