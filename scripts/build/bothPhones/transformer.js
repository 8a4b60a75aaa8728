// Metro transforms every file once for each platform, though few come out differently on Android and iOS.
const worker = require(require('../../../mobile/metro.config').transformerPath)

/** All that Expo's Babel preset fills in by platform. */
const DEPENDS_ON_PLATFORM = /Platform|EXPO_OS|APP_MANIFEST|use dom/

const results = new Map()

const transform = (config, projectRoot, file, source, options) => {
  const isShared = options.type === 'module' && !DEPENDS_ON_PLATFORM.test(source)
  const key = JSON.stringify([file, { ...options, platform: isShared || options.platform }])
  if (!results.has(key)) {
    results.set(key, worker.transform(config, projectRoot, file, source, options))
  }
  return results.get(key)
}

module.exports = { ...worker, transform }
