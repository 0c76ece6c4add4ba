"""A paged select that is built once, because building a statement costs more than running it."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Integer, Row, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.database import fetch_rows

FETCH_LIMIT = bindparam("fetch_limit", type_=Integer)


class KeysetQuery:
    """Orders `statement` by `key_columns`, which together must be unique."""

    def __init__(
        self,
        statement: Select[Any],
        *key_columns: SQLColumnExpression[Any],
        is_descending: bool = False,
    ) -> None:
        key = tuple_(*key_columns)
        self._last_key_parameters = [
            bindparam(f"last_key_{index}", type_=column.type)
            for index, column in enumerate(key.clauses)
        ]
        last_key = tuple_(*self._last_key_parameters)
        order = [column.desc() if is_descending else column for column in key_columns]
        self._first_page = statement.order_by(*order).limit(FETCH_LIMIT)
        self._next_page = self._first_page.where(
            key < last_key if is_descending else key > last_key
        )

    async def fetch_rows(
        self,
        db_session: AsyncSession,
        parameters: Mapping[str, Any],
        last_key: Sequence[Any] | None,
        fetch_limit: int,
    ) -> Sequence[Row[Any]]:
        """Return the rows after `last_key`, or the first rows if it is None."""
        values = {**parameters, "fetch_limit": fetch_limit}
        if last_key is None:
            return await fetch_rows(db_session, self._first_page, values)
        for parameter, value in zip(self._last_key_parameters, last_key, strict=True):
            values[parameter.key] = value
        return await fetch_rows(db_session, self._next_page, values)
