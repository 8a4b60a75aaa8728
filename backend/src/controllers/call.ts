import type { Request, Response } from 'express'
import type { SignedIn } from '../services/actor'

/** What a controller is given. `Input` names the `body`, `query` and `params` that its route has parsed. */
export type Call<Input = unknown> = Input & { req: Request, res: Response }

export type SellerCall<Input = unknown> = Call<Input> & { seller: SignedIn }

export type AdminCall<Input = unknown> = Call<Input> & { admin: SignedIn }

/** The input of a route whose path has `:id`. */
export interface ById {
  params: { id: string }
}
