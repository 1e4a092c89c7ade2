import { Camera } from 'expo-camera'
import { openSettings } from 'expo-linking'

import type { CapturePermissions } from '../capture-permissions'

const PERMISSIONS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
}

export const capturePermissions: CapturePermissions = {
  isGranted: async (device) => (await PERMISSIONS[device].get()).granted,
  request: async (device) => (await PERMISSIONS[device].request()).granted,
  openSettings,
}
