from uuid import uuid4

import pytest

from app.shared.body_limit import MAX_BODY_BYTES
from dev.sample_records import build_day, build_profile, build_push_request, build_recap
from tests.support.request_bodies import GENERATION_BODY_BY_PATH
from tests.support.server import get_error

BODY_BY_PATH = GENERATION_BODY_BY_PATH | {
    "/auth/request": {"email": "name@example.test"},
    "/auth/verify": {"email": "name@example.test", "code": "000000"},
    "/sync": build_push_request(0, str(uuid4())),
}

EDGE_VALUES = [
    *("", "\x00", "\ud83d", "😀" * 500, "9999-12-31", "9999-12-31T23:59:59-23:59"),
    *(None, True, -1, 2**64, 1e308, float("nan"), [], [[None]], {"\ud83d": "\x00"}),
]


def generate_mutations(value):
    """Yields `value` with each field in turn replaced by each edge value."""
    yield from EDGE_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list) and value:
        yield from ([*value[:-1], mutation] for mutation in generate_mutations(value[-1]))


@pytest.mark.parametrize("path", BODY_BY_PATH)
def test_edge_value_in_any_field_causes_no_server_error(device, path):
    for body in generate_mutations(BODY_BY_PATH[path]):
        assert device.send("POST", path, body).status_code < 500, body


@pytest.mark.parametrize(
    "records",
    [
        {"profile": build_profile()},
        {"days": [build_day(conflictAnswers=[{"field": "moodNote", "text": "Tired"}])]},
        {"recaps": [build_recap()]},
    ],
    ids=["profile", "day", "recap"],
)
def test_edge_value_in_any_record_field_is_stored_or_rejected(device, records):
    [(name, value)] = records.items()
    for mutation in generate_mutations(value):
        response = device.send_push(**{name: mutation})

        assert response.status_code in (200, 422), mutation
        device.since = response.json().get("since", device.since)


@pytest.mark.parametrize("path", BODY_BY_PATH)
@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"9" * 5000, b"[" * 100_000 + b"]" * 100_000],
    ids=["empty", "truncated", "array", "invalid-utf8", "long-integer", "deep-nesting"],
)
def test_malformed_body_gets_422(device, path, content):
    assert get_error(device.send("POST", path, content=content)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("be\x00fore", "before"), ("cut \ud83d", "cut \ufffd"), ("😀" * 500, "😀" * 500)],
    ids=["nul", "lone-surrogate", "500-emoji"],
)
def test_answer_with_unusual_characters_is_stored(device, text, expected_text):
    device.push(days=[build_day(moodNote=text)])

    assert device.pull(since=0)["days"][0]["moodNote"] == expected_text


@pytest.mark.parametrize("since", ["-1", "1e30", "9" * 30, "yesterday", ""])
def test_invalid_cursor_gets_422(device, since):
    assert get_error(device.send_pull(since)) == (422, "invalid_request")


def test_body_over_the_limit_gets_413(device):
    response = device.send("POST", "/sync", content=b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_the_limit_gets_413(device):
    response = device.send("POST", "/sync", content=iter([b" " * MAX_BODY_BYTES, b" "]))

    assert get_error(response) == (413, "body_too_large")


def test_validation_error_names_the_field_without_its_value(server):
    response = server.post_code_request("not-an-address")

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.email: string_pattern_mismatch",
        "dataDeletedRevision": None,
    }


def test_unknown_path_has_the_common_error_shape(server):
    assert get_error(server.client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_the_common_error_shape(server):
    assert get_error(server.client.put("/sync")) == (405, "method_not_allowed")
