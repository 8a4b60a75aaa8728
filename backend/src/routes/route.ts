import type { RouteParameters } from 'express-serve-static-core'
import type { z } from 'zod'
import type { AdminCall, Call, SellerCall } from '../controllers/call'

interface CallByAccess<Input> {
  open: Call<Input>
  seller: SellerCall<Input>
  admin: AdminCall<Input>
}

export type Access = keyof CallByAccess<unknown>

interface Declaration<Path extends string, Who extends Access, Body extends z.ZodType, Query extends z.ZodType> {
  method: 'get' | 'post' | 'put' | 'delete'
  path: Path
  access: Who
  summary: string
  /** A JSON body. Without one the request is left unread, so that the controller can take a multipart upload. */
  body?: Body
  /** In bytes, where 100 kB is too little. */
  bodyLimit?: number
  query?: Query
  /** For the API description only. */
  response?: z.ZodType
  /** For the API description only: the fields beside `file` in a multipart body. */
  multipart?: z.ZodObject
  /** For the API description only: the media types of an answer that is a file. */
  produces?: readonly string[]
  status?: 201
  /** Whether it answers someone who has yet to replace a temporary password. */
  beforePasswordChange?: true
  /** What it returns is sent as JSON. Returning nothing gives 204, unless it has answered through `res`. */
  handler: NoInfer<(call: CallByAccess<{ body: z.output<Body>, query: z.output<Query>, params: RouteParameters<Path> }>[Who]) => unknown>
}

export type Route = Omit<Declaration<string, Access, z.ZodType, z.ZodType>, 'handler'> & { handler: (call: never) => unknown }

/** Declares a route, and checks that its controller asks only for what the route provides. */
export const route = <Path extends string, Who extends Access, Body extends z.ZodType = z.ZodUndefined, Query extends z.ZodType = z.ZodUndefined>(
  declaration: Declaration<Path, Who, Body, Query>,
): Route => declaration
