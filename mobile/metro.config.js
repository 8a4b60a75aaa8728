const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Paper requires a second, much larger icon font. The app draws every icon in Material Icons.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/\/MaterialCommunityIcons$/, '/MaterialIcons'), platform)

module.exports = config
