"""Canned outputs. Each is a pure function of its request."""

import json
import zlib
from collections import Counter
from itertools import chain
from pathlib import Path

from app.modules.generation import schemas

# Seven tasks for each area, so that one area fills a plan.
TASKS_BY_AREA = json.loads(Path(__file__).with_name("tasks.json").read_bytes())

DAY_LINE_BY_MOOD = {
    1: "Today only has to be got through, and slowly is fine.",
    2: "Keep today small, and let that be enough.",
    3: "One thing at a time, with a little room in between.",
    4: "There is some ease in today, so spend it on what matters to you.",
    5: "Use the good energy, and keep a little back for the evening.",
}


def build_plan(request: schemas.PlanRequest, *, is_flagged: bool) -> schemas.PlanResponse:
    # Different answers start at different tasks, so that consecutive mornings differ.
    seed = zlib.crc32(request.model_dump_json().encode())
    rotated_task_lists = []
    for area in dict.fromkeys(request.areas_today):
        area_tasks = [schemas.PlanTask(area=area, **task) for task in TASKS_BY_AREA[area]]
        start_index = seed % len(area_tasks)
        rotated_task_lists.append(area_tasks[start_index:] + area_tasks[:start_index])
    tasks = list(chain.from_iterable(zip(*rotated_task_lists, strict=True)))
    return schemas.PlanResponse(
        day_line=DAY_LINE_BY_MOOD[1 if is_flagged else request.mood],
        tasks=(tasks[0], tasks[1], tasks[2]),
        alternates=((tasks[3], tasks[4]), (tasks[5], tasks[6])),
        safety_flag=is_flagged,
    )


def quote_task(task: schemas.TaskSummary) -> str:
    return f"“{task.text.rstrip('.')}”"


def build_reflection(
    request: schemas.ReflectRequest, *, is_flagged: bool
) -> schemas.ReflectResponse:
    done_tasks = [task for task in request.tasks if task.outcome == "done"]
    if is_flagged:
        reflection = "That is a lot to be holding, and nothing more is asked of you tonight."
    elif done_tasks:
        reflection = (
            f"In among everything else you made room for {quote_task(done_tasks[0])}, "
            "and the rest can wait for morning."
        )
    else:
        reflection = "The day went its own way, and you still came back to put it down gently."
    return schemas.ReflectResponse(reflection=reflection, safety_flag=is_flagged)


def build_recap(request: schemas.RecapRequest) -> schemas.RecapResponse:
    done_tasks = [task for day in request.days for task in day.tasks if task.outcome == "done"]
    if not done_tasks:
        return schemas.RecapResponse(
            worked=f"You stopped to notice how you were this {request.kind}, and said it plainly.",
            suggestion=f"Next {request.kind}, try starting with the shortest task of the three.",
        )
    [(area, _)] = Counter(task.area for task in done_tasks).most_common(1)
    example_task = next(task for task in done_tasks if task.area == area)
    return schemas.RecapResponse(
        worked=(
            f"{area} is where small things found room most often this {request.kind}. "
            f"{quote_task(example_task)} was one of them: short, clear and easy to begin."
        ),
        suggestion=(
            f"Next {request.kind}, keep one small {area} task early in the day, "
            "before the rest of it fills up."
        ),
    )
