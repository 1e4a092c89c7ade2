import type {
  AndroidHost,
  AppleHost,
  QuickActionButton,
  SurfaceContent,
  SurfaceRequest,
} from '@/services/quick-action-host'

export function createFakeAppleHost() {
  const host = {
    platform: 'apple' as const,
    shared: null as { token: string; settings: string } | null,
    shareSettings: jest.fn(async (shared: Parameters<AppleHost['shareSettings']>[0]) => {
      host.shared = shared
    }),
    reloadWidgets: jest.fn(async () => {}),
  }
  return host satisfies AppleHost
}

export function createFakeAndroidHost() {
  let handleRequest: (request: SurfaceRequest) => Promise<void>
  const surfaces = {
    widget: null as SurfaceContent | null,
    notification: null as SurfaceContent | null,
    shortcuts: [] as QuickActionButton[],
    refreshDelayMs: null as number | null,
    toasts: [] as string[],
  }
  const host = {
    platform: 'android',
    registerHandler: (handler) => void (handleRequest = handler),
    hasWidget: jest.fn(async (): Promise<boolean> => true),
    showWidget: async (content) => void (surfaces.widget = content),
    showNotification: async (content) => void (surfaces.notification = content),
    setShortcuts: async (buttons) => void (surfaces.shortcuts = buttons),
    scheduleRefresh: async (delayMs) => void (surfaces.refreshDelayMs = delayMs),
    showToast: (message) => void surfaces.toasts.push(message),
    requestNotificationPermission: jest.fn(async (): Promise<boolean> => true),
  } satisfies AndroidHost
  const sendRequest = (action: SurfaceRequest['action'], fields: Partial<SurfaceRequest> = {}) =>
    handleRequest({ action, isShortcut: false, requestedAtMs: Date.now(), ...fields })
  return { ...host, surfaces, sendRequest }
}
