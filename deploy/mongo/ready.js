/* global db, quit, rs */
// The container's health check: forms the one-member replica set once, and succeeds when it takes writes.
db.getSiblingDB('admin').auth(process.env.MONGO_INITDB_ROOT_USERNAME, process.env.MONGO_INITDB_ROOT_PASSWORD)
if (!db.hello().setName) {
  rs.initiate({ _id: 'credit', members: [{ _id: 0, host: 'mongo:27017' }] })
}
quit(db.hello().isWritablePrimary ? 0 : 1)
