"""Keyset pagination. A cursor holds the sort key of the last row of a page."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import ConfigDict, Field, TypeAdapter
from pydantic_core import to_json

from houselights.core.errors import ApiError
from houselights.core.schemas import InputText, Schema, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 4096

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT", bound=tuple[Any, ...])

# Clients can edit a cursor, so each value must be one that PostgreSQL accepts as a parameter.
_KEY_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(InputText),
    int: TypeAdapter(Annotated[int, Field(gt=-(2**31), lt=2**31)]),
    datetime: TypeAdapter(Timestamp),
}


class InvalidCursorError(ApiError):
    status_code = 422
    code = "invalid_cursor"
    message = "This list is out of date. Pull down to refresh it."


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE

    @property
    def fetch_limit(self) -> int:
        """The LIMIT of the query: one extra row shows whether another page follows."""
        return self.limit + 1

    def decode_key(self, key_type: type[KeyT]) -> KeyT | None:
        """Return the sort key to continue after, or None on the first page."""
        return decode_cursor(self.cursor, key_type) if self.cursor else None


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(key: tuple[Any, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


@cache
def _get_key_adapter(key_type: Any) -> TypeAdapter[Any]:
    return TypeAdapter(key_type, config=ConfigDict(allow_inf_nan=False))


def decode_cursor(cursor: str, key_type: type[KeyT]) -> KeyT:
    """Parse `cursor` as `key_type`, for example `tuple[datetime, UUID]`."""
    key_adapter = _get_key_adapter(key_type)
    try:
        key: KeyT = key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        for value in key:
            if value_adapter := _KEY_VALUE_ADAPTERS.get(type(value)):
                value_adapter.validate_python(value)
    except ValueError as error:
        raise InvalidCursorError from error
    return key


def build_page(
    rows: Sequence[RowT],
    page_request: PageRequest,
    *,
    build_item: Callable[[RowT], ItemT],
    get_key: Callable[[RowT], tuple[Any, ...]],
) -> Page[ItemT]:
    """Build a page from rows selected with `LIMIT page_request.fetch_limit`."""
    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > page_request.limit
    return Page(
        items=[build_item(row) for row in page_rows],
        next_cursor=encode_cursor(get_key(page_rows[-1])) if has_next_page else None,
    )
