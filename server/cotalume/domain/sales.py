"""Sale rules. Drafts and sales pending sync exist only on the seller's phone."""

from enum import StrEnum, auto


class SaleStatus(StrEnum):
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()
