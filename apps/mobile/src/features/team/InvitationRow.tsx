import { useMutation } from '@tanstack/react-query'
import Mail from 'lucide-react-native/icons/mail'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import MailX from 'lucide-react-native/icons/mail-x'
import Send from 'lucide-react-native/icons/send'
import { useState } from 'react'

import { getErrorMessage } from '@/api/errors'
import type { InvitationResponse } from '@/api/generated'
import {
  resendInvitationMutation,
  revokeInvitationMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { ListRow } from '@/components/ui/ListRow'
import { MenuSheet } from '@/components/ui/MenuSheet'
import { showToast } from '@/components/ui/toast-store'
import { useClockValue } from '@/lib/clock'

import { InvitationLinkSheet } from './InvitationLinkSheet'
import { ROLE_LABELS } from './roles'
import { refreshTeam } from './team-cache'
import { describeInvitationState } from './team-texts'

export function InvitationRow({ invitation }: { invitation: InvitationResponse }) {
  const stateText = useClockValue((now) => describeInvitationState(invitation, now))
  const [openSheet, setOpenSheet] = useState<'menu' | 'link' | 'revocation' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const path = { invitation_id: invitation.id }

  const resend = useMutation({
    ...resendInvitationMutation(),
    onSuccess: ({ link }) => {
      if (link) setOpenSheet('link')
      else showToast(`Invitation sent again to ${invitation.email}`)
      void refreshTeam()
    },
    onError: (error) => showToast(getErrorMessage(error)),
  })
  const revocation = useMutation({
    ...revokeInvitationMutation(),
    onSuccess: () => {
      closeSheet()
      showToast('Invitation revoked')
      void refreshTeam()
    },
  })

  return (
    <>
      <ListRow
        title={invitation.email}
        subtitle={`${ROLE_LABELS[invitation.role]} · ${resend.isPending ? 'Sending…' : stateText}`}
        icon={invitation.has_failed_delivery ? MailWarning : Mail}
        color={invitation.has_failed_delivery ? 'warning' : undefined}
        hasChevron
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        title={invitation.email}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        items={[
          {
            title: 'Resend invitation',
            subtitle: 'A new link replaces the old one.',
            icon: Send,
            onSelect: () => resend.mutate({ path }),
          },
          {
            title: 'Revoke invitation',
            icon: MailX,
            color: 'error',
            onSelect: () => setOpenSheet('revocation'),
          },
        ]}
      />
      {resend.data?.link && (
        <InvitationLinkSheet
          email={invitation.email}
          link={resend.data.link}
          isOpen={openSheet === 'link'}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'revocation'}
        title="Revoke this invitation?"
        message={`The link for ${invitation.email} will stop working.`}
        confirmLabel="Revoke"
        isDestructive
        isLoading={revocation.isPending}
        error={revocation.error && getErrorMessage(revocation.error)}
        onConfirm={() => revocation.mutate({ path })}
        onClose={closeSheet}
      />
    </>
  )
}
