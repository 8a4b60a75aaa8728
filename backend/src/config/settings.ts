import { z } from 'zod'
import { SetupError } from '../setup/SetupError'
import { isLoopback } from '../utils/addresses'
import { keyringSchema } from '../utils/keyring'

const MIN_SECRET_LENGTH = 32
const MIN_SECRET_VARIETY = 10
const SECRET_CURE = `At least ${MIN_SECRET_LENGTH} random characters, as from "openssl rand -base64 32"`

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Addresses or subnets, separated by commas',
)

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('A port number').int().min(0).max(65_535).default(4000),
  MONGODB_URI: z.string('Required').regex(/^mongodb(\+srv)?:\/\//, 'An address that starts with mongodb://'),
  TOKEN_SECRET: z.string(`Required. ${SECRET_CURE}`)
    .refine((secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_VARIETY, SECRET_CURE),
  ENCRYPTION_KEYS: keyringSchema,
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z.string().transform((list) => list.split(',').map((proxy) => proxy.trim())).pipe(z.array(proxySchema)).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'http']).default('info'),
})
  .refine((env) => !env.TLS_CERT_FILE === !env.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'Set it together with TLS_KEY_FILE',
  })
  .refine((env) => isLoopback(env.HOST) || env.TLS_CERT_FILE || env.TRUSTED_PROXIES.length > 0, {
    path: ['HOST'],
    error: 'Plain HTTP is for loopback only. Set TLS_CERT_FILE and TLS_KEY_FILE, or name the HTTPS proxy in TRUSTED_PROXIES',
  })

export interface Settings {
  host: string
  /** 0 takes any free port. */
  port: number
  mongodbUri: string
  tokenSecret: string
  encryptionKeys: z.output<typeof keyringSchema>
  tls: { certFile: string, keyFile: string } | null
  trustedProxies: string[]
  logLevel: z.output<typeof environmentSchema>['LOG_LEVEL']
  /** bcrypt's work factor. */
  passwordCost: number
  /** Only a demo server starts on a database that holds the demo group. */
  demo: boolean
  /** The folder served at /app/, if any. */
  webAppDir?: string
  /** The folder served at /admin/, if any. */
  backOfficeDir?: string
}

/** Production settings from environment variables. No secret has a default; the error names each variable at fault. */
export const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()))
  const { data: env, error } = environmentSchema.safeParse(given)
  if (error) {
    const faults = error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`)
    throw new SetupError(['These settings need attention:', ...faults].join('\n'))
  }
  return {
    host: env.HOST,
    port: env.PORT,
    mongodbUri: env.MONGODB_URI,
    tokenSecret: env.TOKEN_SECRET,
    encryptionKeys: env.ENCRYPTION_KEYS,
    tls: env.TLS_CERT_FILE && env.TLS_KEY_FILE ? { certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE } : null,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
    passwordCost: 12,
    demo: false,
  }
}

let current: Settings | undefined

export const setSettings = (settings: Settings) => {
  current = settings
}

/** The settings that `openBackend` was given. Call it when needed, never while a module loads. */
export const getSettings = () => {
  if (!current) {
    throw new Error('Settings were read before openBackend')
  }
  return current
}
