import AsyncStorage from '@react-native-async-storage/async-storage'

/** Android cannot read back a value of over 2 MB, and a character takes up to 3 bytes. */
const PART_LENGTH = 500_000

const partKey = (key: string, index: number) => index === 0 ? key : `${key}#${index}`

/** The last part is empty, and marks the end. */
const split = (text: string): string[] => {
  const splitsCharacter = (text.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff
  const end = PART_LENGTH + Number(splitsCharacter)
  return text ? [text.slice(0, end), ...split(text.slice(end))] : ['']
}

const removeParts = async (key: string, kept: string[] = []) => {
  const stored = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(stored.filter((name) => name.split('#')[0] === key && !kept.includes(name)))
}

/** AsyncStorage for a text of any size. */
export const partedStorage = {
  getItem: async (key: string) => {
    const parts: string[] = []
    do {
      parts.push(await AsyncStorage.getItem(partKey(key, parts.length)) ?? '')
    } while (parts.at(-1))
    return parts.join('')
  },
  setItem: async (key: string, text: string) => {
    const parts = split(text).map((part, index): [string, string] => [partKey(key, index), part])
    await AsyncStorage.multiSet(parts)
    await removeParts(key, parts.map(([name]) => name))
  },
  removeItem: (key: string) => removeParts(key),
}
