import cookieParser from 'cookie-parser'
import express from 'express'
import type { Settings } from './config/settings'
import { answerError } from './middlewares/answerError'
import { logRequests } from './middlewares/logRequests'
import { refuseCrossSite } from './middlewares/refuseCrossSite'
import { requireHttps } from './middlewares/requireHttps'
import { apiHeaders } from './middlewares/securityHeaders'
import { webBuild } from './middlewares/webBuild'
import { ROUTES } from './routes'
import { mountRoutes } from './routes/mountRoutes'
import { BACK_OFFICE_PATH } from './utils/adminCookie'
import { notFound } from './utils/notFound'

/** The request handler alone. `startServer` opens the database and the port. */
export const createApp = ({ trustedProxies, logLevel, webAppDir, backOfficeDir }: Settings) => {
  const app = express()
  app.disable('x-powered-by')
  app.disable('etag')
  app.set('trust proxy', trustedProxies.length > 0 && trustedProxies)

  if (logLevel === 'http') {
    app.use(logRequests)
  }
  app.use(requireHttps)
  if (webAppDir) {
    app.get('/', (_req, res) => res.redirect('/app/'))
    app.use('/app', webBuild(webAppDir))
  }
  if (backOfficeDir) {
    app.use('/admin', webBuild(backOfficeDir))
  }

  app.use(apiHeaders)
  app.use(BACK_OFFICE_PATH, refuseCrossSite, cookieParser())
  mountRoutes(app, ROUTES)
  app.use(() => {
    throw notFound('address')
  })
  app.use(answerError)
  return app
}
