"""Builds sync records in their JSON form, for tests and benchmarks."""

import datetime as dt
from typing import Any
from uuid import uuid4

Json = dict[str, Any]

SAMPLE_TIMESTAMP = "2024-01-15T08:00:00.000Z"


def build_swap_option(**overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "text": "Walk to the end of the street and back",
        "reason": "You said that you had been sitting down since Monday.",
        "area": "Body",
        "durationMinutes": 10,
    } | overrides


def build_task(slot: int, **overrides: object) -> Json:
    option_texts = [] if slot == 1 else ["Stretch by the window", "Drink a glass of water"]
    return (
        build_swap_option(
            slot=slot,
            swappable=slot > 1,
            swapped=False,
            outcome="open",
            swapOptions=[build_swap_option(text=text) for text in option_texts],
        )
        | overrides
    )


def build_day(date: str = "2024-01-15", **overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "date": date,
        "deleted": False,
        "state": "morning_done",
        "mood": 3,
        "moodNote": "A bit tired, but steadier than yesterday.",
        "planInput": "The report is due on Friday and the flat needs a tidy.",
        "areasToday": ["Body", "Work"],
        "dayLine": "One thing at a time, with a little room in between.",
        "eveningHappened": "",
        "eveningCarry": "",
        "reflection": "",
        "safetyFlag": False,
        "conflictAnswers": [],
        "tasks": [build_task(slot) for slot in (1, 2, 3)],
        "updatedAt": SAMPLE_TIMESTAMP,
        "baseRevision": None,
    } | overrides


def build_recap(**overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "kind": "week",
        "periodStart": "2024-01-08",
        "periodEnd": "2024-01-14",
        "deleted": False,
        "worked": "Short walks found room on most days.",
        "suggestion": "Keep one walk early in the day.",
        "daysCheckedIn": 5,
        "tasksDone": 9,
        "moodAvg": 10 / 3,
        "generatedAt": SAMPLE_TIMESTAMP,
        "updatedAt": SAMPLE_TIMESTAMP,
        "baseRevision": None,
    } | overrides


def build_profile(**overrides: object) -> Json:
    return {
        "id": str(uuid4()),
        "areas": ["Body", "Work"],
        "morningTime": "07:30",
        "eveningTime": "21:00",
        "healthEnabled": False,
        "modelConsent": None,
        "timezone": "Europe/London",
        "createdAt": SAMPLE_TIMESTAMP,
        "updatedAt": SAMPLE_TIMESTAMP,
        "baseRevision": None,
    } | overrides


def build_tombstone(**overrides: object) -> Json:
    return {"deleted": True, "updatedAt": SAMPLE_TIMESTAMP, "baseRevision": None} | overrides


def build_push_request(since: int, device_id: str, **records: object) -> Json:
    return {
        "since": since,
        "deviceId": device_id,
        "profile": None,
        "days": [],
        "recaps": [],
    } | records


def build_plan_request(**overrides: object) -> Json:
    return {
        "mood": 3,
        "moodNote": "A bit tired",
        "planInput": "The report is due on Friday",
        "areasToday": ["Body", "Work"],
        "carryLines": ["Go to bed earlier"],
    } | overrides


def build_dates(count: int) -> list[str]:
    return [str(dt.date(2015, 1, 1) + dt.timedelta(days=index)) for index in range(count)]
