import { create } from 'zustand'
import { DEFAULT_BRAND, type Brand } from '@/config/theme'

/** The colours in force. They live outside the company's context, so that the lock screen wears them too. */
export const useBrand = create<Brand>(() => DEFAULT_BRAND)
