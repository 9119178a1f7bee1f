from cotalume.database.base import db
from cotalume.database.sessions import AuthSession
from cotalume.domain.clock import get_current_time
from cotalume.domain.events import Topic
from cotalume.services.events import get_room_name, publish_invalidation
from tests.factories.contracts import create_contract
from tests.factories.sales import create_sale
from tests.factories.slips import create_balance_slip, pay_slip
from tests.factories.users import MemberFactory
from tests.support.client import create_session_tokens
from tests.support.database import list_rows


def test_payment_notifies_only_the_member_and_the_seller(member, seller, published_events):
    slip = create_balance_slip(create_contract(member, seller))
    create_session_tokens(member)
    create_session_tokens(seller)
    expected_rooms = {get_room_name(session.id) for session in list_rows(AuthSession)}
    create_session_tokens(MemberFactory())

    pay_slip(slip)

    [event] = published_events
    assert set(event["rooms"]) == expected_rooms


def test_payment_of_a_first_slip_updates_the_sellers_sale(seller, seller_client, published_events):
    [slip] = create_sale(seller).first_slips
    published_events.clear()

    pay_slip(slip)

    assert ["sales"] in [event["topics"] for event in published_events]


def test_rollback_discards_the_event(member, member_client, published_events):
    publish_invalidation([member.id], [Topic.STATEMENT])

    db.session.rollback()
    db.session.commit()

    assert published_events == []


def test_revoked_session_receives_no_event(member, member_client, published_events):
    [session] = list_rows(AuthSession)
    session.revoked_at = get_current_time()

    publish_invalidation([member.id], [Topic.STATEMENT])
    db.session.commit()

    assert published_events == []
