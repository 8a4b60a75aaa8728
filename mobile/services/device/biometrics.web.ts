const unavailable = () => 'unavailable' as const

export const getBiometricSupport = async () => unavailable()

export const promptBiometrics = async () => unavailable()

export const guardedFailure = unavailable
