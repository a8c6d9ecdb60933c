"""A client for any server that speaks the chat-completions protocol."""

import asyncio
from typing import Annotated, Literal, TypeVar
from uuid import UUID

import httpx
from fastapi import Depends, Request
from pydantic import BaseModel, Field, ValidationError

from app.modules.generation.prompt import Prompt
from app.shared.errors import ApiError, ErrorCode, describe_validation_error
from app.shared.schemas import ApiModel
from app.shared.settings import Settings

OutputT = TypeVar("OutputT", bound=ApiModel)


class CompletionMessage(BaseModel):
    content: str
    refusal: Literal[""] | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def parse_output(response_body: bytes, output_type: type[OutputT]) -> OutputT:
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
        if choice.finish_reason in ("length", "content_filter"):
            raise ApiError(ErrorCode.INVALID_MODEL_OUTPUT, f"finish_reason: {choice.finish_reason}")
        # Some servers ignore response_format, and their models wrap JSON in a Markdown fence.
        content = choice.message.content.strip().strip("`").removeprefix("json")
        return output_type.model_validate_json(content)
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_MODEL_OUTPUT, describe_validation_error(error)) from error


class ModelClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = httpx.create_ssl_context()

    async def generate_output(
        self, account_id: UUID, prompt: Prompt, output_type: type[OutputT]
    ) -> OutputT:
        if self._settings.model_base_url is None:
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE, "MODEL_BASE_URL is not set")
        json_schema = {"name": prompt.name, "strict": True, "schema": prompt.output_schema}
        response_body = await self._post_completion(
            {
                "model": self._settings.model_name,
                "messages": [
                    {"role": "system", "content": prompt.instructions},
                    {"role": "user", "content": prompt.input_json},
                ],
                "response_format": {"type": "json_schema", "json_schema": json_schema},
                "store": False,
                "user": str(account_id),
            }
        )
        return parse_output(response_body, output_type)

    async def _post_completion(self, body: dict[str, object]) -> bytes:
        try:
            async with (
                asyncio.timeout(self._settings.model_timeout_seconds),
                self._create_http_client() as http_client,
            ):
                response = await http_client.post("chat/completions", json=body)
        except (httpx.HTTPError, TimeoutError) as error:
            message = f"The model request failed with {type(error).__name__}"
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE, message) from error
        if not response.is_success:
            message = f"The model server returned status {response.status_code}"
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE, message)
        return response.content

    def _create_http_client(self) -> httpx.AsyncClient:
        """One client per call: a shared pool scans all of its connections on every request."""
        api_key = self._settings.model_api_key
        return httpx.AsyncClient(
            base_url=str(self._settings.model_base_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
            verify=self._tls_context,
            # httpx times each read separately, so _post_completion sets one overall deadline.
            timeout=None,
        )


async def get_model_client(request: Request) -> ModelClient:
    model_client: ModelClient = request.state.model_client
    return model_client


ModelClientDependency = Annotated[ModelClient, Depends(get_model_client)]
