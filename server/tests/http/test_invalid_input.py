"""Operations and their fields are enumerated from the OpenAPI document, so a new one cannot skip these checks."""

import json
import re
from dataclasses import replace
from pathlib import Path
from uuid import UUID

import pytest
from pydantic.alias_generators import to_snake

from cotalume.http.rate_limits import limiter
from tests.support.client import create_client
from tests.support.operations import (
    ACCESS_BY_ENDPOINT,
    INPUT_BUILDERS,
    OwnedIds,
    build_request,
    create_user_with_both_profiles,
)

DOCUMENT = json.loads((Path(__file__).parents[3] / "api" / "openapi.json").read_bytes())
OPERATIONS = {
    f"{operation['tags'][0]}.{to_snake(operation['operationId'])}": {"path": path, **operation}
    for path, item in DOCUMENT["paths"].items()
    for method, operation in item.items()
    if method != "parameters"
}
BODY_ENDPOINTS = [endpoint for endpoint, operation in OPERATIONS.items() if "requestBody" in operation]
QUERY_ENDPOINTS = [endpoint for endpoint, operation in OPERATIONS.items() if "parameters" in operation]
PATH_ENDPOINTS = [endpoint for endpoint, operation in OPERATIONS.items() if "{" in operation["path"]]

# Every operation's default response covers these.
GENERIC_ERRORS = {(400, "bad_request"), (404, "not_found"), (413, "payload_too_large"), (422, "validation_failed")}
INVALID_VALUES = [
    *(None, True, [[]], {"": {}}),
    *(-1, 2**63, 1e308, "NaN"),
    *("", "\x00", "²٣🙂%", "9" * 5000),
    *(str(UUID(int=0)), "9999-12-31", "0001-01-01T00:00:00+23:59"),
]
INVALID_BODIES = [b"", b"{", b"null", b"[]", b"\xff", b'{"\\ud800": 1}', b"[" * 10_000, b" " * 70_000]
CONTENT_TYPES = ["application/json", "multipart/form-data", "multipart/form-data; boundary=x", "text/plain"]


@pytest.fixture
def user(app):
    return create_user_with_both_profiles()


@pytest.fixture
def client(user, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    return create_client(user)


def list_schema_paths(schema):
    if "$ref" in schema:
        return list_schema_paths(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    return [(key, *path) for key, child in children.items() for path in [(), *list_schema_paths(child)]]


def list_field_paths(operation):
    if "requestBody" not in operation:
        return [(parameter["name"],) for parameter in operation["parameters"]]
    [content] = operation["requestBody"]["content"].values()
    return list_schema_paths(content["schema"])


def replace_field(values, field_path, value):
    if not field_path:
        return value
    key, *remaining_path = field_path
    if key == 0:
        return [replace_field({}, remaining_path, value)]
    return {**values, key: replace_field(values.get(key, {}), remaining_path, value)}


def is_documented(endpoint, response):
    documented_response = OPERATIONS[endpoint]["responses"].get(str(response.status_code))
    if response.status_code < 400:
        return documented_response is not None
    if response.status_code >= 500 or set(response.json) != {"code", "message", "details"}:
        return False
    documented_codes = documented_response.get("description", "").split(", ") if documented_response else []
    return (response.status_code, response.json["code"]) in GENERIC_ERRORS or response.json["code"] in documented_codes


def test_document_has_every_route():
    assert set(OPERATIONS) == set(ACCESS_BY_ENDPOINT)


def test_every_body_has_a_valid_example():
    assert set(BODY_ENDPOINTS) <= set(INPUT_BUILDERS)


@pytest.mark.parametrize("endpoint", BODY_ENDPOINTS + QUERY_ENDPOINTS)
def test_invalid_field_gets_a_documented_response(user, client, endpoint):
    request = build_request(endpoint, OwnedIds(user))
    for field_path in list_field_paths(OPERATIONS[endpoint]):
        for value in INVALID_VALUES:
            response = replace(request, values=replace_field(request.values, field_path, value)).send(client)

            assert is_documented(endpoint, response), f"{field_path=} {value=!r:.40} {response.text=}"
            # An accepted write would turn the remaining requests into replays.
            if response.status_code == 201:
                request = build_request(endpoint, OwnedIds(user))


@pytest.mark.parametrize("endpoint", BODY_ENDPOINTS)
def test_invalid_body_gets_a_documented_response(user, client, endpoint):
    request = build_request(endpoint, OwnedIds(user))
    for content_type in CONTENT_TYPES:
        for body in INVALID_BODIES:
            response = client.open(request.path, method=request.method, data=body, content_type=content_type)

            assert is_documented(endpoint, response), f"{content_type=} {body=!r:.40} {response.text=}"


@pytest.mark.parametrize("endpoint", PATH_ENDPOINTS)
def test_invalid_path_id_gets_a_documented_404(user, client, endpoint):
    request = build_request(endpoint, OwnedIds(user))
    for value in (str(UUID(int=0)), "1", "%00"):
        response = replace(request, path=re.sub(r"{\w+}", value, OPERATIONS[endpoint]["path"])).send(client)

        assert (response.status_code, is_documented(endpoint, response)) == (404, True), f"{value=}"
