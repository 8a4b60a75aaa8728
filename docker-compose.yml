# Settings come from .env: see docs/deployment.md.
services:
  mongo:
    image: mongo:8.0
    restart: unless-stopped
    # A replica set with authentication needs a key file, even with one member.
    entrypoint:
      - bash
      - -ec
      - |
        install -m 400 -o mongodb <(head -c 96 /dev/urandom | base64) /etc/replica-set.key
        exec docker-entrypoint.sh "$$@"
      - entrypoint
    command: mongod --replSet credit --keyFile /etc/replica-set.key --bind_ip_all --quiet --slowOpSampleRate 0
    environment:
      MONGO_INITDB_ROOT_USERNAME: root
      MONGO_INITDB_ROOT_PASSWORD: ${MONGO_ROOT_PASSWORD:?}
      MONGO_PASSWORD: ${MONGO_PASSWORD:?}
    healthcheck:
      test: [CMD, mongosh, --quiet, /scripts/ready.js]
      interval: 10s
      start_period: 60s
    volumes:
      - mongo_data:/data/db
      - ./deploy/mongo/createUser.js:/docker-entrypoint-initdb.d/createUser.js:ro
      - ./deploy/mongo/ready.js:/scripts/ready.js:ro
    networks: [database]

  server:
    build:
      context: .
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    # The server gives uploads 60 s to finish.
    stop_grace_period: 70s
    environment:
      MONGODB_URI: mongodb://credit:${MONGO_PASSWORD:?}@mongo/credit?replicaSet=credit
      TOKEN_SECRET: ${TOKEN_SECRET:?}
      ENCRYPTION_KEYS: ${ENCRYPTION_KEYS:?}
      # No port is published, so only nginx reaches the server.
      TRUSTED_PROXIES: uniquelocal
      LOG_LEVEL: ${LOG_LEVEL:-info}
    healthcheck:
      test: [CMD, node, -e, "fetch('http://127.0.0.1:4000/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
      interval: 10s
      # A first start after an upgrade builds indexes before it listens.
      start_period: 10m
    depends_on:
      mongo: { condition: service_healthy }
    networks: [database, proxy]

  nginx:
    image: nginx:stable-alpine
    restart: unless-stopped
    stop_grace_period: 70s
    ports:
      - 443:443
    volumes:
      - ./deploy/nginx.conf:/etc/nginx/conf.d/default.conf:ro
      - ./deploy/tls:/etc/nginx/tls:ro
    depends_on:
      server: { condition: service_healthy, restart: true }
    networks: [proxy]

networks:
  database: { internal: true }
  proxy:

volumes:
  mongo_data:
