import { useNursery } from '@/remote/nursery-context'
import { useNurseryStatus } from '@/remote/use-nursery-control'
import { useUpdateNursery } from '@/remote/use-update-nursery'

import { AutoSootheView } from './AutoSootheView'

export function AutoSootheContainer() {
  const nursery = useNursery()
  const status = useNurseryStatus(nursery)
  const update = useUpdateNursery(nursery.id)
  return (
    <AutoSootheView
      nursery={nursery}
      status={status}
      isSaving={update.isPending}
      onChange={update.mutate}
    />
  )
}
