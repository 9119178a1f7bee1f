"""Assembly rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto

from pydantic import HttpUrl, ValidationError

from cotalume.domain.errors import ConflictError, InvalidInputError, NotFoundError
from cotalume.domain.formatting import format_datetime, format_number_ranges, format_percent
from cotalume.domain.quotas import QuotaStatus

MAX_LOCATION_LENGTH = 255


class AssemblyStatus(StrEnum):
    SCHEDULED = auto()
    HELD = auto()


class AssemblyNotFoundError(NotFoundError):
    code = "assembly_not_found"
    message_template = "group={group} has no assembly on day={day}"


class DuplicateAssemblyError(ConflictError):
    code = "duplicate_assembly"
    message_template = "group={group} already has an assembly on day={day}"


class AssemblyInPastError(InvalidInputError):
    code = "assembly_in_past"
    message_template = "date={date} is not after now={now}"


class InvalidBidCutoffError(InvalidInputError):
    code = "invalid_bid_cutoff"
    message_template = "bid_cutoff={bid_cutoff} is not before date={date}"


class AssemblyNotStartedError(ConflictError):
    code = "assembly_not_started"
    message_template = "the assembly starts at date={date}, after now={now}"


class AssemblyAlreadyHeldError(ConflictError):
    code = "assembly_already_held"
    message_template = "the assembly already has result={result!r}"


class RepeatedAwardError(InvalidInputError):
    code = "repeated_award"
    message_template = "quota_numbers={quota_numbers} names a quota more than once"


class QuotaNotAwardableError(ConflictError):
    code = "quota_not_awardable"
    message_template = "quota={quota} has status={status} and contemplated_at={contemplated_at}; it cannot be awarded"


@dataclass(frozen=True)
class Award:
    """bid_percent is empty for an award by draw."""

    quota_number: int
    bid_percent: Decimal | None = None


def validate_schedule(start_time: datetime, bid_cutoff: datetime, now: datetime) -> None:
    if start_time <= now:
        raise AssemblyInPastError(date=format_datetime(start_time), now=format_datetime(now))
    if bid_cutoff >= start_time:
        raise InvalidBidCutoffError(bid_cutoff=format_datetime(bid_cutoff), date=format_datetime(start_time))


def is_awardable(status: QuotaStatus, contemplated_at: date | None) -> bool:
    """A paid-off quota takes part in draws until it is contemplated."""
    return contemplated_at is None and status in (QuotaStatus.ACTIVE, QuotaStatus.PAID_OFF)


def parse_online_url(location: str) -> str | None:
    """Return location as a normalized URL if all of it is one http or https address."""
    if " " in location:
        return None
    try:
        return str(HttpUrl(location))
    except ValidationError:
        return None


def format_result(awards: Sequence[Award]) -> str:
    """Return text such as "Sorteio: cota 58. Lance: cota 211, com 43,50%."."""
    sentences = []
    if drawn_numbers := [award.quota_number for award in awards if award.bid_percent is None]:
        noun = "cotas" if len(drawn_numbers) > 1 else "cota"
        sentences.append(f"Sorteio: {noun} {format_number_ranges(drawn_numbers)}.")
    sentences += [
        f"Lance: cota {award.quota_number}, com {format_percent(award.bid_percent)}."
        for award in awards
        if award.bid_percent is not None
    ]
    return " ".join(sentences) or "Nenhuma cota contemplada."
