import { useLocalSearchParams } from 'expo-router'

import { AddAnswerContainer } from '@/features/assistant/AddAnswerContainer'

export default function AddAnswerRoute() {
  const { questionId } = useLocalSearchParams<{ questionId: string }>()
  return <AddAnswerContainer questionId={questionId} />
}
