import { model, Schema } from 'mongoose'

export interface StoredMarker {
  _id: 'rateBook' | 'demo'
  version: number
}

const schema = new Schema<StoredMarker>({ _id: String, version: Number }, { versionKey: false })

/** The few numbers that describe the database as a whole. */
export default model('Marker', schema, 'markers')
