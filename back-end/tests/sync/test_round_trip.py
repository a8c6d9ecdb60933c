from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_records import build_day, build_profile, build_recap, build_task, build_tombstone


def remove_revisions(record):
    return {name: value for name, value in record.items() if "revision" not in name.lower()}


def test_new_account_has_an_empty_page_with_a_positive_cursor(device):
    page = device.pull(since=0)

    assert (page["profile"], page["days"], page["recaps"], page["hasMore"]) == (None, [], [], False)
    assert page["since"] > 0


def test_day_reaches_another_device_unchanged(device, second_device):
    day = build_day(
        moodNote="Ça va 🌧️ 100% 'fine'; \\ \"quoted\"\n",
        conflictAnswers=[{"field": "planInput", "text": "Another answer"}],
        tasks=[build_task(1, durationMinutes=None), build_task(2, swapped=True), build_task(3)],
    )

    device.push(days=[day])

    assert [remove_revisions(day) for day in second_device.pull()["days"]] == [
        remove_revisions(day)
    ]


def test_profile_reaches_another_device_unchanged(device, second_device):
    profile = build_profile(healthEnabled=True, modelConsent=False)

    device.push(profile=profile)

    assert remove_revisions(second_device.pull()["profile"]) == remove_revisions(profile)


def test_recap_reaches_another_device_unchanged(device, second_device):
    recap = build_recap()

    device.push(recaps=[recap])

    assert remove_revisions(second_device.pull()["recaps"][0]) == remove_revisions(recap)


def test_week_and_month_with_one_start_date_are_separate_recaps(device):
    device.push(recaps=[build_recap(kind="week")])
    device.push(recaps=[build_recap(kind="month")])

    assert [recap["kind"] for recap in device.pull(since=0)["recaps"]] == ["week", "month"]


def test_push_returns_what_a_later_pull_returns(device):
    response = device.push(profile=build_profile(), days=[build_day()], recaps=[build_recap()])

    page = device.pull(since=0)

    for field in ("since", "profile", "days", "recaps"):
        assert response[field] == page[field]


def test_pull_omits_records_up_to_the_cursor(device, second_device):
    device.push(days=[build_day("2024-01-15")])
    second_device.pull()
    device.push(days=[build_day("2024-01-16")])

    assert [day["date"] for day in second_device.pull()["days"]] == ["2024-01-16"]


@pytest.mark.parametrize(
    ("collection", "record", "key"),
    [
        ("days", build_day(), {"date": "2024-01-15"}),
        ("recaps", build_recap(), {"kind": "week", "periodStart": "2024-01-08"}),
    ],
)
def test_tombstone_replaces_a_record(device, second_device, collection, record, key):
    device.push(**{collection: [record]})
    tombstone = build_tombstone(**key)

    device.push(**{collection: [tombstone]})

    [pulled] = second_device.pull()[collection]
    assert remove_revisions(pulled) == remove_revisions(tombstone)


def test_timestamp_is_returned_in_utc_with_milliseconds(device):
    device.push(days=[build_day(updatedAt="2024-01-15T21:00:00.123456+13:00")])

    assert device.pull(since=0)["days"][0]["updatedAt"] == "2024-01-15T08:00:00.123Z"


def test_updated_at_a_year_ahead_is_capped_at_the_server_time(device):
    next_year = datetime.now(UTC) + timedelta(days=365)

    [day] = device.push(days=[build_day(updatedAt=next_year.isoformat())])["days"]

    assert day["updatedAt"] <= device.pull()["serverTime"]


def test_unknown_field_such_as_a_health_value_is_not_stored(device):
    device.push(days=[build_day(steps=8123)])

    assert "steps" not in device.pull(since=0)["days"][0]


def test_account_cannot_read_the_records_of_another(server, device):
    device.push(profile=build_profile(), days=[build_day()], recaps=[build_recap()])

    page = server.create_device().pull(since=0)

    assert (page["profile"], page["days"], page["recaps"]) == (None, [], [])


def test_account_cannot_overwrite_the_records_of_another_with_the_same_ids(server, device):
    day = build_day()
    [stored_day] = device.push(days=[day])["days"]
    other_device = server.create_device()
    other_device.device_id = device.device_id
    other_tasks = [task | {"text": "Overwritten"} for task in day["tasks"]]

    other_device.push(days=[day | {"tasks": other_tasks, "baseRevision": stored_day["revision"]}])

    assert device.pull(since=0)["days"] == [stored_day]
