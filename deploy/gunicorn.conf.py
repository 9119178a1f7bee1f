"""gunicorn's settings. It reads the worker count from WEB_CONCURRENCY, and nginx writes the access log."""

import gc

wsgi_app = "cotalume.app:create_api_app()"
bind = "0.0.0.0:8000"
# A threaded worker would hold one thread per WebSocket.
worker_class = "gevent"
worker_connections = 4000
# Longer than nginx's upstream keepalive_timeout, so that nginx never reuses a connection that is closing.
keepalive = 75
# Open WebSockets delay every shutdown by this long.
graceful_timeout = 8
# The image's user has no home directory for it.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # Otherwise every full collection scans the objects of all imported modules, and stalls the requests in progress.
    gc.freeze()
