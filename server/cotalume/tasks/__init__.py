"""Celery tasks. Each one finds its work in the database, so a lost or repeated message is harmless."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

from cotalume.services.deletion import erase_retained_addresses
from cotalume.services.documents import delete_unattached_documents
from cotalume.services.emails import send_due_emails
from cotalume.services.one_time_codes import delete_expired_codes
from cotalume.services.reminder_emails import queue_reminder_emails
from cotalume.services.reservations import expire_reservations

INTERVALS_BY_TASK: dict[Callable[[], object], timedelta] = {
    delete_expired_codes: timedelta(minutes=1),
    delete_unattached_documents: timedelta(hours=1),
    erase_retained_addresses: timedelta(hours=1),
    expire_reservations: timedelta(minutes=1),
    queue_reminder_emails: timedelta(minutes=15),
    send_due_emails: timedelta(seconds=30),
}


def register_periodic_task(app: Flask, celery: Celery, function: Callable[[], object], interval: timedelta) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_task() -> None:
        with app.app_context():
            function()

    # Expiry keeps a stopped worker from coming back to a backlog of identical messages.
    celery.add_periodic_task(interval.total_seconds(), run_task.s(), expires=interval.total_seconds())


def register_tasks(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    for function, interval in INTERVALS_BY_TASK.items():
        register_periodic_task(app, celery, function, interval)
    return celery
