from cotalume.services import statement


def test_responses_forbid_caching(member_client):
    assert member_client.get("/quotas").headers["Cache-Control"] == "no-store"


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json == {"code": "not_found", "message": "Not Found", "details": {}}


def test_validation_error_names_the_fields(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"identifier": "01234567890"})

    assert response.status_code == 422
    assert set(response.json["details"]["fields"]) == {"password", "deviceName"}


def test_malformed_json_returns_400(member_client):
    response = member_client.post("/slips", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_body_over_64_kb_returns_413(member_client):
    response = member_client.post("/slips", json={"padding": "x" * 64 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_page_size_over_100_returns_422(member_client):
    assert member_client.get("/slips?pageSize=101").status_code == 422


def test_unexpected_exception_hides_its_message(member_client, monkeypatch):
    monkeypatch.setattr(statement, "get_member_statement", lambda member_id: 1 / 0)

    response = member_client.get("/quotas")

    assert response.json == {"code": "internal_error", "message": "Internal Server Error", "details": {}}
