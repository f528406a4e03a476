import type { Ref } from 'react'
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, typography } from '@/theme/tokens'

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>
}

/** A themed input without a frame. Forms use `TextField`. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors } = useTheme()
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // On iOS a line height moves the text of a single-line input off center.
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingTop: 11,
    paddingBottom: 11,
    textAlignVertical: 'top',
  },
})
