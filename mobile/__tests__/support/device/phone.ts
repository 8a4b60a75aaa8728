/** The phone that the fakes of secure storage, biometrics and screen capture share. Tests set it up and read it. */
const newPhone = () => ({
  /** `none`, `denied` (Face ID permission), `notEnrolled`, `weak` (Android face unlock), `ready` or `lockedOut`. */
  biometrics: 'notEnrolled',
  /** Goes up when a fingerprint is added or removed, which invalidates whatever the old set guarded. */
  enrolment: 1,
  /** What the user does at the next prompts: `pass` (the default), `cancel` or `fail`. */
  answers: [] as string[],
  prompts: [] as string[],
  prompting: false,
  keychain: new Map<string, { value: string, enrolment?: number, accessible?: number }>(),
  keychainReadable: true,
  keychainWritable: true,
  hasWindow: true,
  captureBlocked: false,
  switcherBlurred: false,
})

export const phone = newPhone()

export const resetPhone = () => Object.assign(phone, newPhone())

/** The system's biometric dialog. Gives `pass`, `cancel`, `fail`, `lockedOut` or `busy`. */
export const showPrompt = async (title: string) => {
  if (phone.biometrics === 'lockedOut') {
    return 'lockedOut'
  }
  if (phone.prompting) {
    return 'busy'
  }
  phone.prompts.push(title)
  phone.prompting = true
  await Promise.resolve()
  phone.prompting = false
  return phone.answers.shift() ?? 'pass'
}
