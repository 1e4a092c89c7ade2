import type { AppleHost } from '@/services/quick-action-host'

/** Keeps what an iPhone would share with its extensions in the tab, where a test can read it. */
export const previewQuickActionHost: AppleHost = {
  platform: 'apple',
  shareSettings: async (shared) =>
    sessionStorage.setItem('tiptoe.appGroup', JSON.stringify(shared)),
  reloadWidgets: async () => {},
}
