"""The route for a member's reminders."""

from cotalume.http.authentication import get_current_user_id
from cotalume.http.routing import Access, Blueprint
from cotalume.http.schemas.reminders import RemindersSchema
from cotalume.services import reminders

blueprint = Blueprint("reminders")


@blueprint.get("/reminders", access=Access.MEMBER)
@blueprint.response(200, RemindersSchema)
def list_reminders() -> reminders.MemberReminders:
    """List the reminders of the next six months by kind, earliest first."""
    return reminders.list_member_reminders(get_current_user_id())
