import type { ReactNode } from 'react'

/** Presents `children` in a bottom sheet as tall as they are. Screens use `Sheet`, which wraps it. */
export type SheetPresenterProps = {
  isOpen: boolean
  /** Called when the user dismisses the sheet. */
  onClose: () => void
  backgroundColor: string
  children: ReactNode
}
