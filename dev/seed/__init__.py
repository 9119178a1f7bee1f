"""Sample data, dated relative to today."""

from cotalume.database.base import db
from dev.seed.assemblies import seed_assemblies
from dev.seed.details import seed_details
from dev.seed.groups import seed_groups
from dev.seed.logins import seed_logins
from dev.seed.portfolio import seed_portfolios
from dev.seed.preferences import seed_preferences
from dev.seed.reservations import seed_reservations
from dev.seed.sales import seed_sales
from dev.seed.slips import seed_slips
from dev.seed.statement import seed_statements


def seed_database() -> None:
    seed_groups()
    seed_logins()
    seed_statements()
    seed_portfolios()
    seed_details()
    seed_preferences()
    seed_slips()
    seed_assemblies()
    seed_reservations()
    seed_sales()
    db.session.commit()
