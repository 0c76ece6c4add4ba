"""Statements over more values than PostgreSQL's 32,767 bind parameters allow."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, any_, insert, literal
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from houselights.core.models import Base


def build_any_filter(column: QueryableAttribute[Any], values: Iterable[Any]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter. Negate it with `~`."""
    return column.bool_op("=")(any_(literal(list(values), ARRAY(column.type))))


async def insert_rows(
    db_session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert rows that all have the same keys. An empty sequence inserts nothing."""
    if rows:
        await db_session.execute(insert(model).execution_options(render_nulls=True), rows)
