import type { CustomerSearch, CustomerSelection, GroupSettings, Retention, RetentionPreviewQuery } from '@credit/types/back-office'
import { exportCustomer } from '../../services/privacy/customerExport'
import { eraseCustomer, searchCustomer } from '../../services/privacy/customers'
import { getGroupSettings, updateGroupSettings } from '../../services/privacy/groupSettings'
import { previewRetention } from '../../services/privacy/retention'
import { sendFile } from '../../utils/files/sendFile'
import type { AdminCall } from '../call'

export const search = ({ admin, body }: AdminCall<{ body: CustomerSearch }>) => searchCustomer(admin, body.text)

export const download = async ({ admin, body, res }: AdminCall<{ body: CustomerSelection }>) => sendFile(res, await exportCustomer(admin, body))

export const erase = ({ admin, body }: AdminCall<{ body: CustomerSelection }>) => eraseCustomer(admin, body)

export const readSettings = () => getGroupSettings()

export const updateSettings = ({ admin, body }: AdminCall<{ body: GroupSettings }>) => updateGroupSettings(admin, body)

export const preview = ({ body, query }: AdminCall<{ body: Retention, query: RetentionPreviewQuery }>) => previewRetention(body, query.upTo)
