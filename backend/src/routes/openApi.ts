import {
  companySchema, documentSchema, eligibleOfferSchema, errorBodySchema, historyRowSchema, offerSchema, proposalSchema, rateTableSchema,
  sessionGrantSchema, simulationSchema,
} from '@credit/types'
import { accountSchema } from '@credit/types/back-office'
import { z } from 'zod'
import { ADMIN_COOKIE } from '../utils/adminCookie'
import type { Route } from './route'

/** The shapes that answers refer to by name. */
const NAMED: Record<string, z.ZodType> = {
  Account: accountSchema,
  Company: companySchema,
  Document: documentSchema,
  EligibleOffer: eligibleOfferSchema,
  Error: errorBodySchema,
  HistoryRow: historyRowSchema,
  Offer: offerSchema,
  Proposal: proposalSchema,
  RateTable: rateTableSchema,
  SessionGrant: sessionGrantSchema,
  Simulation: simulationSchema,
}

const PATH_PARAMETER = /:(\w+)/g

const referenceTo = (name: string) => ({ $ref: `#/components/schemas/${name}` })

/** Leaves out what zod adds and a reader does not need: a format's own pattern, and the bounds of any integer. */
const toJsonSchema = (schema: z.ZodType, io: 'input' | 'output', ownName?: string) => {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    override: ({ zodSchema, jsonSchema }) => {
      const name = Object.keys(NAMED).find((candidate) => NAMED[candidate] === zodSchema as unknown && candidate !== ownName)
      for (const [keyword, value] of Object.entries(jsonSchema)) {
        if (name || (keyword === 'pattern' && jsonSchema.format) || (typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER)) {
          Reflect.deleteProperty(jsonSchema, keyword)
        }
      }
      Object.assign(jsonSchema, name && referenceTo(name))
    },
  })
  return described
}

const asJson = (schema: object) => ({ 'application/json': { schema } })

const parametersOf = ({ path, query }: Route) => {
  const { properties = {}, required = [] } = query ? toJsonSchema(query, 'input') : {}
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
    ...Object.entries(properties).map(([name, schema]) => ({ name, in: 'query', required: required.includes(name), schema })),
  ]
}

const requestBodyOf = ({ body, multipart }: Route) => {
  if (multipart) {
    return { required: true, content: { 'multipart/form-data': { schema: toJsonSchema(multipart.extend({ file: z.file() }), 'input') } } }
  }
  return body && { required: true, content: asJson(toJsonSchema(body, 'input')) }
}

const successOf = ({ response, produces, status }: Route) => {
  if (produces) {
    return { 200: { description: 'A file', content: Object.fromEntries(produces.map((type) => [type, {}])) } }
  }
  return response ? { [status ?? 200]: { description: 'Done', content: asJson(toJsonSchema(response, 'output')) } } : { 204: { description: 'Done' } }
}

/** The OpenAPI 3.1 description of those routes, from the same schemas that check their input. */
export const describeApi = (routes: Route[], version: string) => {
  const paths: Record<string, object> = {}
  for (const route of routes) {
    const path = route.path.replace(PATH_PARAMETER, '{$1}')
    paths[path] = {
      ...paths[path],
      [route.method]: {
        summary: route.summary,
        security: route.access === 'open' ? [] : [{ [route.access]: [] }],
        parameters: parametersOf(route),
        requestBody: requestBodyOf(route),
        responses: { ...successOf(route), default: { $ref: '#/components/responses/Error' } },
      },
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Credit Simulation Sales API', version },
    paths,
    components: {
      securitySchemes: {
        seller: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        admin: { type: 'apiKey', in: 'cookie', name: ADMIN_COOKIE },
      },
      responses: { Error: { description: 'A refusal or a failure', content: asJson(referenceTo('Error')) } },
      schemas: Object.fromEntries(Object.entries(NAMED).map(([name, schema]) => [name, toJsonSchema(schema, 'output', name)])),
    },
  }
}
