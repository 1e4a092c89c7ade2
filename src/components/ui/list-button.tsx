import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { Button } from './button'

type ListButtonProps = Omit<ComponentProps<typeof Button>, 'variant' | 'isCompact' | 'style'>

/** A full-width button in a `ListSection`, for the action that the row above it asks for. */
export function ListButton(props: ListButtonProps) {
  return <Button {...props} variant="secondary" isCompact style={styles.button} />
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.row, marginHorizontal: spacing.md, marginTop: 2 },
})
