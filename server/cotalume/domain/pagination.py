"""Pages of a long list."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


@dataclass(frozen=True)
class PageRequest:
    page: int
    page_size: int

    @property
    def offset(self) -> int:
        return (self.page - 1) * self.page_size

    @property
    def limit(self) -> int:
        """The extra row shows whether a next page exists, without counting the whole list."""
        return self.page_size + 1


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_page: int | None


def build_page(rows: Sequence[Item], request: PageRequest) -> Page[Item]:
    """rows were read with the request's offset and limit."""
    next_page = request.page + 1 if len(rows) > request.page_size else None
    return Page(list(rows[: request.page_size]), next_page)
