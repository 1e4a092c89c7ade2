// The library calls these components as plain functions, outside React.
'use no memo'

import { FlexWidget, type HexColor, SvgWidget, TextWidget } from 'react-native-android-widget'

import { formatClockTime } from '@/lib/format-time'

import type { QuickAction, QuickActionButton, SurfaceContent } from '../quick-action-host'

const MEDIUM_FONT = 'Geist_500Medium'
const SEMIBOLD_FONT = 'Geist_600SemiBold'

const ICON_SHAPES: Record<Exclude<QuickAction, 'addTime'>, string> = {
  play: '<path d="M7 4l13 8-13 8z"/>',
  pause: '<path d="M6 4h4v16H6zM14 4h4v16h-4z"/>',
  startQuickTimer:
    '<g fill="none"><circle cx="12" cy="14" r="8"/><path d="M10 2h4M12 14l3-3"/></g>',
}

const MOON_SHAPE = '<path d="M11 3a7.2 7.2 0 0 0 10 10A9.06 9.06 0 1 1 11 3z"/>'

type NurseryWidgetProps = { content: SurfaceContent }

/** The Android home-screen widget. A tap on its text checks the Hub again. */
export function NurseryWidget({ content }: NurseryWidgetProps) {
  const { title, headline, status, checkedAtMs, buttons } = content
  const colors = getColors(content)
  const caption =
    checkedAtMs === null ? title : `Checked at ${formatClockTime(checkedAtMs)} · ${title}`

  return (
    <FlexWidget
      style={{
        backgroundColor: colors.background,
        borderRadius: 24,
        flexGap: 6,
        height: 'match_parent',
        padding: 14,
        width: 'match_parent',
      }}
    >
      <FlexWidget
        accessibilityLabel={`${headline}. ${status}. ${caption}`}
        clickAction={buttons.length > 0 ? 'refresh' : 'OPEN_APP'}
        style={{ flex: 1, justifyContent: 'center', width: 'match_parent' }}
      >
        {buttons.length === 0 && (
          <SvgWidget
            style={{ height: 28, marginBottom: 8, width: 28 }}
            svg={createIcon(MOON_SHAPE, colors.accent)}
          />
        )}
        <TextWidget
          maxLines={1}
          style={{ color: colors.secondaryText, fontFamily: MEDIUM_FONT, fontSize: 12 }}
          text={caption}
          truncate="END"
        />
        <TextWidget
          maxLines={1}
          style={{ color: colors.text, fontFamily: SEMIBOLD_FONT, fontSize: 17 }}
          text={headline}
          truncate="END"
        />
        <TextWidget
          maxLines={2}
          style={{ color: colors.status, fontFamily: MEDIUM_FONT, fontSize: 13 }}
          text={status}
          truncate="END"
        />
      </FlexWidget>
      {buttons.length > 0 && (
        <FlexWidget style={{ flexDirection: 'row', flexGap: 8, width: 'match_parent' }}>
          {buttons.map((button) => (
            <WidgetButton key={button.action} button={button} content={content} />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  )
}

function WidgetButton({ button, content }: NurseryWidgetProps & { button: QuickActionButton }) {
  const { action, label } = button
  const colors = getColors(content)
  const isMain = button === content.buttons[0]
  const color = isMain ? colors.background : colors.text
  const hasRoomForLabel = action === 'startQuickTimer' && content.buttons.length === 2
  const text = action === 'addTime' ? `+${content.addStepMin}` : hasRoomForLabel ? label : null

  return (
    <FlexWidget
      accessibilityLabel={label}
      clickAction={action}
      style={{
        alignItems: 'center',
        backgroundColor: isMain ? colors.accent : colors.fill,
        borderRadius: 24,
        flex: hasRoomForLabel ? 2 : 1,
        flexDirection: 'row',
        flexGap: 6,
        height: 48,
        justifyContent: 'center',
        width: 0,
      }}
    >
      {action !== 'addTime' && (
        <SvgWidget style={{ height: 22, width: 22 }} svg={createIcon(ICON_SHAPES[action], color)} />
      )}
      {text !== null && (
        <TextWidget
          maxLines={1}
          style={{ color, fontFamily: SEMIBOLD_FONT, fontSize: 14 }}
          text={text}
        />
      )}
    </FlexWidget>
  )
}

function getColors({ colors }: SurfaceContent) {
  return colors as Record<keyof SurfaceContent['colors'], HexColor>
}

function createIcon(shape: string, color: string): string {
  const paint = `fill="${color}" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${paint}>${shape}</svg>`
}
