import json

import pytest

from tests.support.request_bodies import GENERATION_BODY_BY_PATH
from tests.support.scripted_model import build_plan_output, build_plan_task
from tests.support.server import get_error

INVALID_PLAN_BY_FAULT = {
    "not-json": "Here is your plan",
    "two-tasks": build_plan_output(tasks=[build_plan_task(0), build_plan_task(1)]),
    "no-alternates": build_plan_output(alternates=[]),
    "long-day-line": build_plan_output(dayLine="x" * 141),
    "blank-day-line": build_plan_output(dayLine=" "),
    "long-text": build_plan_output(build_plan_task(0, text="x" * 121)),
    "long-reason": build_plan_output(build_plan_task(0, reason="x" * 161)),
    "16-minutes": build_plan_output(build_plan_task(0, durationMinutes=16)),
    "area-not-today": build_plan_output(build_plan_task(0, area="Money")),
    "repeated-task": build_plan_output(build_plan_task(0, text="TASK 6 ")),
}


@pytest.fixture
def generate(model_device):
    return lambda path: model_device.send("POST", path, GENERATION_BODY_BY_PATH[path])


@pytest.mark.parametrize(
    ("path", "output"),
    [
        ("/plan", build_plan_output()),
        ("/reflect", {"reflection": "A quiet day.", "safetyFlag": True}),
        ("/recap", {"worked": "Short walks.", "suggestion": "Keep one."}),
    ],
)
def test_valid_output_is_returned(model, generate, path, output):
    model.set_output(output)

    assert generate(path).json() == output


def test_omitted_duration_and_safety_flag_get_defaults(model, generate):
    output = build_plan_output()
    del output["safetyFlag"], output["tasks"][0]["durationMinutes"]
    model.set_output(output)

    plan = generate("/plan").json()

    assert (plan["safetyFlag"], plan["tasks"][0]["durationMinutes"]) == (False, None)


def test_output_in_a_markdown_fence_is_accepted(model, generate):
    model.set_output(f"```json\n{json.dumps(build_plan_output())}\n```")

    assert generate("/plan").json() == build_plan_output()


def test_safety_flag_survives_a_task_outside_the_areas_of_today(model, generate):
    model.set_output(build_plan_output(build_plan_task(0, area="Rest"), safetyFlag=True))

    assert generate("/plan").json()["safetyFlag"] is True


@pytest.mark.parametrize("fault", INVALID_PLAN_BY_FAULT)
def test_invalid_plan_gives_502(model, generate, fault):
    model.set_output(INVALID_PLAN_BY_FAULT[fault])

    assert get_error(generate("/plan")) == (502, "invalid_model_output")


@pytest.mark.parametrize(
    ("path", "output"),
    [("/reflect", {"reflection": "x" * 301}), ("/recap", {"worked": "Walks.", "suggestion": ""})],
)
def test_text_of_an_invalid_length_gives_502(model, generate, path, output):
    model.set_output(output)

    assert get_error(generate(path)) == (502, "invalid_model_output")


@pytest.mark.parametrize(
    "choice_fields",
    [
        {"finish_reason": "length"},
        {"finish_reason": "content_filter"},
        {"message": {"content": None}},
        {"message": {"content": json.dumps(build_plan_output()), "refusal": "No"}},
    ],
    ids=["length", "content-filter", "null-content", "refusal"],
)
def test_incomplete_or_refused_completion_gives_502(model, generate, choice_fields):
    model.body["choices"][0] |= choice_fields

    assert get_error(generate("/plan")) == (502, "invalid_model_output")
