import type { CaptureDevice, CapturePermissions } from '@/services/capture-permissions'

export interface FakeCapturePermissions extends CapturePermissions {
  granted: Record<CaptureDevice, boolean>
}

export function createFakeCapturePermissions(isGranted = true): FakeCapturePermissions {
  const granted = { camera: isGranted, microphone: isGranted }
  return {
    granted,
    isGranted: async (device) => granted[device],
    request: async (device) => granted[device],
    openSettings: jest.fn(),
  }
}
