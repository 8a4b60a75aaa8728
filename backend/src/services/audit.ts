import { randomUUID } from 'node:crypto'
import type { AuditAction, AuditEntry, AuditSearch } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import AuditEntries from '../models/AuditEntry'
import { withinDays } from '../utils/dayRange'
import { findPage, newestFirst } from '../utils/paging'
import type { Actor } from './actor'

interface AuditEvent {
  action: AuditAction
  /** Null for a command, the server's own work or a stranger. */
  actor: Pick<Actor, 'role' | 'email' | 'address'> | null
  /** An account's email, a company's or financier's name, or a record's id. Never a customer's details. */
  subject?: string
  count?: number
  /** For a stranger's request. */
  address?: string | null
}

/** Adds to the audit trail. Given the transaction of a change, the two are kept or lost together. */
export const audit = async ({ action, actor, subject, count, address }: AuditEvent, session?: ClientSession) => {
  await AuditEntries.create([{
    _id: randomUUID(),
    at: new Date(),
    action,
    actor: actor && { role: actor.role, email: actor.email },
    subject: subject ?? null,
    count: count ?? null,
    address: actor?.address ?? address ?? null,
  }], { session })
}

export const searchAudit = ({ action, actorEmail, from, to, cursor }: AuditSearch) => findPage(AuditEntries, {
  filter: { ...action && { action }, ...actorEmail && { 'actor.email': actorEmail }, ...withinDays('at', from, to) },
  cursor,
  order: newestFirst('at'),
  toItem: ({ _id, at, ...entry }): AuditEntry => ({ id: _id, at: at.toISOString(), ...entry }),
})
