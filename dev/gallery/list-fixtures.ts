import type { ReactElement } from 'react'

import type { FixtureFrame, FixtureSet } from '@/lib/fixtures'

export type Fixture = {
  /** `<export>.<state>` */
  id: string
  element: ReactElement
  frame: FixtureFrame
}

function isFixtureSet(value: unknown): value is FixtureSet {
  return typeof value === 'object' && value !== null && 'elements' in value && 'frame' in value
}

/** Lists the fixtures in the exports of a fixtures file, which may also export sample data. */
export function listFixtures(moduleExports: Record<string, unknown>): Fixture[] {
  return Object.entries(moduleExports).flatMap(([name, value]) =>
    isFixtureSet(value)
      ? Object.entries(value.elements).map(([state, element]) => ({
          id: `${name}.${state}`,
          element,
          frame: value.frame,
        }))
      : [],
  )
}
