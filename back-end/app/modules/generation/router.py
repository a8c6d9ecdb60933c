from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from app.modules.auth.dependencies import IdentityDependency
from app.modules.generation import schemas, service
from app.modules.generation.model_client import ModelClientDependency
from app.shared.context import ContextDependency
from app.shared.rate_limit import RateLimit, consume_rate_limit

router = APIRouter(tags=["generation"])


async def authorize_model_call(identity: IdentityDependency, context: ContextDependency) -> UUID:
    max_call_count = context.settings.model_calls_per_account_per_day
    limit = RateLimit("model_calls_per_account", max_call_count, timedelta(days=1))
    async with context.database.connect() as connection:
        await consume_rate_limit(connection, limit, str(identity.account_id))
    return identity.account_id


AuthorizedAccountId = Annotated[UUID, Depends(authorize_model_call)]


@router.post("/plan")
async def generate_plan(
    body: schemas.PlanRequest, account_id: AuthorizedAccountId, model: ModelClientDependency
) -> schemas.PlanResponse:
    return await service.generate_plan(model, account_id, body)


@router.post("/reflect")
async def generate_reflection(
    body: schemas.ReflectRequest, account_id: AuthorizedAccountId, model: ModelClientDependency
) -> schemas.ReflectResponse:
    return await service.generate_reflection(model, account_id, body)


@router.post("/recap")
async def generate_recap(
    body: schemas.RecapRequest, account_id: AuthorizedAccountId, model: ModelClientDependency
) -> schemas.RecapResponse:
    return await service.generate_recap(model, account_id, body)
