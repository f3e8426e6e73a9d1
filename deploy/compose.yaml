# Never built or run: see docs/deploying.md. One Linux machine, clips in a volume.
name: live-video-meeting

services:
  app:
    build: { context: .., dockerfile: deploy/Dockerfile }
    # Live video wants the machine's own UDP ports.
    network_mode: host
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
    volumes: [clips:/data]
    env_file: .env
    environment:
      HOST: 127.0.0.1
      TRUST_PROXY: 127.0.0.1
      DATA_DIR: /data
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@127.0.0.1/postgres
      REDIS_URL: redis://127.0.0.1
      RELAY_PUBLIC_ADDRESS: ${RELAY_PUBLIC_ADDRESS:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      FIRST_MODERATOR: ${FIRST_MODERATOR:?}
      OPERATOR_NAME: ${OPERATOR_NAME:?}
      OPERATOR_CONTACT: ${OPERATOR_CONTACT:?}

  proxy:
    image: caddy:2
    network_mode: host
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to 127.0.0.1:3000
    volumes: [certificates:/data]

  postgres:
    image: postgres:15
    restart: unless-stopped
    ports: ['127.0.0.1:5432:5432']
    volumes: [database:/var/lib/postgresql/data]
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    ports: ['127.0.0.1:6379:6379']
    command: [redis-server, --save, '', --tcp-keepalive, '15']

volumes:
  certificates:
  clips:
  database:
