const paper = require('react-native-paper/lib/mappings.json')

const theme = (file, name) => ({ [name]: { path: `lib/module/styles/themes/v3/${file}`, name } })

// Paper's own list of what lives where lacks the themes, and one unlisted import brings in the whole library.
module.exports = { ...paper, mappings: { ...paper.mappings, ...theme('LightTheme', 'MD3LightTheme'), ...theme('DarkTheme', 'MD3DarkTheme') } }
