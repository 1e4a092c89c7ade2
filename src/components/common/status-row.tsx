import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { useToneColor } from '@/components/ui/pill'
import { useChangeAnnouncement } from '@/components/ui/use-announcement'

const TONE_ICONS = { neutral: CircleEllipsis, success: CircleCheck, warning: TriangleAlert }

export type StatusRowProps = { title: string; message: string; tone: keyof typeof TONE_ICONS }

export function StatusRow({ title, message, tone }: StatusRowProps) {
  const Icon = TONE_ICONS[tone]
  const color = useToneColor(tone)
  useChangeAnnouncement(title)

  return (
    <View role="status">
      <ListRow leading={<Icon color={color} size={20} />} title={title} subtitle={message} />
    </View>
  )
}
