export default () => globalThis.stopSharedMongo()
