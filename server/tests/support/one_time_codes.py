"""Signing in by one-time code in tests."""

import re

from tests.support.client import create_client
from tests.support.smtp import get_body


def request_code(identifier):
    return create_client().post("/auth/code", json={"identifier": identifier})


def extract_code(message):
    return re.search(r"Código: (\d{6})", get_body(message)).group(1)


def receive_code(smtp_sink, identifier):
    request_code(identifier)
    return extract_code(smtp_sink.receive_messages()[-1])


def verify_code(identifier, code):
    return create_client().post("/auth/verify", json={"identifier": identifier, "code": code, "deviceName": "Moto G"})


def sign_in_by_code(smtp_sink, identifier):
    access_token = verify_code(identifier, receive_code(smtp_sink, identifier)).json["accessToken"]
    client = create_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client
