"""Builds prompts. A user's text is only ever a JSON value in the user message.

The output schemas are written out, not derived from the response models: strict mode needs every
field required, and servers differ on $ref, tuples and length limits.
"""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from app.modules.generation.schemas import PlanRequest, RecapRequest, ReflectRequest
from app.shared.schemas import ApiModel

JsonSchema = dict[str, object]

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
STRING_SCHEMA: JsonSchema = {"type": "string"}
BOOLEAN_SCHEMA: JsonSchema = {"type": "boolean"}


@dataclass(frozen=True)
class Prompt:
    name: str
    instructions: str
    input_json: str
    output_schema: JsonSchema


@cache
def read_instructions(name: str) -> str:
    paths = (PROMPT_DIRECTORY / "common.md", PROMPT_DIRECTORY / f"{name}.md")
    return "\n".join(path.read_text(encoding="utf-8") for path in paths)


def build_object_schema(**properties: JsonSchema) -> JsonSchema:
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


def build_array_schema(item_schema: JsonSchema) -> JsonSchema:
    return {"type": "array", "items": item_schema}


def build_prompt(name: str, request: ApiModel, output_schema: JsonSchema) -> Prompt:
    return Prompt(name, read_instructions(name), request.model_dump_json(), output_schema)


def build_plan_prompt(request: PlanRequest) -> Prompt:
    task_schema = build_object_schema(
        text=STRING_SCHEMA,
        reason=STRING_SCHEMA,
        area={"type": "string", "enum": list(dict.fromkeys(request.areas_today))},
        durationMinutes={"type": "integer"},
    )
    # safetyFlag is first, so that the model decides it before it writes the text.
    output_schema = build_object_schema(
        safetyFlag=BOOLEAN_SCHEMA,
        dayLine=STRING_SCHEMA,
        tasks=build_array_schema(task_schema),
        alternates=build_array_schema(build_array_schema(task_schema)),
    )
    return build_prompt("plan", request, output_schema)


def build_reflection_prompt(request: ReflectRequest) -> Prompt:
    output_schema = build_object_schema(safetyFlag=BOOLEAN_SCHEMA, reflection=STRING_SCHEMA)
    return build_prompt("reflection", request, output_schema)


def build_recap_prompt(request: RecapRequest) -> Prompt:
    output_schema = build_object_schema(worked=STRING_SCHEMA, suggestion=STRING_SCHEMA)
    return build_prompt("recap", request, output_schema)
