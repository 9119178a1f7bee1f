"""The quotas of the test logins."""

from cotalume.domain.quotas import QuotaStatus
from dev.seed.builders import award_quota, create_contract
from dev.seed.logins import get_login_user


def seed_statements() -> None:
    member = get_login_user("member")
    seller = get_login_user("seller")
    other_seller = get_login_user("otherSeller")
    create_contract(member, seller, "2087", 342, overdue_count=2)
    # The slips seed pays this quota's last past installment and the whole of quota 0930/25.
    create_contract(member, seller, "1042", 117, overdue_count=1)
    # The assemblies seed awards this quota.
    create_contract(member, other_seller, "1107", 58)
    award_quota(create_contract(member, other_seller, "0930", 25, overdue_count=2), months_ago=14)

    both_profiles_user = get_login_user("bothProfiles")
    create_contract(both_profiles_user, seller, "3015", 7, overdue_count=1)
    cancelled_contract = create_contract(both_profiles_user, seller, "1107", 71, overdue_count=19)
    cancelled_contract.quota.status = QuotaStatus.CANCELLED
    cancelled_contract.oldest_unpaid_due_date = None
