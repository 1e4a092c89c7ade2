import { createWebRtc } from '@/services/create-web-rtc'

export const previewWebRtc = createWebRtc({
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseTrack: (track) => track.stop(),
  playAudio(track) {
    const element = new Audio()
    element.autoplay = true
    element.srcObject = new MediaStream([track])
    return () => {
      element.srcObject = null
    }
  },
})
