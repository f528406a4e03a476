import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SavedReplyRequest } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { Screen } from '@/components/ui/Screen'
import { ScreenScrollView } from '@/components/ui/ScreenScrollView'
import { StackHeader } from '@/components/ui/StackHeader'
import { TextField } from '@/components/ui/TextField'

import { NAME_PLACEHOLDER } from './saved-reply-text'
import type { SavedReplyErrors } from './saved-reply-validation'

interface SavedReplyEditorViewProps {
  values: SavedReplyRequest
  errors: SavedReplyErrors
  isSaving: boolean
  onChange: (values: SavedReplyRequest) => void
  onSave: () => void
  /** Absent for a new saved reply. */
  onDelete?: () => void
}

export function SavedReplyEditorView({
  values,
  errors,
  isSaving,
  onChange,
  onSave,
  onDelete,
}: SavedReplyEditorViewProps) {
  const [cursorIndex, setCursorIndex] = useState(Infinity)
  const { body } = values

  function insertPlaceholder(): void {
    const changedBody = body.slice(0, cursorIndex) + NAME_PLACEHOLDER + body.slice(cursorIndex)
    onChange({ ...values, body: changedBody })
  }

  return (
    <Screen>
      <StackHeader
        title={onDelete ? 'Edit saved reply' : 'New saved reply'}
        action={{ label: 'Save', isLoading: isSaving, onPress: onSave }}
      />
      <ScreenScrollView>
        <TextField
          label="Shortcut"
          value={values.shortcut}
          error={errors.shortcut}
          hint="The word you type after / in a chat."
          placeholder="hours"
          autoFocus={!onDelete}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(shortcut) => onChange({ ...values, shortcut })}
        />
        <TextField
          label="Reply"
          value={body}
          error={errors.body}
          hint={`${NAME_PLACEHOLDER} becomes the customer’s first name.`}
          placeholder={`Hi ${NAME_PLACEHOLDER}, we’re open until 18:00 today.`}
          multiline
          style={styles.body}
          onChangeText={(changedBody) => onChange({ ...values, body: changedBody })}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        />
        <View style={styles.placeholders}>
          <Chip
            label="Customer’s name"
            accessibilityLabel="Insert the customer’s name"
            leading={<Icon icon={Plus} size={14} />}
            onPress={insertPlaceholder}
          />
        </View>
        {onDelete && <Button label="Delete saved reply" variant="destructive" onPress={onDelete} />}
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
  placeholders: { flexDirection: 'row' },
})
