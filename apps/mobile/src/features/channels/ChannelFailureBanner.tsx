import { router } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'

import { Banner } from '@/components/ui/Banner'
import { describeSendFailure } from '@/features/messages/failure-texts'
import { useAccount } from '@/features/session/account-context'

import { CHANNEL_FAILURE_TEXTS } from './channel-failures'

export function ChannelFailureBanner() {
  const { member, workspace } = useAccount()
  const failure = workspace.whatsapp_failure
  if (!failure) return null
  if (member.role !== 'admin') {
    return <Banner icon={Unplug} color="error" isAnnounced message={describeSendFailure(failure)} />
  }
  return (
    <Banner
      icon={Unplug}
      color="error"
      isAnnounced
      message={`${CHANNEL_FAILURE_TEXTS[failure].problem}. Tap to fix it.`}
      onPress={() => router.navigate('/settings/channels')}
    />
  )
}
