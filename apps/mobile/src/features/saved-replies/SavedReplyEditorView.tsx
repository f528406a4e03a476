import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SavedReplyRequest } from '@/api/generated'
import { FormScreen } from '@/components/common/FormScreen'
import { Button } from '@/components/ui/Button'
import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { TextField } from '@/components/ui/TextField'

import { NAME_PLACEHOLDER } from './saved-reply-text'
import type { SavedReplyErrors } from './saved-reply-validation'

interface SavedReplyEditorViewProps {
  values: SavedReplyRequest
  errors: SavedReplyErrors
  hasChanges: boolean
  isSubmitting: boolean
  isComplete: boolean
  error?: string
  onChange: (values: SavedReplyRequest) => void
  onSubmit: () => void
  /** Absent for a new saved reply. */
  onDelete?: () => void
}

export function SavedReplyEditorView({
  values,
  errors,
  onChange,
  onDelete,
  ...formProps
}: SavedReplyEditorViewProps) {
  const [cursorIndex, setCursorIndex] = useState(Infinity)
  const { body } = values

  function insertPlaceholder(): void {
    const changedBody = body.slice(0, cursorIndex) + NAME_PLACEHOLDER + body.slice(cursorIndex)
    onChange({ ...values, body: changedBody })
  }

  return (
    <FormScreen title={onDelete ? 'Edit saved reply' : 'New saved reply'} {...formProps}>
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
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
  placeholders: { flexDirection: 'row' },
})
