import type { DeskSearch, StatusMove } from '@credit/types/back-office'
import * as desk from '../../services/proposals/desk'
import { sendFile } from '../../utils/files/sendFile'
import type { AdminCall, ById } from '../call'

export const search = ({ body }: AdminCall<{ body: DeskSearch }>) => desk.searchDesk(body)

export const read = ({ admin, params }: AdminCall<ById>) => desk.viewProposal(admin, params.id)

export const move = ({ admin, params, body }: AdminCall<ById & { body: StatusMove }>) => desk.moveProposal(admin, params.id, body)

export const download = async ({ admin, params, res }: AdminCall<ById>) => sendFile(res, await desk.openDeskDocument(admin, params.id))
