import CloudOff from 'lucide-react-native/icons/cloud-off'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { LoadingState } from '@/components/ui/states'

import type { StoreState } from './store-model'
import { getNotice, type NoticeKind } from './store-notices'

/** The loading or error state of the prices. */
export function OfferStatus({ store: { offer, onRetry } }: { store: StoreState }) {
  if (offer.status === 'ready') return null
  if (offer.status === 'loading') {
    return (
      <View style={styles.loading}>
        <LoadingState label="Loading prices" />
      </View>
    )
  }
  return (
    <Banner
      icon={CloudOff}
      tone="warning"
      title="The Store isn’t available"
      message={offer.message}
      action={{ label: 'Try again', isPending: offer.isRetrying, onPress: onRetry }}
    />
  )
}

export function NoticeBanner({ kind, store }: { kind: NoticeKind; store: StoreState }) {
  const { actionLabel, ...notice } = getNotice(kind)
  const action = actionLabel && {
    label: actionLabel,
    isPending: store.activity !== null,
    onPress: kind === 'unconfirmed' ? store.onConfirm : store.onRestore,
  }

  return <Banner {...notice} action={action || undefined} />
}

const styles = StyleSheet.create({
  loading: { minHeight: 160 },
})
