import type { LucideIcon } from 'lucide-react-native'

import { getErrorMessage } from '@/api/errors'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { showToast } from '@/components/ui/toast-store'
import { useAccount } from '@/features/session/account-context'

import { useProfileUpdate } from './use-profile-update'

interface ProfileSwitchProps {
  field: 'available' | 'notify_messages' | 'notify_assignments'
  title: string
  subtitle?: string
  icon: LucideIcon
}

/** Shows a new value at once, and the stored value again if saving fails. */
export function ProfileSwitch({ field, ...rowProps }: ProfileSwitchProps) {
  const { member } = useAccount()
  const { mutate, isPending, variables } = useProfileUpdate()
  const pendingValue = isPending ? variables.body[field] : undefined

  function saveValue(isOn: boolean): void {
    mutate(
      { body: { [field]: isOn } },
      { onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`) },
    )
  }

  return <SwitchRow {...rowProps} isOn={pendingValue ?? member[field]} onChange={saveValue} />
}
