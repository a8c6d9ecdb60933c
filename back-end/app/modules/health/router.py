from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.shared.context import ContextDependency
from app.shared.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: ContextDependency) -> HealthResponse:
    """Succeeds when the server can query PostgreSQL."""
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
