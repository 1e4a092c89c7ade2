import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `message` when it appears or changes; `role="alert"` alone does not. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}

/** Like `useAnnouncement`, but silent on mount. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessage = useRef(message)
  useEffect(() => {
    if (message && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message)
    }
    previousMessage.current = message
  }, [message])
}
