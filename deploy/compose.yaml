name: cotalume

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-application: &application
  <<: *service
  image: cotalume
  pull_policy: never
  init: true
  cap_drop: [ALL]
  env_file: .env
  environment:
    DATABASE_URL: mysql+pymysql://cotalume:${MYSQL_PASSWORD:?set it in .env}@mysql/cotalume
    REDIS_URL: redis://redis:6379/0
    TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
  volumes:
    - documents:/var/lib/cotalume/documents
  depends_on:
    mysql:
      condition: service_healthy
    redis:
      condition: service_healthy

services:
  nginx:
    <<: *service
    image: nginx:1.28-alpine
    # IPv4 only: Docker proxies IPv6 to an IPv4 network, which hides the client's address.
    ports: ["0.0.0.0:443:443"]
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./tls:/etc/nginx/tls:ro
    depends_on:
      api:
        condition: service_healthy
        # nginx resolves the API's address only when it starts.
        restart: true

  api:
    <<: *application
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    healthcheck:
      test: [CMD, python, -c, "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health/ready')"]
      interval: 10s
      timeout: 5s
      start_period: 30s

  worker:
    <<: *application
    command: celery --app cotalume.worker worker --pool threads --concurrency 4
    stop_grace_period: 1m

  beat:
    <<: *application
    command: celery --app cotalume.worker beat --scheduler celery.beat:Scheduler

  backoffice:
    <<: *application
    profiles: [backoffice]
    restart: "no"
    # Its output holds personal data.
    logging:
      driver: none
    entrypoint: [python, -m, cotalume]
    working_dir: /exchange
    volumes:
      - documents:/var/lib/cotalume/documents
      - ./exchange:/exchange

  mysql:
    <<: *service
    image: mysql:8.4
    command: --innodb-buffer-pool-size=${MYSQL_BUFFER_POOL_SIZE:-1G} --max-connections=500
    stop_grace_period: 1m
    environment:
      MYSQL_DATABASE: cotalume
      MYSQL_USER: cotalume
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?set it in .env}
      MYSQL_RANDOM_ROOT_PASSWORD: "yes"
      MYSQL_ROOT_HOST: localhost
    volumes:
      - mysql:/var/lib/mysql
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 10s
      start_period: 2m

  # It holds no data that needs a backup: only task messages, live updates and rate limit counters.
  redis:
    <<: *service
    image: redis:7.4-alpine
    command: [redis-server, --save, ""]
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 10s

volumes:
  documents:
  mysql:
