from itertools import combinations

import pytest

from app.modules.generation.schemas import PlanRequest
from app.modules.generation.service import validate_plan
from app.shared.journal import Area
from dev.model_stub.outputs import build_plan
from dev.sample_records import build_plan_request
from tests.support.request_bodies import GENERATION_BODY_BY_PATH


def set_stub_mode(device, mode):
    body = {"mode": mode, "accountId": device.account_id}
    device.send("PUT", "/dev/model", body).raise_for_status()


def test_plan_is_valid_for_every_choice_of_areas():
    for area_count in (1, 2, 3, 4):
        for areas in combinations(Area, area_count):
            request = PlanRequest.model_validate(build_plan_request(areasToday=areas))

            plan = build_plan(request, is_flagged=False)

            validate_plan(plan, request.areas_today)
            assert len({task.area for task in plan.tasks}) == min(area_count, 3)


@pytest.mark.parametrize(("path", "body"), GENERATION_BODY_BY_PATH.items())
@pytest.mark.parametrize(
    ("mode", "expected_status"), [("normal", 200), ("malformed", 502), ("error", 503)]
)
def test_mode_decides_the_status(device, path, body, mode, expected_status):
    set_stub_mode(device, mode)

    assert device.send("POST", path, body).status_code == expected_status


@pytest.mark.parametrize("path", ["/plan", "/reflect"])
def test_safety_flag_mode_sets_the_flag(device, path):
    set_stub_mode(device, "safety_flag")

    assert device.send("POST", path, GENERATION_BODY_BY_PATH[path]).json()["safetyFlag"] is True


def test_delay_mode_withholds_the_response(start_server):
    device = start_server(model_timeout_seconds=0.2).create_device()
    set_stub_mode(device, "delay")

    response = device.send("POST", "/plan", build_plan_request())

    assert response.json()["message"] == "The model request failed with TimeoutError"


def test_mode_of_one_account_does_not_affect_another(server, device):
    set_stub_mode(server.create_device(), "error")

    assert device.send("POST", "/plan", build_plan_request()).status_code == 200


def test_mode_without_an_account_id_applies_to_all_accounts(start_server):
    server = start_server()
    server.client.put("/dev/model", json={"mode": "error"})

    assert server.create_device().send("POST", "/plan", build_plan_request()).status_code == 503


def test_status_counts_the_requests_of_one_account(server, device):
    for sender in (device, device, server.create_device()):
        sender.send("POST", "/plan", build_plan_request())

    response = device.send("GET", "/dev/model", params={"accountId": device.account_id})

    assert response.json() == {"mode": "normal", "requestCount": 2}
