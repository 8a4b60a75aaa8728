// Renders assets/icon.svg as the PNG files that app.config.ts names. Run it after changing the drawing.
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'

const asset = (name) => join(import.meta.dirname, '../assets', name)
const icon = await readFile(asset('icon.svg'), 'utf8')

// Android supplies the ground, and crops all but the middle two thirds.
const mark = icon.replace(/<rect id="ground".*\/>/, '').replace('0 0 1024 1024', '-200 -200 1424 1424')

await sharp(Buffer.from(icon)).resize(1024).removeAlpha().png({ compressionLevel: 9 }).toFile(asset('icon.png'))
await sharp(Buffer.from(mark)).resize(1024).png({ compressionLevel: 9 }).toFile(asset('icon-mark.png'))
