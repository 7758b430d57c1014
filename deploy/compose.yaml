# One host. See docs/deployment.md.
name: tumako

x-server: &server
  image: tumako-server
  pull_policy: never
  env_file: .env
  environment:
    DATABASE_URL: postgresql://tumako:${POSTGRES_PASSWORD:?}@postgres/tumako
    REDIS_URL: redis://redis:6379/0
    TRUSTED_PROXY_COUNT: 1
  volumes:
    - media:/var/lib/tumako/media
  depends_on:
    migrate:
      condition: service_completed_successfully
  init: true
  restart: unless-stopped
  stop_grace_period: 90s

x-api: &api
  <<: *server
  ulimits:
    nofile: 65536
  healthcheck:
    test:
      - CMD
      - python
      - -c
      - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/ready')
    interval: 10s
    start_period: 30s

x-worker: &worker
  <<: *server
  entrypoint: celery -A tumako.worker worker --without-gossip --without-mingle --without-heartbeat

services:
  nginx:
    image: nginx:stable
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ./nginx:/etc/nginx/tumako:ro
      - ${TLS_DIRECTORY:?}:/etc/nginx/tls:ro
    ulimits:
      nofile: 65536
    depends_on: [api-1, api-2]
    restart: unless-stopped

  api-1: *api
  api-2: *api

  worker:
    <<: *worker
    command: --queues default --concurrency 3

  worker-mtn:
    <<: *worker
    command: --queues mtn --concurrency 8

  worker-airtel:
    <<: *worker
    command: --queues airtel --concurrency 8

  worker-sms:
    <<: *worker
    command: --queues sms --concurrency 1

  beat:
    <<: *server
    command: celery -A tumako.worker beat --schedule /tmp/beat-schedule

  migrate:
    <<: *server
    build:
      context: ../server
      dockerfile: ../deploy/Dockerfile
    command: flask db upgrade
    depends_on:
      postgres:
        condition: service_healthy
    restart: 'no'

  postgres:
    image: postgres:15
    # Releases the locks of a client whose host has failed.
    command: postgres -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5
    environment:
      POSTGRES_USER: tumako
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tumako
      interval: 5s
    restart: unless-stopped

  redis:
    image: redis:7
    command: [redis-server, --save, '']
    restart: unless-stopped

volumes:
  media:
  postgres:
