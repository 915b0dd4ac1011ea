"""Assembles the routes and their OpenAPI document."""

from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from app.accounts.router import router as accounts_router
from app.auth.router import router as auth_router
from app.errors import ErrorResponse
from app.feed.router import router as feed_router
from app.health.router import router as health_router
from app.live.router import router as live_router
from app.live.schemas import AuthenticateMessage, LiveMessage
from app.matches.router import router as matches_router
from app.matches.schemas import MatchUpload
from app.notices.router import router as notices_router
from app.rankings.router import router as rankings_router
from app.schedule.router import router as schedule_router
from app.scoreboards.router import router as scoreboards_router
from app.teams.router import router as teams_router

_LIVE_OPERATION = {
    "tags": ["live"],
    "summary": "Open Live Socket",
    "description": "WebSocket. The client sends one AuthenticateMessage and receives LiveMessages.",
    "operationId": "openLiveSocket",
    "responses": {
        "101": {
            "description": "Switching Protocols",
            "content": {
                "application/json": {
                    "schema": {
                        "oneOf": [
                            {"$ref": "#/components/schemas/AuthenticateMessage"},
                            {"$ref": "#/components/schemas/LiveMessage"},
                        ]
                    }
                }
            },
        }
    },
}


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_router() -> APIRouter:
    router = APIRouter(
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Any other error"}},
    )
    for domain_router in (
        health_router,
        auth_router,
        accounts_router,
        matches_router,
        teams_router,
        feed_router,
        schedule_router,
        notices_router,
        scoreboards_router,
        rankings_router,
        live_router,
    ):
        router.include_router(domain_router)
    return router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(
        title="Mezzala API",
        version="1.0.0",
        separate_input_output_schemas=False,
    )
    app.include_router(create_router())
    document = app.openapi()
    # FastAPI does not discover the schemas of WebSocket messages or of a multipart JSON part.
    _, additional = models_json_schema(
        [
            (MatchUpload, "validation"),
            (AuthenticateMessage, "validation"),
            (LiveMessage, "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    schemas = additional["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["paths"]["/live"] = {"get": _LIVE_OPERATION}
    return document
