import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme-context'
import { radius, spacing } from '@/theme/tokens'

import { GroupTitle } from './GroupTitle'
import { Text } from './Text'

interface ListGroupProps extends PropsWithChildren {
  title?: string
  titleAccessory?: ReactNode
  footer?: string
}

/** A card whose children are separated by hairlines. */
export function ListGroup({ title, titleAccessory, footer, children }: ListGroupProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.group}>
      {title && <GroupTitle title={title} accessory={titleAccessory} />}
      <View
        style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.separator }]}
      >
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View
              key={child.key}
              style={index > 0 && [styles.separated, { borderColor: colors.separator }]}
            >
              {child}
            </View>
          ))}
      </View>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  card: { borderWidth: 1, borderRadius: radius.group, overflow: 'hidden' },
  separated: { borderTopWidth: 1 },
  footer: { paddingHorizontal: spacing.lg },
})
