import { model, Schema, type mongo } from 'mongoose'

/** A GridFS chunk, encrypted. */
export interface StoredChunk {
  files_id: string
  n: number
  data: mongo.Binary
}

const schema = new Schema<StoredChunk>({ files_id: String, n: Number, data: Schema.Types.Mixed }, { versionKey: false })

schema.index({ files_id: 1, n: 1 }, { unique: true })

export default model('DocumentChunk', schema, 'documents.chunks')
