name: yelpaze

x-container: &container
  read_only: true
  tmpfs: [/tmp]
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }

x-server: &server
  <<: *container
  build: .
  init: true
  extra_hosts: ['host.docker.internal:host-gateway']
  environment:
    DATABASE_URL: ${DATABASE_URL:?set it in .env}
    SIGNING_KEY: ${SIGNING_KEY:?set it in .env}
    TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:?set it in .env}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    PUSH_RELAY_URL: ${PUSH_RELAY_URL:-}
    IOS_BUNDLE_ID: ${IOS_BUNDLE_ID:-}

services:
  migrate:
    <<: *server
    command: [yelpaze, migrate]
    healthcheck: { disable: true }

  api:
    <<: *server
    restart: unless-stopped
    stop_grace_period: 20s
    # Only the reverse proxy on this machine may connect, because X-Forwarded-For is trusted.
    ports: ['127.0.0.1:8000:8000']
    depends_on:
      migrate: { condition: service_completed_successfully }

  worker:
    <<: *server
    command: [yelpaze, worker]
    # The worker can exit with code 0 when it loses PostgreSQL, so on-failure is not enough.
    restart: unless-stopped
    stop_grace_period: 60s
    healthcheck: { disable: true }
    depends_on:
      migrate: { condition: service_completed_successfully }

  # The relay has no authentication, so it publishes no port.
  relay:
    <<: *container
    profiles: [push]
    image: appleboy/gorush:1.23.0
    restart: unless-stopped
    command: [-c, /etc/relay/config.yml]
    volumes: ['./relay:/etc/relay:ro']
