import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'
import { useUpdateNursery } from '@/remote/use-update-nursery'

import { VolumeLimitView } from './VolumeLimitView'

export function VolumeLimitContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const update = useUpdateNursery(nursery.id)
  return (
    <VolumeLimitView
      nursery={nursery}
      status={status}
      isSaving={update.isPending}
      onChange={(volumeLimit) => update.mutate({ volumeLimit })}
    />
  )
}
