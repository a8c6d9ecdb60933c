import json

import pytest

from app.modules.sync.records import MAX_CONFLICT_ANSWER_COUNT
from app.modules.sync.schemas import MAX_BATCH_RECORD_COUNT, MAX_PAGE_RECORD_COUNT
from dev.sample_records import (
    build_dates,
    build_day,
    build_profile,
    build_push_request,
    build_recap,
    build_swap_option,
    build_task,
)
from tests.support.database import record_statements
from tests.support.server import get_error


def push_days(device, count):
    dates = build_dates(count)
    for index in range(0, count, MAX_BATCH_RECORD_COUNT):
        device.push(days=[build_day(date) for date in dates[index:][:MAX_BATCH_RECORD_COUNT]])


def build_maximal_day(date, character, conflict_answer_count):
    task_text = {"text": character * 120, "reason": character * 160}
    options = [build_swap_option(**task_text)] * 2
    answer = {"field": "eveningHappened", "text": character * 1000}
    return build_day(
        date,
        moodNote=character * 500,
        planInput=character * 500,
        eveningHappened=character * 1000,
        eveningCarry=character * 500,
        dayLine=character * 140,
        reflection=character * 300,
        conflictAnswers=[answer] * conflict_answer_count,
        tasks=[build_task(slot, swapOptions=options, **task_text) for slot in (1, 2, 3)],
    )


def test_pages_hold_every_record_once_across_record_types(device, second_device):
    device.push(recaps=[build_recap(kind="week")])
    push_days(device, MAX_PAGE_RECORD_COUNT)
    device.push(profile=build_profile(), recaps=[build_recap(kind="month")])

    first_page, last_page = second_device.pull(), second_device.pull()

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert (len(first_page["days"]), len(last_page["days"])) == (MAX_PAGE_RECORD_COUNT - 1, 1)
    assert [page["recaps"][0]["kind"] for page in (first_page, last_page)] == ["week", "month"]
    assert [page["profile"] is None for page in (first_page, last_page)] == [True, False]
    assert second_device.since == device.since


def test_exactly_full_page_is_the_last_page(device):
    push_days(device, MAX_PAGE_RECORD_COUNT)

    page = device.pull(since=0)

    assert (len(page["days"]), page["hasMore"]) == (MAX_PAGE_RECORD_COUNT, False)


def test_record_edited_between_pages_arrives_again(device, second_device):
    push_days(device, MAX_PAGE_RECORD_COUNT + 1)
    first_date = second_device.pull()["days"][0]["date"]

    device.push(days=[build_day(first_date, moodNote="Edited")])

    assert second_device.pull()["days"][-1]["moodNote"] == "Edited"


def test_statement_count_does_not_depend_on_the_record_count(server):
    def count_statements(day_count):
        device = server.create_device()
        with record_statements() as statements:
            push_days(device, day_count)
            device.pull(since=0)
        return len(statements)

    assert count_statements(MAX_BATCH_RECORD_COUNT) == count_statements(1) > 0


def test_pull_without_changes_runs_one_statement(device):
    with record_statements() as statements:
        device.pull()

    assert len(statements) == 1


def test_batch_over_the_record_limit_is_refused(device):
    days = [build_day(date) for date in build_dates(MAX_BATCH_RECORD_COUNT + 1)]

    assert get_error(device.send_push(days=days)) == (422, "invalid_request")


def test_full_batch_of_maximum_length_emoji_text_fits_the_body_limit(device):
    dates = build_dates(MAX_BATCH_RECORD_COUNT)
    body = build_push_request(
        device.since,
        device.device_id,
        profile=build_profile(),
        days=[build_maximal_day(date, "😀", conflict_answer_count=3) for date in dates],
        recaps=[
            build_recap(periodStart=date, worked="😀" * 600, suggestion="😀" * 300)
            for date in dates
        ],
    )

    response = device.send("POST", "/sync", content=json.dumps(body, ensure_ascii=False))

    assert (response.status_code, response.json()["rejected"]) == (200, [])


def test_largest_valid_day_fits_the_body_limit(device):
    # JSON escapes a control character as six bytes, the most for any code point.
    day = build_maximal_day("2024-01-15", "\x01", MAX_CONFLICT_ANSWER_COUNT)

    assert device.push(days=[day])["rejected"] == []


def test_last_of_two_records_with_one_key_is_stored(device):
    response = device.push(days=[build_day(moodNote="First"), build_day(moodNote="Second")])

    assert [day["moodNote"] for day in response["days"]] == ["Second"]


@pytest.mark.parametrize(
    "invalid_day",
    [
        build_day(moodNote="😀" * 501),
        build_day(mood=6),
        build_day(state="lapsed"),
        build_day("2024-02-30"),
        build_day("0001-01-01"),
        build_day(updatedAt="0001-01-01T00:00:00+14:00"),
        build_day(tasks=[build_task(1), build_task(2), build_task(2)]),
        "not a record",
        None,
    ],
)
def test_invalid_day_is_reported_and_does_not_block_the_others(device, invalid_day):
    response = device.push(days=[build_day("2024-03-01"), invalid_day, build_day("2024-03-02")])

    assert [day["date"] for day in response["days"]] == ["2024-03-01", "2024-03-02"]
    assert [(record["type"], record["index"]) for record in response["rejected"]] == [("day", 1)]


def test_rejection_names_the_invalid_field(device):
    response = device.push(profile=build_profile(morningTime="25:00"))

    assert response["rejected"] == [
        {"type": "profile", "index": 0, "message": "morningTime: string_pattern_mismatch"}
    ]


def test_batch_without_a_valid_record_keeps_the_revision(device):
    since = device.since

    assert device.push(recaps=[build_recap(moodAvg=float("nan"))])["since"] == since
