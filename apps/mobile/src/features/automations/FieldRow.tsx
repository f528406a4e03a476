import { StyleSheet, View } from 'react-native'

import { TextField, type TextFieldProps } from '@/components/ui/TextField'

export function FieldRow(props: TextFieldProps) {
  return (
    <View style={styles.row}>
      <TextField {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { padding: 14 },
})
