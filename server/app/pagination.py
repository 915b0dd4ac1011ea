"""Keyset pagination for lists that are ordered by an instant and an id."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, NamedTuple, TypeVar
from uuid import UUID

from fastapi import Depends, Query

from app.schemas import MAX_INSTANT, MIN_INSTANT

Row = TypeVar("Row")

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

    @property
    def fetch_count(self) -> int:
        """One row more than `limit`, which shows whether another page exists."""
        return self.limit + 1

    def split_rows(
        self, rows: Sequence[Row], get_sort_key: Callable[[Row], SortKey]
    ) -> tuple[Sequence[Row], str | None]:
        """Return the rows of this page and the cursor of the next page."""
        if len(rows) <= self.limit:
            return rows, None
        key = get_sort_key(rows[self.limit - 1])
        return rows[: self.limit], f"{(key.instant - MIN_INSTANT) // _MICROSECOND}_{key.id.hex}"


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
