"""SQLAlchemy models, one module per area."""

from importlib import import_module
from pkgutil import iter_modules


def import_models() -> None:
    """Register every table, so that foreign keys resolve and Alembic sees the whole schema."""
    for module in iter_modules(__path__):
        import_module(f"{__name__}.{module.name}")
