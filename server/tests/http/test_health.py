from sqlalchemy import create_engine

from cotalume.database.base import READ_ONLY_BIND_KEY, db
from tests.support.smtp import find_free_port


def test_readiness_reports_both_dependencies(anonymous_client):
    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json) == (200, {"isDatabaseAvailable": True, "isRedisAvailable": True})


def test_readiness_without_the_database_returns_503(anonymous_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setitem(db.engines, READ_ONLY_BIND_KEY, create_engine(f"mysql+pymysql://127.0.0.1:{find_free_port()}"))

        assert anonymous_client.get("/health/ready").status_code == 503


def test_api_is_ready_without_redis(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{find_free_port()}")

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json["isRedisAvailable"]) == (200, False)
