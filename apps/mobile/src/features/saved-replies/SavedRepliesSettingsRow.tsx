import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import SquareSlash from 'lucide-react-native/icons/square-slash'

import { ListRow } from '@/components/ui/ListRow'

import { getSavedRepliesQuery } from './saved-reply-cache'

export function SavedRepliesSettingsRow() {
  const { data } = useQuery(getSavedRepliesQuery())
  return (
    <ListRow
      title="Saved replies"
      icon={SquareSlash}
      value={data?.items.length.toString()}
      hasChevron
      onPress={() => router.navigate('/settings/saved-replies')}
    />
  )
}
