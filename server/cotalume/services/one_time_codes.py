"""Signing in with a code sent by e-mail."""

import hmac
from collections.abc import Sequence
from time import monotonic, sleep

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from cotalume.database.base import db
from cotalume.database.emails import OutgoingEmail
from cotalume.database.one_time_codes import OneTimeCode
from cotalume.database.sessions import AuthSession
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.one_time_codes import (
    CODE_LIFETIME,
    MAX_CODE_ATTEMPTS,
    CodeAttemptsExceededError,
    CodeExpiredError,
    WrongCodeError,
    generate_one_time_code,
)
from cotalume.mail.one_time_codes import build_code_content
from cotalume.services.emails import cancel_unsent_emails, lock_idle_emails, queue_email
from cotalume.services.keyed_hashes import calculate_keyed_hash, hash_identifier
from cotalume.services.sessions import add_session
from cotalume.services.tokens import SessionTokens
from cotalume.services.users import find_user_by_identifier, lock_user_by_identifier

DELETION_BATCH_SIZE = 500
# Longer than queueing the e-mail takes, so that the response time does not reveal which identifiers have an account.
MIN_CODE_REQUEST_SECONDS = 0.15


def hash_code(code: str, user: User | None) -> str:
    """The hash includes the recipient, so changing or erasing the e-mail address invalidates the code."""
    recipient = f"{user.id}:{user.email}" if user else ""
    return calculate_keyed_hash(f"code:{code}:{recipient}")


def cancel_code_emails(stored_codes: Sequence[OneTimeCode]) -> None:
    if email_ids := [stored_code.email_id for stored_code in stored_codes if stored_code.email_id is not None]:
        cancel_unsent_emails(OutgoingEmail.id.in_(lock_idle_emails(email_ids)))


def replace_code(identifier: str) -> None:
    """The new code is sent only if the identifier has an account."""
    user = find_user_by_identifier(identifier)
    code = generate_one_time_code()
    identifier_hash = hash_identifier(identifier)
    values = {"code_hash": hash_code(code, user), "attempt_count": 0, "expires_at": get_current_time() + CODE_LIFETIME}
    db.session.execute(
        insert(OneTimeCode).values(identifier_hash=identifier_hash, **values).on_duplicate_key_update(values)
    )

    stored_code = db.session.get_one(OneTimeCode, identifier_hash)
    cancel_code_emails([stored_code])
    if user is not None and user.email is not None:
        stored_code.email = queue_email(user.email, build_code_content(user.name, code), recipient_cpf=user.cpf)


def request_code(identifier: str) -> None:
    deadline = monotonic() + MIN_CODE_REQUEST_SECONDS
    replace_code(identifier)
    db.session.commit()
    sleep(max(0, deadline - monotonic()))


def lock_usable_code(identifier: str) -> OneTimeCode:
    stored_code = db.session.get(OneTimeCode, hash_identifier(identifier), with_for_update=True, populate_existing=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise CodeExpiredError
    if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError(max_attempts=MAX_CODE_ATTEMPTS)
    return stored_code


def verify_code(identifier: str, code: str, device_name: str) -> SessionTokens:
    stored_code = lock_usable_code(identifier)
    user = lock_user_by_identifier(identifier)
    if user is not None and hmac.compare_digest(stored_code.code_hash, hash_code(code, user)):
        db.session.delete(stored_code)
        tokens = add_session(AuthSession(user=user, device_name=device_name, is_started_by_code=True))
        db.session.commit()
        return tokens

    stored_code.attempt_count += 1
    db.session.commit()
    if stored_code.attempt_count == MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError(max_attempts=MAX_CODE_ATTEMPTS)
    raise WrongCodeError(remaining_attempt_count=MAX_CODE_ATTEMPTS - stored_code.attempt_count)


def delete_expired_codes() -> None:
    """Cancelling their mail keeps a delivery retry from sending a code that no longer works."""
    query = select(OneTimeCode).where(OneTimeCode.expires_at <= get_current_time()).with_for_update(skip_locked=True)
    while stored_codes := db.session.scalars(query.limit(DELETION_BATCH_SIZE)).all():
        cancel_code_emails(stored_codes)
        identifier_hashes = [stored_code.identifier_hash for stored_code in stored_codes]
        db.session.execute(delete(OneTimeCode).where(OneTimeCode.identifier_hash.in_(identifier_hashes)))
        db.session.commit()
