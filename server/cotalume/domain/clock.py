"""The server clock. Instants are UTC; business dates are those of São Paulo."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("America/Sao_Paulo")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def get_today() -> date:
    return get_business_date(get_current_time())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE)
