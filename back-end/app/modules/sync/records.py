"""The records that sync. A Pushed* record comes from a device and a Synced* one goes to it."""

from typing import Annotated, Literal, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator

from app.shared import journal
from app.shared.schemas import ApiModel, CalendarDate, Revision, Sanitized, Timestamp

MAX_CONFLICT_ANSWER_COUNT = 200

AnswerField = Literal["moodNote", "planInput", "eveningHappened", "eveningCarry"]
WallClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class SwapOption(ApiModel):
    id: UUID
    text: journal.TaskText
    reason: journal.TaskReason
    area: journal.Area
    duration_minutes: journal.DurationMinutes | None


class Task(SwapOption):
    slot: Literal[1, 2, 3]
    swappable: bool
    swapped: bool
    outcome: journal.TaskOutcome
    swap_options: list[SwapOption] = Field(max_length=2)


class ConflictAnswer(ApiModel):
    field: AnswerField
    text: journal.LongAnswer


def truncate_conflict_answers(answers: list[ConflictAnswer]) -> list[ConflictAnswer]:
    """Keeps the latest. A device appends answers too, so rejecting a longer list would block it."""
    return answers[-MAX_CONFLICT_ANSWER_COUNT:]


class Record(ApiModel):
    updated_at: Timestamp

    def get_key(self) -> tuple[object, ...]:
        """The record's natural key: its primary key without the account id."""
        raise NotImplementedError


class PushedRecord(Record):
    base_revision: Revision | None = Field(
        description="The revision at which the device last received this key, or null."
    )


class SyncedRecord(Record):
    revision: Revision
    writer_device_id: UUID | None = Field(default=None, exclude=True)


RecordT = TypeVar("RecordT", bound=SyncedRecord)


class Profile(Record):
    id: UUID
    areas: journal.Areas
    morning_time: WallClockTime
    evening_time: WallClockTime
    health_enabled: bool
    model_consent: bool | None
    timezone: Annotated[str, Field(max_length=64), Sanitized]
    created_at: Timestamp

    def get_key(self) -> tuple[object, ...]:
        return ()


class DayKey(Record):
    date: CalendarDate

    def get_key(self) -> tuple[object, ...]:
        return (self.date,)


class Day(DayKey):
    deleted: Literal[False]
    id: UUID
    state: Literal["morning_done", "closed"]
    mood: journal.Mood
    mood_note: journal.ShortAnswer
    plan_input: journal.ShortAnswer
    areas_today: journal.Areas
    day_line: journal.DayLine
    evening_happened: journal.LongAnswer
    evening_carry: journal.ShortAnswer
    reflection: journal.Reflection
    safety_flag: bool
    conflict_answers: Annotated[list[ConflictAnswer], AfterValidator(truncate_conflict_answers)]
    tasks: list[Task] = Field(min_length=3, max_length=3)

    @field_validator("tasks")
    @classmethod
    def sort_tasks_by_slot(cls, tasks: list[Task]) -> list[Task]:
        if len({task.slot for task in tasks}) != len(tasks):
            raise ValueError("tasks must have slots 1, 2 and 3")
        return sorted(tasks, key=lambda task: task.slot)


class RecapKey(Record):
    kind: journal.RecapKind
    period_start: CalendarDate

    def get_key(self) -> tuple[object, ...]:
        return self.kind, self.period_start


class Recap(RecapKey):
    deleted: Literal[False]
    id: UUID
    period_end: CalendarDate
    worked: journal.RecapWorked
    suggestion: journal.RecapSuggestion
    days_checked_in: int = Field(ge=0, le=31)
    tasks_done: int = Field(ge=0, le=31 * 3)
    mood_avg: Annotated[float, Field(ge=1, le=5)] | None
    generated_at: Timestamp


class Tombstone(Record):
    deleted: Literal[True]


class PushedProfile(Profile, PushedRecord): ...


class PushedDay(Day, PushedRecord): ...


class PushedDayTombstone(DayKey, Tombstone, PushedRecord): ...


class PushedRecap(Recap, PushedRecord): ...


class PushedRecapTombstone(RecapKey, Tombstone, PushedRecord): ...


class SyncedProfile(Profile, SyncedRecord): ...


class SyncedDay(Day, SyncedRecord): ...


class SyncedDayTombstone(DayKey, Tombstone, SyncedRecord): ...


class SyncedRecap(Recap, SyncedRecord): ...


class SyncedRecapTombstone(RecapKey, Tombstone, SyncedRecord): ...
