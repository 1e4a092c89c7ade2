import { useEffect, useRef } from 'react'

import type { VideoViewProps } from '@/services/web-rtc'

const STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const

export function PreviewVideoView({ track }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    if (video.current) video.current.srcObject = new MediaStream([track])
  }, [track])

  return <video ref={video} autoPlay muted playsInline style={STYLE} />
}
