"""Keeps stored values out of database errors, which reach the log."""

import re

from sqlalchemy.engine import ExceptionContext

# MySQL quotes the offending value in these messages, and that value can be a CPF.
QUOTED_VALUE_PATTERN = re.compile(r"(Duplicate entry |value: )'.*?'(?= for (key|column) |$)", re.DOTALL)


def redact_driver_error(context: ExceptionContext) -> None:
    for error in (context.original_exception, context.sqlalchemy_exception):
        if error is not None:
            error.args = tuple(
                QUOTED_VALUE_PATTERN.sub(r"\1[redacted]", argument) if isinstance(argument, str) else argument
                for argument in error.args
            )
