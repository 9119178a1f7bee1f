from uuid import uuid4

from cotalume.domain.reservations import ReservationRequest
from cotalume.services.reservations import reserve_quotas
from tests.factories.contracts import GroupFactory, QuotaFactory


def create_available_quotas(count, **group_attributes):
    """Return the quotas of a new group, numbered from 1."""
    group = GroupFactory(**group_attributes)
    return [QuotaFactory(group=group, number=number) for number in range(1, count + 1)]


def create_reservation(seller, quotas):
    quota_ids = {quota.id for quota in quotas}
    return reserve_quotas(seller.id, ReservationRequest(uuid4(), quotas[0].group_id, len(quotas), quota_ids))
