import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '@/theme/tokens'

import { Text } from './Text'
import { TextInput, type TextInputProps } from './TextInput'

const MAX_LINE_COUNT = 6

/** A multiline input that is as tall as its text, also when code replaces or clears the text. */
export function GrowingTextInput(props: TextInputProps) {
  return (
    <View style={styles.container}>
      {/* An invisible copy sets the height. The space keeps a trailing line break. */}
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.copy}>
        {`${props.value || props.placeholder} `}
      </Text>
      <TextInput multiline {...props} style={StyleSheet.absoluteFill} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 11 },
  copy: { opacity: 0 },
})
