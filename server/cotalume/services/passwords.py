"""Setting, resetting and changing a password."""

from cotalume.database.base import db
from cotalume.database.sessions import AuthSession
from cotalume.domain.clock import get_current_time
from cotalume.domain.passwords import PASSWORD_RESET_WINDOW, CurrentPasswordRequiredError, WrongPasswordError
from cotalume.mail.passwords import build_password_changed_content
from cotalume.services.emails import queue_email
from cotalume.services.password_hashes import hash_password, verify_password
from cotalume.services.sessions import lock_session_user, mark_sessions_revoked


def authorize_password_change(session: AuthSession, current_password: str | None) -> None:
    if session.user.password_hash is None:
        return
    if current_password is not None:
        if not verify_password(current_password, session.user.password_hash):
            raise WrongPasswordError
    elif not session.is_started_by_code or get_current_time() >= session.created_at + PASSWORD_RESET_WINDOW:
        raise CurrentPasswordRequiredError


def set_password(session: AuthSession, new_password: str, current_password: str | None) -> None:
    user = lock_session_user(session)
    authorize_password_change(session, current_password)
    if user.has_password and user.email is not None:
        content = build_password_changed_content(user.name, session.device_name, get_current_time())
        queue_email(user.email, content, recipient_cpf=user.cpf)
    user.password_hash = hash_password(new_password)
    mark_sessions_revoked(user.id, AuthSession.id != session.id)
    db.session.commit()
