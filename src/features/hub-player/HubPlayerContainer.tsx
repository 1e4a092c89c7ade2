import { useKeepAwake } from 'expo-keep-awake'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useHubRuntime, useHubState } from '@/hub/hub-runtime-context'
import { useNow } from '@/lib/use-now'
import { useServices } from '@/services/services-context'

import { HubPlayerView, type HubPlayerViewProps } from './HubPlayerView'
import type { HubAccessibilityAction } from './HubStatusLine'
import { useCaptureSheet } from './use-capture-sheet'
import { useScreenMode } from './use-screen-mode'

function useBlockedBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
    return () => subscription.remove()
  }, [])
}

export function HubPlayerContainer({
  prompt,
  renderCover,
}: Pick<HubPlayerViewProps, 'prompt' | 'renderCover'>) {
  const { OutputPicker } = useServices()
  const runtime = useHubRuntime()
  const playback = useHubState((state) => state.playback)
  const nurseryName = useHubState((state) => state.config?.nursery?.name ?? null)
  const connection = useHubState((state) => state.connection)
  const device = useHubState((state) => state.device)
  const viewers = useHubState((state) => state.monitorViewers)
  const { sheet, openSheet } = useCaptureSheet()
  const nowMs = useNow()
  const { mode, showControls, showUnpair, hideUnpair, extendTimeout } = useScreenMode()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useBlockedBackButton()

  function openCaptureSheet() {
    hideUnpair()
    openSheet()
  }

  function handleAccessibilityAction(action: HubAccessibilityAction) {
    const handlers = { activate: showControls, capture: openCaptureSheet, unpair: showUnpair }
    handlers[action]()
    extendTimeout()
  }

  return (
    <>
      <StatusBar hidden />
      <HubPlayerView
        playback={playback}
        nowMs={nowMs}
        nurseryName={nurseryName}
        connection={connection}
        device={device}
        viewers={viewers}
        captureSheet={sheet}
        prompt={prompt}
        renderCover={renderCover}
        mode={mode}
        OutputPicker={OutputPicker}
        onTransport={(type) => runtime.dispatch({ type })}
        onVolumeChange={(volume) => {
          showControls()
          runtime.dispatch({ type: 'setVolume', volume })
        }}
        onTouch={showControls}
        onAccessibilityAction={handleAccessibilityAction}
        onOpenCaptureSheet={openCaptureSheet}
        onUnpairRequest={showUnpair}
        onUnpairCancel={hideUnpair}
        onUnpair={() => {
          hideUnpair()
          runtime.unpair()
        }}
      />
    </>
  )
}
