"""Reads one page of a query."""

from sqlalchemy import Select

from cotalume.database.base import db
from cotalume.domain.pagination import Item, Page, PageRequest, build_page


def fetch_page(query: Select[Item], request: PageRequest) -> Page[Item]:
    return build_page(db.session.scalars(query.limit(request.limit).offset(request.offset)).all(), request)
