"""Groups that are open for sale, and the seller's reservations."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from cotalume.database.quotas import Group
from cotalume.database.reservations import Reservation
from cotalume.domain.clock import get_today
from cotalume.domain.quotas import GroupStatus
from cotalume.domain.reservations import RESERVATION_LIFETIME, ReservationRequest
from cotalume.services.group_management import create_group
from cotalume.services.quotas import get_quota_by_number
from cotalume.services.reservations import expire_reservations, reserve_quotas
from dev.seed.builders import rewind_clock
from dev.seed.logins import get_login_user

FORMING_GROUP_CODE = "4020"
THREE_QUOTA_GROUP_CODE = "4105"


def create_forming_group(code: str, credit_value_cents: int, term_months: int, quota_count: int) -> None:
    group = Group(
        code=code,
        credit_value_cents=credit_value_cents,
        term_months=term_months,
        admin_fee_rate=Decimal("0.15"),
        reserve_fund_rate=Decimal("0.02"),
        start_date=get_today() + timedelta(days=40),
        status=GroupStatus.FORMING,
    )
    create_group(group, quota_count)


def create_reservation(group_code: str, numbers: list[int]) -> Reservation:
    quotas = [get_quota_by_number(group_code, number) for number in numbers]
    request = ReservationRequest(uuid4(), quotas[0].group_id, len(quotas), {quota.id for quota in quotas})
    return reserve_quotas(get_login_user("seller").id, request)


def seed_reservations() -> None:
    create_forming_group(FORMING_GROUP_CODE, 120_000_00, term_months=80, quota_count=160)
    create_forming_group(THREE_QUOTA_GROUP_CODE, 60_000_00, term_months=50, quota_count=3)

    with rewind_clock(RESERVATION_LIFETIME - timedelta(hours=3, minutes=20)):
        create_reservation("1042", [124, 125, 126])
    with rewind_clock(RESERVATION_LIFETIME - timedelta(hours=41)):
        create_reservation("2087", [418])
    with rewind_clock(RESERVATION_LIFETIME + timedelta(days=1)):
        create_reservation("1107", [77, 78])
    expire_reservations()
