import pytest
from flask import Flask
from flask_limiter.util import get_remote_address

from cotalume.http import trust_proxies


@pytest.mark.parametrize(("proxy_count", "expected"), [(0, "127.0.0.1"), (1, "203.0.113.7"), (2, "198.51.100.1")])
def test_client_address_is_the_last_one_that_a_trusted_proxy_wrote(proxy_count, expected):
    app = Flask(__name__)
    app.get("/")(get_remote_address)
    trust_proxies(app, proxy_count)

    response = app.test_client().get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert response.text == expected
