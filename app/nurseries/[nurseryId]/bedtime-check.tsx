import { BedtimeCheckContainer } from '@/features/bedtime-check/BedtimeCheckContainer'

export default function BedtimeCheckRoute() {
  return <BedtimeCheckContainer />
}
