import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { MediaStream, RTCView } from 'react-native-webrtc'

import type { VideoViewProps } from '../web-rtc'

/** The parent gives each track a new `key`, since the native stream is created once. */
export function VideoView({ track }: VideoViewProps) {
  const [stream] = useState(() => new MediaStream([track as never]))

  useEffect(() => () => stream.release(false), [stream])

  return <RTCView streamURL={stream.toURL()} objectFit="contain" style={StyleSheet.absoluteFill} />
}
