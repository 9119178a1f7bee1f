"""Reads one page of a query."""

from sqlalchemy import Select, func, select

from cotalume.database.base import db
from cotalume.domain.pagination import Item, Page, PageRequest


def fetch_page(query: Select[Item], request: PageRequest) -> Page[Item]:
    total_count = db.session.scalars(select(func.count()).select_from(query.order_by(None).subquery())).one()
    items = db.session.scalars(query.limit(request.page_size).offset(request.offset))
    return Page(list(items), total_count, request)
