from uuid import UUID

from dev.sample_records import build_dates, build_day, build_tombstone
from tests.support.concurrency import run_concurrently
from tests.support.database import run_sql
from tests.support.server import get_error

LATER = "2024-01-15T09:00:00.000Z"


def test_push_with_a_stale_cursor_changes_nothing(device, second_device):
    stored_days = device.push(days=[build_day()])["days"]

    response = second_device.send_push(days=[build_day(updatedAt=LATER)])

    assert get_error(response) == (409, "stale_cursor")
    assert device.pull(since=0)["days"] == stored_days


def test_only_one_of_concurrent_duplicate_pushes_is_applied(device):
    responses = run_concurrently(lambda: device.send_push(days=[build_day()]), 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_revisions_increase_when_the_server_clock_is_behind(device):
    future_revision = device.since + 10**12
    run_sql(
        "UPDATE accounts SET revision = $1 WHERE id = $2", future_revision, UUID(device.account_id)
    )

    days = device.sync(days=[build_day(date) for date in build_dates(3)])["days"]

    assert [day["revision"] - future_revision for day in days] == [1, 2, 3]


def test_losing_record_still_advances_the_revision(device, second_device):
    [stored_day] = device.push(days=[build_day(updatedAt=LATER)])["days"]

    [result] = second_device.sync(days=[build_day()])["days"]

    assert result["id"] == stored_day["id"]
    assert result["revision"] > stored_day["revision"]


def test_two_offline_check_ins_on_one_date_keep_both_answers(device, second_device):
    device.push(days=[build_day(moodNote="From the first phone")])
    second_device.sync(days=[build_day(moodNote="From the second phone", updatedAt=LATER)])

    [day] = device.pull()["days"]

    assert day["moodNote"] == "From the second phone"
    assert day["conflictAnswers"] == [{"field": "moodNote", "text": "From the first phone"}]


def test_edit_based_on_the_stored_revision_is_not_a_conflict(device, second_device):
    [stored_day] = device.push(days=[build_day(updatedAt=LATER)])["days"]
    edited_day = build_day(moodNote="Edited", baseRevision=stored_day["revision"])

    [day] = second_device.sync(days=[edited_day])["days"]

    assert (day["moodNote"], day["conflictAnswers"]) == ("Edited", [])


def test_push_after_a_lost_response_is_not_a_conflict(device):
    device.send_push(days=[build_day(moodNote="First")])

    [day] = device.sync(days=[build_day(moodNote="Edited")])["days"]

    assert (day["moodNote"], day["conflictAnswers"]) == ("Edited", [])


def test_push_after_a_lost_response_to_a_merge_keeps_the_other_answer(device, second_device):
    device.push(days=[build_day(moodNote="From the first phone")])
    day = build_day(moodNote="From the second phone", updatedAt=LATER)
    second_device.sync(days=[day])

    [result] = second_device.sync(days=[day])["days"]

    assert result["conflictAnswers"] == [{"field": "moodNote", "text": "From the first phone"}]


def test_older_offline_edit_does_not_restore_a_deleted_day(device, second_device):
    device.push(days=[build_tombstone(date="2024-01-15", updatedAt=LATER)])

    [day] = second_device.sync(days=[build_day("2024-01-15")])["days"]

    assert day["deleted"] is True
