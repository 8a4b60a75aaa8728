import winston from 'winston'

/** One JSON object a line, on standard output. Give it ids and codes: never a body, a token or a customer's details. */
export const logger = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console()],
})

/** Logs an error's kind and where it arose. The message stays out, since libraries quote the values that they refuse. */
export const logFailure = (message: string, error: unknown, context: Record<string, unknown> = {}) => {
  const { name, code, stack } = Object(error) as Partial<Error> & { code?: unknown }
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at ')).map((line) => line.trim())
  logger.error(message, { ...context, error: name, code, frames })
}
