import type { EdgeInsets } from 'react-native-safe-area-context'

export type GalleryScheme = 'dark' | 'light'

/** What the gallery page offers to the script that drives it, as `window.gallery`. */
export type GalleryApi = {
  fixtureIds: string[]
  showFixture: (options: { id: string; scheme: GalleryScheme; insets: EdgeInsets }) => void
}

declare global {
  interface Window {
    gallery: GalleryApi
  }
}
