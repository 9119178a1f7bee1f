import logging
import re

import pytest

from cotalume.http.request_ids import build_log_handler
from cotalume.services import statement

PROXY_REQUEST_ID = "0123456789abcdef0123456789abcdef"


def test_response_repeats_the_proxys_request_id(anonymous_client):
    response = anonymous_client.get("/quotas", headers={"X-Request-ID": PROXY_REQUEST_ID})

    assert response.headers["X-Request-ID"] == PROXY_REQUEST_ID


@pytest.mark.parametrize("headers", [{}, {"X-Request-ID": "012.345.678-90"}])
def test_missing_or_malformed_request_id_is_replaced(anonymous_client, headers):
    response = anonymous_client.get("/health", headers=headers)

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_unexpected_exception_is_logged_with_the_request_id(member_client, monkeypatch, capsys):
    monkeypatch.setattr(logging.getLogger("cotalume"), "handlers", [build_log_handler()])
    monkeypatch.setattr(statement, "get_member_statement", lambda member_id: 1 / 0)

    response = member_client.get("/quotas")

    assert f"request_id={response.headers['X-Request-ID']} ERROR" in capsys.readouterr().err
