"""Entry point of the Celery worker and beat."""

from cotalume.app import create_verified_app
from cotalume.tasks import register_tasks

celery = register_tasks(create_verified_app())
