import type { PrivacyNotice } from '@credit/types'
import type { GroupSettings } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import SettingsRecords, { type StoredGroupSettings } from '../../models/GroupSettings'
import { inTransaction, rawCollection } from '../../utils/database'
import { assertRevision } from '../../utils/revisions'
import type { Actor } from '../actor'
import { audit } from '../audit'

const UNSET: StoredGroupSettings = {
  _id: 'group',
  groupName: '',
  privacyContact: '',
  retention: { drafts: null, simulations: null, closedProposals: null },
  noticeVersion: 1,
  notices: [],
  revision: 0,
}

const readStored = async (session?: ClientSession) => await rawCollection(SettingsRecords).findOne({ _id: 'group' }, { session }) ?? UNSET

export const getPrivacyNotice = async (session?: ClientSession): Promise<PrivacyNotice> => {
  const { noticeVersion, groupName, privacyContact } = await readStored(session)
  return { version: noticeVersion, groupName, privacyContact }
}

export const listPrivacyNotices = async () => (await readStored()).notices

export const getGroupSettings = async (): Promise<GroupSettings> => {
  const { groupName, privacyContact, retention, revision } = await readStored()
  return { groupName, privacyContact, retention, revision }
}

/** A new name or contact makes a new version of the privacy notice. */
export const updateGroupSettings = (actor: Actor | null, settings: GroupSettings) => inTransaction(async (session): Promise<GroupSettings> => {
  const stored = await readStored(session)
  assertRevision(stored, settings.revision)

  const { groupName, privacyContact } = settings
  const version = stored.noticeVersion + 1
  const newNotice = (groupName !== stored.groupName || privacyContact !== stored.privacyContact)
    && { noticeVersion: version, notices: [...stored.notices, { version, groupName, privacyContact, since: new Date() }] }
  const saved = { ...settings, retention: { ...stored.retention, ...settings.retention }, revision: stored.revision + 1 }

  await rawCollection(SettingsRecords).replaceOne({ _id: 'group' }, { ...stored, ...saved, ...newNotice }, { upsert: true, session })
  await audit({ action: 'settingsChanged', actor }, session)
  return saved
})
