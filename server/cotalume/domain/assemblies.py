"""Assembly rules."""

from enum import StrEnum, auto


class AssemblyStatus(StrEnum):
    SCHEDULED = auto()
    HELD = auto()
