import { randomUUID } from 'node:crypto'
import { sessionGrantSchema } from '@credit/types'
import { describeEachApi, expectFailure } from './implementations'

describeEachApi(({ connect, signIn, password }) => {
  test('signs in whatever the case of the email, for 12 hours', async () => {
    const grant = await connect().api.signIn({ email: ' Seller@Demo.Example ', password })
    expect(sessionGrantSchema.strict().parse(grant).user).toMatchObject({ email: 'seller@demo.example', role: 'salesperson', active: true })
    expect(grant.sessionExpiresIn).toBeCloseTo(12 * 3600, -1)
  })

  test('tells a deactivated account only to someone who knows its password', async () => {
    const { api, refusals } = connect()
    await expectFailure(api.signIn({ email: 'nobody@demo.example', password }), 'wrongCredentials')
    await expectFailure(api.signIn({ email: 'inactive@demo.example', password: 'not the password' }), 'wrongCredentials')
    await expectFailure(api.signIn({ email: 'inactive@demo.example', password }), 'accountDeactivated')
    expect(refusals).toEqual([])
  })

  test('a spent refresh token works until its successor is used, and then ends the session', async () => {
    const { api, grant, refusals } = await signIn('seller')
    await api.refresh(grant.refreshToken)
    const retried = await api.refresh(grant.refreshToken)
    await api.refresh(retried.refreshToken)
    expect(await api.getUser()).toEqual(grant.user)

    await expectFailure(api.refresh(grant.refreshToken), 'sessionEnded')
    await expectFailure(api.getCompanies(), 'sessionEnded')
    expect(refusals).toEqual(['sessionEnded'])
  })

  test('a device credential signs in until it is revoked, or its phone signs out', async () => {
    const deviceId = randomUUID()
    const { api, grant } = await signIn('seller', { deviceId })
    const revoked = await api.createDeviceCredential()
    await api.revokeDeviceCredential()
    await expect(api.signIn(revoked)).rejects.toMatchObject({ status: 401 })

    const { deviceCredential } = await api.createDeviceCredential()
    expect((await api.signIn({ deviceCredential })).user).toEqual(grant.user)

    const unlocked = await signIn('seller', { deviceId })
    await api.signOut(unlocked.grant.accessToken)
    await expectFailure(unlocked.api.getUser(), 'sessionEnded')
    await expect(api.signIn({ deviceCredential })).rejects.toMatchObject({ status: 401 })
  })

  test('a new password ends the other sessions, and a mistake signs nobody out', async () => {
    const [session, other] = [await signIn('new-seller'), await signIn('new-seller')]
    const newPassword = 'another invented password'
    await expectFailure(session.api.changePassword({ currentPassword: 'not the password', newPassword }), 'invalidInput', 'currentPassword')
    await expectFailure(session.api.changePassword({ currentPassword: password, newPassword: 'short' }), 'invalidInput', 'newPassword')

    session.grant = await session.api.changePassword({ currentPassword: password, newPassword })
    expect(await session.api.getCompanies()).toHaveLength(1)
    await expectFailure(other.api.getUser(), 'sessionEnded')
    expect(session.refusals).toEqual([])
  })
})
