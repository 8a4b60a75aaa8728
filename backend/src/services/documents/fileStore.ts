import { randomBytes, randomUUID } from 'node:crypto'
import { ApiError } from '@credit/types'
import { mongo, type ClientSession } from 'mongoose'
import DocumentChunks from '../../models/DocumentChunk'
import DocumentFiles, { type StoredFile } from '../../models/DocumentFile'
import { openChunks, SEALED_CHUNK_BYTES, sealChunks } from '../../utils/cipher'
import { rawCollection } from '../../utils/database'
import { KEY_BYTES } from '../../utils/keyring'
import { logFailure } from '../../utils/logger'

/** How long an unattached file outlives its writer's last sign of life. Far more than any clock skew between servers. */
const LEASE_MS = 15 * 60_000
const RENEW_AFTER_MS = 60_000

/** All that is needed to read a file. Only its proposals keep the key, so a file that none holds is already unreadable. */
export interface FileRef {
  id: string
  key: string
}

const files = () => rawCollection(DocumentFiles)
const chunks = () => rawCollection(DocumentChunks)

const NOT_CONDEMNED = { condemned: { $exists: false } }

const fileLost = () => new ApiError('unavailable', 'The upload stood still for too long. Send the file again.')

const newLease = () => new Date(Date.now() + LEASE_MS)

const renewLease = async (id: string, length: number) => {
  const { matchedCount } = await files().updateOne({ _id: id, ...NOT_CONDEMNED }, { $set: { sweepAfter: newLease(), length } })
  if (matchedCount === 0) {
    throw fileLost()
  }
}

const removeUnheld = async (filter: mongo.Filter<StoredFile>) => {
  const file = await files().findOneAndUpdate({ ...filter, holders: [] }, { $set: { condemned: true, sweepAfter: new Date(0) } })
  if (file) {
    await chunks().deleteMany({ files_id: file._id })
    await files().deleteOne({ _id: file._id })
  }
}

/** Removes those of the files that no proposal holds. It never fails: what it cannot remove now, the sweep will. */
export const discardFiles = async (ids: string[]) => {
  try {
    for (const id of ids) {
      await removeUnheld({ _id: id })
    }
  } catch (error) {
    logFailure('A file was left to the sweep', error)
  }
}

/** Removes the files of uploads and deletions that a crash cut short. Any number of servers may sweep at once. */
export const sweepFiles = async (now = new Date()) => {
  const due = { sweepAfter: { $lte: now } }
  for await (const { _id } of files().find(due, { projection: { _id: 1 } })) {
    await removeUnheld({ _id, ...due })
  }
}

/**
 * Encrypts and stores a stream under a key of its own. The file is swept unless a proposal soon holds it.
 * Chunks are written here, one at a time, because the driver's GridFS stream can still write after it is aborted.
 */
export const writeFile = async (content: AsyncIterable<Buffer>): Promise<FileRef> => {
  const id = randomUUID()
  const key = randomBytes(KEY_BYTES)
  let renewedAt = Date.now()
  await files().insertOne({ _id: id, length: 0, chunkSize: SEALED_CHUNK_BYTES, uploadDate: new Date(), holders: [], sweepAfter: newLease() })
  try {
    let length = 0
    for await (const sealed of sealChunks(key, content)) {
      if (Date.now() - renewedAt > RENEW_AFTER_MS) {
        renewedAt = Date.now()
        await renewLease(id, length)
      }
      await chunks().insertOne({ files_id: id, n: length / SEALED_CHUNK_BYTES, data: new mongo.Binary(sealed) })
      length += sealed.length
    }
    await renewLease(id, length)
  } catch (error) {
    // If a sweep has taken the file's record, nothing else would find the chunks written since.
    await chunks().deleteMany({ files_id: id })
    await discardFiles([id])
    throw error
  }
  return { id, key: key.toString('base64') }
}

/** One chunk a round trip: larger batches take more memory, and keep other requests waiting while they are decrypted. */
async function* readChunks(id: string) {
  for await (const { data } of chunks().find({ files_id: id }, { sort: { n: 1 }, batchSize: 1 })) {
    yield Buffer.from(data.buffer.buffer, data.buffer.byteOffset, data.length())
  }
}

/** The file's bytes, a chunk at a time. Throws on reaching a part that is damaged or missing. */
export const readFile = ({ id, key }: FileRef) => openChunks(Buffer.from(key, 'base64'), readChunks(id))

/** In the transaction that adds the files to a proposal. It conflicts with a release or a sweep of the same file. */
export const holdFiles = async (ids: string[], proposalId: string, session: ClientSession) => {
  if (ids.length === 0) {
    return
  }
  const hold = { $addToSet: { holders: proposalId }, $unset: { sweepAfter: true as const } }
  const { matchedCount } = await files().updateMany({ _id: { $in: ids }, ...NOT_CONDEMNED }, hold, { session })
  if (matchedCount < ids.length) {
    throw fileLost()
  }
}

/** In the transaction that takes the files from those proposals. Call `discardFiles` once it has committed. */
export const releaseFiles = async (ids: string[], proposalIds: string[], session: ClientSession) => {
  if (ids.length === 0) {
    return
  }
  await files().updateMany({ _id: { $in: ids } }, { $pullAll: { holders: proposalIds } }, { session })
  await files().updateMany({ _id: { $in: ids }, holders: [] }, { $set: { sweepAfter: new Date(0) } }, { session })
}
