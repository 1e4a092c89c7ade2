import type { CapturePermissions } from '@/services/capture-permissions'

const CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } }

export const previewCapturePermissions: CapturePermissions = {
  async isGranted(device) {
    return (await navigator.permissions.query({ name: device })).state !== 'denied'
  },
  async request(device) {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS[device]).catch(() => null)
    stream?.getTracks().forEach((track) => track.stop())
    return stream !== null
  },
  async openSettings() {
    window.alert('Allow the camera and the microphone in the browser’s site settings.')
  },
}
