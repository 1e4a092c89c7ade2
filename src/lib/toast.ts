import { create } from 'zustand'

export type Toast = { message: string; tone: 'neutral' | 'success' | 'danger' }

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** Shows `message` in place of the current toast. Callable outside React. */
export function showToast(message: string, tone: Toast['tone'] = 'neutral'): void {
  useToastStore.setState({ toast: { message, tone } })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
