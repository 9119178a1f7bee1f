"""The Socket.IO endpoint for live updates."""

from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy.exc import SQLAlchemyError

from cotalume.domain.outages import DatabaseUnavailableError
from cotalume.domain.sessions import InvalidSessionError
from cotalume.services.authentication import authenticate_token
from cotalume.services.events import get_room_name


def accept_connection(auth: object) -> None:
    access_token = str(auth.get("accessToken")) if isinstance(auth, dict) else ""
    try:
        principal = authenticate_token(access_token)
    except InvalidSessionError as error:
        raise ConnectionRefusedError(error.code) from error
    except SQLAlchemyError as error:
        # Any other exception leaves the client without an answer, and it retries only after a refusal.
        raise ConnectionRefusedError(DatabaseUnavailableError.code) from error
    join_room(get_room_name(principal.session_id))
