import type { ObstaclePath } from '@credit/rules'
import { useMemo } from 'react'
import type { View } from 'react-native'
import type { ScreenScroll } from '@/components/ui/Screen'
import { SPACE } from '@/config/theme'

const createAnchors = () => {
  const views = new Map<ObstaclePath | 'top', View | null>()
  let scroll: ScreenScroll | null = null

  return {
    attachScroll: (view: ScreenScroll | null) => {
      scroll = view
    },
    /** The ref for a place on the form. `top` is the view that holds all the others. */
    at: (path: ObstaclePath | 'top') => (view: View | null) => {
      views.set(path, view)
    },
    scrollTo: (path: ObstaclePath) => {
      const top = views.get('top')
      if (top) {
        views.get(path)?.measureLayout(top, (_x, y) => scroll?.scrollTo({ y: Math.max(y - SPACE.xl * 2, 0), animated: true }))
      }
    },
  }
}

export type Anchors = ReturnType<typeof createAnchors>

/** Lets the form scroll to whatever blocks submission. */
export const useAnchors = () => useMemo(() => createAnchors(), [])
