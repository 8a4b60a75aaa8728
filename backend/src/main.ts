#!/usr/bin/env node
import { isMainThread } from 'node:worker_threads'

// The build is one file, so the thread for rate sheets starts from it too, and loads only its own part.
void (isMainThread ? import('./cli') : import('./services/rateSheet/thread/worker'))
