import { ApiError } from '@credit/types'

const REMEMBERED_MUTATIONS = 10

interface Revised {
  revision: number
  mutationIds: string[]
}

export const staleRevision = () => new ApiError('staleRevision', 'This was changed elsewhere. Read it again before saving.')

export const assertRevision = (stored: { revision: number }, revision: number) => {
  if (stored.revision !== revision) {
    throw staleRevision()
  }
}

/**
 * The `revision` and `mutationIds` that a record has after an edit, or null for a retry of one that is already in it.
 * Throws `staleRevision` when the edit was made on an older revision.
 */
export const nextRevision = (stored: Revised, edit: { revision: number, mutationId: string }): Revised | null => {
  if (stored.mutationIds.includes(edit.mutationId)) {
    return null
  }
  assertRevision(stored, edit.revision)
  return { revision: stored.revision + 1, mutationIds: [...stored.mutationIds, edit.mutationId].slice(-REMEMBERED_MUTATIONS) }
}
