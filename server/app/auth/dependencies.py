from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.identity import IdentityVerifier
from app.auth.sessions import validate_session
from app.auth.tokens import SessionClaims, TokenPurpose, decode_token
from app.dependencies import Database, get_resources
from app.errors import UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _authenticate_request(
    request: Request, database: Database, credentials: Credentials
) -> SessionClaims:
    if credentials is None:
        raise UnauthorizedError
    resources = get_resources(request)
    now = resources.clock()
    claims = decode_token(resources.settings, TokenPurpose.BEARER, credentials.credentials, now)
    await validate_session(database, claims, now)
    return claims


CurrentSession = Annotated[SessionClaims, Depends(_authenticate_request)]


async def _get_viewer_id(session: CurrentSession) -> UUID:
    return session.account_id


async def _get_identity_verifier(request: Request) -> IdentityVerifier:
    return get_resources(request).identity_verifier


ViewerId = Annotated[UUID, Depends(_get_viewer_id)]
Verifier = Annotated[IdentityVerifier, Depends(_get_identity_verifier)]
