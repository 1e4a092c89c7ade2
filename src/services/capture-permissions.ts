export type CaptureDevice = 'camera' | 'microphone'

/** The operating system's permissions. */
export interface CapturePermissions {
  isGranted(device: CaptureDevice): Promise<boolean>
  /** Shows the system's prompt if it still may, and resolves to whether access is granted. */
  request(device: CaptureDevice): Promise<boolean>
  openSettings(): Promise<void>
}
