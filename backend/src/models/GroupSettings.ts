import type { GroupSettings } from '@credit/types/back-office'
import { model, Schema } from 'mongoose'

export interface StoredGroupSettings extends GroupSettings {
  _id: 'group'
  noticeVersion: number
  /** Who each notice named, so that the version on a consent can be looked up. */
  notices: { version: number, groupName: string, privacyContact: string, since: Date }[]
}

const schema = new Schema<StoredGroupSettings>({
  _id: String,
  groupName: String,
  privacyContact: String,
  retention: Schema.Types.Mixed,
  noticeVersion: Number,
  notices: Schema.Types.Mixed,
  revision: Number,
}, { versionKey: false })

export default model('GroupSettings', schema, 'groupSettings')
