# Tapri on one Linux machine. The containers share its network, so that all but Caddy and coturn
# listen on loopback alone, and Caddy sees each caller's own address. Settings come from .env.
name: tapri

x-service: &service
  network_mode: host
  restart: unless-stopped
  logging: { driver: local }

x-server: &server
  <<: *service
  build: { context: .., dockerfile: backend/Dockerfile }
  init: true
  env_file: .env
  volumes: [media:/var/lib/tapri]
  stop_grace_period: 30s
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_healthy }

x-settings: &settings
  DATABASE_URL: postgres://tapri:${POSTGRES_PASSWORD:?}@127.0.0.1:5432/tapri
  REDIS_URL: redis://127.0.0.1:6379
  MEDIA_DIR: /var/lib/tapri
  TRUSTED_PROXIES: 1
  TURN_URLS: ${TURN_URLS:-turn:${TAPRI_DOMAIN}:3478,turn:${TAPRI_DOMAIN}:3478?transport=tcp}

services:
  server-1:
    <<: *server
    environment: { <<: *settings, PORT: 4001, METRICS_PORT: 9401 }

  server-2:
    <<: *server
    environment: { <<: *settings, PORT: 4002, METRICS_PORT: 9402 }

  caddy:
    <<: *service
    image: caddy:2
    environment:
      TAPRI_DOMAIN: ${TAPRI_DOMAIN:?}
      TAPRI_UPSTREAMS: 127.0.0.1:4001 127.0.0.1:4002
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]

  coturn:
    <<: *service
    image: coturn/coturn:4
    command: ['--realm=${TAPRI_DOMAIN:?}', '--static-auth-secret=${TURN_SECRET:?}']
    volumes: [./turnserver.conf:/etc/coturn/turnserver.conf:ro]

  open-meteo:
    <<: *service
    profiles: [weather]
    image: ghcr.io/open-meteo/open-meteo
    command: serve --env production --hostname 127.0.0.1 --port 8080
    environment:
      REMOTE_DATA_DIRECTORY: https://openmeteo.s3.amazonaws.com/data/
      CACHE_SIZE: 8GB
    volumes: [forecasts:/app/data]

  postgres:
    <<: *service
    image: postgres:15
    command: postgres -c listen_addresses=127.0.0.1
    shm_size: 1gb
    environment:
      POSTGRES_USER: tapri
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      # The image would let anyone on loopback in without a password.
      POSTGRES_INITDB_ARGS: --auth-host=scram-sha-256
    volumes: [database:/var/lib/postgresql/data]
    healthcheck: { test: pg_isready --host 127.0.0.1 --username tapri, interval: 5s }

  redis:
    <<: *service
    image: redis:7
    command: [redis-server, --bind, 127.0.0.1, --save, '']
    healthcheck: { test: redis-cli ping, interval: 5s }

volumes:
  certificates:
  database:
  forecasts:
  media:
