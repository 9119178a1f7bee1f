"""Side effects that wait for the current transaction to commit."""

import logging
from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from cotalume.database.base import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback after the next commit; a rollback discards it. It must not use the session."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def run_callbacks(session: Session) -> None:
    try:
        for callback in session.info.pop(CALLBACKS_KEY, []):
            callback()
    except Exception as error:
        # The data is committed, and callbacks only notify Redis: the app refetches and mail is polled without them.
        logger.warning("after-commit callback failed with %r; skipping the remaining callbacks", error)


@event.listens_for(db.session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)
