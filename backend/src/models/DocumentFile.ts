import { model, Schema } from 'mongoose'

/** A GridFS file. It is written before its chunks, so that a crash leaves no chunk that the sweep cannot find. */
export interface StoredFile {
  _id: string
  length: number
  chunkSize: number
  uploadDate: Date
  /** The proposals that use it. A duplicate shares its original's files. */
  holders: string[]
  /** Set while it has no holder. */
  sweepAfter?: Date
  /** Set once its removal has begun, after which nothing can hold it. */
  condemned?: true
}

const schema = new Schema<StoredFile>({
  _id: String,
  length: Number,
  chunkSize: Number,
  uploadDate: Date,
  holders: [String],
  sweepAfter: Date,
  condemned: Boolean,
}, { versionKey: false })

schema.index({ sweepAfter: 1 }, { sparse: true })

export default model('DocumentFile', schema, 'documents.files')
