import { AssistantContainer } from '@/features/assistant/AssistantContainer'

export default function AssistantRoute() {
  return <AssistantContainer />
}
