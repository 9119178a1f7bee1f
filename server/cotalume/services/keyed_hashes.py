"""Hashes of values that are few enough to enumerate, such as CPFs and 6-digit codes."""

import hmac

from cotalume.config import get_settings
from cotalume.domain.sessions import normalize_identifier


def calculate_keyed_hash(text: str) -> str:
    return hmac.new(get_settings().secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


def hash_identifier(identifier: str) -> str:
    return calculate_keyed_hash(f"identifier:{normalize_identifier(identifier)}")
