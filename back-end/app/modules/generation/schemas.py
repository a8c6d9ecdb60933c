from typing import Annotated

from pydantic import AfterValidator, Field

from app.shared import journal
from app.shared.schemas import ApiModel, CalendarDate


def require_text(value: str) -> str:
    if not value.strip():
        raise ValueError("text must not be blank")
    return value.strip()


NotBlank = AfterValidator(require_text)


class PlanRequest(ApiModel):
    mood: journal.Mood
    mood_note: journal.ShortAnswer
    plan_input: journal.ShortAnswer
    areas_today: journal.Areas
    carry_lines: list[journal.ShortAnswer] = Field(max_length=3)


class PlanTask(ApiModel):
    text: Annotated[journal.TaskText, NotBlank]
    reason: Annotated[journal.TaskReason, NotBlank]
    area: journal.Area
    duration_minutes: journal.DurationMinutes | None = None


class PlanResponse(ApiModel):
    day_line: Annotated[journal.DayLine, NotBlank]
    tasks: tuple[PlanTask, PlanTask, PlanTask]
    alternates: tuple[tuple[PlanTask, PlanTask], tuple[PlanTask, PlanTask]] = Field(
        description="Two alternates for slot 2, then two for slot 3."
    )
    safety_flag: bool = False


class TaskSummary(ApiModel):
    text: journal.TaskText
    area: journal.Area
    outcome: journal.TaskOutcome


class ReflectRequest(ApiModel):
    mood: journal.Mood
    day_line: journal.DayLine
    tasks: list[TaskSummary] = Field(max_length=3)
    evening_happened: journal.LongAnswer
    evening_carry: journal.ShortAnswer


class ReflectResponse(ApiModel):
    reflection: Annotated[journal.Reflection, NotBlank]
    safety_flag: bool = False


class RecapDay(ApiModel):
    date: CalendarDate
    mood: journal.Mood
    areas_today: journal.Areas
    tasks: list[TaskSummary] = Field(max_length=3)
    mood_note: journal.ShortAnswer
    plan_input: journal.ShortAnswer
    evening_happened: journal.LongAnswer
    evening_carry: journal.ShortAnswer


class RecapRequest(ApiModel):
    kind: journal.RecapKind
    days: list[RecapDay] = Field(min_length=1, max_length=31)


class RecapResponse(ApiModel):
    worked: Annotated[journal.RecapWorked, NotBlank]
    suggestion: Annotated[journal.RecapSuggestion, NotBlank]
