import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import UsersRound from 'lucide-react-native/icons/users-round'

import { listMembersOptions } from '@/api/generated/@tanstack/react-query.gen'
import { ListRow } from '@/components/ui/ListRow'

export function TeamRow() {
  const { data: members } = useQuery(listMembersOptions())
  return (
    <ListRow
      title="Team"
      icon={UsersRound}
      value={members?.items.length.toString()}
      hasChevron
      onPress={() => router.navigate('/settings/team')}
    />
  )
}
