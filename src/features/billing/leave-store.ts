import { router } from 'expo-router'

/** Returns to the screen that opened the Store. A link that opened it has none. */
export function leaveStore(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/nurseries')
}
