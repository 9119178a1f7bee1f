"""gunicorn's settings for `npm run dev`."""

import signal

wsgi_app = "dev.api:app"
worker_class = "gevent"
control_socket_disable = True
reload = True
# Open WebSockets delay every reload by this long.
graceful_timeout = 2


def post_worker_init(worker: object) -> None:
    """Ctrl-C sends SIGINT to every process, and the master then sends SIGQUIT to its worker.

    A gevent worker that handles both raises the second SystemExit during shutdown, which prints a traceback.
    """
    signal.signal(signal.SIGINT, signal.SIG_IGN)
