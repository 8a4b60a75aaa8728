module.exports = { ...require('../../../mobile/metro.config'), transformerPath: require.resolve('./transformer') }
