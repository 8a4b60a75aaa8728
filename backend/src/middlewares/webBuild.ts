import path from 'node:path'
import compression from 'compression'
import express, { Router } from 'express'
import { pageHeaders } from './securityHeaders'

/** Serves a single-page app: its files, and its page for any address that names no file. */
export const webBuild = (folder: string) => Router()
  .use(pageHeaders, compression(), express.static(folder))
  .get('/{*page}', (req, res, next) => {
    if (path.extname(req.path)) {
      next()
    } else {
      res.sendFile('index.html', { root: folder })
    }
  })
