import socket
from functools import partial
from unittest.mock import Mock

import pytest
from flask import Flask

from cotalume.extensions import init_celery, init_socketio
from cotalume.services.one_time_codes import request_code
from tests.support.client import create_client
from tests.support.database import run_concurrently
from tests.support.deployment import Deployment, build_environment
from tests.support.operations import OwnedIds, build_request, create_user_with_both_profiles
from tests.support.smtp import find_free_port

WRONG_CREDENTIALS = {"identifier": "unknown@example.com", "password": "wrong password", "deviceName": "Moto G"}


@pytest.fixture
def refusing_url():
    return f"redis://127.0.0.1:{find_free_port()}"


@pytest.fixture
def hanging_url():
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"redis://127.0.0.1:{server.getsockname()[1]}"


@pytest.fixture(params=["refusing_url", "hanging_url"])
def redis_outage(request, app, settings, monkeypatch):
    outage_app = Flask(__name__)
    outage_settings = settings.model_copy(update={"redis_url": request.getfixturevalue(request.param)})
    init_celery(outage_app, outage_settings)
    init_socketio(outage_app, outage_settings)
    for name, extension in outage_app.extensions.items():
        monkeypatch.setitem(app.extensions, name, extension)


@pytest.fixture
def deployment(app, settings, hanging_url, tmp_path):
    """The limiter is global, so it needs a process of its own. Without Redis, each worker counts separately."""
    environment = build_environment(
        settings,
        DATABASE_URL=settings.database_url,
        REDIS_URL=hanging_url,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        DOCUMENTS_DIRECTORY=str(tmp_path),
        WEB_CONCURRENCY="1",
    )
    with socket.create_server(("127.0.0.1", 0)) as api_socket:
        deployment = Deployment(environment, tmp_path, api_socket)
        with deployment.start_api():
            yield deployment


@pytest.mark.parametrize(
    "endpoint", ["statement.get_statement", "slips.issue_slip", "sales.submit_sale", "preferences.enable_digital_slip"]
)
def test_request_succeeds_without_redis(redis_outage, endpoint):
    ids = OwnedIds(create_user_with_both_profiles())

    response = build_request(endpoint, ids).send(create_client(ids.user))

    assert response.status_code < 300, response.json


def test_queueing_mail_does_not_wait_to_retry_redis(redis_outage, member, monkeypatch):
    sleep = Mock(side_effect=TimeoutError)
    monkeypatch.setattr("kombu.utils.functional.sleep", sleep)

    request_code(member.cpf)

    sleep.assert_not_called()


def test_mail_queued_without_redis_is_sent_by_the_periodic_task(redis_outage, member, smtp_sink):
    request_code(member.cpf)

    assert [message["To"] for message in smtp_sink.receive_messages()] == [member.email]


def attempt_sign_in(deployment):
    status_code, _ = deployment.send_request("POST", "/auth/login", WRONG_CREDENTIALS)
    return status_code


def test_sign_in_is_rate_limited_without_redis(deployment):
    assert [attempt_sign_in(deployment) for _ in range(11)] == [401] * 10 + [429]


def test_sign_ins_that_time_out_on_redis_together_are_answered(deployment):
    deployment.call_api("GET", "/health")

    assert run_concurrently([partial(attempt_sign_in, deployment)] * 4) == [401] * 4
