"""Every route is enumerated from the blueprints, so a new route cannot skip these checks."""

from uuid import uuid4

import pytest

from cotalume.http import BLUEPRINTS
from cotalume.http.routing import Access

ACCESS_BY_ENDPOINT = {
    endpoint: access for blueprint in BLUEPRINTS for endpoint, access in blueprint.access_by_endpoint.items()
}


def list_endpoints(*access_levels):
    return sorted(endpoint for endpoint, access in ACCESS_BY_ENDPOINT.items() if access in access_levels)


def call_endpoint(client, endpoint):
    [rule] = client.application.url_map.iter_rules(endpoint)
    [method] = rule.methods - {"HEAD", "OPTIONS"}
    _, path = rule.build({argument: uuid4() for argument in rule.arguments})
    return client.open(path, method=method)


def test_only_the_expected_routes_are_public():
    assert list_endpoints(Access.PUBLIC) == [
        "administrator.get_administrator",
        "health.check_health",
        "health.check_readiness",
        "sessions.refresh_session",
        "sessions.request_code",
        "sessions.sign_in",
        "sessions.sign_out",
        "sessions.verify_code",
    ]


def test_every_route_belongs_to_a_blueprint(app):
    assert set(app.view_functions) == set(ACCESS_BY_ENDPOINT)


@pytest.mark.parametrize("endpoint", list_endpoints(Access.AUTHENTICATED, Access.MEMBER, Access.SELLER))
def test_route_without_a_token_returns_401(anonymous_client, endpoint):
    response = call_endpoint(anonymous_client, endpoint)

    assert (response.status_code, response.json["code"]) == (401, "invalid_session")


@pytest.mark.parametrize("endpoint", list_endpoints(Access.MEMBER))
def test_member_route_as_a_seller_returns_403(seller_client, endpoint):
    response = call_endpoint(seller_client, endpoint)

    assert (response.status_code, response.json["code"]) == (403, "role_required")


@pytest.mark.parametrize("endpoint", list_endpoints(Access.SELLER))
def test_seller_route_as_a_member_returns_403(member_client, endpoint):
    response = call_endpoint(member_client, endpoint)

    assert (response.status_code, response.json["code"]) == (403, "role_required")
