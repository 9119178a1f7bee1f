"""API clients for tests."""

from flask import current_app
from flask.testing import FlaskClient

from cotalume.database.base import db
from cotalume.database.sessions import AuthSession
from cotalume.services.tokens import create_tokens


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as in production.

    The test's session commits before the request and reloads its objects after it.
    """

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def create_session_tokens(user):
    session = AuthSession(user=user, device_name="Test phone")
    db.session.add(session)
    db.session.commit()
    return create_tokens(session, generation=1)


def create_client(user=None):
    """Return a client signed in as user. Its token lasts 15 minutes, so create it after moving the clock."""
    client = current_app.test_client()
    if user is not None:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_tokens(user).access_token}"
    return client
