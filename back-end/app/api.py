"""The routes of the API and their OpenAPI document. Neither needs settings."""

from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel

from app.modules.account.router import router as account_router
from app.modules.auth.router import router as auth_router
from app.modules.generation.router import router as generation_router
from app.modules.health.router import router as health_router
from app.modules.sync.router import router as sync_router
from app.modules.sync.schemas import LiveAuthMessage, LiveRevisionMessage
from app.shared.errors import ErrorResponse

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: to_camel(route.name),
)
for module_router in (sync_router, auth_router, account_router, generation_router, health_router):
    router.include_router(module_router)


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(title="Morrow API", version="1.0.0", routes=router.routes)
    # OpenAPI cannot describe a WebSocket, but the app generates its message types from these.
    for message_type in (LiveAuthMessage, LiveRevisionMessage):
        document["components"]["schemas"][message_type.__name__] = message_type.model_json_schema()
    return document
