import { createContext, type ReactNode, use } from 'react'

import { type Scheme, type Theme, themes } from './tokens'

const ThemeContext = createContext(themes.dark)

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}
