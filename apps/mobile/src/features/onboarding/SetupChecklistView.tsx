import Bot from 'lucide-react-native/icons/bot'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Plug from 'lucide-react-native/icons/plug'
import { StyleSheet, View } from 'react-native'

import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { spacing } from '@/theme/tokens'

function StepRow({ isDone, ...rowProps }: ListRowProps & { isDone: boolean }) {
  if (!isDone) return <ListRow {...rowProps} hasChevron />
  return (
    <ListRow {...rowProps} subtitle="Done" icon={CircleCheck} iconColor="whatsapp" hasChevron />
  )
}

interface SetupChecklistViewProps {
  hasChannel: boolean
  hasKnowledge: boolean
  onOpenChannels: () => void
  onOpenAssistant: () => void
}

export function SetupChecklistView({
  hasChannel,
  hasKnowledge,
  onOpenChannels,
  onOpenAssistant,
}: SetupChecklistViewProps) {
  return (
    <View style={styles.container}>
      <ListGroup title="Get ready for your first customer">
        <StepRow
          title="Connect a channel"
          subtitle="WhatsApp, or chat on your website"
          icon={Plug}
          isDone={hasChannel}
          onPress={onOpenChannels}
        />
        <StepRow
          title="Teach the assistant"
          subtitle="Opening hours, prices and common questions"
          icon={Bot}
          isDone={hasKnowledge}
          onPress={onOpenAssistant}
        />
      </ListGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
