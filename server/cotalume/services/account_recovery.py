"""The back office restores access to an account whose e-mail address was mistyped or lost."""

from sqlalchemy import update

from cotalume.database.base import db
from cotalume.database.details import ProfileChange
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.details import ProfileChangeStatus
from cotalume.services.emails import cancel_user_emails
from cotalume.services.preferences import replace_slip_email
from cotalume.services.sessions import mark_sessions_revoked
from cotalume.services.users import get_user_by_cpf, lock_user

PROFILE_CHANGE_REJECT_REASON = "A administradora atualizou o seu e-mail. Confira os dados e envie de novo."


def mark_pending_change_rejected(user: User) -> None:
    """Its payload holds an earlier e-mail address, which applying it would restore."""
    db.session.execute(
        update(ProfileChange)
        .where(ProfileChange.user_id == user.id, ProfileChange.status == ProfileChangeStatus.PENDING)
        .values(
            status=ProfileChangeStatus.REJECTED,
            reject_reason=PROFILE_CHANGE_REJECT_REASON,
            decided_at=get_current_time(),
        )
    )


def set_email(cpf: str, email: str) -> User:
    """The owner of the previous address may have signed in, so every credential is invalidated."""
    user = lock_user(get_user_by_cpf(cpf).id)
    replace_slip_email(user, email)
    mark_pending_change_rejected(user)
    cancel_user_emails(user.cpf)
    mark_sessions_revoked(user.id)
    user.email = email
    user.password_hash = None
    user.erased_at = None
    db.session.commit()
    return user
