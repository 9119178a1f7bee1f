"""Reads the outcome of payments."""

from cotalume.domain.clock import get_today
from cotalume.services.installments import fetch_installments
from cotalume.services.payment_exceptions import list_exceptions


def get_installment(contract, seq):
    return fetch_installments(contract, get_today())[seq - 1]


def list_open_exceptions():
    return [(exception.reason, exception.unapplied_cents) for exception in list_exceptions(is_closed=False)]
