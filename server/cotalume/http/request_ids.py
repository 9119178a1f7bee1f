"""One id per request, shared by nginx's access log, the application's log and the response."""

import logging
import re
from uuid import uuid4

from flask import Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
LOG_FORMAT = "%(asctime)s request_id=%(request_id)s %(levelname)s %(name)s: %(message)s"


def get_request_id() -> str:
    if "request_id" not in g:
        proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
        g.request_id = proxy_request_id if re.fullmatch(r"[0-9a-f]{32}", proxy_request_id) else uuid4().hex
    return str(g.request_id)


def add_request_id_header(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = get_request_id()
    return response


def add_request_id_attribute(record: logging.LogRecord) -> bool:
    record.request_id = get_request_id() if has_request_context() else "-"
    return True


def build_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id_attribute)
    handler.setFormatter(logging.Formatter(LOG_FORMAT, "%Y-%m-%dT%H:%M:%S%z"))
    return handler
