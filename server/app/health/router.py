from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import Database
from app.errors import ErrorCode, describe_errors
from app.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthStatus(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """Succeeds while the process serves requests."""
    return HealthStatus(status="ok")


@router.get("/ready", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
async def get_readiness(database: Database) -> HealthStatus:
    """Succeeds while the database answers."""
    await database.exec(select(1))
    return HealthStatus(status="ok")
