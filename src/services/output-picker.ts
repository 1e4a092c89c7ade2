import type { ComponentType, PropsWithChildren } from 'react'

export type OutputPickerProps = PropsWithChildren<{ label: string; isDisabled: boolean }>

/**
 * Makes its children a button that opens the system's list of speakers. It is a component because
 * iOS opens that list only from a native view.
 */
export type OutputPicker = ComponentType<OutputPickerProps>
