"""Keeps CPU-bound calls from stalling the gevent loop that serves every request of a worker."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """function runs without the application context, so it cannot use the database session."""
    return gevent.get_hub().threadpool.apply(function, args, kwargs)
