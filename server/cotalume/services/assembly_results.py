"""The back office records which quotas an assembly awarded."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from cotalume.database.assemblies import Assembly
from cotalume.database.base import db
from cotalume.database.bids import Bid
from cotalume.database.contracts import Contract
from cotalume.database.quotas import Quota
from cotalume.domain.assemblies import (
    AssemblyNotStartedError,
    AssemblyStatus,
    Award,
    QuotaNotAwardableError,
    RepeatedAwardError,
    is_awardable,
)
from cotalume.domain.bids import BidNotSubmittedError, BidStatus
from cotalume.domain.clock import get_current_time
from cotalume.domain.formatting import format_datetime
from cotalume.domain.quotas import QuotaStatus
from cotalume.services.assemblies import get_assembly, lock_scheduled_assembly, publish_assembly_change
from cotalume.services.bids import cancel_contract_bids
from cotalume.services.contracts import get_current_contract
from cotalume.services.events import publish_contract_change
from cotalume.services.quotas import get_quota_by_number, lock_quotas


def list_competing_bids(assembly: Assembly) -> Sequence[Bid]:
    query = select(Bid).where(Bid.assembly_id == assembly.id, Bid.status == BidStatus.SUBMITTED)
    return db.session.scalars(query.options(joinedload(Bid.contract).joinedload(Contract.quota))).all()


def decide_bids(assembly: Assembly, winner_numbers: Sequence[int]) -> list[Award]:
    bids_by_number = {bid.contract.quota.number: bid for bid in list_competing_bids(assembly)}
    if missing_numbers := set(winner_numbers) - set(bids_by_number):
        raise BidNotSubmittedError(quota=min(missing_numbers))

    for number, bid in bids_by_number.items():
        bid.status = BidStatus.WINNER if number in winner_numbers else BidStatus.LOST
    return [Award(number, bids_by_number[number].percent) for number in sorted(winner_numbers)]


def award_quota(quota: Quota, day: date) -> None:
    contract = get_current_contract(quota)
    if not is_awardable(quota.status, contract.contemplated_at):
        raise QuotaNotAwardableError(quota=quota.number, status=quota.status, contemplated_at=contract.contemplated_at)
    contract.contemplated_at = day
    if quota.status == QuotaStatus.ACTIVE:
        quota.status = QuotaStatus.CONTEMPLATED

    # The member may have bid for the following assembly before this result was recorded.
    cancel_contract_bids(contract)
    publish_contract_change(contract)


def record_result(group_code: str, day: date, drawn_numbers: Sequence[int], winner_numbers: Sequence[int]) -> Assembly:
    """drawn_numbers and winner_numbers are the numbers of the quotas awarded by draw and by bid."""
    awarded_numbers = [*drawn_numbers, *winner_numbers]
    if len(set(awarded_numbers)) != len(awarded_numbers):
        raise RepeatedAwardError(quota_numbers=awarded_numbers)

    assembly = get_assembly(group_code, day)
    awarded_quotas = [get_quota_by_number(group_code, number) for number in awarded_numbers]
    bidding_quota_ids = {bid.contract.quota_id for bid in list_competing_bids(assembly)}
    lock_quotas(bidding_quota_ids | {quota.id for quota in awarded_quotas})
    lock_scheduled_assembly(assembly)
    if (now := get_current_time()) < assembly.date:
        raise AssemblyNotStartedError(date=format_datetime(assembly.date), now=format_datetime(now))

    assembly.status = AssemblyStatus.HELD
    assembly.awards = [Award(number) for number in sorted(drawn_numbers)] + decide_bids(assembly, winner_numbers)
    for quota in awarded_quotas:
        award_quota(quota, day)
    publish_assembly_change(assembly.group)
    db.session.commit()
    return assembly
