"""Conflict resolution. It is pure, and it runs only on the server."""

from app.modules.sync.records import (
    AnswerField,
    ConflictAnswer,
    Day,
    RecordT,
    Task,
    truncate_conflict_answers,
)


def resolve_conflict(
    stored: RecordT | None, incoming: RecordT, base_revision: int | None
) -> RecordT:
    """Returns the record to store. It has the revision of `incoming`, whichever record wins."""
    if (
        stored is None
        or stored.revision == base_revision
        or stored.writer_device_id == incoming.writer_device_id
    ):
        return incoming

    is_incoming_newer = incoming.updated_at > stored.updated_at
    winner, loser = (incoming, stored) if is_incoming_newer else (stored, incoming)
    changes: dict[str, object] = {"revision": incoming.revision, "writer_device_id": None}
    if isinstance(winner, Day) and isinstance(loser, Day):
        changes = dict(merge_days(winner, loser)) | changes
    return winner.model_copy(update=changes)


def merge_days(winner: Day, loser: Day) -> Day:
    """Returns `winner` with what only `loser` has."""
    merged = winner.model_copy()
    if loser.state == "closed" and winner.state != "closed":
        merged.state = loser.state
        merged.evening_happened = loser.evening_happened
        merged.evening_carry = loser.evening_carry
        merged.reflection = loser.reflection
    merged.tasks = [
        merge_tasks(winner_task, loser_task, is_day_closed=merged.state == "closed")
        for winner_task, loser_task in zip(winner.tasks, loser.tasks, strict=True)
    ]
    merged.conflict_answers = collect_conflict_answers(merged, winner, loser)
    merged.safety_flag = winner.safety_flag or loser.safety_flag
    return merged


def merge_tasks(winner: Task, loser: Task, *, is_day_closed: bool) -> Task:
    if loser.outcome == "done" and winner.outcome != "done":
        return loser
    if is_day_closed and winner.outcome == "open":
        return winner.model_copy(update={"outcome": "not_happened"})
    return winner


def get_answers(day: Day) -> dict[AnswerField, str]:
    return {
        "moodNote": day.mood_note,
        "planInput": day.plan_input,
        "eveningHappened": day.evening_happened,
        "eveningCarry": day.evening_carry,
    }


def collect_conflict_answers(merged: Day, winner: Day, loser: Day) -> list[ConflictAnswer]:
    merged_answers = get_answers(merged)
    earlier_answers = [
        (answer.field, answer.text) for day in (winner, loser) for answer in day.conflict_answers
    ]
    replaced_answers = [
        (field, text)
        for day in (winner, loser)
        for field, text in get_answers(day).items()
        if not merged_answers[field].startswith(text)
    ]
    unique_answers = dict.fromkeys(earlier_answers + replaced_answers)
    return truncate_conflict_answers(
        [ConflictAnswer(field=field, text=text) for field, text in unique_answers]
    )
