import { ApiError } from '@credit/types'

export const wrongCredentials = () => new ApiError('wrongCredentials', 'The email or the password is wrong.')

export const notSignedIn = () => new ApiError('notSignedIn', 'Sign in to continue.')

export const sessionEnded = () => new ApiError('sessionEnded', 'The session has ended. Sign in again.')

export const accountDeactivated = () => new ApiError('accountDeactivated', 'This account has been deactivated. Ask your administrator.')
