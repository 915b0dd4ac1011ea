"""Conversion between API schemas and rows of the match table."""

from typing import Any

from sqlalchemy import Row

from app.matches.schemas import MatchEdit, MatchUpload, StoredMatch


def extract_columns(source: MatchUpload | MatchEdit) -> dict[str, Any]:
    """Flatten the fields that `source` sets into column values."""
    columns = source.model_dump(by_alias=False, exclude_unset=True, exclude={"base_revision"})
    figure_columns: dict[str, Any] = columns.pop("figures", {})
    return columns | figure_columns


def convert_row(row: Row[Any]) -> StoredMatch:
    columns = row._asdict()
    return StoredMatch.model_validate(columns | {"figures": columns})
