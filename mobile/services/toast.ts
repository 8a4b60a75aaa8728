import Toast from 'react-native-toast-message'

/** Confirms something for 3 s. A failure belongs on the screen instead, with its cure. Toasts show over the lock, so they name no one. */
export const toast = (text: string) => Toast.show({ text1: text, visibilityTime: 3000 })
