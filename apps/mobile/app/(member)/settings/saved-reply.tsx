import { useLocalSearchParams } from 'expo-router'

import { SavedReplyEditorContainer } from '@/features/saved-replies/SavedReplyEditorContainer'

export default function SavedReplyRoute() {
  const { savedReplyId } = useLocalSearchParams<{ savedReplyId?: string }>()
  return <SavedReplyEditorContainer savedReplyId={savedReplyId} />
}
