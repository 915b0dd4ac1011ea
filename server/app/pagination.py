"""Keyset pagination for lists that are ordered by an instant and an id."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from app.schemas import MAX_INSTANT, MIN_INSTANT

Item = TypeVar("Item")

_MICROSECOND = timedelta(microseconds=1)


class SortKey(NamedTuple):
    instant: datetime
    id: UUID


MIN_SORT_KEY = SortKey(MIN_INSTANT, UUID(int=0))
MAX_SORT_KEY = SortKey(MAX_INSTANT, UUID(int=0))


@dataclass(frozen=True)
class PageRequest:
    cursor: SortKey | None
    limit: int

    def build_parameters(self, initial_cursor: SortKey) -> dict[str, object]:
        """SQL parameters for one row more than `limit`, which shows whether a next page exists."""
        cursor = self.cursor or initial_cursor
        return {
            "cursor_instant": cursor.instant,
            "cursor_id": cursor.id,
            "row_count": self.limit + 1,
        }

    def split_items(
        self, items: list[Item], get_sort_key: Callable[[Item], SortKey]
    ) -> tuple[list[Item], str | None]:
        """Return the items of this page and the cursor of the next page."""
        if len(items) <= self.limit:
            return items, None
        key = get_sort_key(items[self.limit - 1])
        return items[: self.limit], f"{(key.instant - MIN_INSTANT) // _MICROSECOND}_{key.id.hex}"


async def parse_page_request(
    cursor: Annotated[
        str | None,
        Query(pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$", description="`nextCursor` of the last page"),
    ] = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 15,
) -> PageRequest:
    if cursor is None:
        return PageRequest(None, limit)
    microseconds, row_id = cursor.split("_")
    return PageRequest(SortKey(MIN_INSTANT + int(microseconds) * _MICROSECOND, UUID(row_id)), limit)


Page = Annotated[PageRequest, Depends(parse_page_request)]
