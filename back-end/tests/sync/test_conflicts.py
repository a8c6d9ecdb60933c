from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from app.modules.sync.conflicts import get_answers, resolve_conflict
from app.modules.sync.records import MAX_CONFLICT_ANSWER_COUNT, PushedDay
from app.modules.sync.repository import day_repository
from dev.sample_records import build_day, build_task, build_tombstone

OLDER, NEWER = "2024-01-15T08:00:00.000Z", "2024-01-15T09:00:00.000Z"


def parse_record(record, **server_fields):
    defaults = {"revision": 1, "writerDeviceId": uuid4()}
    return day_repository.adapter.validate_python(record | defaults | server_fields)


def resolve_concurrent_edits(stored, incoming):
    return resolve_conflict(parse_record(stored), parse_record(incoming, revision=2), None)


def merge_days(winner, loser):
    return resolve_concurrent_edits(
        build_day(updatedAt=OLDER, **loser), build_day(updatedAt=NEWER, **winner)
    )


def build_tasks(*outcomes):
    return [build_task(slot, outcome=outcome) for slot, outcome in enumerate(outcomes, 1)]


def get_conflict_answers(day):
    return [(answer.field, answer.text) for answer in day.conflict_answers]


def is_pushable(day):
    return bool(PushedDay.model_validate(day.model_dump(mode="json") | {"baseRevision": 2}))


def test_newer_record_wins():
    assert merge_days(winner={"mood": 5}, loser={"mood": 1}).mood == 5


def test_stored_record_wins_a_tie():
    assert resolve_concurrent_edits(build_day(mood=1), build_day(mood=5)).mood == 1


def test_merged_record_has_no_writer_device():
    assert merge_days(winner={}, loser={}).writer_device_id is None


def test_newer_tombstone_deletes_a_day():
    tombstone = build_tombstone(date="2024-01-15", updatedAt=NEWER)

    assert resolve_concurrent_edits(build_day(updatedAt=OLDER), tombstone).deleted is True


def test_newer_day_replaces_a_tombstone():
    tombstone = build_tombstone(date="2024-01-15", updatedAt=OLDER)

    assert resolve_concurrent_edits(tombstone, build_day(updatedAt=NEWER)).deleted is False


def test_closed_loser_provides_the_state_evening_answers_and_reflection():
    evening = {"eveningHappened": "Rain", "eveningCarry": "Rest", "reflection": "A quiet day"}

    day = merge_days(winner={}, loser={"state": "closed", **evening})

    assert day.state == "closed"
    assert evening.items() <= day.model_dump().items()


def test_evening_answer_of_an_unclosed_winner_becomes_a_conflict_answer():
    day = merge_days(
        winner={"eveningHappened": "Sun"}, loser={"state": "closed", "eveningHappened": "Rain"}
    )

    assert get_conflict_answers(day) == [("eveningHappened", "Sun")]


def test_task_done_only_by_the_loser_is_kept_with_its_swap_options():
    loser_tasks = build_tasks("open", "done", "done")
    winner_tasks = build_tasks("open", "open", "done")

    day = merge_days(winner={"tasks": winner_tasks}, loser={"tasks": loser_tasks})

    expected_tasks = [winner_tasks[0], loser_tasks[1], winner_tasks[2]]
    assert day.model_dump(mode="json")["tasks"] == expected_tasks


def test_open_tasks_of_a_closed_result_become_not_happened():
    day = merge_days(
        winner={"tasks": build_tasks("done", "open", "open")}, loser={"state": "closed"}
    )

    assert [task.outcome for task in day.tasks] == ["done", "not_happened", "not_happened"]


def test_answer_that_the_winner_extends_is_not_a_conflict_answer():
    day = merge_days(winner={"moodNote": "Tired, but fine"}, loser={"moodNote": "Tired"})

    assert day.conflict_answers == []


def test_conflict_answers_of_both_days_are_kept_without_duplicates():
    first, second, third = ({"field": "moodNote", "text": text} for text in "ABC")

    day = merge_days(
        winner={"conflictAnswers": [first, second]},
        loser={"conflictAnswers": [second, third], "moodNote": "A"},
    )

    assert day.model_dump()["conflictAnswers"] == [first, second, third]


def test_safety_flag_of_the_loser_is_kept():
    assert merge_days(winner={}, loser={"safetyFlag": True}).safety_flag is True


def test_merge_of_full_conflict_answer_lists_is_pushable_and_keeps_the_new_answer():
    def build_answers(field):
        return [{"field": field, "text": str(index)} for index in range(MAX_CONFLICT_ANSWER_COUNT)]

    day = merge_days(
        winner={"conflictAnswers": build_answers("moodNote")},
        loser={"conflictAnswers": build_answers("planInput"), "eveningHappened": "x" * 1000},
    )

    assert is_pushable(day)
    assert get_conflict_answers(day)[-1] == ("eveningHappened", "x" * 1000)


answer_texts = st.text("ab", max_size=2)
outcomes = st.sampled_from(["open", "done", "not_happened"])
days = st.builds(
    build_day,
    state=st.sampled_from(["morning_done", "closed"]),
    updatedAt=st.sampled_from([OLDER, NEWER]),
    moodNote=answer_texts,
    planInput=answer_texts,
    eveningHappened=answer_texts,
    eveningCarry=answer_texts,
    tasks=st.builds(build_tasks, outcomes, outcomes, outcomes),
)


@given(days, days)
def test_merge_loses_no_answer(stored, incoming):
    day = resolve_concurrent_edits(stored, incoming)

    for field, merged_text in get_answers(day).items():
        for text in (stored[field], incoming[field]):
            assert merged_text.startswith(text) or (field, text) in get_conflict_answers(day)


@given(days, days)
def test_merged_day_is_pushable(stored, incoming):
    assert is_pushable(resolve_concurrent_edits(stored, incoming))
