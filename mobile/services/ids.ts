import { randomUUID } from 'expo-crypto'

/** The id of a new record or change. Made on the phone, it lets the server recognise a retry. */
export const newId = (): string => randomUUID()
