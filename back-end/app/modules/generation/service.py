from uuid import UUID

from app.modules.generation import prompt, schemas
from app.modules.generation.model_client import ModelClient
from app.shared.errors import ApiError, ErrorCode
from app.shared.journal import Area


def validate_plan(plan: schemas.PlanResponse, areas_today: list[Area]) -> None:
    tasks = [*plan.tasks, *plan.alternates[0], *plan.alternates[1]]
    if any(task.area not in areas_today for task in tasks):
        raise ApiError(ErrorCode.INVALID_MODEL_OUTPUT, "A task's area is not in areasToday")
    if len({task.text.casefold() for task in tasks}) < len(tasks):
        raise ApiError(ErrorCode.INVALID_MODEL_OUTPUT, "Two tasks have the same text")


async def generate_plan(
    model: ModelClient, account_id: UUID, request: schemas.PlanRequest
) -> schemas.PlanResponse:
    plan_prompt = prompt.build_plan_prompt(request)
    plan = await model.generate_output(account_id, plan_prompt, schemas.PlanResponse)
    # The app replaces the tasks of a flagged plan, so a fault in them must not cost it the flag.
    if not plan.safety_flag:
        validate_plan(plan, request.areas_today)
    return plan


async def generate_reflection(
    model: ModelClient, account_id: UUID, request: schemas.ReflectRequest
) -> schemas.ReflectResponse:
    reflection_prompt = prompt.build_reflection_prompt(request)
    return await model.generate_output(account_id, reflection_prompt, schemas.ReflectResponse)


async def generate_recap(
    model: ModelClient, account_id: UUID, request: schemas.RecapRequest
) -> schemas.RecapResponse:
    recap_prompt = prompt.build_recap_prompt(request)
    return await model.generate_output(account_id, recap_prompt, schemas.RecapResponse)
