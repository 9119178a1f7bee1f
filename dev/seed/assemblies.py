"""Assemblies, their results and a bid in each status, recorded through the real services."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine
from dateutil.relativedelta import relativedelta
from faker import Faker

from cotalume.database.assemblies import Assembly
from cotalume.database.bids import Bid
from cotalume.domain.clock import BUSINESS_TIME_ZONE, get_business_date, get_today
from cotalume.services import assemblies, assembly_results, bids
from cotalume.services.bid_management import record_bid_payment
from dev.seed.builders import create_contract, create_member, get_seeded_contract, set_clock_date
from dev.seed.logins import get_login_user

LOCATIONS = {
    "1042": "https://example.com/assembleias/1042",
    "1107": "https://example.com/assembleias/1107",
    "2087": "Av. Central, 900, Curitiba",
}
# The drawn quota, the winning quota and its percent at group 1042's last assemblies, latest first.
MONTHLY_RESULTS = [
    (93, 104, "29.00"),
    (108, 91, "31.00"),
    (102, 110, "34.50"),
    (96, 98, "39.00"),
    (111, 107, "38.00"),
    (109, 103, "41.00"),
]


def schedule_assembly(group_code: str, day: date) -> Assembly:
    start_time = datetime.combine(day, time(19), BUSINESS_TIME_ZONE)
    bid_cutoff = datetime.combine(day - timedelta(days=1), time(18), BUSINESS_TIME_ZONE)
    with set_clock_date(day):
        return assemblies.schedule_assembly(group_code, start_time, bid_cutoff, LOCATIONS[group_code])


def submit_bid(assembly: Assembly, quota_number: int, percent: str, *, is_cancelled: bool = False) -> Bid:
    contract = get_seeded_contract(assembly.group.code, quota_number)
    member_id = contract.approved_member.id
    day = min(get_business_date(assembly.bid_cutoff), get_today()) - timedelta(days=2 if is_cancelled else 1)
    with time_machine.travel(datetime.combine(day, time(10, 42), BUSINESS_TIME_ZONE).timestamp()) as clock:
        bid = bids.submit_bid(member_id, contract.quota_id, assembly.id, Decimal(percent), uuid4())
        if is_cancelled:
            clock.shift(timedelta(minutes=25))
            bids.cancel_bid(member_id, bid.id)
    return bid


def record_result(assembly: Assembly, drawn_numbers: list[int], winning_bid: Bid) -> None:
    winner_numbers = [winning_bid.contract.quota.number]
    assembly_results.record_result(assembly.group.code, get_business_date(assembly.date), drawn_numbers, winner_numbers)


def pay_bid(bid: Bid) -> None:
    record_bid_payment(bid.protocol_number, get_business_date(bid.assembly.date) + timedelta(days=2))


def seed_other_holders() -> None:
    """They have no seller, so that no portfolio changes when their quotas are awarded."""
    faker = Faker("pt_BR")
    faker.seed_instance(1042)
    quotas = [("1042", number) for drawn, winner, _ in MONTHLY_RESULTS for number in (drawn, winner)]
    for group_code, number in [*quotas, ("2087", 358)]:
        holder = create_member(faker.name(), faker.unique.ssn(), f"cota{group_code}-{number}@example.com")
        create_contract(holder, None, group_code, number)


def seed_monthly_results() -> None:
    """Quota 1042/117 cancelled one bid and lost with another at the last assembly, and can bid at the next."""
    next_day = get_today() + timedelta(days=18)
    for months_ago, (drawn_number, winner_number, percent) in enumerate(MONTHLY_RESULTS, start=1):
        assembly = schedule_assembly("1042", next_day - relativedelta(months=months_ago))
        if months_ago == 1:
            submit_bid(assembly, 117, "15.00", is_cancelled=True)
            submit_bid(assembly, 117, "22.50")
        winning_bid = submit_bid(assembly, winner_number, percent)
        record_result(assembly, [drawn_number], winning_bid)
        pay_bid(winning_bid)
    schedule_assembly("1042", next_day)
    schedule_assembly("1042", next_day + relativedelta(months=1))


def seed_unpaid_winning_bid() -> None:
    assembly = schedule_assembly("1107", get_today() - relativedelta(months=5))
    record_result(assembly, [], submit_bid(assembly, 58, "20.00"))
    schedule_assembly("1107", get_today() + timedelta(days=33))


def seed_paid_and_submitted_bids() -> None:
    member = get_login_user("memberWithBids")
    create_contract(member, None, "2087", 211)
    create_contract(member, None, "2087", 212)

    held_assembly = schedule_assembly("2087", get_today() - timedelta(days=3))
    winning_bid = submit_bid(held_assembly, 211, "43.50")
    record_result(held_assembly, [358], winning_bid)
    pay_bid(winning_bid)
    submit_bid(schedule_assembly("2087", get_today() + timedelta(days=27)), 212, "35.00")


def seed_assemblies() -> None:
    seed_other_holders()
    seed_monthly_results()
    seed_unpaid_winning_bid()
    seed_paid_and_submitted_bids()
