"""Journal field types that sync and generation share. Lengths are in Unicode code points."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from app.shared.schemas import Sanitized


class Area(StrEnum):
    BODY = "Body"
    MIND = "Mind"
    WORK = "Work"
    HOME = "Home"
    PEOPLE = "People"
    MONEY = "Money"
    CREATIVITY = "Creativity"
    REST = "Rest"


Mood = Literal[1, 2, 3, 4, 5]
TaskOutcome = Literal["open", "done", "not_happened"]
RecapKind = Literal["week", "month"]

Areas = Annotated[list[Area], Field(min_length=1, max_length=4)]
DurationMinutes = Annotated[int, Field(ge=1, le=15)]

ShortAnswer = Annotated[str, Field(max_length=500), Sanitized]
LongAnswer = Annotated[str, Field(max_length=1000), Sanitized]
DayLine = Annotated[str, Field(max_length=140), Sanitized]
Reflection = Annotated[str, Field(max_length=300), Sanitized]
TaskText = Annotated[str, Field(max_length=120), Sanitized]
TaskReason = Annotated[str, Field(max_length=160), Sanitized]
RecapWorked = Annotated[str, Field(max_length=600), Sanitized]
RecapSuggestion = Annotated[str, Field(max_length=300), Sanitized]
