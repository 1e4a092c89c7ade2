import { createWebRtc } from '@/services/create-web-rtc'

export const previewWebRtc = createWebRtc({
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseTrack: (track) => track.stop(),
  playAudio(track, volume) {
    const element = new Audio()
    element.volume = volume
    element.autoplay = true
    element.srcObject = new MediaStream([track])
    return () => {
      element.srcObject = null
    }
  },
})
