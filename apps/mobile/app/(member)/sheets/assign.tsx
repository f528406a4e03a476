import { useLocalSearchParams } from 'expo-router'

import { SheetFrame } from '@/components/ui/SheetFrame'
import { AssignContainer } from '@/features/assign/AssignContainer'
import { navigateBack } from '@/lib/navigation'

export default function AssignRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>()
  return (
    <SheetFrame title="Assign this chat" isList onClose={navigateBack}>
      <AssignContainer conversationId={conversationId} />
    </SheetFrame>
  )
}
