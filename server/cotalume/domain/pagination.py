"""Pages of a long list."""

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


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    total_count: int
    request: PageRequest

    @property
    def next_page(self) -> int | None:
        has_more = self.request.offset + self.request.page_size < self.total_count
        return self.request.page + 1 if has_more else None
