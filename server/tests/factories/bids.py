from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from cotalume.database.base import db
from cotalume.domain.clock import get_current_time, get_today
from cotalume.services.assembly_results import record_result
from cotalume.services.bids import submit_bid
from tests.factories.assemblies import AssemblyFactory


def create_bid(contract, assembly=None, percent="25.00"):
    assembly = assembly or AssemblyFactory(group=contract.quota.group)
    return submit_bid(contract.member_id, contract.quota_id, assembly.id, Decimal(percent), uuid4())


def start_assembly(assembly):
    """Move assembly to an hour ago, so that its result can be recorded."""
    assembly.date = get_current_time() - timedelta(hours=1)
    assembly.bid_cutoff = assembly.date - timedelta(hours=1)
    db.session.commit()


def create_winning_bid(contract, percent="25.00"):
    bid = create_bid(contract, percent=percent)
    start_assembly(bid.assembly)
    record_result(contract.quota.group.code, get_today(), [], [contract.quota.number])
    return bid
