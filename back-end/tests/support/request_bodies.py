from dev.sample_records import build_plan_request

EVENING = {
    "mood": 3,
    "tasks": [{"text": "Walk to the corner", "area": "Body", "outcome": "done"}],
    "eveningHappened": "It rained all day",
    "eveningCarry": "Go to bed earlier",
}
MORNING = {"date": "2024-01-15", "areasToday": ["Body"], "moodNote": "Tired", "planInput": ""}

GENERATION_BODY_BY_PATH = {
    "/plan": build_plan_request(),
    "/reflect": EVENING | {"dayLine": "One thing at a time"},
    "/recap": {"kind": "week", "days": [MORNING | EVENING]},
}
