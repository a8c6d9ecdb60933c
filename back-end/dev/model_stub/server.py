"""A chat-completions server with canned output and failure modes."""

import asyncio
from collections import Counter
from typing import Literal
from uuid import UUID

from fastapi import FastAPI, HTTPException
from pydantic import AliasPath, BaseModel, Field

from app.modules.generation.schemas import PlanRequest, RecapRequest, ReflectRequest
from app.shared.schemas import ApiModel
from dev.model_stub.outputs import build_plan, build_recap, build_reflection

StubMode = Literal["normal", "malformed", "delay", "error", "safety_flag"]

# Longer than the app's 20-second deadline and the server's MODEL_TIMEOUT_SECONDS.
DELAY_SECONDS = 30


class CompletionRequest(BaseModel):
    user: UUID
    output_name: Literal["plan", "reflection", "recap"] = Field(
        validation_alias=AliasPath("response_format", "json_schema", "name")
    )
    input_json: str = Field(validation_alias=AliasPath("messages", -1, "content"))


def build_output(request: CompletionRequest, *, is_flagged: bool) -> ApiModel:
    match request.output_name:
        case "plan":
            plan_request = PlanRequest.model_validate_json(request.input_json)
            return build_plan(plan_request, is_flagged=is_flagged)
        case "reflection":
            reflect_request = ReflectRequest.model_validate_json(request.input_json)
            return build_reflection(reflect_request, is_flagged=is_flagged)
        case "recap":
            return build_recap(RecapRequest.model_validate_json(request.input_json))


def build_completion(content: str) -> dict[str, object]:
    message = {"role": "assistant", "content": content, "refusal": None}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }


class ModelStub:
    """An account_id of None stands for the default mode, and for the total request count."""

    def __init__(self, delay_seconds: float = DELAY_SECONDS) -> None:
        self._delay_seconds = delay_seconds
        self._mode_by_account_id: dict[UUID | None, StubMode] = {None: "normal"}
        self._request_counts: Counter[UUID | None] = Counter()

    def get_mode(self, account_id: UUID | None) -> StubMode:
        return self._mode_by_account_id.get(account_id, self._mode_by_account_id[None])

    def set_mode(self, mode: StubMode, account_id: UUID | None) -> None:
        self._mode_by_account_id[account_id] = mode

    def get_request_count(self, account_id: UUID | None) -> int:
        return self._request_counts[account_id]

    def create_app(self) -> FastAPI:
        app = FastAPI(openapi_url=None)
        app.post("/chat/completions")(self._create_completion)
        return app

    async def _create_completion(self, request: CompletionRequest) -> dict[str, object]:
        self._request_counts.update([request.user, None])
        mode = self.get_mode(request.user)
        if mode == "error":
            raise HTTPException(500, "The stub is in error mode")
        if mode == "delay":
            await asyncio.sleep(self._delay_seconds)
        content = build_output(request, is_flagged=mode == "safety_flag").model_dump_json()
        return build_completion(content[: len(content) // 2] if mode == "malformed" else content)
