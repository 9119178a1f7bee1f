"""Keeps CPU-bound calls from stalling the gevent loop that serves every request of a worker."""

from collections.abc import Callable
from functools import cache
from typing import ParamSpec, TypeVar

from gevent import monkey
from gevent.threadpool import ThreadPool

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def is_api_worker() -> bool:
    """Commands and tasks do not run on gevent, and have no requests to delay."""
    return monkey.is_module_patched("socket")


@cache
def get_thread_pool() -> ThreadPool:
    """One thread per worker, because each thread keeps the 19 MiB that a password hash needs."""
    return ThreadPool(maxsize=1)


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """function may run without the application context, so it cannot use the database session."""
    return get_thread_pool().apply(function, args, kwargs) if is_api_worker() else function(*args, **kwargs)
