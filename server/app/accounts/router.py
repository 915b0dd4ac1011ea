from fastapi import APIRouter

from app.accounts import deletion, service
from app.accounts.schemas import Account, AccountProfile
from app.auth.dependencies import ViewerId
from app.dependencies import AppSettings, Database, Now

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(database: Database, viewer_id: ViewerId) -> Account:
    return await service.get_account(database, viewer_id)


@router.put("/me")
async def update_profile(
    database: Database, viewer_id: ViewerId, profile: AccountProfile
) -> Account:
    return await service.update_profile(database, viewer_id, profile)


@router.delete("/me", status_code=204)
async def delete_account(
    database: Database, settings: AppSettings, viewer_id: ViewerId, now: Now
) -> None:
    """Removes every record of the account at once and revokes all its sessions."""
    await deletion.delete_account(database, settings, viewer_id, now)
