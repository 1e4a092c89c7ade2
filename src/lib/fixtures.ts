import type { ComponentType, ReactElement } from 'react'
import { createElement } from 'react'

/** What surrounds a View in the app, which the gallery draws around it. */
export type FixtureFrame = {
  /** The title of the navigation header above the View. */
  header?: string
  /** The selected tab, for a View inside a Nursery's tabs. */
  tab?: 'Player' | 'Sounds' | 'Routines' | 'Monitor' | 'More'
  /** Set for a part of a screen, which the gallery then puts inside a `Screen`. */
  isPartial?: boolean
}

export type FixtureSet = { frame: FixtureFrame; elements: Record<string, ReactElement> }

/** Declares the states of `View`. Every export of a `*.fixtures.tsx` file made with it is in the gallery. */
export function defineFixtures<Props extends object>(
  View: ComponentType<Props>,
  propsByState: Record<string, NoInfer<Props>>,
  frame: FixtureFrame = {},
): FixtureSet {
  const entries = Object.entries(propsByState).map(([state, props]) => [
    state,
    createElement(View, props),
  ])
  return { frame, elements: Object.fromEntries(entries) }
}

/** The callback of a fixture. */
export function noop(): void {}
