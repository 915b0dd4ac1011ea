"""Generated files match their sources."""

import asyncio
import tomllib
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from packaging.requirements import Requirement

from app.export_openapi import OPENAPI_PATH, render_openapi_document
from dev.databases import create_alembic_config, prepare_database

SERVER_DIRECTORY = Path(__file__).parent.parent


def test_openapi_document_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(), (
        "openapi.json is stale: run `python -m app.export_openapi`"
    )


async def test_migrations_match_the_table_models(database_url):
    await asyncio.to_thread(command.check, create_alembic_config(database_url))


async def test_downgrade_removes_every_table(empty_database_url):
    await prepare_database(empty_database_url)
    await asyncio.to_thread(command.downgrade, create_alembic_config(empty_database_url), "base")

    connection = await asyncpg.connect(empty_database_url)
    rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    await connection.close()
    assert [row["tablename"] for row in rows] == ["alembic_version"]


@pytest.mark.parametrize("lock_name", ["requirements.txt", "requirements-dev.txt"])
def test_lock_file_satisfies_pyproject(lock_name):
    pyproject = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())
    declarations = pyproject["project"]["dependencies"]
    if "dev" in lock_name:
        declarations += pyproject["dependency-groups"]["dev"]
    lines = (SERVER_DIRECTORY / lock_name).read_text().splitlines()
    versions = dict(line.split()[0].split("==") for line in lines if line[0].isalpha())

    for requirement in map(Requirement, declarations):
        assert versions[requirement.name] in requirement.specifier
