import socket

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from cotalume.mail import smtp
from tests.support.smtp import SmtpSink, find_free_port

MESSAGE = b"Subject: Seu boleto\r\n\r\nTexto.\r\n"


def authenticate_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"mailer", b"secret"), handled=False)


@pytest.fixture
def login_server():
    controller = Controller(
        SmtpSink(), "127.0.0.1", find_free_port(), authenticator=authenticate_login, auth_require_tls=False
    )
    controller.start()
    yield controller
    controller.stop()


def send_with_password(settings, port, password):
    overrides = {"smtp_port": port, "smtp_username": "mailer", "smtp_password": SecretStr(password)}
    smtp.send_message(MESSAGE, "marina@example.com", settings.model_copy(update=overrides))


def test_message_is_sent_with_the_right_password(settings, login_server):
    send_with_password(settings, login_server.port, "secret")

    assert [message["Subject"] for message in login_server.handler.messages] == ["Seu boleto"]


@pytest.mark.parametrize(("password", "expected_message"), [("wrong", "535"), ("coração", "must be ASCII")])
def test_unusable_password_is_a_delivery_error(settings, login_server, password, expected_message):
    with pytest.raises(OSError, match=expected_message):
        send_with_password(settings, login_server.port, password)


def test_hanging_server_is_a_delivery_error(settings, monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as server, pytest.raises(OSError, match="timed out"):
        send_with_password(settings, server.getsockname()[1], "secret")
