import pytest

from app.modules.auth.hashing import hash_identifier
from dev.sample_records import (
    build_day,
    build_plan_request,
    build_profile,
    build_recap,
    build_tombstone,
)
from tests.support.database import find_tables_containing
from tests.support.device import Device
from tests.support.server import get_error


@pytest.fixture
def device(device):
    device.push(
        profile=build_profile(),
        days=[build_day("2024-01-15"), build_tombstone(date="2024-01-16")],
        recaps=[build_recap()],
    )
    return device


def test_tombstone_leaves_no_text_of_its_day(device):
    marker = device.device_id.upper()
    day = build_day("2024-01-15", moodNote=marker)
    day["tasks"][1]["text"] = day["tasks"][1]["swapOptions"][0]["text"] = marker
    device.push(days=[day])
    assert find_tables_containing(marker) == {"days", "tasks", "swap_options"}

    device.push(days=[build_tombstone(date="2024-01-15")])

    assert find_tables_containing(marker) == set()


def test_delete_all_data_leaves_only_the_account_and_its_sessions(device):
    device.send_delete_data()

    assert find_tables_containing(device.account_id) == {"accounts", "sessions"}


def test_delete_all_data_with_a_stale_cursor_changes_nothing(device, second_device):
    second_device.push(days=[build_day("2024-01-17")])

    assert get_error(device.send_delete_data()) == (409, "stale_cursor")
    assert len(device.pull(since=0)["days"]) == 3


@pytest.mark.parametrize("send", [Device.send_pull, Device.send_push, Device.send_delete_data])
def test_cursor_before_delete_all_data_gets_data_deleted(device, second_device, send):
    revision = device.send_delete_data().json()["dataDeletedRevision"]

    response = send(second_device)

    assert get_error(response) == (409, "data_deleted")
    assert response.json()["dataDeletedRevision"] == revision


def test_sync_continues_from_the_data_deleted_revision(device):
    device.since = device.send_delete_data().json()["dataDeletedRevision"]

    device.push(days=[build_day("2024-02-01")])

    assert [day["date"] for day in device.pull(since=0)["days"]] == ["2024-02-01"]


def test_account_deletion_leaves_only_the_opaque_id(server, settings, device):
    server.request_code(device.email)
    device.send("POST", "/plan", build_plan_request())

    response = device.send("DELETE", "/account")

    assert response.status_code == 204
    assert find_tables_containing(device.account_id) == {"deleted_accounts"}
    assert find_tables_containing(hash_identifier(settings, device.email)) == set()


def test_tokens_of_a_deleted_account_get_410(device, second_device):
    device.send("DELETE", "/account")

    assert get_error(second_device.send_pull()) == (410, "account_deleted")


def test_address_of_a_deleted_account_gets_a_new_account(server, device):
    device.send("DELETE", "/account")

    assert server.create_device(device.email).account_id != device.account_id


@pytest.mark.parametrize("path", ["/data", "/account"])
def test_deletion_leaves_other_accounts_unchanged(server, device, path):
    other_device = server.create_device()
    other_days = other_device.push(days=[build_day("2024-01-15")])["days"]

    device.send("DELETE", path, params={"since": device.since}).raise_for_status()

    assert other_device.pull(since=0)["days"] == other_days
