"""The server clock in SQL conditions."""

from datetime import datetime, timedelta

from sqlalchemy import BindParameter, bindparam

from cotalume.database.columns import UtcDateTime
from cotalume.domain.clock import get_current_time


def bind_current_time(offset: timedelta = timedelta()) -> BindParameter[datetime]:
    """The clock is read at each execution, so a statement that is built once can hold this parameter."""
    return bindparam(None, callable_=lambda: get_current_time() + offset, type_=UtcDateTime)
