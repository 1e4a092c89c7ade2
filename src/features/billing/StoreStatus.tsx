import CloudOff from 'lucide-react-native/icons/cloud-off'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { LoadingState } from '@/components/ui/states'

import type { StoreState } from './store-model'
import { getNotice, type NoticeKind } from './store-notices'

/** With large text, a notice scrolls rather than covering the offer, unless it would hide a button. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.35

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
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_FRACTION
  const { actionLabel, ...notice } = getNotice(kind)
  const action = actionLabel && {
    label: actionLabel,
    isPending: store.activity !== null,
    onPress: kind === 'unconfirmed' ? store.onConfirm : store.onRestore,
  }

  if (action) return <Banner {...notice} action={action} />
  return (
    <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
      <Banner {...notice} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  loading: { minHeight: 160 },
})
