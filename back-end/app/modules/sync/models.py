"""The tables of synced records. Content columns are null exactly when the row is a tombstone."""

import datetime as dt
from uuid import UUID

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import BigInteger, Column, Field, ForeignKeyConstraint, Index, SQLModel, String


def build_revision_index(table_name: str) -> Index:
    """The index for paging. Its predicate is always true, but only a revision filter implies it.

    Without the predicate, stale statistics make PostgreSQL choose this index over the primary key
    for foreign key checks, and each inserted task then scans all of its account's days.
    """
    return Index(
        f"ix_{table_name}_revision",
        "account_id",
        "revision",
        postgresql_where="revision IS NOT NULL",
    )


class RecordRow(SQLModel):
    account_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    revision: int = Field(sa_type=BigInteger)
    updated_at: dt.datetime
    writer_device_id: UUID | None


class ProfileRow(RecordRow, table=True):
    __tablename__ = "profiles"

    id: UUID
    areas: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    morning_time: str
    evening_time: str
    health_enabled: bool
    model_consent: bool | None
    timezone: str
    created_at: dt.datetime


class DayRow(RecordRow, table=True):
    __tablename__ = "days"
    __table_args__ = (build_revision_index(__tablename__),)

    date: dt.date = Field(primary_key=True)
    deleted: bool
    id: UUID | None
    state: str | None
    mood: int | None
    mood_note: str | None
    plan_input: str | None
    areas_today: list[str] | None = Field(sa_column=Column(ARRAY(String)))
    day_line: str | None
    evening_happened: str | None
    evening_carry: str | None
    reflection: str | None
    safety_flag: bool | None
    conflict_answers: list[dict[str, str]] | None = Field(sa_type=JSONB)


class TaskContentRow(SQLModel):
    account_id: UUID = Field(primary_key=True)
    date: dt.date = Field(primary_key=True)
    slot: int = Field(primary_key=True)
    id: UUID
    text: str
    reason: str
    area: str
    duration_minutes: int | None


class TaskRow(TaskContentRow, table=True):
    __tablename__ = "tasks"
    __table_args__ = (
        ForeignKeyConstraint(
            ["account_id", "date"], ["days.account_id", "days.date"], ondelete="CASCADE"
        ),
    )

    swappable: bool
    swapped: bool
    outcome: str


class SwapOptionRow(TaskContentRow, table=True):
    __tablename__ = "swap_options"
    __table_args__ = (
        ForeignKeyConstraint(
            ["account_id", "date", "slot"],
            ["tasks.account_id", "tasks.date", "tasks.slot"],
            ondelete="CASCADE",
        ),
    )

    option_index: int = Field(primary_key=True)


class RecapRow(RecordRow, table=True):
    __tablename__ = "recaps"
    __table_args__ = (build_revision_index(__tablename__),)

    kind: str = Field(primary_key=True)
    period_start: dt.date = Field(primary_key=True)
    deleted: bool
    id: UUID | None
    period_end: dt.date | None
    worked: str | None
    suggestion: str | None
    days_checked_in: int | None
    tasks_done: int | None
    mood_avg: float | None
    generated_at: dt.datetime | None


RECORD_TABLES = (ProfileRow, DayRow, RecapRow)
