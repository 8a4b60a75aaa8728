/* global db */
// Run by the MongoDB image on its first start. The server's user reaches its own database and no other.
db.getSiblingDB('credit').createUser({ user: 'credit', pwd: process.env.MONGO_PASSWORD, roles: ['readWrite'] })
