import { use } from 'react'
import { OverlayContext } from '@/context/OverlayContext'

/** Gives the function that asks a question. It resolves to false however the dialog is dismissed. */
export const useConfirm = () => use(OverlayContext).confirm
