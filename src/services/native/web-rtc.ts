import { Platform } from 'react-native'
import {
  mediaDevices,
  type MediaStream as NativeStream,
  type MediaStreamTrack as NativeTrack,
  RTCPeerConnection as NativeConnection,
} from 'react-native-webrtc'

import { monitorAudioModule } from '../../../modules/monitor-audio'
import { createWebRtc } from '../create-web-rtc'

/** Android passes these names to libwebrtc, in place of the standard ones. iOS ignores both. */
const UNFILTERED_AUDIO = { googEchoCancellation: false, googNoiseSuppression: false }

const streamsByTrack = new WeakMap<object, NativeStream>()

// react-native-webrtc follows the standard API, but declares types of its own.
export const webRtc = createWebRtc({
  createConnection: (configuration) =>
    new NativeConnection(configuration as never) as unknown as RTCPeerConnection,
  async getUserMedia({ audio, video }) {
    const constraints = { audio: audio && UNFILTERED_AUDIO, video }
    const stream = await mediaDevices.getUserMedia(constraints as never)
    stream.getTracks().forEach((track) => streamsByTrack.set(track, stream))
    return stream as unknown as MediaStream
  },
  releaseTrack(track) {
    // `stop` only disables the track. The capturer and the native stream are freed by `release`.
    track.stop()
    streamsByTrack.get(track)?.release()
  },
  playAudio(track, volume) {
    const nativeTrack = track as unknown as NativeTrack
    // The library's documented extension. The standard API has no volume on a track.
    nativeTrack._setVolume(volume)
    // An enabled track plays by itself, unless an inactive iOS session has stopped the output.
    if (Platform.OS === 'ios') monitorAudioModule.resumeAudio()
    return () => {}
  },
})
