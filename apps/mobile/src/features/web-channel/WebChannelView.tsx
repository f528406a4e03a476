import Copy from 'lucide-react-native/icons/copy'
import Globe from 'lucide-react-native/icons/globe'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { Platform, StyleSheet, View } from 'react-native'

import type { AllowedOriginResponse, WebChannelResponse } from '@/api/generated'
import { IconButton } from '@/components/ui/IconButton'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme/tokens'

import { formatOrigin } from './origins'

interface WebChannelViewProps {
  channel: WebChannelResponse
  onCopyScriptTag: (scriptTag: string) => void
  onAddOrigin: () => void
  onRemoveOrigin: (allowedOrigin: AllowedOriginResponse) => void
}

export function WebChannelView({
  channel,
  onCopyScriptTag,
  onAddOrigin,
  onRemoveOrigin,
}: WebChannelViewProps) {
  const isRestricted = channel.allowed_origins.length > 0
  return (
    <>
      <ListGroup title="Website" footer="Paste this into every page that should show the chat.">
        <Text selectable variant="caption" color="textSecondary" style={styles.scriptTag}>
          {channel.script_tag}
        </Text>
        <ListRow
          icon={Copy}
          title="Copy script tag"
          onPress={() => onCopyScriptTag(channel.script_tag)}
        />
      </ListGroup>
      <ListGroup
        title="Allowed websites"
        footer={
          isRestricted
            ? 'The chat works only on these websites, with or without “www”.'
            : 'The chat works on any website. Add yours to limit it.'
        }
      >
        {channel.allowed_origins.map((allowedOrigin) => (
          <ListRow
            key={allowedOrigin.id}
            icon={Globe}
            title={formatOrigin(allowedOrigin.origin)}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  color="textSecondary"
                  label={`Remove ${formatOrigin(allowedOrigin.origin)}`}
                  onPress={() => onRemoveOrigin(allowedOrigin)}
                />
              </View>
            }
          />
        ))}
        <ListRow icon={Plus} title="Add a website" onPress={onAddOrigin} />
      </ListGroup>
    </>
  )
}

const styles = StyleSheet.create({
  scriptTag: {
    padding: 14,
    lineHeight: 18,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  removeButton: { margin: -spacing.sm },
})
