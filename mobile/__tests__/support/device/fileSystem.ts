// The part of expo-file-system that the app uses, in memory. As in the library, a folder must exist before a write.

/** Every file on the phone, by URI. */
export const files = new Map<string, Uint8Array>()
const folders = new Set<string>()

const join = (parts) => parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/')

export class Directory {
  uri: string

  constructor(...parts) {
    this.uri = `${join(parts)}/`
  }

  get exists() {
    return [...folders, ...files.keys()].some((uri) => uri.startsWith(this.uri))
  }

  create() {
    folders.add(this.uri)
  }

  delete() {
    if (!this.exists) {
      throw new Error('The folder does not exist')
    }
    for (const store of [folders, files]) {
      [...store.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => store.delete(uri))
    }
  }
}

export class File {
  uri: string

  constructor(...parts) {
    this.uri = join(parts)
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''))
  }

  get size() {
    return files.get(this.uri)?.length ?? 0
  }

  async bytes() {
    if (!files.has(this.uri)) {
      throw new Error('The file does not exist')
    }
    return files.get(this.uri)
  }

  write(bytes: Uint8Array) {
    if (!this.parentDirectory.exists) {
      throw new Error('The folder does not exist')
    }
    files.set(this.uri, bytes)
  }

  async move(destination: File) {
    destination.write(await this.bytes())
    files.delete(this.uri)
    this.uri = destination.uri
  }
}

export const Paths = { cache: new Directory('file:///cache') }
