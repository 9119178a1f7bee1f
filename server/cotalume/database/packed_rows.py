"""Rows that MySQL packs into one JSON value.

PyMySQL decodes each column and value in Python, which costs several times more than parsing the same rows as JSON.
"""

from typing import Any, TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from cotalume.database.columns import JsonSnapshot

Row = TypeVar("Row", bound=tuple[Any, ...])


def pack_row(row_type: type[Row], *columns: SQLColumnExpression[Any]) -> ColumnElement[Row]:
    """columns follow the order of row_type's fields. JSON has no binary type, so pass an id through HEX()."""
    return func.json_array(*columns, type_=JsonSnapshot(row_type))


def pack_rows(list_type: type[list[Row]], *columns: SQLColumnExpression[Any]) -> ColumnElement[list[Row]]:
    """Aggregate like pack_row. SQL does not define the order of the list."""
    return func.coalesce(func.json_arrayagg(func.json_array(*columns)), "[]", type_=JsonSnapshot(list_type))
