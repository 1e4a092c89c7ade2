import { VolumeLimitContainer } from '@/features/volume-limit/VolumeLimitContainer'

export default function VolumeLimitRoute() {
  return <VolumeLimitContainer />
}
