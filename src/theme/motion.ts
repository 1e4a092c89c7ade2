import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

export const SPRING = { stiffness: 600, damping: 40, mass: 1, useNativeDriver: true } as const

/** Follows the system's Reduce Motion setting, with one subscription for the whole app. */
export const useIsMotionReduced = create<boolean>((setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced)
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced)
  return false
})
