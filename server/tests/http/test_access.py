"""Every route is enumerated from the blueprints, so a new route cannot skip these checks."""

from uuid import uuid4

import pytest

from cotalume.http.routing import Access
from tests.support.client import create_client
from tests.support.operations import ACCESS_BY_ENDPOINT, OwnedIds, build_request, create_user_with_both_profiles

# Every other route must refuse another user's ids.
ENDPOINTS_WITHOUT_OWNED_IDS = [
    "assemblies.list_assemblies",
    "deletion.get_deletion_state",
    "deletion.request_deletion",
    "details.cancel_profile_change",
    "details.get_details",
    "details.request_profile_change",
    "portfolio.list_clients",
    "preferences.list_payment_preferences",
    "reminders.list_reminders",
    "reservations.list_available_quotas",
    "reservations.list_open_groups",
    "reservations.list_reservations",
    "sales.get_seller_summary",
    "sales.list_sales",
    "sessions.list_sessions",
    "slips.list_slips",
    "statement.get_statement",
    "users.get_user",
    "users.set_password",
    "users.update_user",
]
# The caller generates these ids, so another user's id is a conflict.
ENDPOINTS_WITH_CLIENT_IDS = ["documents.upload_document", "reservations.reserve_quotas"]


def list_endpoints(*access_levels):
    return sorted(endpoint for endpoint, access in ACCESS_BY_ENDPOINT.items() if access in access_levels)


PROTECTED_ENDPOINTS = list_endpoints(Access.AUTHENTICATED, Access.MEMBER, Access.SELLER)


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


@pytest.mark.parametrize("endpoint", PROTECTED_ENDPOINTS)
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


@pytest.fixture
def ids(app):
    return OwnedIds(create_user_with_both_profiles())


@pytest.fixture
def other_client(app):
    return create_client(create_user_with_both_profiles())


@pytest.mark.parametrize("endpoint", PROTECTED_ENDPOINTS)
def test_route_accepts_the_ids_of_their_owner(ids, endpoint):
    response = build_request(endpoint, ids).send(create_client(ids.user))

    assert response.status_code < 300, response.json


@pytest.mark.parametrize("endpoint", sorted(set(PROTECTED_ENDPOINTS) - set(ENDPOINTS_WITHOUT_OWNED_IDS)))
def test_route_refuses_the_ids_of_another_user(ids, other_client, endpoint):
    response = build_request(endpoint, ids).send(other_client)

    assert response.status_code == (409 if endpoint in ENDPOINTS_WITH_CLIENT_IDS else 404)


def test_routes_without_owned_ids_return_no_id_of_another_user(app, ids, other_client):
    # Every seller sees the open groups.
    arguments = {argument for rule in app.url_map.iter_rules() for argument in rule.arguments} - {"group_id"}
    private_ids = [str(getattr(ids, argument)) for argument in arguments]

    bodies = {
        endpoint: build_request(endpoint, ids).send(other_client).text for endpoint in ENDPOINTS_WITHOUT_OWNED_IDS
    }

    assert [endpoint for endpoint, body in bodies.items() if any(value in body for value in private_ids)] == []


@pytest.mark.parametrize(
    ("endpoint", "field", "expected_code"),
    [
        ("bids.submit_bid", "assemblyId", "bid_assembly_changed"),
        ("sales.submit_sale", "documentIds", "documents_unavailable"),
        ("sales.submit_sale", "quotaIds", "quotas_not_reserved"),
    ],
)
def test_route_refuses_one_id_of_another_user_among_own_ids(ids, endpoint, field, expected_code):
    request = build_request(endpoint, ids)
    request.values[field] = build_request(endpoint, OwnedIds(create_user_with_both_profiles())).values[field]

    assert request.send(create_client(ids.user)).json["code"] == expected_code
