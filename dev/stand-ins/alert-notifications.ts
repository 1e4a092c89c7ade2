import type { AlertNotifications, AlertTarget } from '@/services/alert-notifications'

/** An `AlertTarget` stored under this key acts as the tap that launched the app. */
const LAUNCH_TAP_KEY = 'tiptoe.launchTap'
const VISIBLE_MS = 8000
const BANNER_STYLE = `position: fixed; z-index: 1000; top: 8px; left: 8px; right: 8px;
  max-width: 400px; margin: auto; padding: 12px 16px; border: 0; border-radius: 18px;
  background: #3a3a3e; color: #fff; font: 15px/20px system-ui; text-align: left;
  white-space: pre-line; cursor: pointer`

/** Draws the system's notification banner in the page. */
export function createPreviewAlertNotifications(): AlertNotifications {
  const tapListeners = new Set<(target: AlertTarget) => void>()

  return {
    lockedDelivery: { type: 'none' },
    getPermission: async () => 'granted',
    async requestPermission() {},
    async openSettings() {},
    async present({ title, body, target }) {
      const banner = document.body.appendChild(document.createElement('button'))
      banner.textContent = `${title}\n${body}`
      banner.style.cssText = BANNER_STYLE
      banner.onclick = () => {
        banner.remove()
        if (target) tapListeners.forEach((listener) => listener(target))
      }
      setTimeout(() => banner.remove(), VISIBLE_MS)
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener)
      const launchTap = sessionStorage.getItem(LAUNCH_TAP_KEY)
      sessionStorage.removeItem(LAUNCH_TAP_KEY)
      if (launchTap) listener(JSON.parse(launchTap))
      return () => tapListeners.delete(listener)
    },
  }
}
