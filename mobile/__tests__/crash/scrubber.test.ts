import { ApiError } from '@credit/types'
import * as Sentry from '@sentry/react-native'
import { AxiosError } from 'axios'
import { scrubEvent } from '@/services/crash/scrubber'
import { startSentry } from '@/services/crash/sentry'

// Invented, like everyone in these tests.
const customer = {
  fullName: 'Conceição Albuquerque',
  taxId: '123456789',
  idNumber: '00000000 0 ZZ4',
  birthDate: '1990-01-31',
  address: 'Rua das Amendoeiras 12, Tavira',
  monthlyIncome: 1843.57,
}
const proposal = { id: '7b0c1e0e-5d0b-4a55-9d6e-3f1f6f0a9c11', customer, sellerNotes: 'Haggles', documents: [{ fileName: 'recibo-albuquerque.pdf' }] }
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.secret.signature'
const PERSONAL = /Concei|albuquerque|123456789|ZZ4|1990-01-31|Amendoeiras|Tavira|1843|Haggles|eyJhbGci|7b0c1e0e/i

const failedSave = (message) => {
  const config = { url: `/proposals/${proposal.id}`, method: 'put', headers: { Authorization: `Bearer ${TOKEN}` }, data: JSON.stringify(proposal) }
  return new AxiosError(message, 'ERR_BAD_RESPONSE', config, { responseText: JSON.stringify(proposal) }, { status: 500, data: proposal, config })
}

describe('the real Sentry client', () => {
  const sent = []
  let reachable = true
  let report

  beforeAll(() => {
    // The client's own transport, with only the network taken away.
    globalThis.fetch = jest.fn(async (_url, { body }) => {
      if (!reachable) {
        throw new TypeError('Network request failed')
      }
      sent.push(typeof body === 'string' ? body : new TextDecoder().decode(body))
      return { status: 200, headers: new Map() }
    })
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    report = startSentry('https://key@127.0.0.1/1')
  })

  afterAll(() => Sentry.close())

  it('sends nothing personal of an axios error that carries a whole proposal', async () => {
    Sentry.setUser({ email: 'albuquerque@demo.example' })
    Sentry.setExtra('proposal', proposal)
    Sentry.setContext('device', { name: 'iPhone de Conceição', model: 'iPhone17,1' })
    Sentry.addBreadcrumb({ category: 'console', message: JSON.stringify(proposal) })
    Sentry.addBreadcrumb({ category: 'touch', message: `Touch event within element: ${customer.fullName}` })
    Sentry.addBreadcrumb({
      type: 'http',
      category: 'xhr',
      data: { method: 'PUT', status_code: 500, url: `https://credit.example/proposals/${proposal.id}/submit?nif=${customer.taxId}`, body: proposal },
    })
    report(failedSave('Request failed with status code 500'))
    report(new Error(`Could not save ${JSON.stringify(proposal)}\n    at ${customer.address}\n${TOKEN}`, { cause: failedSave(customer.fullName) }))
    report(failedSave('Failed').toJSON())
    report(customer.fullName)
    await Sentry.flush()

    expect(sent).toHaveLength(4)
    expect(sent.join()).not.toMatch(PERSONAL)
    for (const useful of ['Request failed with status code 500', '/proposals/:id/submit', 'iPhone17,1', '"lineno"']) {
      expect(sent[0]).toContain(useful)
    }
  })

  it('carries on when Sentry is unreachable', async () => {
    reachable = false
    globalThis.fetch.mockClear()
    report(new Error('Unheard'))
    await expect(Sentry.flush()).resolves.toBeDefined()
    expect(globalThis.fetch).toHaveBeenCalled()
  })
})

it.each([
  ['Cannot read property \'offers\' of undefined', 'Cannot read property \'offers\' of undefined'],
  ['Cannot read property \'123456789\' of undefined', '[withheld]'],
  ['Cannot create property \'x\' on string \'Conceição\'', '[withheld]'],
  ['undefined is not a function', 'undefined is not a function'],
  ['Minified React error #31; visit https://react.dev/errors/31?args[]=Conceição', 'Minified React error #31'],
])('reports the message "%s" as "%s"', (value, kept) => {
  expect(scrubEvent({ exception: { values: [{ type: 'TypeError', value }] } }).exception.values[0]).toMatchObject({ type: 'TypeError', value: kept })
})

it('reports only the code of a server\'s error', () => {
  const error = new ApiError('invalidInput', `taxId: ${customer.taxId}`)
  const event = scrubEvent({ exception: { values: [{ type: error.name, value: error.message }] } }, { originalException: error })

  expect(event.tags).toEqual({ 'api.code': 'invalidInput' })
  expect(JSON.stringify(event)).not.toMatch(PERSONAL)
})
