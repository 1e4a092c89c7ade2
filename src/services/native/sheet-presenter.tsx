import { BottomSheet } from '@expo/ui/community/bottom-sheet'

import type { SheetPresenterProps } from '../sheet-presenter'

/** A SwiftUI sheet on iOS and a Material bottom sheet on Android. */
export function SheetPresenter({
  isOpen,
  onClose,
  backgroundColor,
  children,
}: SheetPresenterProps) {
  return (
    <BottomSheet
      index={isOpen ? 0 : -1}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor }}
      // The library also reports a close that `isOpen` caused.
      onClose={isOpen ? onClose : undefined}
    >
      {children}
    </BottomSheet>
  )
}
