"""The codes by which operators name groups and sellers."""

import re


def parse_code(text: str, max_length: int) -> str:
    code = text.strip().upper()
    if len(code) > max_length or not re.fullmatch(r"[A-Z0-9][A-Z0-9-]*", code):
        raise ValueError(f"code={text!r} must have 1 to {max_length} letters, digits or hyphens")
    return code


def normalize_code(code: str) -> str:
    """Return the form in which codes are compared. Spreadsheets save 0930 as 930, so those are one code."""
    return code.upper().lstrip("0")
