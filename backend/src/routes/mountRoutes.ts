import { promisify } from 'node:util'
import { ApiError, parseInput } from '@credit/types'
import express, { type Express, type Request, type RequestHandler } from 'express'
import { identifyAdmin, identifySeller } from '../middlewares/identify'
import type { Route } from './route'

export const BODY_LIMIT_BYTES = 100 * 1024

const admit = async ({ access, beforePasswordChange }: Route, req: Request) => {
  if (access === 'open') {
    return {}
  }
  const caller = await (access === 'seller' ? identifySeller(req) : identifyAdmin(req))
  if (caller.mustChangePassword && !beforePasswordChange) {
    throw new ApiError('passwordChangeRequired', 'Replace the temporary password first.')
  }
  return { [access]: caller }
}

/** Every id is kept in lower case, and a UUID means the same in either. */
const readParams = (req: Request) => Object.fromEntries(Object.entries(req.params).map(([name, id]) => [name, String(id).toLowerCase()]))

const serve = (route: Route): RequestHandler => {
  const readJson = promisify(express.json({ limit: route.bodyLimit ?? BODY_LIMIT_BYTES }))

  return async (req, res) => {
    // A stranger is turned away before a byte of the body is read.
    const caller = await admit(route, req)
    if (route.body) {
      await readJson(req, res)
    }
    const body = route.body && parseInput(route.body, req.body ?? {})
    const query = route.query && parseInput(route.query, req.query)

    const answer = await route.handler({ ...caller, body, query, params: readParams(req), req, res } as never)
    if (answer !== undefined) {
      res.status(route.status ?? 200).json(answer)
    } else if (!res.headersSent) {
      res.status(204).end()
    }
  }
}

export const mountRoutes = (app: Express, routes: Route[]) => {
  for (const route of routes) {
    app[route.method](route.path, serve(route))
  }
}
