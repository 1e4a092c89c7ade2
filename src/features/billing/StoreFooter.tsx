import { StyleSheet, View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { LegalUrls } from '@/services/services'
import { sizes, spacing } from '@/theme/tokens'

type StoreFooterProps = {
  /** Undefined while Monthly is not on offer. */
  monthlyPrice: string | undefined
  legalUrls: LegalUrls
  onOpenUrl: (url: string) => void
}

export function StoreFooter({ monthlyPrice, legalUrls, onOpenUrl }: StoreFooterProps) {
  const links = [
    { label: 'Terms', url: legalUrls.terms },
    { label: 'Privacy', url: legalUrls.privacy },
  ]

  return (
    <View>
      <Text variant="secondary" isCentered>
        {monthlyPrice
          ? `Monthly renews automatically at ${monthlyPrice} a month until you cancel it in your store account, and includes 5 credits a month. Lifetime includes 20. `
          : ''}
        No ads, ever.
      </Text>
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Pressable
            key={label}
            role="link"
            label={label}
            onPress={() => onOpenUrl(url)}
            style={styles.link}
          >
            <Text variant="secondary" style={styles.linkText}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: sizes.target, paddingHorizontal: spacing.row },
  linkText: { textDecorationLine: 'underline' },
})
