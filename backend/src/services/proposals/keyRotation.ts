import { getSettings } from '../../config/settings'
import Proposals from '../../models/Proposal'
import { SetupError } from '../../setup/SetupError'
import { rawCollection } from '../../utils/database'
import { openProposal, sealProposal } from './sealedProposal'

const BATCH_SIZE = 200

/** Throws unless the settings hold every key in use, so that a wrong key stops a start and not a sale. */
export const checkEncryptionKeys = async () => {
  const proposals = rawCollection(Proposals)
  for (const keyId of await proposals.distinct('keyId')) {
    const sample = await proposals.findOne({ keyId })
    try {
      if (sample) {
        openProposal(sample)
      }
    } catch {
      throw new SetupError(`Proposals in this database are encrypted with the key "${keyId}". ENCRYPTION_KEYS lacks it, or holds another under that id.`)
    }
  }
}

/**
 * Moves every proposal to the first key of the settings, and gives how many it moved. Files stay as they are: their
 * own keys are among the sealed fields. It can run beside the servers, and be stopped and run again.
 */
export const rotateKey = async (onProgress?: (rotated: number) => void) => {
  await checkEncryptionKeys()
  const proposals = rawCollection(Proposals)
  const onOlderKey = { keyId: { $in: getSettings().encryptionKeys.slice(1).map(({ id }) => id) } }

  let rotated = 0
  for (;;) {
    const batch = await proposals.find(onOlderKey).limit(BATCH_SIZE).toArray()
    if (batch.length === 0) {
      return rotated
    }
    // Every write seals anew, so a proposal that was edited meanwhile no longer matches.
    const { modifiedCount } = await proposals.bulkWrite(batch.map((stored) => ({
      replaceOne: { filter: { _id: stored._id, sealed: stored.sealed }, replacement: sealProposal(openProposal(stored)) },
    })))
    rotated += modifiedCount
    onProgress?.(rotated)
  }
}
