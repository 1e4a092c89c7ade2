import { Platform } from 'react-native'
import {
  mediaDevices,
  type MediaStreamTrack as NativeTrack,
  RTCPeerConnection as NativeConnection,
} from 'react-native-webrtc'

import { monitorAudioModule } from '../../../modules/monitor-audio'
import { createWebRtc } from '../create-web-rtc'

// react-native-webrtc follows the standard API, but declares types of its own.
export const webRtc = createWebRtc({
  createConnection: (configuration) =>
    new NativeConnection(configuration as never) as unknown as RTCPeerConnection,
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints as never) as never,
  releaseTrack(track) {
    track.stop()
    // `stop` only disables the track. The capturer is freed by `release`.
    ;(track as unknown as NativeTrack).release()
  },
  playAudio() {
    // An enabled track plays by itself, unless an inactive iOS session has stopped the output.
    if (Platform.OS === 'ios') monitorAudioModule.resumeAudio()
    return () => {}
  },
})
