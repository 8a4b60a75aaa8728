export { shareMongo as default } from '../../backend/__tests__/support/testDatabase'
