"""Probes of the services that the API depends on."""

import logging
from dataclasses import dataclass

from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from cotalume.config import get_settings
from cotalume.database.base import db
from cotalume.extensions import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Readiness:
    is_database_available: bool
    is_redis_available: bool


def probe_database() -> bool:
    try:
        return db.session.scalar(select(1)) == 1
    except SQLAlchemyError as error:
        logger.warning("the database is unavailable: %s", error)
        return False


def probe_redis() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except RedisError as error:
        logger.warning("Redis is unavailable: %s", error)
        return False


def check_readiness() -> Readiness:
    return Readiness(probe_database(), probe_redis())
